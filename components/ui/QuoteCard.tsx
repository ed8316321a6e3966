import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Layout';

interface QuoteCardProps {
  label: string;
  text: string;
}

export function QuoteCard({ label, text }: QuoteCardProps): ReactElement {
  return (
    <Card tone="primary">
      <Column gap="xs">
        <AppText variant="label" color="primary">
          {label}
        </AppText>
        <AppText variant="quote">{text}</AppText>
      </Column>
    </Card>
  );
}
