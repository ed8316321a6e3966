import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/spacing';
import type { PlaybackController } from '@/hooks/playback/PlaybackController';
import { createStylesHook } from '@/hooks/useTheme';

interface PlayButtonProps {
  controller: PlaybackController;
  sourceId: string;
  /** Follows "Play" or "Pause" in the screen-reader label. */
  name: string;
}

export function PlayButton({ controller, sourceId, name }: PlayButtonProps): ReactElement {
  const styles = useStyles();
  const phase = useStore(controller.store, (state) =>
    state.sourceId === sourceId ? state.phase : 'paused',
  );
  return (
    <Touchable
      label={`${phase === 'paused' ? 'Play' : 'Pause'} ${name}`}
      onPress={() => void controller.togglePlayback(sourceId)}
      style={styles.button}
    >
      {phase === 'loading' ? (
        <Spinner color="onPrimary" />
      ) : (
        <Icon name={phase === 'playing' ? 'pause' : 'play'} color="onPrimary" />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: { alignItems: 'center', borderRadius: RADIUS.pill, backgroundColor: palette.primary },
}));
