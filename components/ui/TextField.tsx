import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/spacing';
import { TEXT_STYLES } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook, usePalette } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Column } from './Layout';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, where the placeholder names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const footnote = errorMessage ?? hint;
  useAnnouncement(errorMessage ?? null);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.textMuted}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
      />
      {footnote ? (
        <AppText variant="secondary" color={errorMessage ? 'danger' : 'textMuted'}>
          {footnote}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  input: {
    // No lineHeight: it shifts the text of a single-line iOS input off centre.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: palette.track,
    borderRadius: RADIUS.button,
    color: palette.text,
    backgroundColor: palette.surface,
  },
  multiline: { ...TEXT_STYLES.quote, minHeight: 124, textAlignVertical: 'top' },
  invalid: { borderColor: palette.danger },
}));
