import type { Scene } from '@sdc/contracts';
import { FlatList, View } from 'react-native';
import { t } from '../../../i18n';
import {
  createThemedStyles,
  Icon,
  opacities,
  radii,
  spacing,
  Spinner,
  Text,
  Touchable,
  useWindowLayout,
} from '../../../ui';
import { useSceneAppearance, useSceneRun, useScenes } from '../../scenes/eager';

function SceneChip({ scene }: { scene: Scene }) {
  const styles = useStyles();
  const { icon, accentColor } = useSceneAppearance(scene.icon);
  const { canControl, canRun, isPending, runScene } = useSceneRun(scene);
  if (!canControl) return null;
  return (
    <Touchable
      aria-label={t('home.runScene', { name: scene.name })}
      aria-busy={isPending}
      disabled={!canRun}
      onPress={runScene}
      style={[styles.target, !canRun && styles.disabled]}
      stateLayerStyle={styles.stateLayer}
    >
      <View style={styles.chip}>
        {isPending ? (
          <Spinner isDecorative />
        ) : (
          <Icon name={icon} size={20} tintColor={accentColor} />
        )}
        <Text variant="labelLarge" numberOfLines={1}>
          {scene.name}
        </Text>
      </View>
    </Touchable>
  );
}

export function SceneShortcuts() {
  const { isCompact, screenMargin } = useWindowLayout();
  const scenes = useScenes().filter(({ actions }) => actions.length > 0);
  if (scenes.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={scenes}
      renderItem={({ item }) => <SceneChip scene={item} />}
      showsHorizontalScrollIndicator={!isCompact}
      contentContainerStyle={{ paddingHorizontal: screenMargin }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    marginRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    outlineOffset: -2,
  },
  stateLayer: { top: spacing.xs, bottom: spacing.xs },
  disabled: { opacity: opacities.disabled },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: 14,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
