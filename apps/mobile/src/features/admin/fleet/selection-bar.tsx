import {
  listAllFleetNodes,
  MAX_ROLLOUT_NODE_COUNT,
  type FleetFilter,
  type FleetNode,
} from '@sdc/contracts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { useServices, type AdminApi } from '../../../services';
import {
  Button,
  Checkbox,
  createThemedStyles,
  getErrorMessage,
  spacing,
  Text,
  useSnackbar,
} from '../../../ui';
import { isFilterSet } from './fleet-filters';
import { useFleetSelection } from './fleet-selection';

/** Stops loading pages once there are more matches than a rollout can have. */
function listMatches(api: AdminApi, filter: FleetFilter): Promise<FleetNode[]> {
  let nodeCount = 0;
  return listAllFleetNodes(filter, async (query) => {
    const page = await api.listFleetNodes({ query });
    nodeCount += page.nodes.length;
    return nodeCount > MAX_ROLLOUT_NODE_COUNT ? { ...page, nextCursor: null } : page;
  });
}

function SelectAllButton({ filter }: { filter: FleetFilter }) {
  const { adminService } = useServices();
  const { setNodesSelected, clearSelection } = useFleetSelection();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: () => listMatches(adminService.getApi(), filter),
    onSuccess(nodes) {
      if (nodes.length > MAX_ROLLOUT_NODE_COUNT) {
        showSnackbar(t('rollouts.selection.tooMany', { count: MAX_ROLLOUT_NODE_COUNT }));
        return;
      }
      clearSelection();
      setNodesSelected(nodes, true);
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
  return (
    <Button
      variant="text"
      size="small"
      label={t(isFilterSet(filter) ? 'rollouts.selection.allMatches' : 'rollouts.selection.all')}
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}

/** `nodes` are the matches of `filter` on the current page. */
export function SelectionBar({ filter, nodes }: { filter: FleetFilter; nodes: FleetNode[] }) {
  const styles = useStyles();
  const { selection, setNodesSelected, clearSelection } = useFleetSelection();
  const count = selection.size;
  const isSelected = ({ id }: FleetNode) => selection.has(id);
  return (
    <View style={[styles.bar, count > 0 && styles.activeBar]}>
      <View style={styles.group}>
        <Checkbox
          label={t('rollouts.selection.page')}
          value={nodes.every(isSelected) || (nodes.some(isSelected) && 'mixed')}
          onValueChange={(value) => setNodesSelected(nodes, value)}
        />
        <Text variant="labelLarge" aria-live="polite">
          {t('rollouts.selection.count', { count })}
        </Text>
        <SelectAllButton filter={filter} />
      </View>
      {/* Always present, so that the first selection does not move the rows under the finger. */}
      <View style={[styles.group, styles.actions]}>
        <Button
          variant="text"
          size="small"
          label={t('rollouts.selection.clear')}
          aria-label={t('rollouts.selection.clearSelection')}
          disabled={count === 0}
          onPress={clearSelection}
        />
        <Button
          size="small"
          icon="update"
          label={t('firmware.updateFirmware')}
          disabled={count === 0}
          onPress={() => router.navigate('/admin/rollouts/new')}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  activeBar: { backgroundColor: colors.primaryContainer },
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  actions: { flexGrow: 1, justifyContent: 'flex-end' },
}));
