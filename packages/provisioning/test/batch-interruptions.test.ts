import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findNextSequenceNumber, formatNodeName } from '../src';
import { createBatch } from './support/batch-fixture';
import { FakeDevice } from './support/fake-device';
import { advanceClock, FLOW_MS, STOCK_FIRMWARE } from './support/provisioning-flow';

it('does not blame the network for a skipped row', async () => {
  const { queue, getResults } = createBatch([{}], { credentials: null });
  await advanceClock(0);
  queue.dismissPrompt();
  await advanceClock(FLOW_MS);
  expect(getResults()).toEqual(['wifi_selection_skipped']);
});

describe('a device that comes online late', () => {
  const LATE_DEVICE = { mqttConnectMs: 200_000 };

  it.each([
    ['added', STOCK_FIRMWARE],
    ['association_timeout', {}],
    ['wifi_timeout', { wifiJoinMs: 70_000 }],
  ])('changes its row from %s to online, also after an outage', async (firstResult, overrides) => {
    const { queue, environment, getResults } = createBatch([{ ...LATE_DEVICE, ...overrides }]);
    await advanceClock(120_000);
    expect(getResults()).toEqual([firstResult]);
    environment.isPhoneOnline = false;
    await advanceClock(200_000);
    environment.isPhoneOnline = true;
    await advanceClock(FLOW_MS);
    expect(queue.getSnapshot().rows).toMatchObject([{ status: 'online', fwVersion: '1.10' }]);
  });

  it('is not set up again by a retry that is still queued', async () => {
    const { queue, environment, getResults } = createBatch([LATE_DEVICE]);
    await advanceClock(120_000);
    const resumeQueue = queue.pauseQueue();
    queue.retryFailedRows();
    await advanceClock(120_000);
    resumeQueue();
    await advanceClock(FLOW_MS);
    expect(getResults()).toEqual(['online']);
    expect(environment.connector.openSession).toHaveBeenCalledOnce();
  });

  it('is not polled after its row has been removed', async () => {
    const { queue, environment } = createBatch([LATE_DEVICE]);
    await advanceClock(120_000);
    queue.removeRow('PROV_1');
    environment.backend.getAssociation.mockClear();
    await advanceClock(FLOW_MS);
    expect(environment.backend.getAssociation).not.toHaveBeenCalled();
  });
});

it.each(['queued', 'running', 'device_not_found'])(
  'takes a corrected code for a row that reads %s',
  async (firstResult) => {
    const { queue, devices, environment, getResults } = createBatch([]);
    const device = new FakeDevice();
    if (firstResult === 'running') {
      environment.connector.openSession.mockReturnValueOnce(new Promise(() => {}));
    }
    const resumeQueue = firstResult === 'queued' ? queue.pauseQueue() : undefined;
    queue.addTarget({ ...device.target, pop: 'mistyped' });
    await advanceClock(1_000);
    expect(getResults()).toEqual([firstResult]);

    devices.push(device);
    expect(queue.addTarget(device.target)).toBe('corrected');
    resumeQueue?.();
    await advanceClock(90_000);
    expect(getResults()).toEqual(['online']);
  },
);

describe('findNextSequenceNumber', () => {
  it('continues after any name that the pattern has produced', () => {
    const patterns = ['Lamp', 'Lamp (A+) {nn}', '{n}. {name}', '{name} #{ N }'];
    fc.assert(
      fc.property(
        fc.constantFrom(...patterns),
        fc.integer({ min: 1, max: 5000 }),
        (pattern, sequenceNumber) => {
          const name = formatNodeName(pattern, { sequenceNumber, deviceName: 'PROV_123456' });
          expect(findNextSequenceNumber(pattern, [name])).toBe(sequenceNumber + 1);
        },
      ),
    );
  });

  it('ignores the names of other patterns', () => {
    expect(findNextSequenceNumber('Lamp {n}', ['Lamp', 'Desk lamp 7', 'Lamp 3 left'])).toBe(1);
  });
});
