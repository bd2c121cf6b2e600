import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FONT_SOURCES = {
  Inter400: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  Inter500: { uri: Inter_500Medium, display: FontDisplay.SWAP },
  Inter600: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  Inter700: { uri: Inter_700Bold, display: FontDisplay.SWAP },
};

function getFontFamily(fontName: keyof typeof FONT_SOURCES): string {
  return Platform.select({ web: `${fontName}, system-ui, sans-serif`, default: fontName });
}

export const fontFamilies = {
  regular: getFontFamily('Inter400'),
  medium: getFontFamily('Inter500'),
  semibold: getFontFamily('Inter600'),
  bold: getFontFamily('Inter700'),
};

export type FontWeightName = keyof typeof fontFamilies;

const { regular, medium, semibold, bold } = fontFamilies;

export const typography = {
  displaySmall: { fontFamily: bold, fontSize: 40, lineHeight: 44, letterSpacing: -1 },
  headlineMedium: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  titleLarge: { fontFamily: semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  titleMedium: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 24, letterSpacing: 0 },
  bodyMedium: { fontFamily: regular, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  labelLarge: { fontFamily: semibold, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  labelMedium: { fontFamily: medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
};

export type TextVariant = keyof typeof typography;

/**
 * Loads Inter and returns whether text can render. A browser paints with a system font meanwhile;
 * a phone does not lay text out again when a font arrives, and reads it from the app bundle.
 */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return Platform.OS === 'web' || isLoaded || error !== null;
}
