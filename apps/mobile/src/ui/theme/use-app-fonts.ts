import { useFonts } from 'expo-font';
import { FONTS } from './fonts';

const FONT_SOURCES = Object.fromEntries(FONTS.map((font) => [font.family, font.assetModule]));

/** Returns whether text can render: a phone does not lay text out again when a font arrives. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
