import { useEffect, useState, type PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles, spacing } from '../../ui';
import { bindStepActions, createHorizontalPan, DRAG_THRESHOLD } from '../../ui/gestures';
import type { Interval } from './intervals';

const TAP_CURSOR_DURATION_MS = 4000;
const PAGE_STEP_COUNT = 20;

interface ChartCursorAreaProps {
  interval: Interval;
  /** The accessible name. */
  label: string;
  /** The reading at `cursorTimeMs`, as a screen reader announces it. */
  valueText: string;
  cursorTimeMs: number;
  getTimeAt: (x: number) => number;
  getTimeAfterSteps: (stepCount: number) => number;
  /** Null hides the cursor. */
  onCursorChange: (timeMs: number | null) => void;
}

/** Moves a cursor along the time axis by touch, mouse, keyboard or screen reader. */
export function ChartCursorArea({
  interval,
  label,
  valueText,
  cursorTimeMs,
  getTimeAt,
  getTimeAfterSteps,
  onCursorChange,
  children,
}: PropsWithChildren<ChartCursorAreaProps>) {
  const styles = useStyles();
  const [tappedTimeMs, setTappedTimeMs] = useState<number | null>(null);
  const hideCursor = () => onCursorChange(null);
  const moveToPointer = ({ x }: { x: number }) => onCursorChange(getTimeAt(x));
  const moveBySteps = (stepCount: number) => onCursorChange(getTimeAfterSteps(stepCount));

  function moveToTap({ x }: { x: number }) {
    onCursorChange(getTimeAt(x));
    setTappedTimeMs(getTimeAt(x));
  }

  // No event follows a tap, and the tooltip covers the controls above the chart.
  useEffect(() => {
    if (tappedTimeMs !== cursorTimeMs) return undefined;
    const timer = setTimeout(() => {
      onCursorChange(null);
      setTappedTimeMs(null);
    }, TAP_CURSOR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tappedTimeMs, cursorTimeMs, onCursorChange]);

  const gesture = Gesture.Simultaneous(
    Gesture.Hover().runOnJS(true).onBegin(moveToPointer).onUpdate(moveToPointer),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(moveToTap),
    Gesture.LongPress().runOnJS(true).onStart(moveToPointer).onEnd(moveToTap),
    createHorizontalPan().onUpdate(moveToPointer).onEnd(hideCursor),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...bindStepActions(
          moveBySteps,
          { page: PAGE_STEP_COUNT, screenReader: 1 },
          { Escape: hideCursor },
        )}
        tabIndex={0}
        aria-label={label}
        aria-valuetext={valueText}
        // React Native accepts only 32-bit integers for these three.
        {...(Platform.OS === 'web' && {
          'aria-valuemin': interval.startMs,
          'aria-valuemax': interval.endMs,
          'aria-valuenow': cursorTimeMs,
        })}
        onBlur={hideCursor}
        onPointerLeave={({ nativeEvent }) => {
          if (nativeEvent.pointerType !== 'touch') hideCursor();
        }}
        onPointerCancel={hideCursor}
        style={styles.area}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { borderRadius: spacing.xs, outlineColor: colors.primary, outlineOffset: 2 },
}));
