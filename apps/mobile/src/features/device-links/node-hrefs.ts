import type { DeviceAddress } from '../../services';

export function getNodeHref(nodeId: string, page?: 'sharing' | 'activity' | 'schedules'): string {
  const nodeHref = `/nodes/${encodeURIComponent(nodeId)}`;
  return page === undefined ? nodeHref : `${nodeHref}/${page}`;
}

/** A URL drops the segments "", "." and "..", so a name of only dots gets three more. */
export function escapeDeviceName(deviceName: string): string {
  return deviceName.replace(/^\.*$/, '...$&');
}

export function unescapeDeviceName(routeParam: string): string {
  return routeParam.replace(/^\.{3}(\.*)$/, '$1');
}

export function getDeviceHref({ nodeId, deviceName }: DeviceAddress): string {
  return `${getNodeHref(nodeId)}/devices/${encodeURIComponent(escapeDeviceName(deviceName))}`;
}
