import {
  nodeChangesSchema,
  type ActivityEntry,
  type ActivityPage,
  type Node,
  type NodeChanges,
} from '@sdc/contracts';
import type { NodeApi, ServerGateway } from '@sdc/mobile/src/services/gateway/server-gateway';
import { findByName } from '@sdc/mobile/src/services/nodes/node-selectors';
import type { FakeAccount } from './fake-account';
import { createFakeSharingApi } from './fake-sharing-api';
import type { FakeWrites } from './fake-writes';
import { buildSampleHistory } from './sample-history';

const ACTIVITY_PAGE_SIZE = 50;

function getActivityPage(entries: ActivityEntry[], cursor = '0'): ActivityPage {
  const endIndex = Number(cursor) + ACTIVITY_PAGE_SIZE;
  return {
    entries: entries.slice(Number(cursor), endIndex),
    nextCursor: endIndex < entries.length ? String(endIndex) : null,
  };
}

function getChangedFields(node: Node, changes: NodeChanges): Partial<Node> {
  const { name = node.name, room = node.room, devices } = nodeChangesSchema.parse(changes);
  return {
    name,
    room,
    devices: node.devices.map((device) => ({ ...device, ...findByName(devices, device.name) })),
  };
}

export function createFakeGateway(account: FakeAccount, writes: FakeWrites): ServerGateway {
  const { runRequest } = account;
  const api: NodeApi = {
    ...createFakeSharingApi(account),
    getNode: ({ params }) => runRequest(() => account.getNode(params.nodeId)),
    updateNode: ({ params: { nodeId }, body }) =>
      runRequest(() => account.updateNode(nodeId, getChangedFields(account.getNode(nodeId), body))),
    removeNode: ({ params }) => runRequest(() => account.removeNode(params.nodeId)),
    setOfflineAlert: ({ params, body }) =>
      runRequest(() => {
        account.updateNode(params.nodeId, { isOfflineAlertEnabled: body.isEnabled });
      }),
    createWrite: ({ params, body }) => runRequest(() => writes.createWrite(params.nodeId, body)),
    getWrite: ({ params }) => runRequest(() => writes.getWrite(params.id)),
    markNotificationsRead: ({ body }) => runRequest(() => account.markNotificationsRead(body.ids)),
    listActivity: ({ query }) => runRequest(() => getActivityPage(account.activity, query.cursor)),
    listNodeActivity: ({ params, query }) =>
      runRequest(() => {
        const entries = account.activity.filter((entry) => entry.nodeId === params.nodeId);
        return getActivityPage(entries, query.cursor);
      }),
    getHistory: ({ params, query }) =>
      runRequest(() => buildSampleHistory(account.getNode(params.nodeId), query)),
  };

  return {
    api,
    openEventStream: (listener) => account.openEventStream(listener),
    async getHistoryCsv(nodeId, query) {
      const { points } = await api.getHistory({ params: { nodeId }, query });
      const rows = points.map(({ timestamp, value }) => `${timestamp},${value}\r\n`);
      return `timestamp,value\r\n${rows.join('')}`;
    },
  };
}
