// These libraries depend on Reanimated, which the web twin keeps out of the first load.
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

export { GestureHandlerRootView as GestureRootView } from 'react-native-gesture-handler';
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
export { useReducedMotion } from 'react-native-reanimated';

/** A view whose style may have CSS transitions and animations. */
export const AnimatedView = Animated.View;

export interface PulseOptions {
  opacity: number;
  durationMs: number;
}

/** Returns the style that animates an `AnimatedView` to `opacity` and back, without end. */
export function createPulseStyle({ opacity, durationMs }: PulseOptions) {
  return {
    animationName: { to: { opacity } },
    animationDuration: `${durationMs}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } satisfies CSSAnimationProperties;
}

export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
