import { formatBatchResults, type BatchQueue, type BatchRowSnapshot } from '@sdc/provisioning';
import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { t } from '../../i18n';
import { useServices } from '../../services';
import { Button, ButtonRow, getErrorMessage, useSnackbar } from '../../ui';
import { closeFlow } from '../provisioning';
import { countRows } from './queue-progress';

interface QueueFooterProps {
  queue: BatchQueue;
  rows: BatchRowSnapshot[];
}

function PrimaryAction({ queue, rows }: QueueFooterProps) {
  const { failedCount, unfinishedCount } = countRows(rows);
  // The row that asks for a tap may be scrolled out of view.
  if (rows.some(({ status }) => status === 'awaitingGesture')) {
    return <Button label={t('batch.connectNext')} onPress={() => queue.startNextRow()} />;
  }
  if (failedCount > 0) {
    return <Button label={t('batch.retryFailed')} onPress={() => queue.retryFailedRows()} />;
  }
  return <Button label={t('common.done')} disabled={unfinishedCount > 0} onPress={closeFlow} />;
}

export function QueueFooter({ queue, rows }: QueueFooterProps) {
  const { fileService } = useServices();
  const showSnackbar = useSnackbar();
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
      <PrimaryAction queue={queue} rows={rows} />
    </ButtonRow>
  );
}
