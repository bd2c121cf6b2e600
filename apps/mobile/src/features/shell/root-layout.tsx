import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useAuthState } from '../../services';
import { useAppFonts, useTheme } from '../../ui';
import { AppProviders } from './app-providers';
import { DeepLinkRestorer } from './deep-link-restorer';

function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const { dark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = dark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [dark, colors]);

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

export function RootLayout() {
  const { status } = useAuthState();
  const canRenderText = useAppFonts();
  const isReady = canRenderText && status !== 'restoring';
  return (
    <AppProviders>
      {/* Precedes the navigator, which replaces the requested route while it renders. */}
      <DeepLinkRestorer isNavigatorMounted={isReady} />
      {isReady && <RootNavigator isSignedIn={status === 'signedIn'} />}
    </AppProviders>
  );
}
