import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, MutedText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { formatCount } from '@/constants/format';
import { SPACING } from '@/constants/spacing';
import type { Offers } from '@/hooks/useOffers';
import { MONTHLY_GRANTS } from '@/practice/prices';

/** The only plan for a subscriber, who changes period in the store to avoid two subscriptions. */
export function LifetimeOffer({ offers }: { offers: Offers }): ReactElement | null {
  const { prices, busyProductId } = offers;
  if (!prices.lifetime) return null;
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon="infinite" size={44} />
        <Column isFlexible>
          <AppText variant="heading" role="heading">
            Keep Pro for good
          </AppText>
          <MutedText
            text={`${prices.lifetime} once · ${formatCount(MONTHLY_GRANTS.lifetime)}\u00A0tokens a\u00A0month`}
          />
        </Column>
      </Row>
      <Button
        title="Continue with Lifetime"
        variant="secondary"
        isBusy={busyProductId === 'lifetime'}
        isDisabled={busyProductId !== null}
        onPress={() => offers.purchase('lifetime')}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        Afterwards, cancel your subscription in the store.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
