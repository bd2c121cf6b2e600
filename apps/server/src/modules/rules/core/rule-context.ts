import {
  canPerformNodeAction,
  type Assignment,
  type NodeAccess,
  type NodeAction,
  type ParamValue,
  type ParamWrite,
  type Target,
} from '@sdc/contracts';
import { MINUTE_MS } from '../../../platform/clock';
import { ServiceError } from '../../../platform/errors';
import { EMPTY_NODE_CONFIG, isValueOfDataType, type NodeConfig } from '../../nodes';
import { normalizeDeviceAssignment } from '../../state';

/** The time that nodes get to reconnect after the server's own downtime. */
const RECONNECTION_PERIOD_MS = MINUTE_MS;
const FULL_ACCESS: NodeAccess = { role: 'primary', accessLevel: 'control', accessExpiresAt: null };

export interface Reading {
  value: ParamValue;
  updatedAtMs: number;
}

export interface NodeSnapshot {
  /** The access of the rule's creator. */
  access: NodeAccess | null;
  primaryUserId: string | null;
  ownershipId: number | null;
  processId: number | null;
  isOnline: boolean;
  presenceChangedAtMs: number;
  connectedAtMs: number;
  /** The node is offline because the server was. */
  isServerDowntime: boolean;
  config: NodeConfig;
  readingsByKey: Partial<Record<number, Reading>>;
}

export interface WriteSnapshot extends Pick<ParamWrite, 'status' | 'isDelivered'> {
  /** The status of the newest delivered write of another value to the same param. */
  overrideStatus: ParamWrite['status'] | null;
}

/** Everything outside a rule on which its evaluation depends, as of one moment. */
export interface RuleContext {
  timeMs: number;
  /** False while the system clock is implausibly early, as after a start without a time server. */
  isTimeOfDayKnown: boolean;
  nodesById: ReadonlyMap<string, NodeSnapshot>;
  /** The actions of the creator's scenes. */
  scenesById: ReadonlyMap<string, Assignment[]>;
  writesById: ReadonlyMap<string, WriteSnapshot>;
  getBudgetDelayMs: (nodeId: string) => number;
  createId: () => string;
}

const UNKNOWN_READING: Reading = { value: null, updatedAtMs: 0 };

export const UNKNOWN_NODE: NodeSnapshot = {
  access: null,
  primaryUserId: null,
  ownershipId: null,
  processId: null,
  isOnline: false,
  presenceChangedAtMs: 0,
  connectedAtMs: 0,
  isServerDowntime: false,
  config: EMPTY_NODE_CONFIG,
  readingsByKey: {},
};

export function getNode(context: RuleContext, nodeId: string): NodeSnapshot {
  return context.nodesById.get(nodeId) ?? UNKNOWN_NODE;
}

export function hasAccess(context: RuleContext, nodeId: string, action: NodeAction): boolean {
  return canPerformNodeAction(getNode(context, nodeId).access, action, context.timeMs);
}

export function findParam(context: RuleContext, { nodeId, deviceName, param }: Target) {
  return getNode(context, nodeId).config.devices.get(deviceName)?.params.get(param);
}

/** A value is unknown unless it belongs to a device that the rule's creator may read. */
export function getReading(context: RuleContext, target: Target): Reading {
  const { config, readingsByKey } = getNode(context, target.nodeId);
  const param = findParam(context, target);
  const reading = param && readingsByKey[param.key];
  const isReadable =
    !config.devices.get(target.deviceName)?.isService && hasAccess(context, target.nodeId, 'read');
  return isReadable && reading && isValueOfDataType(reading.value, param.definition.dataType)
    ? reading
    : UNKNOWN_READING;
}

/** Returns the time from which the stored presence of `node` is the node's own. */
export function getPresenceKnownTimeMs(node: NodeSnapshot): number {
  return node.isServerDowntime ? node.presenceChangedAtMs + RECONNECTION_PERIOD_MS : 0;
}

/** Returns undefined if the node's config refuses `assignment`. It checks no access. */
export function normalizeAssignment(context: RuleContext, assignment: Assignment) {
  const { nodeId, deviceName, param, value } = assignment;
  const { config } = getNode(context, nodeId);
  try {
    const writeContext = { config, access: FULL_ACCESS, currentTimeMs: context.timeMs };
    return normalizeDeviceAssignment(writeContext, { nodeId, deviceName, param, value });
  } catch (error) {
    if (error instanceof ServiceError) return undefined;
    throw error;
  }
}
