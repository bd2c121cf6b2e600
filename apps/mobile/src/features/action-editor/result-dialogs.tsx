import { t } from '../../i18n';
import { Button, ButtonRow, Dialog, Text } from '../../ui';
import type { EntryKey } from './automation-list';
import type { OperationPlanner } from './automation-writer';
import { NodeResultList } from './node-result-list';
import { useNodeWrites, type NodeWrites } from './use-node-writes';

interface SaveResultDialogProps {
  writes: NodeWrites;
  /** Leaves the editor although some nodes have not saved. */
  onFinish: () => void;
}

export function SaveResultDialog({ writes, onFinish }: SaveResultDialogProps) {
  const isPartlySaved = writes.counts.successCount > 0;
  const unsavedTitle = t(`automations.results.${writes.isPending ? 'saving' : 'notSaved'}`);
  return (
    <Dialog
      title={isPartlySaved ? t('automations.results.partlySaved', writes.counts) : unsavedTitle}
      onClose={writes.clearResults}
      actions={
        <ButtonRow>
          <Button
            variant="tonal"
            label={isPartlySaved ? t('common.done') : t('automations.keepEditing')}
            disabled={writes.isPending}
            onPress={isPartlySaved ? onFinish : writes.clearResults}
          />
          <Button
            label={t('common.retry')}
            isLoading={writes.isPending}
            onPress={writes.retryFailedWrites}
          />
        </ButtonRow>
      }
    >
      <NodeResultList results={writes.results} successText={t('automations.results.saved')} />
    </Dialog>
  );
}

interface DeleteDialogProps {
  entryKey: EntryKey;
  name: string;
  planOperations: OperationPlanner;
  /** Called once the entry has left at least one node, with a `message` if it has left all. */
  onFinish: (message?: string) => void;
  onCancel: () => void;
}

/** Asks for confirmation, and then shows the result per node unless all succeed. */
export function DeleteDialog({
  entryKey,
  name,
  planOperations,
  onFinish,
  onCancel,
}: DeleteDialogProps) {
  const writes = useNodeWrites(entryKey, () => onFinish(t(`automations.deleted.${entryKey.kind}`)));
  const closeDialog = writes.counts.successCount > 0 ? () => onFinish() : onCancel;
  return (
    <Dialog
      title={t('automations.delete.title', { name })}
      onClose={closeDialog}
      actions={
        <ButtonRow>
          <Button
            variant="tonal"
            label={writes.hasFailed ? t('common.done') : t('common.cancel')}
            disabled={writes.isPending}
            onPress={closeDialog}
          />
          <Button
            variant="destructive"
            label={writes.hasFailed ? t('common.retry') : t('automations.delete.confirm')}
            isLoading={writes.isPending}
            onPress={
              writes.hasFailed ? writes.retryFailedWrites : () => writes.startWrites(planOperations)
            }
          />
        </ButtonRow>
      }
    >
      {writes.hasFailed ? (
        <NodeResultList results={writes.results} successText={t('automations.results.deleted')} />
      ) : (
        <Text color="onSurfaceVariant">{t(`automations.delete.messages.${entryKey.kind}`)}</Text>
      )}
    </Dialog>
  );
}
