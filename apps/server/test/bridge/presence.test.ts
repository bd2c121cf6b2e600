import { describe, expect, it, onTestFinished } from 'vitest';
import { startServer } from '../../src/start-server';
import { useNodeFixture } from '../nodes/node-fixture';
import { connectMqttClient } from '../support/mqtt-test-client';
import { LIGHT_CONFIG } from '../support/node-configs';
import { waitUntil } from '../support/test-node';

const fixture = useNodeFixture();
const advanceTime = (durationMs: number) => fixture.server.clock.advanceTime(durationMs);

async function startSecondProcess() {
  const server = await startServer(fixture.server.config, { clock: fixture.server.clock });
  onTestFinished(() => server.stop());
  return server;
}

describe('presence', () => {
  it('marks a silent node offline after 25 s, and online again at its late reply', async () => {
    const { node, ownerApi } = await fixture.addNode();
    node.client.onMessage = undefined;
    await advanceTime(15_000);
    const probe = await node.client.takeMessage();
    expect(probe.payload.toString()).toBe('{}');
    expect((await ownerApi.getNode()).online).toBe(true);

    await advanceTime(10_000);
    await node.waitForPresence(fixture.owner, { online: false });
    expect(await ownerApi.getValue('Brightness')).toBe(25);
    node.client.acknowledgeMessage(probe);
    await node.waitForPresence(fixture.owner, { online: true });
  });

  it('marks a node online only after the configs that preceded its subscription', async () => {
    const { node, nodeId, ownerApi } = await fixture.addNode();
    await node.disconnect();
    await node.waitForPresence(fixture.owner, { online: false });
    node.client = await connectMqttClient(fixture.server, node.identity);
    const acknowledgements = Array.from({ length: 10 }, (_, index) => {
      const info = { ...LIGHT_CONFIG.info, fw_version: `2.${index}` };
      return node.publishMessage('config', { ...LIGHT_CONFIG, node_id: nodeId, info });
    });
    await node.client.subscribeToTopic(`node/${nodeId}/params/remote`);
    expect(await ownerApi.getNode()).toMatchObject({ online: true, fwVersion: '2.9' });
    await Promise.all(acknowledgements);
  });

  it('keeps a node online that answers its probes', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const view = await ownerApi.getNode();
    node.client.onMessage = undefined;
    for (let probeIndex = 0; probeIndex < 3; probeIndex++) {
      await advanceTime(15_000);
      node.client.acknowledgeMessage(await node.client.takeMessage());
      await node.client.exchangePing();
    }
    expect(await ownerApi.getNode()).toEqual(view);
  });

  it('does not mark a node offline while its report waits for the database', async () => {
    const { node, nodeId, ownerApi } = await fixture.addNode();
    const { onlineChangedAt } = await ownerApi.getNode();
    node.client.onMessage = undefined;
    const { report } = await fixture.server.database.transaction().execute(async (transaction) => {
      await transaction
        .selectFrom('nodeStates')
        .selectAll()
        .where('nodeId', '=', nodeId)
        .forUpdate()
        .execute();
      const report = node.reportValues({ Light: { Power: true } });
      await node.client.exchangePing();
      await advanceTime(40_000);
      return { report };
    });
    await report;
    expect(await ownerApi.getNode()).toMatchObject({ online: true, onlineChangedAt });
  });

  it('records no transition when a new connection replaces an open one', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const view = await ownerApi.getNode();
    const previousClient = node.client;
    await advanceTime(1000);
    await node.connect();
    await previousClient.closed;
    expect(await ownerApi.getNode()).toEqual(view);
  });

  it('marks a node offline whose new connection does not subscribe within 10 s', async () => {
    const { node, ownerApi } = await fixture.addNode();
    node.client = await connectMqttClient(fixture.server, node.identity);
    const write = await ownerApi.writeValue('Power', true);
    await waitUntil(async () => expect(await ownerApi.getWriteStatus(write)).toBe('rejected'));
    await advanceTime(10_000);
    await node.waitForPresence(fixture.owner, { online: false });
  });

  it('marks a node offline when it unsubscribes from its write topic', async () => {
    const { node, nodeId } = await fixture.addNode();
    await advanceTime(1000);
    await node.client.unsubscribeFromTopic(`node/${nodeId}/params/remote`);
    const { onlineChangedAt } = await node.waitForPresence(fixture.owner, { online: false });
    expect(Date.parse(onlineChangedAt)).toBe(fixture.server.clock.getTimeMs());
  });
});

describe('several processes', () => {
  it("settles a dead process's nodes and writes at start-up, and leaves a live one's", async () => {
    const [orphaned, live] = [await fixture.addNode(), await fixture.addNode()];
    orphaned.node.isEchoEnabled = live.node.isEchoEnabled = false;
    const orphanedWrite = await orphaned.ownerApi.writeValue('Power', true);
    const liveWrite = await live.ownerApi.writeValue('Power', true);
    for (const table of ['nodeStates', 'paramWrites'] as const) {
      await fixture.server.database
        .updateTable(table)
        .set({ processId: 0 })
        .where('nodeId', '=', orphaned.nodeId)
        .execute();
    }

    await startSecondProcess();
    expect((await orphaned.ownerApi.getNode()).online).toBe(false);
    expect(await orphaned.ownerApi.getWriteStatus(orphanedWrite)).toBe('rejected');
    expect((await live.ownerApi.getNode()).online).toBe(true);
    expect(await live.ownerApi.getWriteStatus(liveWrite)).toBe('pending');
  });

  it('lets only the process with the latest connection mark a node offline', async () => {
    const [{ node, ownerApi }, other] = [await fixture.addNode(), await fixture.addNode()];
    const view = await ownerApi.getNode();
    const previousClient = node.client;
    await node.connect(await startSecondProcess());
    previousClient.socket.destroy();
    await previousClient.closed;
    await other.node.disconnect();
    await other.node.waitForPresence(fixture.owner, { online: false });
    expect(await ownerApi.getNode()).toEqual(view);
  });

  it('restores the presence of its nodes after it has lost its database session', async () => {
    const { node, nodeId, ownerApi } = await fixture.addNode();
    await fixture.server.pool.query(
      `select pg_terminate_backend(pid, 5000) from pg_locks, node_states
       where locktype = 'advisory' and objsubid = 2 and objid = process_id and node_id = $1`,
      [nodeId],
    );
    await startSecondProcess();
    expect((await ownerApi.getNode()).online).toBe(false);
    await advanceTime(5000);
    await node.waitForPresence(fixture.owner, { online: true });
  });

  it('repeats a presence write that failed', async () => {
    const { node, nodeId, ownerApi } = await fixture.addNode();
    const { pool } = fixture.server;
    await node.disconnect();
    await node.waitForPresence(fixture.owner, { online: false });
    await pool.query(
      `alter table node_states add constraint injected_fault check (node_id <> '${nodeId}' or not is_online)`,
    );
    await node.connect();
    expect((await ownerApi.getNode()).online).toBe(false);

    await pool.query('alter table node_states drop constraint injected_fault');
    await advanceTime(5000);
    await node.waitForPresence(fixture.owner, { online: true });
  });
});
