import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** The default double-click interval of Windows and macOS; phones use shorter ones. */
const GUARD_DURATION_MS = 500;
const GUARD_RADIUS = 32;

const useGuardPosition = create<{ left: number; top: number } | null>(() => null);
let removalTimer: ReturnType<typeof setTimeout> | undefined;

/** Ignores further taps at the position of `event` for `GUARD_DURATION_MS`. */
export function preventDoubleTap(event: GestureResponderEvent | undefined): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // The coordinates of an activation by a keyboard or a screen reader are missing or 0.
  if (!pageX || !pageY) return;
  useGuardPosition.setState({ left: pageX - GUARD_RADIUS, top: pageY - GUARD_RADIUS });
  clearTimeout(removalTimer);
  removalTimer = setTimeout(() => useGuardPosition.setState(null), GUARD_DURATION_MS);
}

/**
 * A transparent view that receives the second tap of a double tap, which would otherwise activate
 * whatever the first tap put at that position. It must be the last child of each window's root.
 */
export function DoubleTapGuard() {
  const position = useGuardPosition();
  if (position === null) return null;
  return (
    <View
      aria-hidden
      testID="double-tap-guard"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.guard, position]}
    />
  );
}

const styles = StyleSheet.create({
  guard: {
    position: 'absolute',
    width: 2 * GUARD_RADIUS,
    height: 2 * GUARD_RADIUS,
    userSelect: 'none',
  },
});
