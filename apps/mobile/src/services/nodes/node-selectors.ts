import { findByName } from '@sdc/client';
import {
  canPerformNodeAction,
  type Device,
  type Node,
  type NodeAction,
  type Param,
} from '@sdc/contracts';
import type { DeviceAddress, NodeStoreState, ParamAddress } from './node-store';

export function getParamKey({ nodeId, deviceName, param }: ParamAddress): string {
  return JSON.stringify([nodeId, deviceName, param]);
}

export function selectDevice(state: NodeStoreState, address: DeviceAddress): Device | undefined {
  return findByName(state.nodesById.get(address.nodeId)?.devices, address.deviceName);
}

export function selectParam(state: NodeStoreState, address: ParamAddress): Param | undefined {
  const deviceOrService =
    selectDevice(state, address) ??
    findByName(state.nodesById.get(address.nodeId)?.services, address.deviceName);
  return findByName(deviceOrService?.params, address.param);
}

export { findByName } from '@sdc/client';
export { findServiceParam } from '@sdc/contracts';

export function isNodeActionAllowed(node: Node | undefined, action: NodeAction): boolean {
  return canPerformNodeAction(node?.access ?? null, action, Date.now());
}

export function isPoweredOn({ params, roles }: Device): boolean {
  return params.some(
    ({ name, value, isUnconfirmed }) => value === true && !isUnconfirmed && name === roles.power,
  );
}

export function selectPoweredOnCount(state: NodeStoreState, addresses: DeviceAddress[]): number {
  return addresses.filter(({ nodeId, deviceName }) => {
    const node = state.nodesById.get(nodeId);
    const device = node?.online && findByName(node.devices, deviceName);
    return device && isPoweredOn(device);
  }).length;
}

export function selectUnreadCount(state: NodeStoreState): number {
  return state.notifications.filter((notification) => !notification.isRead).length;
}
