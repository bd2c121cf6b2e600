import type { Bounds } from '@sdc/contracts';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { IconName } from '../primitives/icons';
import { createThemedStyles, radii } from '../theme';
import { bindSliderRole, createHorizontalPan, SCROLL_THRESHOLD } from './horizontal-adjustment';
import { convertRatioToValue, convertValueToRatio } from './slider-math';
import { FillTrack, HANDLE_WIDTH_BY_VARIANT, HueTrack } from './slider-tracks';

interface SliderProps {
  /** The accessible name. */
  label: string;
  value: number;
  /** The value as a screen reader announces it, such as "72%". */
  valueText?: string;
  bounds: Bounds;
  /** Called with each new snapped value, also during a drag. */
  onValueChange: (value: number) => void;
  onDraggingChange?: (isDragging: boolean) => void;
  variant?: 'fill' | 'hue';
  icon?: IconName;
  fillColor?: string;
  disabled?: boolean;
}

/** During a drag the handle follows the pointer and ignores `value`. */
export function Slider({
  label,
  value,
  valueText,
  bounds,
  onValueChange,
  onDraggingChange,
  variant = 'fill',
  icon,
  fillColor,
  disabled = false,
}: SliderProps) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const [dragValue, setDragValue] = useState<number | null>(null);
  const displayedValue = dragValue ?? value;
  const ratio = convertValueToRatio(displayedValue, bounds);

  function getValueAt(x: number) {
    const handleWidth = HANDLE_WIDTH_BY_VARIANT[variant];
    return convertRatioToValue((x - handleWidth / 2) / (trackWidth - handleWidth), bounds);
  }

  function changeValue(newValue: number) {
    if (!disabled && newValue !== displayedValue) onValueChange(newValue);
  }

  function dragHandle({ x }: { x: number }) {
    setDragValue(getValueAt(x));
    changeValue(getValueAt(x));
  }

  const panGesture = createHorizontalPan()
    .enabled(!disabled)
    .onStart((event) => {
      onDraggingChange?.(true);
      dragHandle(event);
    })
    .onUpdate(dragHandle)
    .onEnd(() => {
      setDragValue(null);
      onDraggingChange?.(false);
    });

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDistance(SCROLL_THRESHOLD)
    .onStart(({ x }) => onValueChange(getValueAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View
        {...bindSliderRole({
          label,
          value: displayedValue,
          valueText,
          bounds,
          onValueChange,
          disabled,
        })}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        style={[styles.slider, !disabled && styles.enabledSlider]}
      >
        {variant === 'hue' ? (
          <HueTrack ratio={ratio} disabled={disabled} />
        ) : (
          <FillTrack ratio={ratio} disabled={disabled} icon={icon} fillColor={fillColor} />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { borderRadius: radii.field, outlineColor: colors.primary, outlineOffset: 2 },
  enabledSlider: { cursor: 'pointer' },
}));
