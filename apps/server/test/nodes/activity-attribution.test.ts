import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/platform/clock';
import { waitUntil } from '../support/test-node';
import { useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();

/** Waits until the changes of Power, oldest first, have these users' e-mails or schedule names. */
function waitForCauses(nodeApi, expectedCauses: (string | null)[]) {
  return waitUntil(async () => {
    const causes = (await nodeApi.listActivity())
      .filter(({ detail }) => detail.param === 'Power')
      .map(({ actor, detail }) => actor?.email ?? detail.scheduleName ?? null);
    expect(causes.reverse()).toEqual(expectedCauses);
  });
}

describe('a change of another param than the written one', () => {
  it('belongs to the writer before the echo, and to the device after it', async () => {
    const { node, nodeId, ownerApi, guestApi } = await fixture.addNode();
    await fixture.shareNode(nodeId);
    node.isEchoEnabled = false;

    await guestApi.writeValue('Brightness', 60);
    await ownerApi.writeValue('Mode', 'warm');
    for (const Light of [{ Power: true }, { Brightness: 60 }, { Mode: 'warm' }, { Power: false }])
      await node.reportValues({ Light });

    await waitForCauses(ownerApi, ['guest@example.com', null]);
  });

  it.each([
    ['activate', 'owner@example.com'],
    ['remove', null],
  ])('during the scene operation "%s" has the actor %s', async (operation, expectedCause) => {
    const { node, ownerApi } = await fixture.addNode();
    const scene = { id: 'a', name: 'Evening', action: { Light: { Brightness: 10 } } };
    await node.reportValues({ Scenes: { Scenes: [scene] } });
    node.isEchoEnabled = false;

    await ownerApi.writeValue('Scenes', [{ id: 'a', operation }], 'Scenes');
    await node.reportValues({ Light: { Power: true } });

    await waitForCauses(ownerApi, [expectedCause]);
  });

  it.each([
    ['a write', ['Brightness', 60]],
    ['a trigger', ['Blink', true]],
    ['a scene', ['Scenes', [{ id: 'a', operation: 'activate' }], 'Scenes']],
  ])('belongs to the device 1 s after it acknowledged %s', async (_title, write) => {
    const { node, ownerApi } = await fixture.addNode();
    const scene = { id: 'a', name: 'Evening', action: { Light: { Brightness: 10 } } };
    await node.reportValues({ Scenes: { Scenes: [scene] } });
    node.client.onMessage = undefined;

    await ownerApi.writeValue(...write);
    node.client.acknowledgeMessage(await node.client.takeMessage());
    await node.client.exchangePing();
    await fixture.server.clock.advanceTime(1000);
    await node.reportValues({ Light: { Power: true } });

    await waitForCauses(ownerApi, [null]);
  });

  it('belongs to the device during a scene that addresses another device', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const scene = { id: 'a', name: 'Travel', action: { Time: { TZ: 'Europe/Oslo' } } };
    await node.reportValues({ Scenes: { Scenes: [scene] } });
    node.isEchoEnabled = false;

    await ownerApi.writeValue('Scenes', [{ id: 'a', operation: 'activate' }], 'Scenes');
    await node.reportValues({ Light: { Power: true } });

    await waitForCauses(ownerApi, [null]);
  });

  it('belongs to the device once the write has been unacknowledged for 2 s', async () => {
    const { node, ownerApi } = await fixture.addNode();
    node.client.onMessage = undefined;

    await ownerApi.writeValue('Brightness', 60);
    await fixture.server.clock.advanceTime(2001);
    await node.reportValues({ Light: { Power: true } });

    await waitForCauses(ownerApi, [null]);
  });
});

describe('a change without a write', () => {
  const TIME_ZONE = 'IST-5:30';
  const UTC_OFFSET_MS = 330 * MINUTE_MS;

  it('names only an enabled schedule that is due and can cause it', async () => {
    const { clock } = fixture.server;
    await fixture.jumpTime(MINUTE_MS - (clock.getTimeMs() % MINUTE_MS) + 1000);
    const localTime = new Date(clock.getTimeMs() + UTC_OFFSET_MS);
    const m = localTime.getUTCHours() * 60 + localTime.getUTCMinutes();
    const d = [64, 1, 2, 4, 8, 16, 32][localTime.getUTCDay()];
    const ts = clock.getTimeMs() / 1000;
    const cases = [
      ['Morning', {}],
      [
        'Morning',
        { triggers: [{ m, dd: localTime.getUTCDate(), mm: 1 << localTime.getUTCMonth() }] },
      ],
      ['Morning', { triggers: [{ rsec: 60, ts }] }],
      [null, { action: { Light: { Brightness: 10 } } }],
      [null, { enabled: false }],
      [null, { action: { Light: { Power: true } } }],
      [null, { action: { System: { Reboot: true } } }],
      [null, { triggers: [{ m: (m + 1) % 1440, d }] }],
      [null, { triggers: [{ m, d: 127 - d }] }],
      [null, { triggers: [{ rsec: 60, ts: ts + 6 }] }],
      [null, { triggers: 'invalid' }],
      [null, {}, 'UTC0'],
      [null, {}, ''],
      [null, { validity: { end: Math.floor(ts) - 60 } }],
    ];
    const { node, ownerApi } = await fixture.addNode();

    for (const [index, [, fields, timeZone = TIME_ZONE]] of cases.entries()) {
      const action = { Light: { Power: index % 2 === 0 } };
      const schedule = { id: 'a', name: 'Morning', enabled: true, triggers: [{ m, d }], action };
      await node.reportValues({
        Time: { TZ: 'Asia/Kolkata', 'TZ-POSIX': timeZone },
        Schedule: { Schedules: [{ ...schedule, ...fields }] },
      });
      await node.reportValues(action);
    }

    await waitForCauses(
      ownerApi,
      cases.map(([expectedCause]) => expectedCause),
    );
  });
});

it('logs no change for the writes that only refresh schedules', async () => {
  const { node, ownerApi } = await fixture.addNode();
  const schedule = { id: 'a', name: 'Tea', enabled: true, triggers: [{ m: 0, d: 1 }], action: {} };
  const report = { Schedule: { Schedules: [schedule] } };
  await node.reportValues(report);
  node.isEchoEnabled = false;

  for (const operations of [[], ['edit'], ['disable']]) {
    const value = operations.map((operation) => ({ id: 'a', operation }));
    await ownerApi.writeValue('Schedules', value, 'Schedule');
    await node.reportValues(report);
  }

  await waitUntil(async () => {
    const entries = await ownerApi.listActivity();
    expect(entries.filter(({ detail }) => detail.param === 'Schedules')).toMatchObject([
      { detail: { value: [{ operation: 'disable' }] } },
    ]);
  });
  expect(node.receivedWrites).toHaveLength(3);
});
