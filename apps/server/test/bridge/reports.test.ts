import fc from 'fast-check';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { useNodeFixture } from '../nodes/node-fixture';
import { buildParam, LIGHT_CONFIG } from '../support/node-configs';

const fixture = useNodeFixture();

describe('reports', () => {
  it('merges partial reports in order, each with the next state version', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const { stateVersion } = await ownerApi.getNode();
    const events = await fixture.connectEvents(fixture.owner);
    const reports = [10, 20, 150].map((Brightness) => ({ Light: { Brightness } }));
    await Promise.all(reports.map(node.reportValues));

    await events.waitForEvent('params.reported', (_event, index) => index === 2);
    expect(events.listEvents('params.reported')).toMatchObject(
      reports.map((values, index) => ({ values, stateVersion: stateVersion + index + 1 })),
    );
    expect([await ownerApi.getValue('Brightness'), await ownerApi.getValue('Power')]).toEqual([
      150,
      false,
    ]);
  });

  it('commits with a cached plan that scans no table', async () => {
    const querySpy = vi.spyOn(pg.Pool.prototype, 'query');
    onTestFinished(() => querySpy.mockRestore());
    const { node } = await fixture.addNode();
    // A change adds the activity part to the statement.
    await node.reportValues({ Light: { Power: true } });
    const [statement] = querySpy.mock.calls.findLast(([{ name }]) =>
      name?.startsWith('commit-report-group'),
    );
    const client = await fixture.server.pool.connect();
    onTestFinished(() => client.release(true));
    await client.query('set plan_cache_mode = force_generic_plan');
    await client.query({ ...statement, values: statement.values.map(() => '{}'), callback: null });
    const parameters = statement.values.map(() => `'{}'`).join();
    const { rows } = await client.query(`explain execute "${statement.name}"(${parameters})`);
    const plan = rows.map((row) => row['QUERY PLAN']).join('\n');
    expect(plan).toContain('param_writes_pkey');
    expect(plan).not.toContain('Seq Scan');
  });

  it('stores text with the characters of array literals and escapes unchanged', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const unit = fc.constantFrom(...'"\\{}[], \n\t\u0001\u007f\u2028né💡', 'NULL');
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, minLength: 5 }), async (Name) => {
        await node.reportValues({ Light: { Name } });
        expect(await ownerApi.getValue('Name')).toBe(Name);
      }),
      { numRuns: 20 },
    );
  });

  it('updates the activity entry of a value that never pauses, at growing intervals', async () => {
    const { node, nodeId } = await fixture.addNode();
    await fixture.server.clock.advanceTime(10_000);
    const events = await fixture.connectEvents(fixture.owner);
    const expectedValues = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 18, 36, 56];
    for (let Brightness = 1; Brightness <= 56; Brightness++) {
      await node.reportValues({ Light: { Brightness } });
      await fixture.server.clock.advanceTime(1000);
      if (!expectedValues.includes(Brightness)) continue;
      await events.waitForEvent(
        'activity.updated',
        ({ entry }) => entry.detail.value === Brightness,
      );
    }
    const entries = events.listEvents('activity.updated').map(({ entry }) => entry);
    const savedEntries = entries.filter((entry) => entry.nodeId === nodeId);
    expect(savedEntries.map(({ detail }) => detail.value)).toEqual(expectedValues);
  });

  it('ignores a retransmission that arrives after a newer report, also after a reconnect', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const sendReport = (Brightness, fields) =>
      node.publishMessage('params/local', { Light: { Brightness } }, fields);
    await Promise.all([
      sendReport(1, { messageId: 901 }),
      sendReport(2, { messageId: 902 }),
      sendReport(1, { messageId: 901, dup: true }),
    ]);
    await node.connect();
    await sendReport(1, { messageId: 901, dup: true });
    expect(await ownerApi.getValue('Brightness')).toBe(2);

    await sendReport(3, { messageId: 901, dup: true });
    expect(await ownerApi.getValue('Brightness')).toBe(3);
  });

  it("never lets one node's bad report fail another's in the same commit group", async () => {
    const [{ node, ownerApi }, other] = [await fixture.addNode(), await fixture.addNode()];
    const badPayloads = [
      '{"Light":{"Power":tru',
      '[]',
      `{"Scenes":{"Scenes":${'['.repeat(5000)}${']'.repeat(5000)}}}`,
      '{"__proto__":{"isPolluted":true},"Light":{"constructor":1}}',
      '{"Light":{"Name":"\\u0000\\udc00","Fade":1e999,"Temperature":1e308}}',
      '{"Light":{"Temperature":5e-324},"Scenes":{"Scenes":[{"\\u0000":"\\"}{,\\\\"}]}}',
      Buffer.from(
        '{"Light":{"Name":"a\xff\0","Temperature":nan,"Power":1,"Brightness":9}}',
        'latin1',
      ),
    ];
    await Promise.all(
      badPayloads.flatMap((payload, index) => [
        node.reportValues(payload),
        other.node.reportValues({ Light: { Brightness: index } }),
      ]),
    );

    expect(await other.ownerApi.getValue('Brightness')).toBe(badPayloads.length - 1);
    const names = ['Name', 'Temperature', 'Power', 'Brightness'];
    expect(await Promise.all(names.map((name) => ownerApi.getValue(name)))).toEqual([
      'a\uFFFD\uFFFD',
      null,
      null,
      9,
    ]);
    expect({}).not.toHaveProperty('isPolluted');
  });

  it('treats names as opaque keys', async () => {
    const names = ['__proto__', 'A/B', 'Temp.1', '🔥', 'x'.repeat(4000)];
    const params = names.map((name) => buildParam(name, 'int'));
    const config = { devices: [{ name: '__proto__', params }] };
    const { node, ownerApi } = await fixture.addNode({ config });
    const events = await fixture.connectEvents(fixture.owner);
    const values = { ['__proto__']: Object.fromEntries(names.map((name, index) => [name, index])) };
    await node.reportValues(values);

    const [device] = (await ownerApi.getNode()).devices;
    expect(device.params.map(({ value }) => value)).toEqual([0, 1, 2, 3, 4]);
    expect(JSON.stringify((await events.waitForEvent('params.reported')).values)).toBe(
      JSON.stringify(values),
    );
  });

  it('stores at most 256 KB of values for a node, and still updates its small ones', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const longText = 'x'.repeat(100_000);
    await node.reportValues({ Light: { Name: longText } });
    await node.reportValues({ Light: { Mode: longText } });
    await node.connect();
    await node.reportValues({ Time: { TZ: longText }, Light: { Power: true } });
    expect([await ownerApi.getValue('TZ', 'Time'), await ownerApi.getValue('Power')]).toEqual([
      null,
      true,
    ]);
  });

  it('closes the connection without a PUBACK if the commit fails, and accepts the retransmission', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const { pool } = fixture.server;
    const sendReport = (dup) =>
      node.publishMessage('params/local', { Light: { Brightness: 66 } }, { messageId: 66, dup });
    await pool.query(
      'alter table history_samples add constraint injected_fault check (value <> 66)',
    );
    await expect(sendReport(false)).rejects.toThrow('closed');
    expect(await ownerApi.getValue('Brightness')).toBe(25);

    await pool.query('alter table history_samples drop constraint injected_fault');
    await node.connect();
    await sendReport(true);
    expect(await ownerApi.getValue('Brightness')).toBe(66);
  });
});

