import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, MutedText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { AdaptiveRow, Column, Row } from '@/components/ui/Layout';
import { formatCount } from '@/constants/format';
import { describeNextGrant, TIER_LABELS } from '@/constants/labels';
import { useStackNavigation } from '@/hooks/routes';
import { useWalletState } from '@/hooks/useAccountState';
import { useIsCompact } from '@/hooks/useTheme';

export function PlanCard(): ReactElement {
  const navigation = useStackNavigation();
  const wallet = useWalletState();
  const isCompact = useIsCompact();
  const isFree = wallet.tier === 'free';
  return (
    <Card>
      <AdaptiveRow gap="md">
        <Row gap="md" isFlexible={!isCompact}>
          <IconTile icon="sparkles" tone="accent" size={44} />
          <Column isFlexible>
            <AppText variant="heading">
              {formatCount(wallet.balance)} tokens · {TIER_LABELS[wallet.tier]}
            </AppText>
            <MutedText text={describeNextGrant(wallet)} />
          </Column>
        </Row>
        <Column style={styles.action}>
          <Button
            title={isFree ? 'Upgrade' : 'Tokens'}
            variant={isFree ? 'primary' : 'secondary'}
            isSmall
            onPress={() => navigation.navigate('Wallet')}
          />
        </Column>
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { justifyContent: 'center' } });
