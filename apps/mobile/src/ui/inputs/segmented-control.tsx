import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Option } from '../overlays/option-dialog';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { createThemedStyles, radii, sizes, spacing, useWindowLayout } from '../theme';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onValueChange: (value: Value) => void;
  /** `tablist` switches what the screen shows; `radiogroup` sets a value. */
  role?: 'radiogroup' | 'tablist';
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onValueChange,
  role = 'radiogroup',
  size = 'regular',
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  const trackInset = size === 'small' ? (sizes.touchTarget - sizes.chip) / 2 : 0;
  const segmentInset = { marginVertical: trackInset + TRACK_PADDING };

  return (
    <View role={role} aria-label={label} style={[styles.control, style]}>
      <View style={[styles.track, { marginVertical: trackInset }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(role === 'tablist'
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => onValueChange(option.value)}
            style={styles.target}
            stateLayerStyle={segmentInset}
          >
            <View
              style={[
                styles.segment,
                isNarrow && styles.narrowSegment,
                segmentInset,
                isSelected && styles.selectedSegment,
              ]}
            >
              <Text
                variant={size === 'small' ? 'labelMedium' : 'labelLarge'}
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: TRACK_PADDING },
  track: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceVariant,
  },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.full,
    outlineOffset: -2,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  narrowSegment: { paddingHorizontal: spacing.sm },
  selectedSegment: { backgroundColor: colors.surface },
}));
