import type { AccessibilityProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { bindKeyboardActions } from '../primitives/keyboard-actions';

export const DRAG_THRESHOLD = 6;
export const SCROLL_THRESHOLD = 14;

/** A horizontal drag that leaves a vertical one to the enclosing scroll view. */
export function createHorizontalPan() {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD]);
}

/**
 * Returns the props with which a keyboard or screen reader calls `moveBySteps`. Home and End pass
 * an infinite `stepCount`.
 */
export function bindStepActions(
  moveBySteps: (stepCount: number) => void,
  stepCounts: { page: number; screenReader: number },
  otherActionsByKey: Record<string, () => void> = {},
): AccessibilityProps {
  const { page, screenReader } = stepCounts;
  return {
    accessible: true,
    // `role="slider"` does not set the trait that lets VoiceOver change the value.
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      moveBySteps(nativeEvent.actionName === 'increment' ? screenReader : -screenReader),
    ...bindKeyboardActions({
      ArrowRight: () => moveBySteps(1),
      ArrowUp: () => moveBySteps(1),
      ArrowLeft: () => moveBySteps(-1),
      ArrowDown: () => moveBySteps(-1),
      PageUp: () => moveBySteps(page),
      PageDown: () => moveBySteps(-page),
      Home: () => moveBySteps(-Infinity),
      End: () => moveBySteps(Infinity),
      ...otherActionsByKey,
    }),
  };
}
