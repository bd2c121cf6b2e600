import {
  formatNameWithEmail,
  type ActivityEntry,
  type Node,
  type Person,
  type TemperatureUnit,
} from '@sdc/contracts';
import { t } from '../../i18n';
import { findByName } from '../../services';
import { describeDeviceChange } from './device-sentence';
import { describeServiceChange } from './service-sentence';

/** Adds the address to a name that could be taken for the viewer or for another user of `node`. */
function formatPerson(person: Person, node: Node | undefined): string {
  const { email, displayName } = person;
  if (!displayName) return email;
  const otherNames = node?.shares
    .filter((share) => share.email !== email)
    .map((share) => share.displayName);
  const isAmbiguous = [t('activity.actors.self'), ...(otherNames ?? [])].some(
    (name) => name?.localeCompare(displayName, 'en', { sensitivity: 'base' }) === 0,
  );
  return isAmbiguous ? formatNameWithEmail(person) : displayName;
}

/** Returns the person whose access `entry` concerns, or an empty string. */
export function getSubjectName({ detail, subjectName }: ActivityEntry, node?: Node): string {
  return 'email' in detail
    ? formatPerson({ email: detail.email, displayName: subjectName }, node)
    : '';
}

export function getActorName(
  { actor, detail }: ActivityEntry,
  viewerId: string | undefined,
  node: Node | undefined,
): string {
  const isViewer = actor?.userId === viewerId;
  const user = actor?.email
    ? formatPerson({ ...actor, email: actor.email }, node)
    : t('activity.actors.deleted');
  const source = detail.type === 'param.changed' ? detail.source : undefined;
  if (source && source.type !== 'scene') {
    const { type, name } = source;
    return t(`activity.actors.${type}.${isViewer ? 'own' : 'other'}`, { user, name });
  }
  return isViewer ? t('activity.actors.self') : user;
}

/** Returns the user, token, rule or schedule that caused `entry`, or null for the device itself. */
export function getCauseName(
  entry: ActivityEntry,
  viewerId: string | undefined,
  node: Node | undefined,
): string | null {
  const { actor, detail } = entry;
  return detail.type === 'param.changed' && detail.scheduleName !== undefined
    ? t('activity.actors.schedule', { name: detail.scheduleName })
    : actor && getActorName(entry, viewerId, node);
}

/** Returns one sentence, with the current names of the node and its devices. */
export function describeEntry(
  entry: ActivityEntry,
  node: Node,
  viewerId: string | undefined,
  temperatureUnit?: TemperatureUnit,
): string {
  const { detail } = entry;
  const names = { actor: getActorName(entry, viewerId, node), node: node.name };
  if (detail.type !== 'param.changed') {
    const email = getSubjectName(entry, node);
    return t(`activity.${detail.type}`, { firmwareName: '', ...detail, ...names, email });
  }

  const service = findByName(node.services, detail.deviceName);
  if (service) return describeServiceChange(detail, service, names);
  const device = findByName(node.devices, detail.deviceName);
  const actor = getCauseName(entry, viewerId, node);
  const sentence = describeDeviceChange(detail, { device, temperatureUnit }, actor);
  const { source } = detail;
  return source?.type === 'scene'
    ? t('activity.byScene', { sentence, name: source.name })
    : sentence;
}
