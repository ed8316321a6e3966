import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { formatCount } from '@/constants/format';
import { describeNextGrant, TIER_LABELS } from '@/constants/labels';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useWalletState } from '@/hooks/useAccountState';
import { useAnimatedCount } from '@/hooks/useAnimatedCount';

export function BalanceCard(): ReactElement {
  const wallet = useWalletState();
  const displayedBalance = useAnimatedCount(wallet.balance);
  const planText = wallet.planExpiresAt
    ? `${TIER_LABELS[wallet.tier]}, paid until ${format(parseISO(wallet.planExpiresAt), 'd MMM yyyy')}`
    : `${TIER_LABELS[wallet.tier]} plan`;
  return (
    <Card tone="accent" style={styles.card}>
      <Pill text={planText} colors={{ background: 'surface', foreground: 'accent' }} />
      <Row
        gap="sm"
        accessible
        role="img"
        aria-label={`Balance: ${formatCount(wallet.balance)} tokens`}
      >
        <Icon name="sparkles" size={30} color="accent" />
        <AppText variant="display" hasTabularFigures maxFontSizeMultiplier={1.2}>
          {formatCount(displayedBalance)}
        </AppText>
      </Row>
      <AppText variant="secondary" color="accent" isCentered>
        {`${describeNextGrant(wallet)}.\nUnused tokens carry over.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl, borderRadius: RADIUS.sheet },
});
