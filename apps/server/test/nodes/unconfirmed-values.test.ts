import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WriteRepository } from '../../src/modules/state/writes/writes.repository';
import { startServer } from '../../src/start-server';
import { waitUntil } from '../support/test-node';
import { useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();
const advanceTime = (durationMs: number) => fixture.server.clock.advanceTime(durationMs);

const REPORTED_NAMES = ['Name', 'Power', 'Brightness', 'Schedules', 'Scenes', 'POP'];

function listUnconfirmedNames({ devices, services }) {
  return [...devices, ...services]
    .flatMap(({ params }) => params)
    .flatMap(({ name, isUnconfirmed }) => (isUnconfirmed ? name : []));
}

function waitForWrite({ nodeId, id }, expectedFields) {
  return waitUntil(async () => {
    const write = await fixture.owner.api.getWrite({ params: { nodeId, id } });
    expect(write).toMatchObject(expectedFields);
  });
}

async function startSecondProcess() {
  const server = await startServer(fixture.server.config, { clock: fixture.server.clock });
  onTestFinished(() => server.stop());
  return server;
}

describe('a write', () => {
  it('that is acknowledged but not reported leaves its param unconfirmed until a report', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const client = await fixture.connectEvents(fixture.owner);
    node.isEchoEnabled = false;
    const write = await ownerApi.writeValue('Power', true);
    expect(write.isDelivered).toBe(false);
    await waitForWrite(write, { status: 'pending', isDelivered: true });

    await advanceTime(10_000);
    const event = await client.waitForEvent('write.updated');
    expect(event.write).toMatchObject({ status: 'rejected', isDelivered: true });
    expect(listUnconfirmedNames(client.listEvents('node.updated').at(-1).node)).toEqual(['Power']);
    expect(await ownerApi.getValue('Power')).toBe(false);

    await node.reportValues({ Light: { Power: false } });
    expect(listUnconfirmedNames(await ownerApi.getNode())).toEqual([]);
  });

  it('that is not acknowledged is not delivered', async () => {
    const { node, ownerApi } = await fixture.addNode();
    node.client.onMessage = undefined;
    const write = await ownerApi.writeValue('Power', true);
    await advanceTime(10_000);
    await waitForWrite(write, { status: 'rejected', isDelivered: false });
    expect(listUnconfirmedNames(await ownerApi.getNode())).toEqual([]);
  });

  it.each(['Power', 'Blink'])('of %s that is applied is delivered', async (paramName) => {
    const { ownerApi } = await fixture.addNode();
    const client = await fixture.connectEvents(fixture.owner);
    const expectedFields = { status: 'applied', isDelivered: true };
    await waitForWrite(await ownerApi.writeValue(paramName, true), expectedFields);
    expect((await client.waitForEvent('write.updated')).write).toMatchObject(expectedFields);
  });

  it('whose echo directly follows its PUBACK needs no commit for the delivery', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const markWritesDelivered = vi.spyOn(WriteRepository.prototype, 'markWritesDelivered');
    onTestFinished(() => markWritesDelivered.mockRestore());
    node.client.onMessage = (message) => {
      node.client.socket.cork();
      node.client.acknowledgeMessage(message);
      if (message.payload.includes('Power')) void node.reportValues(message.payload);
      node.client.socket.uncork();
    };
    await waitForWrite(await ownerApi.writeValue('Power', true), { status: 'applied' });
    const unreportedWrite = await ownerApi.writeValue('Brightness', 1);
    await waitForWrite(unreportedWrite, { isDelivered: true });
    expect(markWritesDelivered.mock.calls).toEqual([[[unreportedWrite.id]]]);
  });

  it('that a dead process delivered leaves its param unconfirmed', async () => {
    const { node, ownerApi } = await fixture.addNode();
    node.isEchoEnabled = false;
    const write = await ownerApi.writeValue('Power', true);
    await waitForWrite(write, { isDelivered: true });
    await fixture.server.pool.query('update param_writes set process_id = 0');
    await startSecondProcess();
    expect(listUnconfirmedNames(await ownerApi.getNode())).toEqual(['Power']);
  });
});

describe('a reconnection', () => {
  /** The node's last traffic is a ping, 10 s after its last report. */
  async function addSilentNode() {
    const context = await fixture.addNode();
    await advanceTime(10_000);
    await context.node.client.exchangePing();
    context.node.client.onMessage = undefined;
    return context;
  }

  describe.each([
    [30_000, []],
    [30_001, REPORTED_NAMES],
  ])('%d ms after the last traffic leaves %j unconfirmed', (gapMs, expectedNames) => {
    it('although the silence was noticed only after 25 s', async () => {
      const { node, ownerApi } = await addSilentNode();
      await advanceTime(gapMs);
      await node.connect();
      expect(listUnconfirmedNames(await ownerApi.getNode())).toEqual(expectedNames);
    });

    it('across a server outage', async () => {
      const { node, ownerApi } = await addSilentNode();
      await fixture.server.restart();
      await advanceTime(gapMs);
      await node.connect();
      expect(listUnconfirmedNames(await ownerApi.getNode())).toEqual(expectedNames);
    });

    it('in a process whose predecessor did not shut down', async () => {
      const { node, nodeId, ownerApi } = await addSilentNode();
      const receivedAtMs = fixture.server.clock.getTimeMs();
      await advanceTime(gapMs);
      await waitUntil(async () => {
        const rows = await fixture.server.database.selectFrom('nodeTraffic').selectAll().execute();
        expect(rows).toContainEqual({ nodeId, receivedAtMs });
      });
      await node.connect(await startSecondProcess());
      expect(listUnconfirmedNames(await ownerApi.getNode())).toEqual(expectedNames);
    });
  });

  it('with a boot report leaves every value confirmed, and needs no refresh', async () => {
    const { node, ownerApi } = await addSilentNode();
    await advanceTime(50_000);
    await node.connect();
    await node.publishBootMessages();
    await advanceTime(2000);
    await node.client.exchangePing();
    expect(listUnconfirmedNames(await ownerApi.getNode())).toEqual([]);
    expect(node.receivedWrites).toEqual([]);
  });

  it('without a boot report refreshes the schedule list, without activity', async () => {
    const { node, ownerApi } = await addSilentNode();
    await advanceTime(50_000);
    node.isEchoEnabled = false;
    await node.connect();
    const activity = await ownerApi.listActivity();
    await advanceTime(2000);
    await node.client.exchangePing();
    expect(node.receivedWrites).toEqual([{ Schedule: { Schedules: [] } }]);

    await node.reportValues({ Schedule: { Schedules: [{ id: 'a', enabled: false }] } });
    expect(listUnconfirmedNames(await ownerApi.getNode())).toEqual(
      REPORTED_NAMES.filter((name) => name !== 'Schedules'),
    );
    expect(await ownerApi.listActivity()).toEqual(activity);
  });
});
