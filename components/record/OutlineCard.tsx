import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { PROMPT_KIND_DISPLAY } from '@/constants/promptKinds';
import type { PromptKind } from '@/reflection/types';

export function OutlineCard({ kind }: { kind: PromptKind }): ReactElement {
  return (
    <Card>
      <AppText variant="label" color="primary">
        One way to shape it
      </AppText>
      {PROMPT_KIND_DISPLAY[kind].outline.map((step, stepIndex) => (
        <Row key={step} gap="md">
          <Pill text={String(stepIndex + 1)} isSmall />
          <AppText>{step}</AppText>
        </Row>
      ))}
    </Card>
  );
}
