import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildImage } from '../../simulator/update/application-image';
import { provisionBoard } from '../../stack/provision-board';
import { startStack } from '../../stack/start-stack';

const POLL_OPTIONS = { timeout: 15_000, interval: 25 };
let stack;
let admin;

beforeAll(async () => {
  stack = await startStack();
  admin = await stack.createAdmin();
});
afterAll(() => stack.stop());

async function readSample(fileName) {
  const response = await fetch(`${stack.simulatorUrl}/firmware/${fileName}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function startUpdate({ sample = 'led_light-1.1.bin', file, fault, ...boardOptions }) {
  const { api } = admin;
  const board = await stack.simulator.addBoard(boardOptions);
  board.flash.firmware.keyType = 'ec';
  const node = await provisionBoard(admin, board);
  board.updatePartition.fault = fault;
  const image = await api.uploadFirmwareImage({
    query: {},
    body: file ?? (await readSample(sample)),
  });
  const { id } = await api.createRollout({ body: { imageId: image.id, nodeIds: [node.id] } });
  async function getState() {
    const { nodes } = await api.getRollout({ params: { id } });
    return nodes[0].reasonCode ?? nodes[0].status;
  }
  return { board, image, getState };
}

const PARAMS_MODE = { firmware: { updateMode: 'params' } };
const ARDUINO = { profile: 'arduino', sample: 'sketch.ino.bin' };
const BAD_IMAGE = { sample: 'led_light-1.2-bad.bin' };
const LARGE_IMAGE = { file: buildImage({ projectName: 'led_light', version: '9', size: 2 ** 21 }) };

it.for([
  ['ESP-IDF in topics mode', 'succeeded', {}],
  ['ESP-IDF in params mode', 'succeeded', PARAMS_MODE],
  ['ESP-IDF without rollback', 'succeeded', { firmware: { hasRollback: false } }],
  ['Arduino in topics mode', 'succeeded', ARDUINO],
  ['Arduino in params mode', 'succeeded', { ...ARDUINO, ...PARAMS_MODE }],
  ['a board that loses its statuses', 'succeeded', { fault: 'loseStatuses' }],
  ['a bad image in topics mode', 'rolled_back', BAD_IMAGE],
  ['a bad image in params mode', 'rolled_back', { ...BAD_IMAGE, ...PARAMS_MODE }],
  ['a crashing sketch', 'rolled_back', { ...ARDUINO, fault: 'crash' }],
  ['a weak signal', 'download_interrupted', { fault: 'dropDownload' }],
  ['a weak signal on Arduino', 'download_interrupted', { ...ARDUINO, fault: 'dropDownload' }],
  ['an image larger than the partition', 'image_too_large', LARGE_IMAGE],
  ['MQTT download', 'mqtt_download_required', { firmware: { updateMode: 'mqtt' } }],
  ['firmware without updates', 'updates_unsupported', { firmware: { updateMode: 'none' } }],
])('%s ends as %s', async ([, expectedState, options]) => {
  const { board, image, getState } = await startUpdate(options);

  await expect.poll(getState, POLL_OPTIONS).toBe(expectedState);

  expect(board.flash.application.sha256).toBe(
    expectedState === 'succeeded' ? image.sha256 : undefined,
  );
});

it('resumes a download after a power loss', async () => {
  const { board, image, getState } = await startUpdate({ fault: 'losePower' });
  await expect.poll(() => board.getStatus(), POLL_OPTIONS).toBe('poweredOff');

  board.setPower(true);
  await expect.poll(() => board.getStatus(), POLL_OPTIONS).toBe('online');
  board.clock.advanceTime(5000);

  await expect.poll(getState, POLL_OPTIONS).toBe('succeeded');
  expect(board.flash.application.sha256).toBe(image.sha256);
});

it('rolls back firmware that has not connected after 90 s', async () => {
  const { board, getState } = await startUpdate({ fault: 'noConnection' });
  await expect.poll(() => board.flash.application.version, POLL_OPTIONS).toBe('1.1');

  board.clock.advanceTime(90_000);

  await expect.poll(getState, POLL_OPTIONS).toBe('rolled_back');
});
