import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { OFFLINE_MESSAGE } from '@/constants/labels';
import type { Tone } from '@/constants/palette';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { title: string; onPress: () => void };
  children?: ReactNode;
}

export function Notice({
  message,
  icon = 'information-circle',
  tone = 'primary',
  action,
  children,
}: NoticeProps): ReactElement {
  return (
    <Card tone={tone} style={styles.card}>
      <Row gap="md" align="flex-start">
        <Icon name={icon} color={tone} />
        <Column isFlexible>
          <AppText variant="secondary">{message}</AppText>
          {action && (
            <Touchable label={action.title} onPress={() => action.onPress()} style={styles.action}>
              <AppText variant="button" color={tone}>
                {action.title}
              </AppText>
            </Touchable>
          )}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

/** Shows and announces `message`; renders nothing when it is null. */
export function ErrorNotice({ message }: { message: string | null }): ReactElement | null {
  useAnnouncement(message);
  return message ? <Notice message={message} icon="alert-circle" tone="accent" /> : null;
}

export function OfflineNotice(): ReactElement {
  return <Notice message={OFFLINE_MESSAGE} icon="cloud-offline" />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
