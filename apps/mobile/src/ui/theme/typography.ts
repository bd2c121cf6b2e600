import { Platform } from 'react-native';
import type { FontFamily } from './fonts';

function getFontFamily(family: FontFamily): string {
  return Platform.select({ web: `${family}, system-ui, sans-serif`, default: family });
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
  displayLarge: { fontFamily: bold, fontSize: 56, lineHeight: 62, letterSpacing: -1.6 },
  displaySmall: { fontFamily: bold, fontSize: 40, lineHeight: 44, letterSpacing: -1 },
  headlineMedium: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  headlineSmall: { fontFamily: semibold, fontSize: 24, lineHeight: 28, letterSpacing: -0.5 },
  titleLarge: { fontFamily: semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  titleMedium: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 24, letterSpacing: 0 },
  bodyMedium: { fontFamily: regular, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  labelLarge: { fontFamily: semibold, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  labelMedium: { fontFamily: medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
};

export type TextVariant = keyof typeof typography;
