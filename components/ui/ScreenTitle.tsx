import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { AppText, MutedText } from './AppText';
import { Column, Row } from './Layout';

interface ScreenTitleProps {
  title: string;
  overline?: string;
  accessory?: ReactNode;
}

export function ScreenTitle({ title, overline, accessory }: ScreenTitleProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible>
        {overline ? <MutedText text={overline} /> : null}
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
      </Column>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.sm } });
