import { newShareRequestSchema } from '@sdc/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { t } from '../../../i18n';
import type { DirectoryEntry } from '../../../services';
import { Button, Dialog, EmptyState, Notice } from '../../../ui';
import { AddDeviceButton } from '../../device-links';
import { ShareFields } from '../share-fields';
import { listDeviceNames } from '../share-format';
import { useShareForm } from '../use-share-form';
import { NodePickerScreen } from './node-picker-screen';
import { useNodeSelection, useOwnedNodes } from './use-node-selection';

function ShareFooter({ nodes }: { nodes: DirectoryEntry[] }) {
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
          title={t('sharing.picker.formTitle', { count: listDeviceNames(nodes).length })}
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

export function ShareDevicesScreen() {
  const { nodeId } = useLocalSearchParams<{ nodeId?: string }>();
  const picker = useNodeSelection(useOwnedNodes(), nodeId === undefined ? [] : [nodeId]);

  return (
    <NodePickerScreen
      title={t('sharing.picker.title')}
      picker={picker}
      footer={<ShareFooter nodes={picker.selectedNodes} />}
      emptyState={
        <EmptyState
          icon="account-multiple-plus"
          title={t('sharing.picker.empty.title')}
          message={t('sharing.picker.empty.message')}
          action={<AddDeviceButton />}
        />
      }
    />
  );
}
