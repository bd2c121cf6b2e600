import { SCENE_ICONS, type SceneIcon } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  IconDisc,
  radii,
  sizes,
  spacing,
  Touchable,
  useTheme,
  type IconName,
  type PaletteName,
} from '../../ui';

const APPEARANCE_BY_ICON: Record<SceneIcon | 'none', [IconName, PaletteName]> = {
  none: ['play', 'blue'],
  morning: ['white-balance-sunny', 'amber'],
  night: ['weather-night', 'blue'],
  home: ['home', 'teal'],
  away: ['walk', 'teal'],
  film: ['movie-open', 'violet'],
  meal: ['silverware-fork-knife', 'coral'],
  reading: ['book-open-variant', 'amber'],
  party: ['party-popper', 'violet'],
  light: ['lightbulb', 'amber'],
  off: ['power', 'coral'],
};

export function useSceneAppearance(sceneIcon: SceneIcon | null) {
  const [icon, paletteName] = APPEARANCE_BY_ICON[sceneIcon ?? 'none'];
  return { icon, ...useTheme().palettes[paletteName] };
}

interface IconPickerProps {
  value: SceneIcon | null;
  onChange: (icon: SceneIcon | null) => void;
}

function IconOption({ value, isSelected, onChange }: IconPickerProps & { isSelected: boolean }) {
  const { colors } = useTheme();
  const { icon, fillColor } = useSceneAppearance(value);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`scenes.icons.${value ?? 'none'}`)}
      onPress={() => onChange(value)}
      style={[styles.option, isSelected && { borderColor: colors.onSurface }]}
    >
      <IconDisc
        icon={icon}
        size={sizes.touchTarget}
        backgroundColor={isSelected ? fillColor : undefined}
      />
    </Touchable>
  );
}

export function SceneIconPicker({ value, onChange }: IconPickerProps) {
  return (
    <View role="radiogroup" aria-label={t('scenes.icon')} style={styles.options}>
      {[null, ...SCENE_ICONS].map((icon) => (
        <IconOption key={icon} value={icon} isSelected={icon === value} onChange={onChange} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: { padding: 2, borderWidth: 2, borderRadius: radii.full, borderColor: 'transparent' },
});
