import type {
  AccessLevel,
  Device,
  NodeAccess,
  ParamValue,
  ParamWrite,
  SetupSettings,
  WriteRequest,
} from '@sdc/contracts';
import type { ColumnType, Generated } from 'kysely';

/** State of a node that has connected or been associated, with or without an owner. */
interface NodeStatesTable {
  nodeId: string;
  /** The current ownership, repeated here so that storing a report needs no join. */
  ownershipId: number | null;
  /** The board may still hold and report the data of an ownership that has ended. */
  hasFormerOwner: Generated<boolean>;
  stateVersion: Generated<number>;
  isOnline: Generated<boolean>;
  onlineChangedAt: Date;
  /** The node is offline because the server or its database was. */
  isServerDowntime: Generated<boolean>;
  /** The start of the node's latest connection. */
  connectedAt: Date | null;
  /** The server process that accepted the node's latest connection. */
  processId: number | null;
}

interface ParamValuesTable {
  nodeId: string;
  /** Result of `computeParamKey`. */
  paramKey: number;
  value: ColumnType<ParamValue, string, string>;
  updatedAtMs: number;
  isUnconfirmed: Generated<boolean>;
}

/** The time of a node's latest packet other than a report. */
interface NodeTrafficTable {
  nodeId: string;
  receivedAtMs: number;
}

interface NodeConfigsTable {
  nodeId: string;
  configHash: string;
  /** The config as the node sent it. */
  document: string;
}

interface OwnershipsTable {
  id: Generated<number>;
  nodeId: string;
  /** Null only for an ended ownership whose user has been deleted. */
  primaryUserId: string | null;
  name: string | null;
  room: string | null;
  deviceNames: ColumnType<[deviceName: string, displayName: string][], never, string>;
  deviceOverrides: ColumnType<Pick<Device, 'name' | 'version' | 'overrides'>[], never, string>;
  createdAt: Date;
  /** Null for a current ownership. An ended one can be restored until this time. */
  retainedUntil: Date | null;
  /** The time of a signature that started the ownership before the node connected. */
  setupStartedAt: Date | null;
  /** The first connection after `setupStartedAt`. */
  firstConnectedAt: Date | null;
}

interface PendingSettingsTable {
  ownershipId: number;
  /** The ownership's `deviceNames` at the association. Null if no device is to be named. */
  formerDeviceNames: [deviceName: string, displayName: string][] | null;
  timeZone: string | null;
}

/** The writes that erase a former owner's data from a node, until it acknowledges them. */
interface PendingErasuresTable {
  id: Generated<number>;
  nodeId: string;
  writes: ColumnType<(WriteRequest & { formerNameHash?: string })[], string, never>;
}

interface SharesTable {
  ownershipId: number;
  userId: string;
  accessLevel: AccessLevel;
  accessExpiresAt: Date | null;
}

/** Primary and secondary users of the current ownerships, including expired shares. */
interface NodeAccessesView extends SharesTable {
  nodeId: string;
  role: NodeAccess['role'];
}

/** An access with the state of its node. */
interface NodeGrantsView extends NodeAccessesView {
  isOnline: boolean;
  processId: number | null;
  configHash: string | null;
  /** Changes with any other column. */
  fingerprint: string;
}

/** A row means that the user asked to be notified when the node stays offline. */
interface OfflineAlertsTable {
  ownershipId: number;
  userId: string;
  lastSentAt: Date | null;
}

interface AssociationsTable {
  id: string;
  userId: string;
  nodeId: string | null;
  secretHash: string | null;
  challenge: string | null;
  settings: SetupSettings | null;
  status: 'pending' | 'confirmed' | 'conflict';
  expiresAt: Date;
}

/** Association secrets that nodes have published. */
interface ReportedSecretsTable {
  id: Generated<number>;
  nodeId: string;
  secretHash: string;
  isUsed: Generated<boolean>;
  expiresAt: Date;
}

interface ParamWritesTable {
  id: string;
  /** The order of creation. */
  sequenceNumber: Generated<number>;
  nodeId: string;
  /** Null for a revert that is sent to a removed node. */
  ownershipId: number | null;
  userId: string;
  deviceName: string;
  param: string;
  value: ColumnType<ParamValue, string, never>;
  status: Generated<ParamWrite['status']>;
  isDelivered: Generated<boolean>;
  /** The server process that delivers and settles the write. */
  processId: number;
  createdAt: Date;
}

export interface NodeTables {
  nodeStates: NodeStatesTable;
  paramValues: ParamValuesTable;
  nodeTraffic: NodeTrafficTable;
  nodeConfigs: NodeConfigsTable;
  ownerships: OwnershipsTable;
  shares: SharesTable;
  nodeAccesses: NodeAccessesView;
  nodeGrants: NodeGrantsView;
  offlineAlerts: OfflineAlertsTable;
  associations: AssociationsTable;
  pendingSettings: PendingSettingsTable;
  pendingErasures: PendingErasuresTable;
  reportedSecrets: ReportedSecretsTable;
  paramWrites: ParamWritesTable;
}
