import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useIsServerReachable, useNodeStore } from '../../services';
import {
  Button,
  ButtonRow,
  IconButton,
  IconDisc,
  ListCard,
  sizes,
  spacing,
  Spinner,
  Tag,
  Text,
  Touchable,
  useSnackbar,
  useTheme,
} from '../../ui';
import {
  canWriteAutomations,
  findEntry,
  NodeResultList,
  useActionSummary,
  useNodeWrites,
  type EntryKey,
} from '../action-editor';
import type { Scene } from './scene-list';

function RunResults({ run }: { run: ReturnType<typeof useNodeWrites> }) {
  return (
    <View style={styles.results}>
      <Text role="alert" variant="labelLarge" color="onSurfaceVariant">
        {t('scenes.run.partial', run.counts)}
      </Text>
      <NodeResultList results={run.results} successText={t('scenes.run.success')} />
      <ButtonRow>
        <Button
          variant="text"
          size="small"
          label={t('scenes.run.dismiss')}
          onPress={run.clearResults}
        />
        <Button
          variant="tonal"
          size="small"
          label={t('common.retry')}
          isLoading={run.isPending}
          onPress={run.retryFailedWrites}
        />
      </ButtonRow>
    </View>
  );
}

interface SceneCardProps {
  scene: Scene;
  onStart: (sceneId: string) => void;
}

export const SceneCard = memo(function SceneCard({ scene, onStart }: SceneCardProps) {
  const { id, nodeIds } = scene;
  const { colors } = useTheme();
  const showSnackbar = useSnackbar();
  const isServerReachable = useIsServerReachable();
  const summary = useActionSummary(scene.actions);
  const canControl = useNodeStore(({ nodesById }) =>
    nodeIds.some((nodeId) => canWriteAutomations(nodesById.get(nodeId), 'scene')),
  );
  const offlineCount = useNodeStore(
    ({ nodesById }) => nodeIds.filter((nodeId) => !nodesById.get(nodeId)?.online).length,
  );
  const name = scene.names.join(' / ') || t('automations.unnamed');
  const entryKey: EntryKey = { kind: 'scene', id };
  const run = useNodeWrites(entryKey, () => showSnackbar(t('scenes.run.done', { name })));
  const canRun = canControl && isServerReachable;

  function runScene() {
    if (run.isPending) return;
    onStart(id);
    run.startWrites((node) => (findEntry(node, entryKey) ? [{ id, operation: 'activate' }] : []));
  }

  const content = (
    <>
      <View style={styles.disc}>
        {run.isPending ? (
          <Spinner isDecorative />
        ) : (
          <IconDisc
            icon={canControl ? 'play' : 'eye-outline'}
            size={sizes.touchTarget}
            {...(canRun && { backgroundColor: colors.primary, iconColor: colors.onPrimary })}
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
        {run.hasProgress && !run.hasFailed && (
          <Text variant="labelLarge">{t('scenes.run.partial', run.counts)}</Text>
        )}
        {!canControl && <Text variant="bodyMedium">{t('scenes.viewOnly')}</Text>}
      </View>
    </>
  );

  return (
    <ListCard role="group" aria-label={name}>
      {canControl ? (
        <View style={styles.header}>
          <Touchable
            aria-label={t('scenes.runLabel', { name })}
            accessibilityHint={summary}
            aria-busy={run.isPending}
            disabled={!canRun}
            onPress={runScene}
            style={[styles.body, styles.runTarget]}
          >
            {content}
          </Touchable>
          <View style={styles.editButton}>
            <IconButton
              icon="pencil-outline"
              color="onSurfaceVariant"
              label={t('scenes.editLabel', { name })}
              disabled={!canRun}
              onPress={() => router.push({ pathname: '/scenes/edit', params: { id } })}
            />
          </View>
        </View>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {run.hasFailed && <RunResults run={run} />}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  header: { justifyContent: 'center' },
  editButton: { position: 'absolute', right: spacing.sm },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  runTarget: { paddingRight: sizes.touchTarget + spacing.sm, outlineOffset: -4 },
  disc: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
  results: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
});
