import type { ApiClient, HistoryQuery, ServerEvent } from '@sdc/contracts';

export type NodeApi = Pick<
  ApiClient,
  | 'getNode'
  | 'updateNode'
  | 'removeNode'
  | 'setOfflineAlert'
  | 'updatePreferences'
  | 'createWrite'
  | 'createWriteGroup'
  | 'getWrite'
  | 'createScene'
  | 'updateScene'
  | 'deleteScene'
  | 'runScene'
  | 'createShareRequest'
  | 'acceptShareRequest'
  | 'declineShareRequest'
  | 'cancelShareRequest'
  | 'updateShare'
  | 'removeShare'
  | 'markNotificationsRead'
  | 'listActivity'
  | 'listNodeActivity'
  | 'getHistory'
  | 'getUsage'
>;

export interface EventStreamListener {
  /** An attempt to connect has begun, so no event arrives before the next snapshot. */
  onConnecting: () => void;
  /** Every connection starts with a snapshot. */
  onEvent: (event: ServerEvent) => void;
  /** A connection attempt failed or the server stopped responding. The stream keeps retrying. */
  onUnreachable: () => void;
}

export interface EventStream {
  /** Replaces the connection at once, for a new snapshot. */
  reconnect: () => void;
  close: () => void;
}

/** The authenticated access to a server on which the node state logic runs. */
export interface ServerGateway {
  api: NodeApi;
  getHistoryCsv: (nodeId: string, query: HistoryQuery) => Promise<string>;
  openEventStream: (listener: EventStreamListener) => EventStream;
}
