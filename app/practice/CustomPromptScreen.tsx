import type { ReactElement } from 'react';

import { CustomPromptForm } from '@/components/prompt/CustomPromptForm';
import { EarlierPrompts } from '@/components/prompt/EarlierPrompts';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useCustomPromptScreen } from '@/hooks/useCustomPromptScreen';

export function CustomPromptScreen(): ReactElement {
  const { form, earlierPrompts, submit, recordPrompt, deletePrompt, leaveGuard } =
    useCustomPromptScreen();
  return (
    <Screen
      header={<NavigationHeader title="Custom prompt" />}
      footer={
        <Button
          title="Record this prompt"
          icon="mic"
          isBusy={submit.isPending}
          onPress={submit.run}
        />
      }
    >
      <CustomPromptForm control={form.control} />
      <ErrorNotice message={submit.errorMessage} />
      {earlierPrompts.length > 0 && (
        <EarlierPrompts prompts={earlierPrompts} onRecord={recordPrompt} onDelete={deletePrompt} />
      )}
      {leaveGuard.isConfirming && (
        <ConfirmSheet
          title="Leave this prompt?"
          message="What you’ve typed won’t be kept."
          confirmTitle="Discard prompt"
          cancelTitle="Keep writing"
          isDestructive
          onConfirm={leaveGuard.confirmLeave}
          onClose={leaveGuard.cancelLeave}
        />
      )}
    </Screen>
  );
}
