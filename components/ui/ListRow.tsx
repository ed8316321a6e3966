import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palette';
import { BUTTON_HEIGHT, SPACING } from '@/constants/spacing';
import { useIsCompact } from '@/hooks/useTheme';

import { AppText, MutedText } from './AppText';
import { Icon } from './Icon';
import { IconLabel } from './IconLabel';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  isLocked?: boolean;
  isBusy?: boolean;
  onPress?: () => void;
  /** A trailing control, for a row without `onPress`. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  isLocked,
  isBusy = false,
  onPress,
  accessory,
}: ListRowProps): ReactElement {
  const isCompact = useIsCompact();
  const valueText = value ? <RowValue value={value} isLocked={isLocked} /> : null;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={32} />}
      <Column isFlexible>
        <AppText color={tone === 'danger' ? 'danger' : 'text'}>{title}</AppText>
        {subtitle ? <MutedText text={subtitle} /> : null}
        {isCompact && valueText}
      </Column>
      {!isCompact && valueText}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row}>
        {content}
        {accessory}
      </View>
    );
  }
  return (
    <Touchable
      label={[title, subtitle, value, isLocked && 'locked'].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      disabled={isBusy}
      style={styles.row}
    >
      {content}
      {isBusy ? <Spinner /> : <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Touchable>
  );
}

function RowValue({ value, isLocked }: { value: string; isLocked?: boolean }): ReactElement {
  return isLocked ? (
    <IconLabel icon="lock-closed" text={value} variant="secondary" />
  ) : (
    <MutedText text={value} />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
});
