import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme as usePaperTheme,
} from 'react-native-paper';
import { darkColors, darkPalettes, lightColors, lightPalettes } from './colors';
import { typography } from './typography';

const fonts = configureFonts({ config: typography });

export const lightTheme = {
  ...MD3LightTheme,
  fonts,
  colors: { ...MD3LightTheme.colors, ...lightColors },
  palettes: lightPalettes,
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...MD3DarkTheme,
  fonts,
  colors: { ...MD3DarkTheme.colors, ...darkColors },
  palettes: darkPalettes,
};

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}

/** Returns a hook for a style sheet that is created once per theme, not once per component. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
