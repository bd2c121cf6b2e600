import type { Bounds } from '@sdc/contracts';
import { Platform, type AccessibilityProps, type ViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { bindKeyboardActions } from '../primitives/keyboard-actions';
import { addSteps, getPageStepCount } from './slider-math';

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

interface SliderRoleOptions {
  label: string;
  value: number;
  valueText?: string;
  bounds: Bounds;
  onValueChange: (value: number) => void;
  disabled: boolean;
}

/** Returns the props that make a view a slider for keyboards and screen readers. */
export function bindSliderRole(options: SliderRoleOptions): ViewProps {
  const { label, value, valueText, bounds, onValueChange, disabled } = options;
  const pageStepCount = getPageStepCount(bounds);

  function moveBySteps(stepCount: number) {
    const newValue = addSteps(value, stepCount, bounds);
    if (!disabled && newValue !== value) onValueChange(newValue);
  }

  return {
    ...bindStepActions(moveBySteps, { page: pageStepCount, screenReader: pageStepCount }),
    tabIndex: disabled ? -1 : 0,
    'aria-label': label,
    'aria-disabled': disabled,
    'aria-valuetext': valueText ?? String(value),
    // React Native accepts only integers for these three.
    ...(Platform.OS === 'web' && {
      'aria-valuemin': bounds.min,
      'aria-valuemax': bounds.max,
      'aria-valuenow': value,
    }),
  };
}
