import type { ReactElement } from 'react';

import { RewriteCards } from '@/components/rewrite/RewriteCards';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateMessage } from '@/components/ui/StateMessage';
import { BalanceChip } from '@/components/wallet/BalanceChip';
import { OffersSection } from '@/components/wallet/OffersSection';
import type { StackScreenProps } from '@/hooks/routes';
import { type RewriteAccess, useRewriteScreen } from '@/hooks/useRewriteScreen';
import { TOKEN_COSTS } from '@/practice/prices';

const CAPTIONS: Partial<Record<RewriteAccess, string>> = {
  locked: `Unlock with any plan or pack · ${TOKEN_COSTS.rewrite}\u00A0tokens\u00A0a\u00A0set`,
  unaffordable: `Top up to reveal these for ${TOKEN_COSTS.rewrite} tokens.`,
  revealable: 'Each rewrite comes with its reason.\nYou pay once, and they stay with this take.',
  revealed: 'Say each one aloud.\nKeep the one that sounds like you.',
};

export function RewriteScreen({ route, navigation }: StackScreenProps<'Rewrite'>): ReactElement {
  const { access, rewrite, reveal } = useRewriteScreen(route.params.takeId);
  const showsOffers = access === 'noLine' || access === 'locked' || access === 'unaffordable';

  function returnToReflection(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={<NavigationHeader title="Try it like this" isModal accessory={<BalanceChip />} />}
      footer={
        access === 'revealable' && (
          <Button
            title={`Reveal for ${TOKEN_COSTS.rewrite} tokens`}
            icon="sparkles"
            isBusy={reveal.isPending}
            onPress={reveal.run}
          />
        )
      }
    >
      {access === 'loading' && <SkeletonList rowCount={3} />}
      {access === 'noLine' && (
        <StateMessage
          icon="create"
          title="No line to rewrite."
          message="Nothing in this take could be put three good ways, so there’s nothing to pay."
        />
      )}
      {rewrite && <RewriteCards rewrite={rewrite} isRevealed={access === 'revealed'} />}
      {CAPTIONS[access] && (
        <AppText variant="secondary" color="textMuted" isCentered>
          {CAPTIONS[access]}
        </AppText>
      )}
      {showsOffers && <OffersSection onPurchased={returnToReflection} />}
    </Screen>
  );
}
