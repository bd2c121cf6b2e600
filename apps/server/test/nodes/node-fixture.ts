import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { connectEventClient } from '../support/event-client';
import { createTestNode } from '../support/test-node';
import { startTestServer, type TestServer, type TestUser } from '../support/test-server';

/** The requests of `user` that concern one node. */
export function createNodeApi(user: TestUser, nodeId: string) {
  const params = { nodeId };
  const getNode = () => user.api.getNode({ params });
  return {
    getNode,
    updateNode: (body) => user.api.updateNode({ params, body }),
    removeNode: () => user.api.removeNode({ params }),
    async getValue(paramName: string, deviceName = 'Light') {
      const { devices, services } = await getNode();
      const device = [...devices, ...services].find(({ name }) => name === deviceName);
      return device?.params.find(({ name }) => name === paramName)?.value;
    },
    writeValue: (param: string, value, deviceName = 'Light') =>
      user.api.createWrite({ params, body: { deviceName, param, value } }),
    getWriteStatus: async ({ id }) => (await user.api.getWrite({ params: { nodeId, id } })).status,
    listActivity: async () => (await user.api.listNodeActivity({ params, query: {} })).entries,
    getHistory(param: string, startMs: number, endMs: number, deviceName = 'Light') {
      const [startTime, endTime] = [startMs, endMs].map((timeMs) => new Date(timeMs).toISOString());
      return user.api.getHistory({ params, query: { deviceName, param, startTime, endTime } });
    },
  };
}

/** Starts one server with two users for the tests of a file. */
export function useNodeFixture(serverOptions = {}) {
  const fixture = {
    server: undefined as unknown as TestServer,
    owner: undefined as unknown as TestUser,
    guest: undefined as unknown as TestUser,

    /** Creates a node of the owner that disconnects when the test ends. */
    async addNode(options = {}) {
      const node = await createTestNode(fixture.server, fixture.owner, options);
      onTestFinished(() => node.disconnect());
      const { nodeId } = node;
      const ownerApi = createNodeApi(fixture.owner, nodeId);
      return { node, nodeId, ownerApi, guestApi: createNodeApi(fixture.guest, nodeId) };
    },
    async shareNode(nodeId: string, terms = {}) {
      const body = { nodeIds: [nodeId], toEmail: fixture.guest.email, ...terms };
      const { id } = await fixture.owner.api.createShareRequest({ body });
      await fixture.guest.api.acceptShareRequest({ params: { id } });
    },
    async connectEvents(user: TestUser) {
      const client = await connectEventClient(fixture.server, user);
      onTestFinished(() => client.close());
      return client;
    },
    async jumpTime(durationMs: number) {
      fixture.server.clock.jumpTime(durationMs);
      await Promise.all([fixture.owner.refreshAccessToken(), fixture.guest.refreshAccessToken()]);
    },
  };
  beforeAll(async () => {
    fixture.server = await startTestServer(serverOptions);
    fixture.owner = await fixture.server.createUser('owner@example.com');
    fixture.guest = await fixture.server.createUser('guest@example.com');
  });
  afterAll(() => fixture.server.stop());
  return fixture;
}
