import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount } from '@/constants/format';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useStackNavigation } from '@/hooks/routes';
import { useWalletState } from '@/hooks/useAccountState';
import { useAnimatedCount } from '@/hooks/useAnimatedCount';
import { usePalette } from '@/hooks/useTheme';

export function BalanceChip(): ReactElement {
  const navigation = useStackNavigation();
  const { balance } = useWalletState();
  const displayedBalance = useAnimatedCount(balance);
  return (
    <Touchable
      label={`${formatCount(balance)} tokens`}
      onPress={() => navigation.navigate('Wallet')}
    >
      <View style={[styles.chip, { backgroundColor: usePalette().accentTint }]}>
        <Icon name="sparkles" size={15} color="accent" />
        <AppText variant="button" color="accent" hasTabularFigures maxFontSizeMultiplier={1.3}>
          {formatCount(displayedBalance)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
});
