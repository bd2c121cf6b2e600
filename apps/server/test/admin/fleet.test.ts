import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { insertAdmin } from '../support/admin-fixtures';
import { LIGHT_CONFIG } from '../support/node-configs';
import { getOutcome, insertNodes, insertUsers, shareNodes } from '../support/sharing-fixtures';
import { createTestNode } from '../support/test-node';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
let admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await insertAdmin(server);
});
afterAll(() => server.stop());

async function listNodes(query) {
  const { nodes, nextCursor } = await admin.api.listFleetNodes({ query });
  return nextCursor ? [...nodes, ...(await listNodes({ ...query, cursor: nextCursor }))] : nodes;
}

const listIds = async (query) => (await listNodes(query)).map(({ id }) => id);

it('follows a node through renaming, an outage, a transfer, release and revocation', async () => {
  const [owner, buyer] = await insertUsers(server, 2);
  const node = await createTestNode(server, owner);
  const params = { nodeId: node.nodeId };
  const getNode = () => admin.api.getFleetNode({ params });
  await node.waitForPresence(owner, { online: true });
  await owner.api.initiateClaim({ body: { mac_addr: 'A0B1C2D3E4F5' } });
  expect(await listNodes({})).toEqual([
    {
      id: node.nodeId,
      name: 'Light',
      macAddress: expect.any(String),
      ownerEmail: owner.email,
      model: 'lamp',
      fwVersion: '1.2.0',
      online: true,
      onlineChangedAt: expect.any(String),
      isRevoked: false,
    },
  ]);

  const devices = [{ name: 'Light', displayName: 'Küche 100%' }];
  await owner.api.updateNode({ params, body: { devices } });
  const macAddress = (await getNode()).macAddress.match(/../g).join(':');
  for (const search of [
    ' KU\u0308CHE ',
    '%',
    node.nodeId.slice(-6),
    macAddress,
    `küche ${owner.email}`,
  ]) {
    expect(await listIds({ search }), search).toEqual([node.nodeId]);
  }
  for (const query of [
    { search: '_' },
    { search: "\\'" },
    { online: 'false' },
    { model: 'lam' },
    { search: 'küche', fwVersion: '1' },
  ]) {
    expect(await listIds(query)).toEqual([]);
  }

  await node.disconnect();
  await node.waitForPresence(owner, { online: false });
  expect(await listIds({ online: 'false', model: 'lamp' })).toEqual([node.nodeId]);
  expect(await admin.api.getFleetSummary()).toEqual({
    nodeCount: 1,
    offlineCount: 1,
    builds: [{ model: 'lamp', fwVersion: '1.2.0' }],
  });
  server.clock.shiftSystemTime(5000);
  await node.connect();
  await node.publishBootMessages({ ...LIGHT_CONFIG, info: { fw_version: '2.0\u0000' } });
  await node.waitForPresence(owner, { online: true });
  expect(await getNode()).toMatchObject({ fwVersion: '2.0\uFFFD', offlineIntervals: [{}] });

  await shareNodes(owner, buyer, [node.nodeId], { kind: 'transfer' });
  expect(await listIds({ search: owner.email })).toEqual([]);
  expect(await listIds({ search: buyer.email })).toEqual([node.nodeId]);
  await admin.api.releaseFleetNode({ params });
  await admin.api.revokeFleetNode({ params });
  await node.client.closed;
  expect(await getNode()).toMatchObject({ name: 'Light', ownerEmail: null, isRevoked: true });
  expect((await admin.api.listAdminActions({ query: {} })).actions).toMatchObject([
    { type: 'node.revoked', target: node.nodeId },
    { type: 'node.released', target: node.nodeId },
  ]);
});

it('neither releases nor revokes a node if the log entry fails', async () => {
  const [owner] = await insertUsers(server, 1);
  const [nodeId] = await insertNodes(server, owner, 1);
  const params = { nodeId };
  await server.pool.query('alter table admin_actions add constraint fault check (false) not valid');
  try {
    await expect(admin.api.releaseFleetNode({ params })).rejects.toMatchObject({ status: 500 });
    await expect(admin.api.revokeFleetNode({ params })).rejects.toMatchObject({ status: 500 });
  } finally {
    await server.pool.query('alter table admin_actions drop constraint fault');
  }
  const node = await admin.api.getFleetNode({ params });
  expect(node).toMatchObject({ ownerEmail: owner.email, isRevoked: false });
});

it('returns each match of any search once, also beyond the texts that it scans', async () => {
  await insertNodes(server, admin, 1300);
  const nodes = await listNodes({ limit: 500 });
  const names = nodes.map(({ name }) => name.toLowerCase());
  expect(names).toEqual(names.toSorted());
  const texts = nodes.map(({ name, ownerEmail, macAddress, id }) =>
    [name, ownerEmail, macAddress, id].join(' ').toLowerCase(),
  );

  const property = fc.asyncProperty(
    fc.nat(1299),
    fc.nat(70),
    fc.integer({ min: 2, max: 9 }),
    async (nodeIndex, startIndex, length) => {
      const search = `${texts[nodeIndex].slice(startIndex, startIndex + length)} e`;
      const expectedIds = nodes
        .filter((_node, index) => search.split(' ').every((word) => texts[index].includes(word)))
        .map(({ id }) => id);
      const limit = Math.ceil(expectedIds.length / 3);
      expect(await listIds({ search, limit })).toEqual(expectedIds.toSorted());
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

it.each([{ cursor: 'x' }, { limit: 0 }, { limit: 1001 }, { online: 'maybe' }])(
  'refuses %j',
  async (query) => {
    expect(await getOutcome(listNodes(query))).toBe('invalid_request');
  },
);
