import { newShareRequestSchema } from '@sdc/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { t } from '../../../i18n';
import type { DirectoryEntry } from '../../../services';
import { Button, Dialog, EmptyState, Notice, Screen, ScrollColumn, SearchField } from '../../../ui';
import { AddDeviceButton } from '../../device-links';
import { SnapshotGate } from '../../loading-states';
import { ShareFields } from '../share-fields';
import { listDeviceNames } from '../share-format';
import { useShareForm } from '../use-share-form';
import { NodePicker } from './node-picker';
import { getSelectionState } from './node-selection';
import { useNodeSelection } from './use-node-selection';

function ShareFooter({ nodes, deviceCount }: { nodes: DirectoryEntry[]; deviceCount: number }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // The form outlives the dialog, so its input is kept while the user corrects the selection.
  const form = useShareForm(nodes, () => {
    setIsDialogOpen(false);
    router.dismissTo({ pathname: '/sharing-requests', params: { tab: 'outgoing' } });
  });
  const { error } = newShareRequestSchema.shape.nodeIds.safeParse(nodes.map(({ id }) => id));

  return (
    <>
      {nodes.length > 0 && <Notice tone="error" message={error?.issues[0]?.message ?? null} />}
      <Button
        label={t('common.continue')}
        disabled={error !== undefined}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={t('sharing.picker.formTitle', { count: deviceCount })}
          onClose={() => setIsDialogOpen(false)}
          actions={
            <Button
              label={t('sharing.form.submit')}
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          }
        >
          <ShareFields form={form} nodes={nodes} />
        </Dialog>
      )}
    </>
  );
}

function EmptyPicker({ hasOwnedNodes }: { hasOwnedNodes: boolean }) {
  return (
    <ScrollColumn>
      {hasOwnedNodes ? (
        <EmptyState
          illustration="icon"
          icon="magnify"
          title={t('common.noMatches')}
          message={t('sharing.picker.noMatches')}
        />
      ) : (
        <EmptyState
          icon="account-multiple-plus"
          title={t('sharing.picker.empty.title')}
          message={t('sharing.picker.empty.message')}
          action={<AddDeviceButton />}
        />
      )}
    </ScrollColumn>
  );
}

export function ShareDevicesScreen() {
  const { nodeId } = useLocalSearchParams<{ nodeId?: string }>();
  const {
    query,
    setQuery,
    selection,
    hasOwnedNodes,
    matchingNodes,
    selectedNodes,
    toggleSelection,
  } = useNodeSelection(nodeId);
  const deviceCount = listDeviceNames(selectedNodes).length;
  const hasMatches = matchingNodes.length > 0;
  const isAllSelected = getSelectionState(selection, matchingNodes) === true;

  return (
    <Screen
      title={t('sharing.picker.title')}
      subtitle={
        hasOwnedNodes ? t('sharing.picker.selectedCount', { count: deviceCount }) : undefined
      }
      isScrollable={false}
      actions={
        hasMatches && (
          <Button
            variant="text"
            size="small"
            label={isAllSelected ? t('sharing.picker.clear') : t('sharing.picker.selectAll')}
            onPress={() => toggleSelection(matchingNodes)}
          />
        )
      }
      subheader={
        hasOwnedNodes && (
          <SearchField label={t('devices.search')} value={query} onChangeText={setQuery} />
        )
      }
      footer={hasOwnedNodes && <ShareFooter nodes={selectedNodes} deviceCount={deviceCount} />}
    >
      <SnapshotGate>
        {hasMatches ? (
          <NodePicker nodes={matchingNodes} selection={selection} onToggle={toggleSelection} />
        ) : (
          <EmptyPicker hasOwnedNodes={hasOwnedNodes} />
        )}
      </SnapshotGate>
    </Screen>
  );
}
