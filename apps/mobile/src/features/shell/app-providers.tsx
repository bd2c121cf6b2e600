import type { PropsWithChildren } from 'react';
import { DoubleTapGuard, GestureRootView, KeyboardProvider, ThemeProvider } from '../../ui';

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <GestureRootView>
      <KeyboardProvider>
        <ThemeProvider>{children}</ThemeProvider>
      </KeyboardProvider>
      <DoubleTapGuard />
    </GestureRootView>
  );
}
