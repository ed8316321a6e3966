import type { ReactElement } from 'react';

import { AppText, MutedText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import type { Rewrite } from '@/reflection/types';

import { BlurredText } from './BlurredText';

interface RewriteCardsProps {
  rewrite: Rewrite;
  isRevealed: boolean;
}

export function RewriteCards({ rewrite, isRevealed }: RewriteCardsProps): ReactElement {
  return (
    <>
      <Card>
        <AppText variant="label" color="textMuted" role="heading">
          You said
        </AppText>
        <AppText variant="quote">“{rewrite.originalLine}”</AppText>
      </Card>
      {isRevealed ? (
        rewrite.variants.map(({ label, text, why }) => (
          <Card key={text}>
            <IconLabel icon="sparkles" text={label} color="primary" />
            <AppText variant="quote">“{text}”</AppText>
            <MutedText text={why} />
          </Card>
        ))
      ) : (
        <Card>
          {rewrite.variants.map(({ label, text }) => (
            <Column key={text}>
              <IconLabel icon="lock-closed" text={label} color="primary" />
              <BlurredText text={text} />
            </Column>
          ))}
        </Card>
      )}
    </>
  );
}
