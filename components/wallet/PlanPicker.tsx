import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { formatCount } from '@/constants/format';
import type { Offers } from '@/hooks/useOffers';
import { useIsCompact } from '@/hooks/useTheme';
import type { PlanId } from '@/platform/billing/Billing';
import { MONTHLY_GRANTS } from '@/practice/prices';

import { OfferTile, OfferTileGroup } from './OfferTile';

const PLAN_IDS: PlanId[] = ['monthly', 'annual', 'lifetime'];

const PLANS = {
  monthly: {
    name: 'Monthly',
    grant: MONTHLY_GRANTS.pro_monthly,
    terms: 'a month. Renews until you cancel in the store.',
  },
  annual: {
    name: 'Annual',
    grant: MONTHLY_GRANTS.pro_annual,
    terms: 'a year. Renews until you cancel in the store.',
  },
  lifetime: { name: 'Lifetime', grant: MONTHLY_GRANTS.lifetime, terms: 'once. Nothing renews.' },
};

export function PlanPicker({ offers }: { offers: Offers }): ReactElement | null {
  const isCompact = useIsCompact();
  const [preferredId, setPreferredId] = useState<PlanId>('annual');
  const { prices, busyProductId } = offers;
  const planIds = PLAN_IDS.filter((planId) => prices[planId]);
  if (planIds.length === 0) return null;
  const selectedId = planIds.includes(preferredId) ? preferredId : planIds[0];

  return (
    <Column gap="sm">
      <OfferTileGroup role="radiogroup" aria-label="Plan">
        {planIds.map((planId) => {
          const { name, grant } = PLANS[planId];
          const grantText = `${formatCount(grant)} tokens a\u00A0month`;
          const isSelected = planId === selectedId;
          return (
            <OfferTile
              key={planId}
              role="radio"
              label={`${name}, ${prices[planId]}, ${grantText}`}
              aria-checked={isSelected}
              onPress={() => setPreferredId(planId)}
            >
              <AppText variant="button" color={isSelected ? 'primary' : 'text'}>
                {name}
              </AppText>
              <AppText variant="heading">{prices[planId]}</AppText>
              <AppText
                variant="caption"
                color="textMuted"
                isCentered={!isCompact}
                style={styles.grant}
              >
                {grantText}
              </AppText>
            </OfferTile>
          );
        })}
      </OfferTileGroup>
      <Button
        title={`Continue with ${PLANS[selectedId].name}`}
        isBusy={busyProductId === selectedId}
        isDisabled={busyProductId !== null}
        onPress={() => offers.purchase(selectedId)}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        {`${prices[selectedId]} ${PLANS[selectedId].terms}\nIncludes custom prompts and cloud reflections.`}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ grant: { width: '100%' } });
