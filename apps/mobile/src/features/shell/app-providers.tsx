import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DoubleTapGuard, ThemeProvider } from '../../ui';

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>{children}</ThemeProvider>
      </KeyboardProvider>
      <DoubleTapGuard />
    </GestureHandlerRootView>
  );
}
