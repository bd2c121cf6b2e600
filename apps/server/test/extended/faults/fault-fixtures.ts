import { expect } from 'vitest';
import { createNodeApi } from '../../nodes/node-fixture';
import { connectEventClient } from '../../support/event-client';
import type { ServerProcess } from '../../support/server-process';
import { createTestNode } from '../../support/test-node';

/** An idle server needs about 90 MiB, and each of two concurrent password hashes 46 MiB. */
export const MAX_MEMORY_MIB = 256;
/** Covers the server's own timeouts and periodic tasks, which run in real time here. */
export const RECOVERY_POLL_OPTIONS = { timeout: 45_000, interval: 200 };

export type Tenant = Awaited<ReturnType<typeof createTenant>>;

let writeCount = 0;

export function runInParallel<Result>(count: number, runTask: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_value, index) => runTask(index)));
}

/** Creates a user who owns one online node. */
export async function createTenant(server: ServerProcess, nodeOptions = {}) {
  const owner = await server.createUser();
  const node = await createTestNode(server, owner, nodeOptions);
  return { owner, node, ownerApi: createNodeApi(owner, node.nodeId) };
}

/** Checks the whole path through `server`: request, delivery to the node, commit and event. */
export async function expectWriteRoundTrip(
  server: ServerProcess,
  { owner, node }: Pick<Tenant, 'owner' | 'node'>,
) {
  const events = await connectEventClient(server, owner);
  const nodeApi = createNodeApi(server.bindUser(owner), node.nodeId);
  const value = ++writeCount % 100;

  const { id } = await nodeApi.writeValue('Brightness', value);

  const { write } = await events.waitForEvent('write.updated', (event) => event.write.id === id);
  events.close();
  expect(write.status).toBe('applied');
  expect(node.receivedWrites.at(-1)).toEqual({ Light: { Brightness: value } });
  expect(await nodeApi.getValue('Brightness')).toBe(value);
}

export async function listOnlineNodeIds(user) {
  const { nodes } = await user.api.listNodes();
  return new Set(nodes.filter(({ online }) => online).map(({ id }) => id));
}

export async function listActivityTypes(nodeApi: Tenant['ownerApi']) {
  return (await nodeApi.listActivity()).map(({ detail }) => detail.type);
}

export async function countPendingWrites({ pool }: ServerProcess) {
  return (await pool.query(`select from param_writes where status = 'pending'`)).rowCount;
}

/** Blocks the server's writes to a table, so that a fault can occur in the middle of one. */
export async function lockTable({ pool }: ServerProcess, tableName: string) {
  const client = await pool.connect();
  await client.query(
    `begin; set local idle_in_transaction_session_timeout = 0; lock ${tableName} in share mode`,
  );
  const waiterQuery = 'select from pg_locks where relation = $1::regclass and not granted';
  return {
    waitForBlockedStatement: () =>
      expect.poll(async () => (await pool.query(waiterQuery, [tableName])).rowCount).toBe(1),
    releaseLock: () => client.release(true),
  };
}
