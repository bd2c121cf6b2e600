import { View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  opacities,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  type IconName,
} from '../../../ui';

const PILL_HEIGHT = 32;
const TARGET_PADDING = (sizes.touchTarget - PILL_HEIGHT) / 2;
/** Moves a touch target below the tile's centre, where a tap must open the device. */
export const TARGET_OFFSET = 5;
export const PILL_MARGINS = {
  marginTop: TARGET_PADDING - TARGET_OFFSET,
  marginBottom: TARGET_PADDING + TARGET_OFFSET,
};
const PILL_INSET = { ...PILL_MARGINS, marginLeft: spacing.xs };

interface TileButtonProps {
  'aria-label': string;
  label?: string;
  /** Follows `label`. */
  icon?: IconName;
  isAlert?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A pill for a tile's `control`, padded to the size of a touch target. */
export function TileButton({ label, icon, isAlert, ...touchableProps }: TileButtonProps) {
  const styles = useStyles();
  const color = isAlert ? 'onError' : 'onSurface';
  return (
    <Touchable
      {...touchableProps}
      stateLayerColor={color}
      stateLayerStyle={PILL_INSET}
      style={[styles.target, touchableProps.disabled && styles.disabled]}
    >
      <View
        style={[
          styles.pill,
          isAlert && styles.alertPill,
          label !== undefined && icon && styles.iconPill,
        ]}
      >
        {label !== undefined && (
          <Text variant="labelLarge" color={color}>
            {label}
          </Text>
        )}
        {icon && <Icon name={icon} size={label === undefined ? 20 : 18} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minWidth: 50,
    marginBottom: -TARGET_OFFSET,
    borderRadius: radii.full,
    outlineOffset: -2,
  },
  disabled: { opacity: opacities.disabled },
  pill: {
    ...PILL_INSET,
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  iconPill: { paddingRight: spacing.xs },
  alertPill: { backgroundColor: colors.error },
}));
