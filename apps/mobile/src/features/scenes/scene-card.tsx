import type { Scene } from '@sdc/contracts';
import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useIsServerReachable, useNodeStore } from '../../services';
import {
  IconButton,
  IconDisc,
  ListCard,
  sizes,
  spacing,
  Spinner,
  Tag,
  Text,
  Touchable,
} from '../../ui';
import { groupAssignments, useActionSummary } from '../action-editor';
import { RunResults } from './run-results';
import { useSceneAppearance } from './scene-icons';
import { useCanEditScene } from './scene-list';
import { useSceneRun } from './use-scene-run';

export const SceneCard = memo(function SceneCard({ scene }: { scene: Scene }) {
  const { id, name, actions } = scene;
  const { icon, fillColor } = useSceneAppearance(scene.icon);
  const isServerReachable = useIsServerReachable();
  const deviceActions = useMemo(() => groupAssignments(actions), [actions]);
  const summary = useActionSummary(deviceActions);
  const offlineCount = useNodeStore(
    ({ nodesById }) =>
      deviceActions.filter(({ nodeId }) => nodesById.get(nodeId)?.online === false).length,
  );
  const canEdit = useCanEditScene(scene);
  const run = useSceneRun(scene, { showsResults: true });
  const { canControl, canRun } = run;

  const content = (
    <>
      <View style={styles.disc}>
        {run.isPending ? (
          <Spinner isDecorative />
        ) : (
          <IconDisc
            icon={canControl ? icon : 'eye-outline'}
            size={sizes.touchTarget}
            backgroundColor={canRun ? fillColor : undefined}
          />
        )}
      </View>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="titleMedium" style={styles.title}>
            {name}
          </Text>
          {offlineCount > 0 && (
            <Tag tone="error" label={t('scenes.offlineCount', { count: offlineCount })} />
          )}
        </View>
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {summary}
        </Text>
        {!canControl && <Text variant="bodyMedium">{t('scenes.viewOnly')}</Text>}
      </View>
    </>
  );

  return (
    <ListCard role="group" aria-label={name}>
      <View style={styles.header}>
        {canControl ? (
          <Touchable
            aria-label={t('scenes.runLabel', { name })}
            accessibilityHint={summary}
            aria-busy={run.isPending}
            disabled={!canRun}
            onPress={run.runScene}
            style={styles.body}
          >
            {content}
          </Touchable>
        ) : (
          <View style={styles.body}>{content}</View>
        )}
        {canEdit && (
          <View style={styles.editButton}>
            <IconButton
              icon="pencil-outline"
              color="onSurfaceVariant"
              label={t('scenes.editLabel', { name })}
              disabled={!isServerReachable}
              onPress={() => router.push({ pathname: '/scenes/edit', params: { id } })}
            />
          </View>
        )}
      </View>
      {run.results.length > 0 && <RunResults run={run} />}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  header: { justifyContent: 'center' },
  editButton: { position: 'absolute', right: spacing.sm },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: sizes.touchTarget + spacing.sm,
    outlineOffset: -4,
  },
  disc: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
});
