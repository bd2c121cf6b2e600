import { View } from 'react-native';
import { Icon } from '../primitives/icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../theme';

const TARGET_PADDING = (sizes.touchTarget - sizes.chip) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  role = 'radio',
  isSelected = false,
  icon,
  ...touchableProps
}: ChipProps) {
  const styles = useChipStyles();
  const contentColor = isSelected ? 'inverseOnSurface' : 'onSurfaceVariant';
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={isSelected}
      stateLayerColor={contentColor}
      stateLayerStyle={styles.stateLayer}
      style={[styles.target, touchableProps.disabled && styles.disabled]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={18} color={contentColor} />}
        <Text
          variant="labelLarge"
          weight={isSelected ? 'semibold' : 'medium'}
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export const useChipStyles = createThemedStyles(({ colors }) => ({
  target: {
    maxWidth: 240,
    paddingVertical: TARGET_PADDING,
    borderRadius: radii.full,
    outlineOffset: -2,
  },
  stateLayer: { marginVertical: TARGET_PADDING },
  disabled: { opacity: opacities.disabled },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.outlineVariant,
  },
  selectedChip: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
  tonalChip: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
  label: { flexShrink: 1 },
}));