describe('config', () => {
  it('replaces the config after a reflash and updates open screens', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const events = await fixture.connectEvents(fixture.owner);
    const params = [
      buildParam('Power', 'int'),
      buildParam('Name', 'string'),
      buildParam('Hue', 'int'),
    ];
    await Promise.all([
      node.publishMessage('config', {
        devices: [{ name: 'Light', primary: 'Brightness', params }],
      }),
      node.publishMessage('config', '{"devices":'),
      node.reportValues({ Light: { Hue: 120, Brightness: 5 } }),
    ]);

    expect((await events.waitForEvent('node.updated')).node.devices[0].params).toHaveLength(3);
    const [device] = (await ownerApi.getNode()).devices;
    expect(device).toMatchObject({
      primaryParam: null,
      params: [{ value: null }, { value: 'Light' }, { value: 120 }],
    });
    await node.publishMessage('config', LIGHT_CONFIG);
    expect(await ownerApi.getValue('Brightness')).toBeNull();
  });

  it('keeps config and values over a restart, since a reconnecting node sends neither', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const { devices } = await ownerApi.getNode();
    await fixture.server.restart();
    expect(await ownerApi.getNode()).toMatchObject({ devices, online: false });

    await node.connect();
    await node.reportValues({ Light: { Power: true } });
    expect(await ownerApi.getValue('Power')).toBe(true);
  });
});
