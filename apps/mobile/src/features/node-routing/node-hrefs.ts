import type { DeviceAddress } from '../../services';

export function getNodeHref(nodeId: string, page?: 'sharing' | 'activity' | 'schedules'): string {
  const nodeHref = `/nodes/${encodeURIComponent(nodeId)}`;
  return page === undefined ? nodeHref : `${nodeHref}/${page}`;
}

export function getDeviceHref({ nodeId, deviceName }: DeviceAddress): string {
  return `${getNodeHref(nodeId)}/devices/${encodeURIComponent(deviceName)}`;
}
