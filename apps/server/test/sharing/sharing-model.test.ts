import type { Node, PendingShareRequests, ShareRequest } from '@sdc/contracts';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { DAY_MS } from '../../src/platform/clock';
import type { EventClient } from '../support/event-client';
import {
  formatFutureTime,
  getOutcome,
  insertNodes,
  insertUsers,
  requestShare,
  type FixtureUser,
} from '../support/sharing-fixtures';
import { waitUntil } from '../support/test-node';
import { startTestServer, type TestServer } from '../support/test-server';
import { SharingModel, type ModelTerms } from './sharing-model';

const WEIGHT_BY_OPERATION = {
  share: 6,
  transfer: 2,
  accept: 8,
  decline: 1,
  cancel: 1,
  updateShare: 3,
  removeShare: 1,
  leave: 1,
  removeNode: 1,
  advanceTime: 2,
};

const stepArbitrary = fc.record({
  operation: fc.oneof(
    ...Object.entries(WEIGHT_BY_OPERATION).map(([operation, weight]) => ({
      weight,
      arbitrary: fc.constant(operation as keyof typeof WEIGHT_BY_OPERATION),
    })),
  ),
  /** An index past the users selects the one who is entitled, so that most operations succeed. */
  callerIndex: fc.nat(11),
  userIndex: fc.nat(2),
  nodeIndexes: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 1, maxLength: 2 }),
  requestIndex: fc.constantFrom(0, 0, 0, 1, 2),
  accessLevel: fc.constantFrom('control', 'view'),
  hasEndTime: fc.boolean(),
  dayCount: fc.constantFrom(1, 3, 4, 7, 30),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** Applies `step` to the server and the model, and returns their outcomes in that order. */
async function applyStep(
  step: Step,
  model: SharingModel,
  users: FixtureUser[],
  allNodeIds: string[],
) {
  const { operation, accessLevel } = step;
  const nodeIds = step.nodeIndexes.map((index) => allNodeIds[index]);
  const user = users[step.userIndex];
  const durationMs = step.dayCount * DAY_MS;
  const terms: ModelTerms =
    operation === 'transfer'
      ? { accessLevel: 'control', accessExpiresAt: null }
      : {
          accessLevel,
          accessExpiresAt: step.hasEndTime ? formatFutureTime(server, durationMs) : null,
        };
  const selectCaller = (entitledUserId?: string) =>
    users[step.callerIndex] ?? users.find(({ id }) => id === entitledUserId) ?? user;
  const { nodeId, userId } = model.shares[step.requestIndex] ?? {
    nodeId: nodeIds[0],
    userId: user.id,
  };
  const params = { nodeId, userId };
  const caller = selectCaller(operation === 'leave' ? userId : model.ownerIdByNodeId.get(nodeId));

  switch (operation) {
    case 'share':
    case 'transfer': {
      const sender = selectCaller(model.ownerIdByNodeId.get(nodeIds[0]));
      const options = { kind: operation, ...terms };
      const response = requestShare(sender, user, nodeIds, options);
      const outcome = await getOutcome(response);
      const id = outcome === 'ok' ? (await response).id : '';
      const parties = { fromUserId: sender.id, toUserId: user.id };
      return [outcome, model.createRequest({ id, nodeIds, ...parties, ...options })];
    }
    case 'accept':
    case 'decline':
    case 'cancel': {
      const request = model.requests.at(step.requestIndex);
      const party = selectCaller(operation === 'cancel' ? request?.fromUserId : request?.toUserId);
      const response = party.api[`${operation}ShareRequest`]({
        params: { id: request?.id ?? 'unknown' },
      });
      const expectedOutcome = request
        ? model.decideRequest(party.id, request, operation)
        : 'forbidden';
      return [await getOutcome(response), expectedOutcome];
    }
    case 'updateShare':
      return [
        await getOutcome(caller.api.updateShare({ params, body: terms })),
        model.updateShare(caller.id, nodeId, userId, terms),
      ];
    case 'removeShare':
    case 'leave':
      return [
        await getOutcome(caller.api.removeShare({ params })),
        model.removeShare(caller.id, nodeId, userId),
      ];
    case 'removeNode':
      return [
        await getOutcome(caller.api.removeNode({ params })),
        model.removeNode(caller.id, nodeId),
      ];
    case 'advanceTime':
      server.clock.jumpTime(durationMs);
      model.advanceTime(durationMs);
      return ['ok', 'ok'];
  }
}

function describeState(nodes: Node[], { incoming, outgoing }: PendingShareRequests) {
  const describeRequests = (requests: ShareRequest[]) =>
    new Map(requests.map(({ id, nodeIds }) => [id, nodeIds]));
  return {
    nodes: new Map(
      nodes.map(({ id, primaryUserId, access, secondaryUserIds }) => [
        id,
        { primaryUserId, access, secondaryUserIds: new Set(secondaryUserIds) },
      ]),
    ),
    incoming: describeRequests(incoming),
    outgoing: describeRequests(outgoing),
  };
}

/** Returns the state of an app that has applied the events to its snapshot. */
function replayEvents({ snapshot, events }: EventClient, userId: string) {
  const nodesById = new Map(snapshot.nodes.map((node) => [node.id, node]));
  const requestsById = new Map<string, ShareRequest>();
  for (const event of events) {
    if (event.type === 'node.updated') nodesById.set(event.node.id, event.node);
    if (event.type === 'node.removed') expect(nodesById.delete(event.nodeId)).toBe(true);
    if (event.type === 'shareRequest.updated')
      requestsById.set(event.shareRequest.id, event.shareRequest);
  }
  const requests = [...requestsById.values()].filter(({ status }) => status === 'pending');
  return describeState([...nodesById.values()], {
    incoming: requests.filter(({ fromUserId }) => fromUserId !== userId),
    outgoing: requests.filter(({ fromUserId }) => fromUserId === userId),
  });
}

it('agrees with the model, over HTTP and on open sockets, after any sharing operations', async () => {
  const successfulOperations = new Set<string>();
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const users = await insertUsers(server, 3);
      const nodeIds = await insertNodes(server, users[0], 4);
      const clients = await Promise.all(users.map((user) => user.connectEvents()));
      const ownerIdByNodeId = new Map(nodeIds.map((nodeId) => [nodeId, users[0].id]));
      const model = new SharingModel(ownerIdByNodeId, server.clock.getTimeMs());

      for (const step of steps) {
        const [outcome, expectedOutcome] = await applyStep(step, model, users, nodeIds);
        expect(outcome).toBe(expectedOutcome);
        if (outcome === 'ok') successfulOperations.add(step.operation);
        else if (step !== steps.at(-1)) continue;

        for (const [index, { id, api }] of users.entries()) {
          const expectedState = model.describeUser(id);
          const [{ nodes }, requests] = await Promise.all([
            api.listNodes(),
            api.listShareRequests(),
          ]);
          expect(describeState(nodes, requests)).toEqual(expectedState);
          await waitUntil(() => expect(replayEvents(clients[index], id)).toEqual(expectedState));
        }
      }
      for (const client of clients) client.close();
    }),
    { numRuns: 12, unbiased: true },
  );

  expect(successfulOperations).toEqual(new Set(Object.keys(WEIGHT_BY_OPERATION)));
}, 120_000);
