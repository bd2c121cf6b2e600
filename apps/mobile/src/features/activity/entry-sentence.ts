import type { ActivityEntry, Node, TemperatureUnit } from '@sdc/contracts';
import { t } from '../../i18n';
import { findByName } from '../../services';
import { describeDeviceChange } from './device-sentence';
import { describeServiceChange } from './service-sentence';

export function getActorName(
  { actor, detail }: ActivityEntry,
  viewerId: string | undefined,
): string {
  const isViewer = actor?.userId === viewerId;
  const user = actor?.email ?? t('activity.actors.deleted');
  const source = detail.type === 'param.changed' ? detail.source : undefined;
  if (source && source.type !== 'scene') {
    const { type, name } = source;
    return t(`activity.actors.${type}.${isViewer ? 'own' : 'other'}`, { user, name });
  }
  return isViewer ? t('activity.actors.self') : user;
}

/** Returns the user, token, rule or schedule that caused `entry`, or null for the device itself. */
export function getCauseName(entry: ActivityEntry, viewerId: string | undefined): string | null {
  const { actor, detail } = entry;
  return detail.type === 'param.changed' && detail.scheduleName !== undefined
    ? t('activity.actors.schedule', { name: detail.scheduleName })
    : actor && getActorName(entry, viewerId);
}

/** Returns one sentence, with the current names of the node and its devices. */
export function describeEntry(
  entry: ActivityEntry,
  node: Node,
  viewerId: string | undefined,
  temperatureUnit?: TemperatureUnit,
): string {
  const { detail } = entry;
  const names = { actor: getActorName(entry, viewerId), node: node.name };
  if (detail.type !== 'param.changed') {
    return t(`activity.${detail.type}`, { email: '', firmwareName: '', ...detail, ...names });
  }

  const service = findByName(node.services, detail.deviceName);
  if (service) return describeServiceChange(detail, service, names);
  const device = findByName(node.devices, detail.deviceName);
  const actor = getCauseName(entry, viewerId);
  const sentence = describeDeviceChange(detail, { device, temperatureUnit }, actor);
  const { source } = detail;
  return source?.type === 'scene'
    ? t('activity.byScene', { sentence, name: source.name })
    : sentence;
}
