import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Icon } from '../primitives/icon';
import type { IconName } from '../primitives/icons';
import { createThemedStyles, getHueColor, radii, sizes, spacing, useTheme } from '../theme';

/** The handle's centre travels between the points half of this width from each end of the track. */
export const HANDLE_WIDTH_BY_VARIANT = { fill: 28, hue: 42 };

const HUE_TRACK_HEIGHT = 32;
const HUE_STOPS = [0, 60, 120, 180, 240, 300, 360];
/** Below this ratio the handle would overlap the icon. */
const MIN_RATIO_WITH_ICON = 0.16;

interface TrackProps {
  ratio: number;
  disabled: boolean;
}

export function FillTrack({
  ratio,
  disabled,
  icon,
  fillColor,
}: TrackProps & { icon?: IconName; fillColor?: string }) {
  const { colors, palettes } = useTheme();
  const styles = useStyles();
  const backgroundColor = disabled ? colors.disabledFill : (fillColor ?? palettes.blue.fillColor);
  const contentColor = disabled ? 'outline' : 'onFill';
  return (
    <View style={styles.fillTrack}>
      <View style={[styles.fill, { flexGrow: ratio, backgroundColor }]}>
        {icon && ratio >= MIN_RATIO_WITH_ICON && (
          <View style={styles.fillIcon}>
            <Icon name={icon} color={contentColor} />
          </View>
        )}
        <View style={[styles.fillHandle, { backgroundColor: colors[contentColor] }]} />
      </View>
      <View style={{ flexGrow: 1 - ratio }} />
    </View>
  );
}

export function HueTrack({ ratio, disabled }: TrackProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const gradientId = useId();
  return (
    <View style={styles.hueTrack}>
      <View style={styles.hueGradient}>
        {!disabled && (
          <Svg width="100%" height={HUE_TRACK_HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId}>
                {HUE_STOPS.map((hue) => (
                  <Stop key={hue} offset={hue / 360} stopColor={getHueColor(hue)} />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        )}
      </View>
      <View style={{ flexGrow: ratio }} />
      <View style={[styles.hueHandle, disabled && styles.disabledHueHandle]}>
        <View
          style={[
            styles.hueSwatch,
            { backgroundColor: disabled ? colors.disabledFill : getHueColor(ratio * 360) },
          ]}
        />
      </View>
      <View style={{ flexGrow: 1 - ratio }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fillTrack: {
    height: sizes.field,
    flexDirection: 'row',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  fill: {
    flexBasis: HANDLE_WIDTH_BY_VARIANT.fill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  fillIcon: { position: 'absolute', left: spacing.lg },
  fillHandle: { width: 4, height: 28, marginRight: spacing.md, borderRadius: radii.full },
  hueTrack: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  hueGradient: {
    position: 'absolute',
    width: '100%',
    height: HUE_TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  hueHandle: {
    width: HANDLE_WIDTH_BY_VARIANT.hue,
    height: HANDLE_WIDTH_BY_VARIANT.hue,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.onFill,
    backgroundColor: colors.onBrand,
  },
  disabledHueHandle: { borderColor: colors.disabledFill, backgroundColor: colors.surface },
  hueSwatch: { flex: 1, borderRadius: radii.full },
}));
