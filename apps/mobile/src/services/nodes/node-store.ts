import type {
  Assignment,
  Device,
  Node,
  NodeChanges,
  Notification,
  ParamValue,
  PendingShareRequests,
  PreferenceOperation,
  Preferences,
  Scene,
} from '@sdc/contracts';
import type { ReadonlyStore, Subscribe } from '../observable';

export interface DeviceAddress {
  nodeId: string;
  /** Config name of a device; in a `ParamAddress`, also of a service. */
  deviceName: string;
}

export interface ParamAddress extends DeviceAddress {
  param: string;
}

/** The fields of a node that lists, search and pickers need. Reports never change them. */
export interface DirectoryEntry {
  id: string;
  name: string;
  room: string | null;
  role: Node['access']['role'];
  createdAt: string;
  devices: Pick<Device, 'name' | 'displayName' | 'type' | 'kind' | 'icon' | 'room'>[];
}

export interface DeviceSummary {
  deviceCount: number;
  /** Devices of online nodes whose power param has the confirmed value true. */
  poweredOnCount: number;
  offlineCount: number;
}

export interface PendingWrite {
  /** The normalized value that a control shows instead of the reported one. */
  value: ParamValue;
}

/** The latest run of a scene from this app. */
export interface SceneRun {
  /** Of the scene when it ran. */
  version: number;
  isPending: boolean;
  /** One per action, or none before the first result. A retry keeps them until it ends. */
  outcomes: WriteOutcome[];
}

export type DataStatus =
  /** Neither the cache nor the server has supplied data. */
  | 'loading'
  /** Only the first screen of the cache is loaded, so a missing node may still appear. */
  | 'partial'
  /** Complete, but possibly stale. */
  | 'cached'
  | 'live';

export interface NodeStoreState {
  dataStatus: DataStatus;
  /** True at start; false from a failed connection attempt until the next snapshot. */
  isServerReachable: boolean;
  /** The data must not look current: the server is unreachable, or its snapshot is overdue. */
  isStale: boolean;
  /** When data that is not live was last known to be current; null without data. */
  syncedAt: string | null;
  /** Reported state. An unchanged node, device or param keeps its object identity. */
  nodesById: ReadonlyMap<string, Node>;
  /** In display order: oldest node first. */
  directory: readonly DirectoryEntry[];
  /** Distinct room names, in directory order. */
  rooms: readonly string[];
  summary: DeviceSummary;
  /** Keyed by `getParamKey`. */
  pendingWrites: ReadonlyMap<string, PendingWrite>;
  scenes: readonly Scene[];
  /** Keyed by scene id. */
  sceneRuns: ReadonlyMap<string, SceneRun>;
  shareRequests: PendingShareRequests;
  /** Newest first. */
  notifications: readonly Notification[];
  /** Includes the changes that the server has not answered yet. */
  preferences: Preferences;
}

export type WriteFailure =
  | { reason: 'server_unreachable' | 'node_offline' | 'forbidden' }
  /** With `isDelivered` the node may have applied the write, so no text may claim a failure. */
  | { reason: 'not_confirmed'; isDelivered?: true }
  /** An invalid value or another refusal; `userMessage` names the cause. */
  | { reason: 'refused'; userMessage: string };

export type WriteOutcome =
  | { status: 'applied' }
  /** A newer value replaced this one during the debounce, or the user signed out. */
  | { status: 'cancelled' }
  | { status: 'failed'; failure: WriteFailure };

interface WriteOptions {
  /** Omits a failure from `subscribeToWriteFailures`, for a caller that shows the outcome. */
  isSilent?: boolean;
}

export interface WriteFailureEvent {
  address: ParamAddress;
  value: ParamValue;
  failure: WriteFailure;
}

/** Commands reject with `ApiError` unless stated otherwise, and update `state` before resolving. */
export interface NodeStore {
  state: ReadonlyStore<NodeStoreState>;
  /**
   * Normalizes `value`, shows it as a pending write and sends it once; slider and hue params are
   * debounced. The write continues after the calling screen closes. Never rejects.
   */
  writeParam: (
    address: ParamAddress,
    value: ParamValue,
    options?: WriteOptions,
  ) => Promise<WriteOutcome>;
  /** Like `writeParam` with `isSilent`, but in one request. Gives one outcome per assignment. */
  writeParams: (assignments: Assignment[]) => Promise<WriteOutcome[]>;
  subscribeToWriteFailures: Subscribe<WriteFailureEvent>;
  /** Resolves after a new snapshot or a failed connection attempt. Never rejects. */
  refreshNodes: () => Promise<void>;
  updateNode: (nodeId: string, changes: NodeChanges) => Promise<void>;
  /** Updates `state` at once, and reverts it if the request fails. */
  updatePreferences: (operations: PreferenceOperation[]) => Promise<void>;
  removeNode: (nodeId: string) => Promise<void>;
  setOfflineAlert: (nodeId: string, preference: { isEnabled: boolean }) => Promise<void>;
}
