import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { HOME_NETWORK } from '../../simulator/board/wifi-networks';
import { openRadioClient } from '../simulator/support/radio-client';
import { createTestBoard } from '../simulator/support/test-board';

const advanceSeconds = (seconds) => (board) => board.clock.advanceTime(seconds * 1000);
const pressButton = (board) => board.pressButton();
function reconnectBoard(board) {
  board.setInternetAccess(false);
  board.setInternetAccess(true);
}

/** `stimuli` are the inputs that a capture describes but that leave no MQTT record. */
const SCENARIOS = [
  {
    captureName: 'led_light',
    options: { model: 'light' },
    stimuli: [advanceSeconds(6), advanceSeconds(60)],
  },
  {
    captureName: 'switch',
    options: { model: 'switch', firmware: { associationMethod: 'secret' } },
    stimuli: [advanceSeconds(6), pressButton, reconnectBoard],
  },
  {
    captureName: 'temperature_sensor',
    options: { model: 'sensor' },
    stimuli: [advanceSeconds(6), advanceSeconds(54), advanceSeconds(60)],
  },
];

async function readCapture(captureName) {
  const directory = process.env.CONFORMANCE_DATA_DIRECTORY;
  if (!directory) throw new Error('CONFORMANCE_DATA_DIRECTORY is not set');
  const { records } = JSON.parse(
    await readFile(join(directory, 'captures', `${captureName}.json`), 'utf8'),
  );
  // The one intended difference: a simulated config has no link to the example's documentation.
  return records.map((record) => ({
    ...record,
    payload: record.payload?.replace(/"readme":"[^"]*",/, ''),
  }));
}

function findPayload(records, topicSuffix) {
  return JSON.parse(records.find(({ topic }) => topic.endsWith(topicSuffix)).payload);
}

async function provisionAsCaptured(board, records) {
  const randomPop = findPayload(records, 'params/local/init')['Local Control'].POP;
  board.writeFlash({ nvs: { params: { 'Local Control.POP': randomPop } } });
  const client = await openRadioClient(board);
  if (client.session.capabilities.associationMethod === 'secret') {
    const { user_id: userId, secret_key: secretKey } = findPayload(records, 'user/mapping');
    await client.sendCommand('setMapping', { userId, secretKey });
  }
  await client.applyCredentials(HOME_NETWORK);
}

function takeRecords(broker) {
  return broker.packets
    .splice(0)
    .filter(({ cmd }) => cmd === 'publish' || cmd === 'subscribe')
    .map((packet) => {
      const { topic, qos } = packet.subscriptions?.[0] ?? packet;
      const payload = packet.cmd === 'publish' ? packet.payload.toString() : undefined;
      return { direction: 'from-node', packet: packet.cmd, topic, qos, payload };
    });
}

it.for(SCENARIOS)('repeats the $captureName capture byte for byte', async (scenario) => {
  const expectedRecords = await readCapture(scenario.captureName);
  const { board, broker, advanceTime } = await createTestBoard({
    startTime: '2026-01-01T00:00:00Z',
    identity: 'flashed',
    delays: { systemActionMs: 2000 },
    ...scenario.options,
  });
  await provisionAsCaptured(board, expectedRecords);
  await advanceTime(0);

  const records = takeRecords(broker);
  const stimuli = [...scenario.stimuli];
  while (records.length < expectedRecords.length) {
    const nextRecord = expectedRecords[records.length];
    if (nextRecord.direction === 'to-node') {
      records.push(nextRecord);
      await broker.sendMessage(nextRecord.topic, nextRecord.payload);
    } else if (stimuli.length > 0) {
      stimuli.shift()(board);
      await advanceTime(0);
    } else {
      break;
    }
    records.push(...takeRecords(broker));
  }

  expect(records).toEqual(expectedRecords);
  expect(stimuli).toEqual([]);
});
