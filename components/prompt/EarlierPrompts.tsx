import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SectionLabel } from '@/components/ui/ListSection';
import { PROMPT_KIND_DISPLAY } from '@/constants/promptKinds';
import type { Prompt } from '@/practice/types';

import { PromptRow } from './PromptRow';

interface EarlierPromptsProps {
  prompts: Prompt[];
  onRecord: (prompt: Prompt) => void;
  onDelete: (promptId: string) => Promise<void>;
}

export function EarlierPrompts({ prompts, onRecord, onDelete }: EarlierPromptsProps): ReactElement {
  const [promptToDelete, setPromptToDelete] = useState<Prompt | null>(null);
  return (
    <>
      <SectionLabel text="Use one again" />
      {prompts.map((prompt) => (
        <PromptRow
          key={prompt.id}
          prompt={prompt}
          details={PROMPT_KIND_DISPLAY[prompt.kind].label}
          deleteLabel={`Remove prompt: ${prompt.text}`}
          onOpen={() => onRecord(prompt)}
          onDelete={() => setPromptToDelete(prompt)}
        />
      ))}
      {promptToDelete && (
        <ConfirmSheet
          title="Remove this prompt?"
          message="Takes you recorded for it stay in History."
          confirmTitle="Remove prompt"
          isDestructive
          onConfirm={() => onDelete(promptToDelete.id)}
          onClose={() => setPromptToDelete(null)}
        />
      )}
    </>
  );
}
