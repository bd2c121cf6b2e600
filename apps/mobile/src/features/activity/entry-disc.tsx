import { SERVICE_TYPES, type ActivityDetail, type ActivityEntry } from '@sdc/contracts';
import { findByName, useDevice, useNodeStore } from '../../services';
import { DeviceDisc, IconDisc, useTheme, type ColorName, type IconName } from '../../ui';
import { getStateIcon, getValueWording } from '../controls';
import type { ParamChange } from './device-sentence';

const ICON_BY_SERVICE_TYPE = new Map<string, IconName>([
  [SERVICE_TYPES.scenes, 'creation'],
  [SERVICE_TYPES.schedule, 'calendar-clock'],
  [SERVICE_TYPES.time, 'earth'],
]);

const ICON_BY_ENTRY_TYPE: Record<Exclude<ActivityDetail['type'], 'param.changed'>, IconName> = {
  'node.added': 'plus',
  'node.online': 'cloud-check-outline',
  'node.offline': 'cloud-off-outline',
  'firmware.approved': 'chip',
  'firmware.started': 'chip',
  'firmware.succeeded': 'chip',
  'firmware.failed': 'chip',
  'share.requested': 'account-plus',
  'share.accepted': 'account-check',
  'share.granted': 'account-plus',
  'share.updated': 'account-edit',
  'share.declined': 'account-remove',
  'share.cancelled': 'account-remove',
  'share.unanswered': 'account-clock',
  'share.removed': 'account-minus',
  'share.left': 'account-minus',
  'share.expired': 'account-clock',
  'transfer.requested': 'account-arrow-right',
  'transfer.accepted': 'account-arrow-right',
};

function getDiscColors(type: ActivityDetail['type']): { container: ColorName; content: ColorName } {
  if (type === 'node.online' || type === 'firmware.succeeded')
    return { container: 'successContainer', content: 'success' };
  if (type === 'node.offline' || type === 'firmware.failed')
    return { container: 'errorContainer', content: 'error' };
  return { container: 'primaryContainer', content: 'onPrimaryContainer' };
}

function EventDisc({ type, icon }: { type: ActivityDetail['type']; icon: IconName }) {
  const { colors } = useTheme();
  const { container, content } = getDiscColors(type);
  return <IconDisc icon={icon} backgroundColor={colors[container]} iconColor={colors[content]} />;
}

function ChangeDisc({ nodeId, change }: { nodeId: string; change: ParamChange }) {
  const { type, deviceName, value } = change;
  const device = useDevice({ nodeId, deviceName });
  const serviceType = useNodeStore(
    (state) => findByName(state.nodesById.get(nodeId)?.services, deviceName)?.type,
  );
  if (serviceType !== undefined)
    return <EventDisc type={type} icon={ICON_BY_SERVICE_TYPE.get(serviceType) ?? 'cog'} />;
  const param = findByName(device?.params, change.param);
  return device && param && getValueWording(device, param, value) ? (
    <DeviceDisc device={device} icon={getStateIcon(device, param, value)} />
  ) : (
    <DeviceDisc device={device} isTinted={value !== false} />
  );
}

export function EntryDisc({ entry: { nodeId, detail } }: { entry: ActivityEntry }) {
  return detail.type === 'param.changed' ? (
    <ChangeDisc nodeId={nodeId} change={detail} />
  ) : (
    <EventDisc type={detail.type} icon={ICON_BY_ENTRY_TYPE[detail.type]} />
  );
}
