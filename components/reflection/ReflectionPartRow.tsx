import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';

const SLOT_DISPLAY = {
  worked: { title: 'What worked', icon: 'leaf', tone: 'success' },
  pattern: { title: 'A pattern to notice', icon: 'eye', tone: 'primary' },
  tryNext: { title: 'Try next time', icon: 'footsteps', tone: 'accent' },
  comparison: { title: 'Since your last try', icon: 'swap-horizontal', tone: 'primary' },
} as const;

interface ReflectionPartRowProps {
  slot: keyof typeof SLOT_DISPLAY;
  text: string;
  /** Replaces the slot's title. */
  title?: string;
  accessory?: ReactNode;
}

export function ReflectionPartRow({
  slot,
  text,
  title = SLOT_DISPLAY[slot].title,
  accessory,
}: ReflectionPartRowProps): ReactElement {
  const { icon, tone } = SLOT_DISPLAY[slot];
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column gap="xs" isFlexible>
        <Row gap="sm" style={styles.titleRow}>
          <AppText variant="label" color={tone} role="heading">
            {title}
          </AppText>
          {accessory}
        </Row>
        <AppText>{text}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ titleRow: { justifyContent: 'space-between' } });
