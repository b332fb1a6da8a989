import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

function createTextStyle(
  font: keyof typeof FONTS,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  const fontFamily = Platform.OS === 'web' ? `${font}, system-ui, sans-serif` : font;
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const TEXT_STYLES = {
  display: createTextStyle('Inter_700Bold', 44, 52, -1),
  title: createTextStyle('Inter_700Bold', 28, 34, -0.5),
  headline: createTextStyle('Inter_700Bold', 24, 30, -0.4),
  subtitle: createTextStyle('Inter_600SemiBold', 18, 24, -0.2),
  input: createTextStyle('Inter_400Regular', 16, 22),
  bodyStrong: createTextStyle('Inter_600SemiBold', 15, 21),
  body: createTextStyle('Inter_400Regular', 15, 22),
  captionStrong: createTextStyle('Inter_600SemiBold', 13, 19),
  caption: createTextStyle('Inter_400Regular', 13, 19),
  microStrong: createTextStyle('Inter_600SemiBold', 12, 16),
  micro: createTextStyle('Inter_400Regular', 11, 15),
};
export type TextVariant = keyof typeof TEXT_STYLES;

/** Large variants scale less than body text, so that a long word still fits on a small phone. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.5,
  headline: 1.6,
};

/** A browser swaps a font in when it arrives; a phone must have it before the first layout. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONTS);
  return Platform.OS === 'web' || isLoaded || error !== null;
}
