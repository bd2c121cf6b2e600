import {
  canPerformNodeAction,
  normalizeLabel,
  PARAM_TYPES,
  type Device,
  type Node,
  type NodeAccess,
  type Param,
  type Service,
  type Share,
} from '@sdc/contracts';
import {
  isUnrestrictedDevice,
  isValueOfDataType,
  omitRestrictedEntries,
  type AccessColumns,
  type DeviceConfig,
  type NodeConfig,
} from '../../nodes';
import { getPresentation, type PresentedParam } from './presentation-cache';
import type { OwnedNodeRow, UserNodeRow } from './node-views.repository';

const UNCONFIGURED_NODE_NAME = 'New device';

type OwnedNode = OwnedNodeRow & { config: NodeConfig };
type UserNode = Omit<UserNodeRow, keyof AccessColumns> & { config: NodeConfig; access: NodeAccess };

function getDefaultNodeName({ config, deviceNames }: OwnedNode, devices: Device[]): string {
  const [firstDevice] = devices;
  const onlyDevice = devices.length === 1 ? firstDevice : undefined;
  const names = [
    onlyDevice && new Map(deviceNames).get(onlyDevice.name),
    config.name,
    onlyDevice?.displayName,
    config.type,
    firstDevice?.displayName,
  ];
  return names.find(Boolean) ?? UNCONFIGURED_NODE_NAME;
}

/** Combines the config of a node with its reported values and the names that its owner gave. */
export function buildNodeContent(node: OwnedNode, { canManage }: { canManage: boolean }) {
  const { nodeId, config } = node;
  const storedValuesByKey = new Map(node.storedValues.map((stored) => [stored[0], stored]));
  const displayNames = new Map(node.deviceNames);
  const overridesByName = new Map(node.deviceOverrides.map((entry) => [entry.name, entry]));

  function findReportedName({ params }: DeviceConfig): string | undefined {
    const nameParam = [...params.values()].find(
      ({ definition }) => definition.type === PARAM_TYPES.name,
    );
    const value = nameParam && storedValuesByKey.get(nameParam.key)?.[1];
    const name = typeof value === 'string' ? normalizeLabel(value) : '';
    return name === '' ? undefined : name;
  }

  function buildParams(device: DeviceConfig, params: PresentedParam[]): Param[] {
    return params.map(({ key, definition }) => {
      const [, storedValue = null, updatedAtMs, isUnconfirmed = false] =
        storedValuesByKey.get(key) ?? [];
      // Reflashing can change the data type of a param whose value is already stored.
      const value = isValueOfDataType(storedValue, definition.dataType) ? storedValue : null;
      return {
        ...definition,
        value: canManage ? value : omitRestrictedEntries(config, device, value),
        updatedAt: updatedAtMs === undefined ? null : new Date(updatedAtMs).toISOString(),
        isUnconfirmed,
      };
    });
  }

  const devices: Device[] = [];
  const services: Service[] = [];
  for (const device of config.devices.values()) {
    const { name, type, attributes, primaryParam, isService } = device;
    if (!canManage && !isUnrestrictedDevice(device)) continue;
    const displayName = displayNames.get(name) ?? findReportedName(device) ?? name;
    const { overrides = {}, version = 0 } = overridesByName.get(name) ?? {};
    const presentation = getPresentation(config, device, { displayName, overrides });
    const params = buildParams(device, presentation.params);
    if (isService) {
      services.push({ name, type, attributes, params });
    } else {
      devices.push({
        nodeId,
        name,
        displayName,
        type,
        attributes,
        ...presentation,
        room: presentation.room ?? node.room,
        declaredPrimaryParam: primaryParam,
        overrides,
        version,
        params,
      });
    }
  }
  return { name: node.name ?? getDefaultNodeName(node, devices), devices, services };
}

function listCurrentShares(node: UserNode, currentTimeMs: number): Share[] {
  return node.shares
    .map(([userId, email, accessLevel, expiresAt, displayName]) => ({
      userId,
      email,
      ...(displayName !== null && { displayName }),
      accessLevel,
      accessExpiresAt: expiresAt === null ? null : new Date(expiresAt).toISOString(),
    }))
    .filter((share) =>
      canPerformNodeAction({ ...share, role: 'secondary' }, 'read', currentTimeMs),
    );
}

/** Builds the node as the user with `node.access` may see it. */
export function buildNodeView(node: UserNode, currentTimeMs: number): Node {
  const { config, access } = node;
  const canManage = canPerformNodeAction(access, 'manage', currentTimeMs);
  const canSeePrimaryEmail =
    access.role === 'primary' || canPerformNodeAction(access, 'audit', currentTimeMs);
  const shares = listCurrentShares(node, currentTimeMs);
  return {
    id: node.nodeId,
    room: node.room,
    type: config.type,
    model: config.model,
    fwVersion: config.fwVersion,
    configVersion: config.configVersion,
    online: node.isOnline,
    onlineChangedAt: node.onlineChangedAt.toISOString(),
    ...(node.isSetupUnfinished && { isSetupUnfinished: true }),
    createdAt: node.createdAt.toISOString(),
    stateVersion: node.stateVersion,
    primaryUserId: node.primaryUserId,
    primaryEmail: canSeePrimaryEmail ? node.primaryEmail : '',
    secondaryUserIds: shares.map(({ userId }) => userId),
    shares: canManage ? shares : [],
    access,
    isOfflineAlertEnabled: node.isOfflineAlertEnabled,
    attributes: config.attributes,
    ...buildNodeContent(node, { canManage }),
  };
}
