import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Fraunces_500Medium,
};

function createTextStyle(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const TEXT_STYLES = {
  title: { ...createTextStyle('Inter_700Bold', 32, 40), letterSpacing: -0.5 },
  sheetTitle: { ...createTextStyle('Inter_700Bold', 21, 28), letterSpacing: -0.2 },
  heading: createTextStyle('Inter_600SemiBold', 17, 24),
  button: createTextStyle('Inter_600SemiBold', 15, 21),
  body: createTextStyle('Inter_400Regular', 16, 23),
  bodyMedium: createTextStyle('Inter_500Medium', 16, 23),
  secondary: createTextStyle('Inter_400Regular', 14, 20),
  label: createTextStyle('Inter_600SemiBold', 13, 19),
  caption: createTextStyle('Inter_400Regular', 12, 17),
  tab: createTextStyle('Inter_500Medium', 11, 15),
  display: { ...createTextStyle('Inter_600SemiBold', 52, 60), letterSpacing: -1 },
  wordmark: createTextStyle('Fraunces_500Medium', 44, 54),
  prompt: createTextStyle('Fraunces_500Medium', 29, 36),
  promptSmall: createTextStyle('Fraunces_500Medium', 23, 30),
  quote: createTextStyle('Fraunces_500Medium', 18, 25),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
