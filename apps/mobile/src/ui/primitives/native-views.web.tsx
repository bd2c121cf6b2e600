// A browser runs CSS animations itself, resizes the page for its keyboard and needs no gesture root.
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PulseOptions } from './native-views';

export { Fragment as KeyboardProvider } from 'react';
export {
  View as AnimatedView,
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

export function GestureRootView({ children }: PropsWithChildren) {
  return <View style={styles.root}>{children}</View>;
}

export function useReducedMotion(): boolean {
  return reducedMotionQuery.matches;
}

export function createPulseStyle({ opacity, durationMs }: PulseOptions): object {
  const pulse: object = {
    animationKeyframes: { to: { opacity } },
    animationDuration: `${durationMs}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  };
  // react-native-web compiles keyframes only in a style sheet.
  return StyleSheet.create({ pulse }).pulse;
}

export function useKeyboardHeight(): number {
  return 0;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
