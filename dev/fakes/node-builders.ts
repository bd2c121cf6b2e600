import {
  PARAM_TYPES,
  presentDevice,
  type Device,
  type Node,
  type ShareTerms,
} from '@sdc/contracts';
import { buildPowerParam, buildSliderParam } from './param-builders';
import { GUEST, OWNER, SAMPLE_TIMESTAMP } from './sample-users';

export const DEFAULT_NODE_ID = 'node-1';
export const UNLIMITED_CONTROL: ShareTerms = { accessLevel: 'control', accessExpiresAt: null };

/**
 * Builds a switch, unless `fields` says otherwise. The first param is the primary one. The kind,
 * roles, labels and units follow from the types, the names and `fields.overrides`.
 */
export function buildDevice(name: string, fields: Partial<Device> = {}): Device {
  const { params = [buildPowerParam(false)], primaryParam = params[0]?.name ?? null } = fields;
  const device = {
    nodeId: DEFAULT_NODE_ID,
    name,
    displayName: name,
    type: 'esp.device.switch',
    declaredPrimaryParam: primaryParam,
    overrides: {},
    version: 0,
    attributes: [],
    params,
    ...fields,
  };
  return { ...device, ...presentDevice(device, device.overrides) };
}

/** Builds an online node of `OWNER`, unless `fields` says otherwise. */
export function buildNode({
  id = DEFAULT_NODE_ID,
  devices = [],
  ...fields
}: Partial<Node> = {}): Node {
  return {
    id,
    name: devices[0]?.displayName ?? 'Node',
    room: null,
    type: 'Switch',
    model: 'esp32-c3',
    fwVersion: '1.2.0',
    configVersion: '2020-03-20',
    online: true,
    onlineChangedAt: SAMPLE_TIMESTAMP,
    createdAt: SAMPLE_TIMESTAMP,
    stateVersion: 1,
    primaryUserId: OWNER.id,
    primaryEmail: OWNER.email,
    secondaryUserIds: fields.shares?.map((share) => share.userId) ?? [],
    shares: [],
    access: { role: 'primary', ...UNLIMITED_CONTROL },
    isOfflineAlertEnabled: false,
    attributes: [],
    devices: devices.map((device) => ({
      ...device,
      ...presentDevice(device, device.overrides, fields.room),
      nodeId: id,
    })),
    services: [],
    ...fields,
  };
}

interface LightNodeFields extends Partial<Node> {
  power?: boolean;
  brightness?: number;
}

/** Builds a node with the device `Light`, which has the params `Power` and `Brightness`. */
export function buildLightNode({
  power = false,
  brightness = 50,
  ...fields
}: LightNodeFields = {}): Node {
  const light = buildDevice('Light', {
    displayName: fields.name ?? 'Light',
    type: 'esp.device.lightbulb',
    params: [
      buildPowerParam(power),
      buildSliderParam('Brightness', { type: PARAM_TYPES.brightness, value: brightness }),
    ],
  });
  return buildNode({ type: 'Lightbulb', devices: [light], ...fields });
}

/** Returns the fields of a node that `GUEST` shares with the signed-in user. */
export function buildSharedFields(terms: Partial<ShareTerms> = {}): Partial<Node> {
  return {
    primaryUserId: GUEST.id,
    primaryEmail: GUEST.email,
    secondaryUserIds: [OWNER.id],
    access: { role: 'secondary', ...UNLIMITED_CONTROL, ...terms },
  };
}
