import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WaveformBars } from '@/components/audio/WaveformBars';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { PROMPT_KIND_DISPLAY } from '@/constants/promptKinds';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useIsCompact, usePalette } from '@/hooks/useTheme';
import type { Prompt } from '@/practice/types';

const LONG_PROMPT_LENGTH = 72;
const ORNAMENT_HEIGHT = 34;
const ORNAMENT_PEAKS = Array.from({ length: 64 }, (_, index) =>
  Math.round(40 + 60 * Math.abs(Math.sin(index * 0.62) * Math.cos(index * 0.23))),
);

interface PromptCardProps {
  prompt: Prompt;
  onRecord: () => void;
}

export function PromptCard({ prompt, onRecord }: PromptCardProps): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompact();
  const [ornamentWidth, onOrnamentLayout] = useLayoutWidth();
  const { label, icon, summary } = PROMPT_KIND_DISPLAY[prompt.kind];
  const isTextLong = isCompact || prompt.text.length > LONG_PROMPT_LENGTH;
  return (
    <LinearGradient
      colors={[palette.brandBlue, palette.brandNavy]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Row>
        <Pill
          text={label}
          icon={icon}
          colors={{ background: 'brandShade', foreground: 'onBrand' }}
        />
      </Row>
      <AppText variant={isTextLong ? 'promptSmall' : 'prompt'} color="onBrand">
        {prompt.text}
      </AppText>
      <AppText variant="secondary" color="onBrand">
        1–2 minutes · {summary}
      </AppText>
      {!isCompact && (
        <View onLayout={onOrnamentLayout} style={styles.ornament}>
          <WaveformBars
            peaks={ORNAMENT_PEAKS}
            width={ornamentWidth}
            height={ORNAMENT_HEIGHT}
            color="onBrandFaint"
          />
        </View>
      )}
      <Button title="Record" icon="mic" variant="onBrand" onPress={onRecord} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 20, borderRadius: RADIUS.sheet },
  ornament: { height: ORNAMENT_HEIGHT, marginVertical: SPACING.xs },
});
