import { View } from 'react-native';
import { AnimatedView, useReducedMotion } from '../primitives/native-views';
import { Spinner } from '../primitives/spinner';
import { Touchable } from '../primitives/touchable';
import { createThemedStyles, opacities, radii, sizes, useTheme } from '../theme';

const TRACK_HEIGHT = 28;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = sizes.touchTarget - TRACK_HEIGHT;
const TRANSITION_DURATION = '140ms';

interface SwitchTrackProps {
  value: boolean;
  disabled?: boolean;
  /** Shows a spinner in the thumb. */
  isBusy?: boolean;
  /** Colour of the track while on. */
  accentColor?: string;
}

/** The graphic alone, for a control that provides the role and the touch target. */
export function SwitchTrack({ value, disabled, isBusy, accentColor }: SwitchTrackProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const onColor = accentColor ?? colors.primary;
  return (
    <View
      style={[
        styles.track,
        value && { backgroundColor: onColor, borderColor: onColor },
        disabled && styles.disabled,
      ]}
    >
      <AnimatedView
        style={[
          styles.thumb,
          {
            backgroundColor: value ? colors.surface : colors.outline,
            transform: [
              { translateX: value ? THUMB_TRAVEL : 0 },
              { scale: value || isBusy ? 1 : 0.73 },
            ],
          },
          !isMotionReduced && {
            transitionProperty: 'transform',
            transitionDuration: TRANSITION_DURATION,
          },
        ]}
      >
        {isBusy && (
          <View style={styles.spinner}>
            <Spinner tintColor={value ? onColor : colors.surface} isDecorative />
          </View>
        )}
      </AnimatedView>
    </View>
  );
}

interface SwitchProps extends SwitchTrackProps {
  /** The accessible name. */
  label: string;
  onValueChange: (value: boolean) => void;
}

export function Switch({ label, onValueChange, ...trackProps }: SwitchProps) {
  const styles = useStyles();
  const { value, disabled, isBusy } = trackProps;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}
      stateLayerStyle={styles.stateLayer}
    >
      <SwitchTrack {...trackProps} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  stateLayer: { marginVertical: (sizes.touchTarget - TRACK_HEIGHT) / 2 },
  track: {
    width: sizes.touchTarget,
    height: TRACK_HEIGHT,
    padding: 1,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  disabled: { opacity: opacities.disabled },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  spinner: { transform: [{ scale: 0.75 }] },
}));
