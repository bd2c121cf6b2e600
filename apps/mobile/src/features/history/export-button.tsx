import type { Device, HistoryQuery } from '@sdc/contracts';
import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { t } from '../../i18n';
import { useServices } from '../../services';
import { Button, getErrorMessage, useSnackbar } from '../../ui';

function hasDataRows(csvText: string): boolean {
  return csvText.trimEnd().includes('\n');
}

export function ExportButton({ device, query }: { device: Device; query: HistoryQuery }) {
  const { historyService, fileService } = useServices();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const text = await historyService.getHistoryCsv(device.nodeId, {
        ...query,
        includeAggregates: 'true',
        names: 'given',
      });
      const date = lightFormat(query.endTime, 'yyyy-MM-dd');
      const label = device.params.find(({ name }) => name === query.param)?.label ?? query.param;
      const name = `${device.displayName} ${label} ${date}.csv`;
      if (hasDataRows(text)) await fileService.saveCsvFile({ name, text });
      else showSnackbar(t('history.nothingToExport'));
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  return (
    <Button
      variant="text"
      size="small"
      icon="tray-arrow-down"
      label={t('history.export')}
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}
