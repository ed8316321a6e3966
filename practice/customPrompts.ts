import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { UserFacingError } from '@/api/errors';
import { MAX_CUSTOM_PROMPT_LENGTH, MIN_CUSTOM_PROMPT_LENGTH } from '@/constants/limits';
import type { PromptKind } from '@/reflection/types';
import { PATHS } from '@/storage/paths';
import { promptSchema } from '@/storage/schemas';
import type { AccountContext } from '@/sync/accountContext';

import type { AccountPrompts, AccountWallet } from './account';
import type { Prompt } from './types';

export type CustomPrompts = Omit<AccountPrompts, 'getDailyPrompt' | 'refreshDailyPrompt'>;

/** The rule for the form and for storage. Runs of white space count as one space. */
export const customPromptTextSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .min(MIN_CUSTOM_PROMPT_LENGTH, `Write at least ${MIN_CUSTOM_PROMPT_LENGTH} characters.`)
  .max(MAX_CUSTOM_PROMPT_LENGTH, `Keep it to ${MAX_CUSTOM_PROMPT_LENGTH} characters.`);

export async function loadCustomPrompts(
  { services, storage }: AccountContext,
  wallet: AccountWallet,
): Promise<CustomPrompts> {
  const storedPrompts = await storage.readJsonFile(PATHS.customPrompts, z.array(promptSchema));
  const customStore = createStore(() => ({ prompts: storedPrompts ?? [] }));
  const mutex = new Mutex();

  async function writePrompts(prompts: Prompt[]): Promise<void> {
    await storage.writeJsonFile(PATHS.customPrompts, prompts);
    customStore.setState({ prompts });
  }

  const getOtherPrompts = (promptId: string) =>
    customStore.getState().prompts.filter(({ id }) => id !== promptId);

  /** Saving a prompt again moves it to the front instead of repeating it. */
  async function savePrompt(rawText: string, kind: PromptKind): Promise<Prompt> {
    if (wallet.store.getState().tier === 'free') {
      throw new UserFacingError('paid_tier_required', 'Custom prompts come with a paid plan.');
    }
    const { data: text, error } = customPromptTextSchema.safeParse(rawText);
    if (error) throw new UserFacingError('invalid_prompt', error.issues[0].message);

    const equalPrompt = customStore
      .getState()
      .prompts.find((saved) => saved.text.toLowerCase() === text.toLowerCase());
    const id = equalPrompt?.id ?? services.cipher.generateUuid();
    const prompt = { id, text, kind, isCustom: true };
    await writePrompts([prompt, ...getOtherPrompts(id)]);
    return prompt;
  }

  return {
    customStore,
    saveCustomPrompt: (text, kind) => mutex.runExclusive(() => savePrompt(text, kind)),
    deleteCustomPrompt: (id) => mutex.runExclusive(() => writePrompts(getOtherPrompts(id))),
  };
}
