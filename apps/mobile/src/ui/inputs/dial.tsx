import type { Bounds } from '@sdc/contracts';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { createThemedStyles, radii, sizes, useTheme, type DevicePalette } from '../theme';
import {
  buildArcPath,
  convertPointToRatio,
  convertRatioToPoint,
  DIAL_SIZE,
  type Point,
} from './dial-geometry';
import { bindSliderRole } from './horizontal-adjustment';
import { convertRatioToValue, convertValueToRatio } from './slider-math';

const TRACK_WIDTH = 20;
/** A larger change in one movement means that the pointer crossed the arc's opening. */
const MAX_RATIO_CHANGE = 0.5;

interface DialProps {
  /** The accessible name. */
  label: string;
  /** Null if unknown; the dial then has no handle. */
  value: number | null;
  valueText: string;
  /** A measured value, which is marked on the track. */
  markerValue?: number;
  bounds: Bounds;
  /** Called at the end of a drag, and for each step by keyboard or screen reader. */
  onValueChange: (value: number) => void;
  /** Called during a drag with what to pass as `value`, and with null at its end. */
  onDragValueChange: (value: number | null) => void;
  /** Without one, the dial is neutral. */
  palette?: DevicePalette;
  trackColor: string;
  disabled: boolean;
}

/** A circular slider around `children`. Only its handle can be dragged, so the rest scrolls. */
export function Dial({
  value,
  markerValue,
  palette,
  trackColor,
  onDragValueChange,
  children,
  ...sliderProps
}: PropsWithChildren<DialProps>) {
  const { bounds, disabled, onValueChange } = sliderProps;
  const styles = useStyles();
  const { colors } = useTheme();
  const [dragOrigin, setDragOrigin] = useState<Point | null>(null);
  const [hasMoved, setHasMoved] = useState(false);
  const ratio = convertValueToRatio(value ?? bounds.min, bounds);
  const markerRatio = markerValue === undefined ? ratio : convertValueToRatio(markerValue, bounds);
  const handle = convertRatioToPoint(ratio);
  const marker = convertRatioToPoint(markerRatio);

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) =>
      setDragOrigin({ x: absoluteX - handle.x, y: absoluteY - handle.y }),
    )
    .onUpdate(({ absoluteX, absoluteY }) => {
      if (dragOrigin === null) return;
      const point = { x: absoluteX - dragOrigin.x, y: absoluteY - dragOrigin.y };
      const newRatio = convertPointToRatio(point);
      const newValue = convertRatioToValue(newRatio, bounds);
      if (newValue !== value && Math.abs(newRatio - ratio) <= MAX_RATIO_CHANGE) {
        setHasMoved(true);
        onDragValueChange(newValue);
      }
    })
    .onFinalize((_event, isCompleted) => {
      if (isCompleted && hasMoved && value !== null) onValueChange(value);
      setDragOrigin(null);
      setHasMoved(false);
      onDragValueChange(null);
    });

  return (
    <View style={styles.dial}>
      <Svg aria-hidden width={DIAL_SIZE} height={DIAL_SIZE}>
        {palette && <Circle cx="50%" cy="50%" r={72} fill={palette.fillColor} opacity={0.16} />}
        <G fill="none" strokeWidth={TRACK_WIDTH} strokeLinecap="round">
          <Path d={buildArcPath(0, 1)} stroke={trackColor} />
          {value !== null && (
            <>
              <Path d={buildArcPath(0, ratio)} stroke={palette?.fillColor ?? colors.disabledFill} />
              <Path
                d={buildArcPath(markerRatio, ratio)}
                stroke={palette?.accentColor ?? colors.outline}
              />
              <Circle cx={marker.x} cy={marker.y} r={4} fill={colors.surface} />
            </>
          )}
        </G>
      </Svg>
      <View style={styles.center}>{children}</View>
      {value !== null && (
        <GestureDetector gesture={panGesture}>
          <View
            {...bindSliderRole({ ...sliderProps, value })}
            style={[styles.target, { left: handle.x, top: handle.y }]}
          >
            <View style={[styles.handle, disabled && styles.disabledHandle]} />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignSelf: 'center' },
  center: { position: 'absolute', inset: 36, alignItems: 'center', justifyContent: 'center' },
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    padding: 9,
    borderRadius: radii.full,
    outlineColor: colors.primary,
    cursor: 'pointer',
  },
  handle: {
    flex: 1,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.onFill,
    backgroundColor: colors.onBrand,
  },
  disabledHandle: { borderColor: colors.outline, backgroundColor: colors.disabledFill },
}));
