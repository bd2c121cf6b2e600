import { presentDevice } from '@sdc/contracts';

/** `type` is the last segment of a standard param type, and is also used as the name. */
export function buildParam(type, value, fields = {}) {
  return {
    name: type,
    type: `esp.param.${type}`,
    dataType: { boolean: 'bool', string: 'string' }[typeof value] ?? 'int',
    uiType: 'slider',
    properties: ['read', 'write'],
    bounds: null,
    validStrs: null,
    value,
    updatedAt: null,
    ...fields,
  };
}

/** Builds a node with one device, as the server would present it. */
export function buildNode(type, params, { name = 'Device', ...overrides } = {}) {
  const device = {
    nodeId: name,
    name,
    displayName: name,
    type: `esp.device.${type}`,
    declaredPrimaryParam: params[0].name,
    params,
  };
  return {
    id: name,
    online: true,
    stateVersion: 1,
    access: { role: 'primary' },
    devices: [{ ...device, ...presentDevice(device, overrides) }],
    services: [],
  };
}
