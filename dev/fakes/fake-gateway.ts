import {
  matchesActivityFilter,
  mergeOverrides,
  nodeChangesSchema,
  overrideChangesSchema,
  presentDevice,
  type Node,
  type NodeChanges,
} from '@sdc/contracts';
import type { NodeApi, ServerGateway } from '@sdc/mobile/src/services/gateway/server-gateway';
import { findByName } from '@sdc/mobile/src/services/nodes/node-selectors';
import type { FakeAccount } from './fake-account';
import { rejectServerRequest } from './fake-request';
import type { FakeWrites } from './fake-writes';
import { buildSampleHistory, buildSampleUsage } from './sample-history';

function getChangedFields(node: Node, changes: NodeChanges): Partial<Node> {
  const { name = node.name, room = node.room, devices } = nodeChangesSchema.parse(changes);
  return {
    name,
    room,
    devices: node.devices.map((device) => {
      const { displayName = device.displayName, ...fields } =
        findByName(devices, device.name) ?? {};
      const overrides = mergeOverrides(device.overrides, overrideChangesSchema.parse(fields));
      const definition = { ...device, displayName, overrides };
      return { ...definition, ...presentDevice(definition, overrides, room) };
    }),
  };
}

/** Reads and stores the sample data. A test scripts any other response with `jest.spyOn`. */
export function createFakeGateway(account: FakeAccount, writes: FakeWrites): ServerGateway {
  const { runRequest } = account;
  const api: NodeApi = {
    getNode: ({ params }) => runRequest(() => account.getNode(params.nodeId)),
    updateNode: ({ params: { nodeId }, body }) =>
      runRequest(() => account.updateNode(nodeId, getChangedFields(account.getNode(nodeId), body))),
    removeNode: ({ params }) => runRequest(() => account.removeNode(params.nodeId)),
    setOfflineAlert: ({ params, body }) =>
      runRequest(() => {
        account.updateNode(params.nodeId, { isOfflineAlertEnabled: body.isEnabled });
      }),
    updatePreferences: ({ body }) => runRequest(() => account.updatePreferences(body.operations)),
    createWrite: ({ params, body }) => runRequest(() => writes.createWrite(params.nodeId, body)),
    createWriteGroup: ({ body }) =>
      runRequest(async () => ({
        results: await Promise.all(
          body.writes.map(async (write) => ({
            write: await writes.createWrite(write.nodeId, write),
          })),
        ),
      })),
    getWrite: ({ params }) => runRequest(() => writes.getWrite(params.id)),
    markNotificationsRead: ({ body }) => runRequest(() => account.markNotificationsRead(body.ids)),
    listActivity: ({ query }) =>
      runRequest(() => ({
        entries: account.activity.filter((entry) => matchesActivityFilter(entry, query)),
        nextCursor: null,
      })),
    listNodeActivity: ({ params, query }) =>
      runRequest(() => ({
        entries: account.activity.filter(
          (entry) => entry.nodeId === params.nodeId && matchesActivityFilter(entry, query),
        ),
        nextCursor: null,
      })),
    getHistory: ({ params, query }) =>
      runRequest(() => buildSampleHistory(account.getNode(params.nodeId), query)),
    createScene: rejectServerRequest,
    updateScene: rejectServerRequest,
    deleteScene: rejectServerRequest,
    runScene: rejectServerRequest,
    getUsage: ({ query }) => runRequest(() => buildSampleUsage(query)),
    listRules: rejectServerRequest,
    createRule: rejectServerRequest,
    updateRule: rejectServerRequest,
    deleteRule: rejectServerRequest,
    testRuleDraft: rejectServerRequest,
    runRule: rejectServerRequest,
    listRuleRuns: rejectServerRequest,
    listNodeRules: () => runRequest(() => ({ rules: [] })),
    listTimedWrites: () => runRequest(() => ({ timedWrites: [] })),
    createTimedWrite: rejectServerRequest,
    endTimedWrite: rejectServerRequest,
    listFirmwareUpdates: rejectServerRequest,
    getNodeFirmware: () => runRequest(() => ({ update: null, lastUpdatedAt: null })),
    changeFirmwareUpdate: rejectServerRequest,
    retryFirmwareUpdate: rejectServerRequest,
    createShareRequest: rejectServerRequest,
    acceptShareRequest: rejectServerRequest,
    declineShareRequest: rejectServerRequest,
    cancelShareRequest: rejectServerRequest,
    updateShare: rejectServerRequest,
    removeShare: rejectServerRequest,
  };

  return {
    api,
    openEventStream: (listener) => account.openEventStream(listener),
    getHistoryCsv: rejectServerRequest,
  };
}
