import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';
import { useIsCompact } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Layout';

interface StateMessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  /** The next step, usually one button. */
  children?: ReactNode;
}

/** The centred message of an empty, offline, denied or error state. */
export function StateMessage({
  title,
  message,
  icon,
  illustration,
  children,
}: StateMessageProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Column gap={isCompact ? 'lg' : 'xl'} align="center" style={styles.container}>
      {icon ? <IconTile icon={icon} size={isCompact ? 56 : 72} /> : illustration}
      <Column gap="sm" style={styles.content}>
        <AppText variant="promptSmall" role="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" isCentered>
            {message}
          </AppText>
        ) : null}
      </Column>
      {children ? (
        <Column gap="sm" style={styles.content}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.md },
  content: { width: '100%', maxWidth: 280 },
});
