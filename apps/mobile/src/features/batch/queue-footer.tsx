import { formatBatchResults, type BatchQueue, type BatchRowSnapshot } from '@sdc/provisioning';
import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { t } from '../../i18n';
import { useServices } from '../../services';
import { Button, ButtonRow, getErrorMessage, useSnackbar } from '../../ui';
import { closeFlow } from '../provisioning';
import { countRows } from './row-counts';

export function QueueFooter({ queue, rows }: { queue: BatchQueue; rows: BatchRowSnapshot[] }) {
  const { fileService } = useServices();
  const showSnackbar = useSnackbar();
  const { failedCount, unfinishedCount } = countRows(rows);
  const exportMutation = useMutation({
    mutationFn: () =>
      fileService.saveCsvFile({
        name: t('batch.export.fileName', { time: lightFormat(Date.now(), 'yyyy-MM-dd-HHmm') }),
        text: formatBatchResults(rows),
      }),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  return (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t('batch.export.action')}
        disabled={exportMutation.isPending}
        onPress={() => exportMutation.mutate()}
      />
      {failedCount > 0 ? (
        <Button label={t('batch.retryFailed')} onPress={() => queue.retryFailedRows()} />
      ) : (
        <Button label={t('common.done')} disabled={unfinishedCount > 0} onPress={closeFlow} />
      )}
    </ButtonRow>
  );
}
