import { StyleSheet } from 'react-native';
import { configureFonts, DefaultTheme, useTheme as usePaperTheme } from 'react-native-paper';
import { darkColors, darkPalettes, lightColors, lightPalettes } from './colors';
import { typography } from './typography';

// Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper, despite its Babel plugin.
export const lightTheme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: typography }),
  colors: { ...DefaultTheme.colors, ...lightColors },
  palettes: lightPalettes,
};

type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  dark: true,
  colors: { ...lightTheme.colors, ...darkColors },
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
