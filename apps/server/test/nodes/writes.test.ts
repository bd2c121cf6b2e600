import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WriteRepository } from '../../src/modules/state/writes/writes.repository';
import { buildParam } from '../support/node-configs';
import { waitUntil } from '../support/test-node';
import { useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();

function waitForStatus(nodeApi, write, expectedStatus: string) {
  return waitUntil(async () => expect(await nodeApi.getWriteStatus(write)).toBe(expectedStatus));
}

describe('validation', () => {
  it('sends clamped and snapped numbers in the form that the firmware parses', async () => {
    const { node, ownerApi } = await fixture.addNode();
    node.client.onMessage = undefined;
    expect(await ownerApi.writeValue('Brightness', 150.5)).toMatchObject({
      value: 100,
      status: 'pending',
    });
    await ownerApi.writeValue('Fade', 0.31);
    expect((await node.client.takeMessage()).payload.toString()).toBe(
      '{"Light":{"Brightness":100}}',
    );
    expect((await node.client.takeMessage()).payload.toString()).toBe('{"Light":{"Fade":0.3}}');
  });

  it('refuses an unknown or read-only param, a wrong type and an unlisted string by name', async () => {
    const { node, ownerApi } = await fixture.addNode();
    for (const [param, value] of Object.entries({
      Color: 1,
      Temperature: 20,
      Power: 1,
      Mode: 'hot',
    })) {
      await expect(ownerApi.writeValue(param, value)).rejects.toMatchObject({
        status: 400,
        userMessage: expect.stringContaining(param),
      });
    }
    expect(node.receivedWrites).toEqual([]);
  });

  it('refuses a write to an offline node and does not send it later', async () => {
    const { node, ownerApi } = await fixture.addNode();
    await node.disconnect();
    await node.waitForPresence(fixture.owner, { online: false });
    await expect(ownerApi.writeValue('Power', true)).rejects.toMatchObject({ status: 409 });
    await node.connect();
    await node.client.exchangePing();
    expect(node.receivedWrites).toEqual([]);
  });

  it("keeps the system service and the owner's writes from a secondary user", async () => {
    const { nodeId, ownerApi, guestApi } = await fixture.addNode();
    await fixture.shareNode(nodeId);
    await expect(guestApi.writeValue('Reboot', true, 'System')).rejects.toMatchObject({
      status: 403,
    });
    const ownerWrite = await ownerApi.writeValue('Reboot', true, 'System');
    await expect(guestApi.getWriteStatus(ownerWrite)).rejects.toMatchObject({ status: 403 });
    await waitForStatus(guestApi, await guestApi.writeValue('Power', true), 'applied');
  });
});

describe('after an earlier write of the same user', () => {
  it('refuses a write once the access is reduced or removed', async () => {
    const { node, nodeId, guestApi } = await fixture.addNode();
    const { pool } = fixture.server;
    await fixture.shareNode(nodeId);
    await guestApi.writeValue('Brightness', 1);

    // No event announces these changes, as in a process that has lost its link to the others.
    await pool.query(`update shares set access_level = 'view'`);
    await expect(guestApi.writeValue('Brightness', 2)).rejects.toMatchObject({ status: 403 });
    await pool.query('delete from shares');
    await expect(guestApi.writeValue('Brightness', 3)).rejects.toMatchObject({ status: 403 });
    await expect(guestApi.writeValue('Color', 4)).rejects.toMatchObject({ status: 403 });
    await node.client.exchangePing();
    expect(node.receivedWrites).toEqual([{ Light: { Brightness: 1 } }]);
  });

  it('refuses a write at the end time of a share whose row has not changed', async () => {
    const { nodeId, guestApi } = await fixture.addNode();
    const { clock } = fixture.server;
    const accessExpiresAt = new Date(clock.getTimeMs() + 1).toISOString();
    await fixture.shareNode(nodeId, { accessExpiresAt });
    await guestApi.writeValue('Brightness', 1);

    // No timer fires, so the expired share stays in the table.
    const timeSpy = vi.spyOn(clock, 'getTimeMs').mockReturnValue(Date.parse(accessExpiresAt));
    onTestFinished(() => timeSpy.mockRestore());

    await expect(guestApi.writeValue('Brightness', 2)).rejects.toMatchObject({ status: 403 });
  });

  it('evaluates a revoked grant only once, so later response times reveal nothing', async () => {
    const { nodeId, guestApi } = await fixture.addNode();
    await fixture.shareNode(nodeId);
    await guestApi.writeValue('Brightness', 1);
    await fixture.server.pool.query('delete from shares');
    const insertSpy = vi.spyOn(WriteRepository.prototype, 'insertWrites');
    onTestFinished(() => insertSpy.mockRestore());

    for (const value of [2, 3]) {
      await expect(guestApi.writeValue('Brightness', value)).rejects.toMatchObject({ status: 403 });
    }

    expect(insertSpy).toHaveBeenCalledOnce();
  });

  it('follows the presence of the node', async () => {
    const { node, ownerApi } = await fixture.addNode();
    await waitForStatus(ownerApi, await ownerApi.writeValue('Brightness', 1), 'applied');
    await node.disconnect();
    await node.waitForPresence(fixture.owner, { online: false });
    await expect(ownerApi.writeValue('Brightness', 2)).rejects.toMatchObject({ status: 409 });
    await node.connect();
    await waitForStatus(ownerApi, await ownerApi.writeValue('Brightness', 3), 'applied');
    expect(node.receivedWrites).toEqual([1, 3].map((value) => ({ Light: { Brightness: value } })));
  });

  it('validates against a new config', async () => {
    const { node, ownerApi } = await fixture.addNode();
    await ownerApi.writeValue('Brightness', 1);
    const params = [buildParam('Brightness', 'int', { bounds: { min: 0, max: 10 } })];
    await node.publishBootMessages({ devices: [{ name: 'Light', params }] }, {});
    expect(await ownerApi.writeValue('Brightness', 50)).toMatchObject({ value: 10 });
  });
});

describe('settlement', () => {
  it('applies a write at the next report of its param, whose value wins', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const events = await fixture.connectEvents(fixture.owner);
    node.isEchoEnabled = false;
    const write = await ownerApi.writeValue('Brightness', 90);
    await node.reportValues({ Light: { Power: true } });
    expect(await ownerApi.getWriteStatus(write)).toBe('pending');

    await node.reportValues({ Light: { Brightness: 80 } });
    expect([await ownerApi.getWriteStatus(write), await ownerApi.getValue('Brightness')]).toEqual([
      'applied',
      80,
    ]);
    const writeEvent = await events.waitForEvent(
      'write.updated',
      (event) => event.write.id === write.id,
    );
    const reportEvent = events.listEvents('params.reported')[1];
    expect(writeEvent.write).toEqual({ ...write, status: 'applied', isDelivered: true });
    expect(events.events.indexOf(reportEvent)).toBeLessThan(events.events.indexOf(writeEvent));
  });

  it('does not take the echo of one write for the confirmation of a later one', async () => {
    const { node, ownerApi } = await fixture.addNode();
    node.isEchoEnabled = false;
    const writes = [];
    for (const value of [0.1, 0.2, 0.3]) writes.push(await ownerApi.writeValue('Fade', value));
    await node.reportValues('{"Light":{"Fade":0.20000}}');
    expect(await Promise.all(writes.map(ownerApi.getWriteStatus))).toEqual([
      'applied',
      'applied',
      'pending',
    ]);
  });

  it('rejects a write with no report in 10 s, and still stores a late report', async () => {
    const { node, ownerApi } = await fixture.addNode();
    node.client.onMessage = undefined;
    const write = await ownerApi.writeValue('Power', true);
    node.client.acknowledgeMessage(await node.client.takeMessage());
    await node.client.exchangePing();
    await fixture.server.clock.advanceTime(9999);
    expect(await ownerApi.getWriteStatus(write)).toBe('pending');
    await fixture.server.clock.advanceTime(1);
    await waitForStatus(ownerApi, write, 'rejected');

    await node.reportValues({ Light: { Power: true } });
    expect([await ownerApi.getWriteStatus(write), await ownerApi.getValue('Power')]).toEqual([
      'rejected',
      true,
    ]);
  });

  it('applies a trigger on delivery', async () => {
    const { node, ownerApi } = await fixture.addNode();
    node.client.onMessage = undefined;
    const write = await ownerApi.writeValue('Blink', true);
    const message = await node.client.takeMessage();
    expect(await ownerApi.getWriteStatus(write)).toBe('pending');
    node.client.acknowledgeMessage(message);
    await waitForStatus(ownerApi, write, 'applied');
  });

  it('resets the TCP connection after 10 s without a PUBACK, and never replays the write', async () => {
    const { node, ownerApi } = await fixture.addNode();
    node.client.onMessage = undefined;
    const write = await ownerApi.writeValue('Power', true);
    await node.client.takeMessage();
    await fixture.server.clock.advanceTime(10_000);
    expect(await node.client.closed).toBe('ECONNRESET');

    await node.connect();
    await waitForStatus(ownerApi, write, 'rejected');
    expect(node.receivedWrites).toEqual([]);
  });

  it('rejects the pending writes at shutdown', async () => {
    const { node, ownerApi } = await fixture.addNode();
    node.isEchoEnabled = false;
    const write = await ownerApi.writeValue('Power', true);
    await fixture.server.restart();
    expect(await ownerApi.getWriteStatus(write)).toBe('rejected');
  });

  it('deletes a write after 7 days', async () => {
    const { ownerApi } = await fixture.addNode();
    const write = await ownerApi.writeValue('Power', true);
    await fixture.jumpTime(8 * 86_400_000);
    await waitUntil(() =>
      expect(ownerApi.getWriteStatus(write)).rejects.toMatchObject({ status: 403 }),
    );
  });
});
