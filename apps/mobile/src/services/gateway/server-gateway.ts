import type { EventStream, EventStreamListener } from '@sdc/client';
import type { ApiClient, HistoryQuery } from '@sdc/contracts';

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
  | 'listRules'
  | 'createRule'
  | 'updateRule'
  | 'deleteRule'
  | 'testRuleDraft'
  | 'runRule'
  | 'listRuleRuns'
  | 'listNodeRules'
  | 'listTimedWrites'
  | 'createTimedWrite'
  | 'endTimedWrite'
  | 'listFirmwareUpdates'
  | 'getNodeFirmware'
  | 'changeFirmwareUpdate'
  | 'retryFirmwareUpdate'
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

/** The authenticated access to a server on which the node state logic runs. */
export interface ServerGateway {
  api: NodeApi;
  getHistoryCsv: (nodeId: string, query: HistoryQuery) => Promise<string>;
  openEventStream: (listener: EventStreamListener) => EventStream;
}
