import { type ReactElement, useState } from 'react';

import type { Tier } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { AdaptiveRow, Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount } from '@/constants/format';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useWalletState } from '@/hooks/useAccountState';
import type { Offers } from '@/hooks/useOffers';
import { createStylesHook, useIsCompact } from '@/hooks/useTheme';
import type { PlanId } from '@/platform/billing/Billing';
import { MONTHLY_GRANTS } from '@/practice/prices';

const PLANS: Record<PlanId, { name: string; tier: Tier; period: string | null }> = {
  monthly: { name: 'Monthly', tier: 'pro_monthly', period: 'month' },
  annual: { name: 'Annual', tier: 'pro_annual', period: 'year' },
  lifetime: { name: 'Lifetime', tier: 'lifetime', period: null },
};

/** A subscriber changes period in the store, so that two subscriptions never run at once. */
const OFFERED_PLAN_IDS: Record<Tier, PlanId[]> = {
  free: ['monthly', 'annual', 'lifetime'],
  pro_monthly: ['lifetime'],
  pro_annual: ['lifetime'],
  lifetime: [],
};

function describeTerms(planId: PlanId, price: string | undefined, tier: Tier): string {
  const { period } = PLANS[planId];
  if (period) return `${price} a ${period}. Renews every ${period} until you cancel in the store.`;
  const terms = `${price} once. Nothing renews.`;
  return tier === 'free' ? terms : `${terms} Cancel your subscription in the store afterwards.`;
}

export function PlanPicker({ offers }: { offers: Offers }): ReactElement | null {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { tier } = useWalletState();
  const [preferredId, setPreferredId] = useState<PlanId>('annual');
  const { prices, busyProductId } = offers;
  const planIds = OFFERED_PLAN_IDS[tier].filter((planId) => prices[planId]);
  if (planIds.length === 0) return null;
  const selectedId = planIds.includes(preferredId) ? preferredId : planIds[0];

  return (
    <Column gap="md">
      <AdaptiveRow gap="sm" role="radiogroup" aria-label="Plan">
        {planIds.map((planId) => {
          const { name } = PLANS[planId];
          const grant = `${formatCount(MONTHLY_GRANTS[PLANS[planId].tier])} tokens a\u00A0month`;
          const isSelected = planId === selectedId;
          return (
            <Touchable
              key={planId}
              role="radio"
              label={`${name}, ${prices[planId]}, ${grant}`}
              aria-checked={isSelected}
              onPress={() => setPreferredId(planId)}
              style={[styles.plan, !isCompact && styles.column, isSelected && styles.selected]}
            >
              <AppText variant="secondary" color={isSelected ? 'primary' : 'textMuted'} isCentered>
                {name}
              </AppText>
              <AppText variant="heading" isCentered>
                {prices[planId]}
              </AppText>
              <AppText variant="caption" color="textMuted" isCentered>
                {grant}
              </AppText>
            </Touchable>
          );
        })}
      </AdaptiveRow>
      <Button
        title={`Continue with ${PLANS[selectedId].name}`}
        isBusy={busyProductId === selectedId}
        isDisabled={busyProductId !== null}
        onPress={() => offers.purchase(selectedId)}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        {describeTerms(selectedId, prices[selectedId], tier)} Includes custom prompts and cloud
        reflections.
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  plan: {
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: palette.surface,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  column: { flex: 1 },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
