import type { ActivityEntry, Node } from '@sdc/contracts';
import { t } from '../../i18n';
import { findByName } from '../../services';
import { isPowerChange } from './device-sentence';
import { getScene, type EntryGroup } from './entry-groups';
import { getActorName, getCauseName, getSubjectName } from './entry-sentence';

interface GroupContext {
  nodesById: ReadonlyMap<string, Node>;
  viewerId: string | undefined;
  /** More of its entries may be on a page that is not loaded. */
  isPartial: boolean;
}

function getDeviceName({ detail }: ActivityEntry): string {
  return detail.type === 'param.changed' ? detail.deviceName : '';
}

/** Returns "17 nodes came online" or "You turned 5 devices off". */
export function describeGroup(
  group: EntryGroup,
  { nodesById, viewerId, isPartial }: GroupContext,
): string {
  const [entry] = group;
  const { detail } = entry;
  const node = nodesById.get(entry.nodeId);
  const actor = getActorName(entry, viewerId, node);
  const number = isPartial ? t('activity.groups.orMore', { number: group.length }) : group.length;
  if (detail.type !== 'param.changed') {
    return t(`activity.${detail.type}`, {
      firmwareName: '',
      ...detail,
      email: getSubjectName(entry, node),
      actor,
      node: t('activity.groups.nodes', { number }),
    });
  }

  const scene = getScene(entry);
  if (scene) return t('activity.groups.scene', { actor, name: scene.name });
  const isPowerGroup = group.every((member) => {
    const device = findByName(nodesById.get(member.nodeId)?.devices, getDeviceName(member));
    return member.detail.type === 'param.changed' && isPowerChange(member.detail, device);
  });
  const powerAction = detail.value === true ? 'poweredOn' : 'poweredOff';
  const action = isPowerGroup ? powerAction : 'changed';
  const cause = getCauseName(entry, viewerId, node);
  return cause === null
    ? t(`activity.groups.atDevice.${action}`, { number })
    : t(`activity.groups.byUser.${action}`, { number, actor: cause });
}
