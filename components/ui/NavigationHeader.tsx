import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, MIN_TARGET_SIZE, SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface NavigationHeaderProps {
  title: string;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  accessory?: ReactNode;
}

export function NavigationHeader({
  title,
  isModal,
  accessory,
}: NavigationHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <Row style={styles.side}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? 'Close' : 'Back'}
          color="text"
          size={24}
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
      </Row>
      <AppText variant="heading" role="heading" isCentered maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <Row style={[styles.side, styles.trailingSide]}>{accessory}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  side: { flex: 1, minWidth: MIN_TARGET_SIZE },
  trailingSide: { justifyContent: 'flex-end' },
  backButton: { marginLeft: -SPACING.sm },
});
