import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { buildImage } from '../../simulator/update/application-image';
import { createOnlineBoard } from '../simulator/support/test-board';

/** Keeps what concerns updates, without the times, which depend on when the offer was sent. */
function describeMessage({ topic, payload }) {
  if (topic.endsWith('/config')) return JSON.parse(payload).info.fw_version;
  if (topic.endsWith('/init')) return JSON.parse(payload).OTA ?? [];
  return /ota|params\/local/.test(topic)
    ? { topic, payload: payload.replace(/"ts":\d+/, '"ts":0') }
    : [];
}

/** The file name gives project and version. `isFailing` repeats the recorded server's failures. */
function createImageServer(isFailing) {
  const startOffsets = [];
  async function* generateBody(url) {
    const [, projectName, version] = /(\w+)-([\d.]+)\.bin$/.exec(url);
    yield buildImage({ projectName, version }).subarray(0, isFailing ? 50_000 : undefined);
    if (isFailing) throw new Error('Connection closed');
  }
  async function openDownload(url, { startOffset }) {
    if (startOffsets.push(startOffset) > 1 && isFailing) throw new Error('Refused');
    return generateBody(url);
  }
  return { startOffsets, openDownload };
}

it.for([
  ['ota-success', [0]],
  ['ota-params', [0, 0]],
  ['ota-failed-download', [0, 49_152, 49_152]],
  ['ota-rejected-project', [0]],
  ['ota-rejected-version', [0]],
])('answers the offers of the %s capture as recorded', async ([captureName, expectedOffsets]) => {
  const path = join(process.env.CONFORMANCE_DATA_DIRECTORY, 'captures', `${captureName}.json`);
  const { records } = JSON.parse(await readFile(path, 'utf8'));
  const offers = records.filter(({ direction }) => direction === 'to-node');
  const expectedMessages = records
    .slice(records.indexOf(offers[0]))
    .filter(({ direction, packet }) => direction === 'from-node' && packet === 'publish');
  const { startOffsets, openDownload } = createImageServer(captureName === 'ota-failed-download');
  const { broker, advanceTime } = await createOnlineBoard({
    model: 'switch',
    firmware: { updateMode: captureName === 'ota-params' ? 'params' : 'topics' },
    delays: { updateRebootMs: 10_000 },
    openDownload,
  });
  await advanceTime(5000);
  broker.takeMessages();

  for (const { topic, payload } of offers) await broker.sendMessage(topic, payload);
  for (let elapsedMs = 0; elapsedMs < 600_000; elapsedMs += 5000) await advanceTime(5000);

  expect(broker.takeMessages().flatMap(describeMessage)).toEqual(
    expectedMessages.flatMap(describeMessage),
  );
  expect(startOffsets).toEqual(expectedOffsets);
});
