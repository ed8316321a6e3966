import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/palette';
import { RADIUS, SPACING } from '@/constants/spacing';
import type { RecordingPhase } from '@/hooks/recording/RecordingController';
import { createStylesHook } from '@/hooks/useTheme';

interface RecordingControlsProps {
  phase: RecordingPhase;
  isLongEnough: boolean;
  isSaving: boolean;
  onDiscard: () => void;
  onStop: () => void;
  onResume: () => void;
  onSave: () => void;
}

export function RecordingControls({
  phase,
  isLongEnough,
  isSaving,
  onDiscard,
  onStop,
  onResume,
  onSave,
}: RecordingControlsProps): ReactElement {
  const styles = useStyles();
  const isPaused = phase === 'paused';
  const isCenterEnabled = isPaused || (phase === 'recording' && isLongEnough);
  return (
    <Row style={styles.row}>
      <SideControl
        title="Discard"
        icon="trash-outline"
        color="textMuted"
        isDisabled={isSaving}
        onPress={onDiscard}
      />
      <Touchable
        label={isPaused ? 'Resume' : 'Stop'}
        disabled={!isCenterEnabled}
        onPress={isPaused ? onResume : onStop}
        style={[styles.center, isCenterEnabled && styles.centerEnabled]}
      >
        <Icon
          name={isPaused ? 'mic' : 'stop'}
          size={30}
          color={isCenterEnabled ? 'onPrimary' : 'textMuted'}
        />
      </Touchable>
      <SideControl
        title="Save"
        icon={isLongEnough ? 'checkmark-circle' : 'checkmark'}
        color={isLongEnough ? 'primary' : 'textMuted'}
        isDisabled={!isLongEnough || isSaving}
        isBusy={isSaving}
        onPress={onSave}
      />
    </Row>
  );
}

interface SideControlProps {
  title: string;
  icon: IconName;
  color: ColorName;
  isDisabled: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

function SideControl({
  title,
  icon,
  color,
  isDisabled,
  isBusy,
  onPress,
}: SideControlProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={title}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.side, isDisabled && !isBusy && styles.disabled]}
    >
      {isBusy ? <Spinner /> : <Icon name={icon} size={28} color={color} />}
      <AppText variant="button" color={color} maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { paddingBottom: SPACING.sm },
  side: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  disabled: { opacity: 0.45 },
  center: {
    width: 80,
    height: 80,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.track,
  },
  centerEnabled: { backgroundColor: palette.primary },
}));
