import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';

import { PROMPT_KINDS } from '@/constants/promptKinds';
import { useAccount } from '@/contexts/AccountContext';
import { customPromptTextSchema } from '@/practice/customPrompts';
import type { Prompt } from '@/practice/types';

import { useStackNavigation } from './routes';
import { type Action, useAction } from './useAction';
import { type LeaveGuard, useLeaveGuard } from './useLeaveGuard';

const formSchema = z.object({ text: customPromptTextSchema, kind: z.enum(PROMPT_KINDS) });

export type CustomPromptValues = z.infer<typeof formSchema>;

interface CustomPromptScreenModel {
  form: UseFormReturn<CustomPromptValues>;
  earlierPrompts: Prompt[];
  submit: Action;
  recordPrompt: (prompt: Prompt) => void;
  deletePrompt: (promptId: string) => Promise<void>;
  leaveGuard: LeaveGuard;
}

export function useCustomPromptScreen(): CustomPromptScreenModel {
  const { prompts } = useAccount();
  const navigation = useStackNavigation();
  const form = useForm<CustomPromptValues>({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '', kind: 'pitch' },
  });
  const draftText = useWatch({ control: form.control, name: 'text' });

  const submit = useAction(
    form.handleSubmit(async ({ text, kind }) => {
      navigation.replace('Record', { prompt: await prompts.saveCustomPrompt(text, kind) });
    }),
  );
  const leaveGuard = useLeaveGuard(draftText.trim() !== '', submit.isPending);

  return {
    form,
    earlierPrompts: useStore(prompts.customStore, (state) => state.prompts),
    submit,
    recordPrompt: (prompt) => leaveGuard.requestLeave(StackActions.replace('Record', { prompt })),
    deletePrompt: (promptId) => prompts.deleteCustomPrompt(promptId),
    leaveGuard,
  };
}
