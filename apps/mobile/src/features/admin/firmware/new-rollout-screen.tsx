import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { t } from '../../../i18n';
import { Button, EmptyState, ListCard, ListRow, Screen } from '../../../ui';
import { useIsAdmin } from '../admin-queries';
import { useFleetSelection } from '../fleet/fleet-selection';
import { useFleetNodeQuery } from '../fleet/node-status';
import { QueryContent } from '../query-content';
import { NewRolloutForm } from './new-rollout-form';

function NodeRolloutScreen({ nodeId }: { nodeId: string }) {
  const query = useFleetNodeQuery(nodeId);
  if (query.data) return <NewRolloutForm nodes={[query.data]} />;
  return (
    <Screen title={t('firmware.updateFirmware')} parentHref="/admin">
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

function SelectionRolloutScreen() {
  const { selection, clearSelection } = useFleetSelection();
  const [nodes] = useState(() => [...selection.values()]);
  if (nodes.length > 0) return <NewRolloutForm nodes={nodes} onStarted={clearSelection} />;
  return (
    <Screen title={t('firmware.updateFirmware')} parentHref="/admin">
      <EmptyState
        illustration="icon"
        icon="chip"
        title={t('rollouts.form.noNodes')}
        message={t('rollouts.newHint')}
        action={
          <Button
            label={t('firmware.images.chooseNodes')}
            onPress={() => router.dismissTo('/admin?section=fleet')}
          />
        }
      />
    </Screen>
  );
}

/** Updates the node of the parameter `nodeId`, or else those that are selected in Fleet. */
export function NewRolloutScreen() {
  const { nodeId } = useLocalSearchParams<{ nodeId?: string }>();
  return nodeId ? <NodeRolloutScreen nodeId={nodeId} /> : <SelectionRolloutScreen />;
}

/** Leads an administrator from one node to its update. */
export function UpdateFirmwareRow({ nodeId }: { nodeId: string }) {
  if (!useIsAdmin()) return null;
  return (
    <ListCard>
      <ListRow
        icon="update"
        title={t('firmware.updateFirmware')}
        onPress={() => router.navigate({ pathname: '/admin/rollouts/new', params: { nodeId } })}
      />
    </ListCard>
  );
}
