import {
  getFleetNodeStatus,
  listAllFleetNodes,
  type FleetFilter,
  type FleetNode,
} from '@sdc/contracts';
import { formatCsv } from '@sdc/provisioning/batch/result-export';
import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { t } from '../../../i18n';
import { useServices, type AdminApi } from '../../../services';
import { Button, getErrorMessage, useSnackbar } from '../../../ui';

const HEADER = [
  'name',
  'node_id',
  'mac_address',
  'owner',
  'model',
  'firmware_version',
  'status',
  'since',
];

function formatRow(node: FleetNode) {
  const { name, id, macAddress, ownerEmail, model, fwVersion, onlineChangedAt } = node;
  return [
    name,
    id,
    macAddress,
    ownerEmail,
    model,
    fwVersion,
    getFleetNodeStatus(node),
    onlineChangedAt,
  ];
}

async function loadCsv(api: AdminApi, filter: FleetFilter): Promise<string> {
  const nodes = await listAllFleetNodes(filter, (query) => api.listFleetNodes({ query }));
  return formatCsv([HEADER, ...nodes.map(formatRow)]);
}

export function FleetExportButton({ filter }: { filter: FleetFilter }) {
  const { adminService, fileService } = useServices();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      fileService.saveCsvFile({
        name: `Fleet ${lightFormat(Date.now(), 'yyyy-MM-dd')}.csv`,
        text: await loadCsv(adminService.getApi(), filter),
      }),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
  return (
    <Button
      variant="tonal"
      size="small"
      icon="tray-arrow-down"
      label={t('admin.fleet.export')}
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}
