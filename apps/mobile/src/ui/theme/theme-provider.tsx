import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from './theme';

/** Follows the system's colour scheme. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>;
}

/** For content that is dark in both schemes, such as the controls over a camera preview. */
export function DarkThemeProvider({ children }: PropsWithChildren) {
  return <PaperThemeProvider theme={darkTheme}>{children}</PaperThemeProvider>;
}
