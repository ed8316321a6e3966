import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  title: string;
  onPress: () => void;
}

export function TextLink({ title, onPress }: TextLinkProps): ReactElement {
  return (
    <Touchable label={title} onPress={() => onPress()} style={styles.link}>
      <AppText variant="label" color="primary" isCentered>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: SPACING.md } });
