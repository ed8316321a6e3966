import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { PROMPT_KIND_DISPLAY } from '@/constants/promptKinds';
import type { Prompt } from '@/practice/types';

interface EarlierPromptsProps {
  prompts: Prompt[];
  onRecord: (prompt: Prompt) => void;
  onDelete: (promptId: string) => void;
}

export function EarlierPrompts({ prompts, onRecord, onDelete }: EarlierPromptsProps): ReactElement {
  return (
    <ListSection title="Use one again">
      {prompts.map((prompt) => (
        <Row key={prompt.id}>
          <Column isFlexible>
            <ListRow
              icon={PROMPT_KIND_DISPLAY[prompt.kind].icon}
              title={prompt.text}
              onPress={() => onRecord(prompt)}
            />
          </Column>
          <IconButton
            icon="trash-outline"
            size={18}
            label={`Remove prompt: ${prompt.text}`}
            onPress={() => onDelete(prompt.id)}
          />
        </Row>
      ))}
    </ListSection>
  );
}
