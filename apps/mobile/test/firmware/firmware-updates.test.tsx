import { ApiError } from '@sdc/contracts';
import { act, screen } from '@testing-library/react-native';
import { NewRolloutForm } from '../../src/features/admin/firmware/new-rollout-form';
import { FirmwareUpdateCard } from '../../src/features/firmware';
import { advanceTimers } from '../support/advance-timers';
import { renderWithServices } from '../support/render-with-services';
import { fillFields, pressButton, pressControl } from '../support/user-actions';

const IMAGE = { id: 'image', label: 'pump 2', chip: 'esp32', createdAt: '2027-01-01T00:00:00Z' };
const NODES = [
  { id: 'a', name: 'Barn well' },
  { id: 'b', name: 'Pond filter' },
];

async function renderForm(nodes, { reason = null, uploadFirmwareImage = async () => IMAGE } = {}) {
  const api = {
    listFirmwareImages: async () => ({ firmwareImages: [IMAGE] }),
    checkFirmwareCompatibility: async ({ body }) => ({
      nodes: body.nodeIds.map((nodeId) => ({ nodeId, isCompatible: reason === null, reason })),
    }),
    createRollout: jest.fn(async () => ({ id: 'rollout' })),
  };
  const file = { name: 'pump.bin', bytes: new Uint8Array(1) };
  const { view } = await renderWithServices(<NewRolloutForm nodes={nodes} />, {
    overrideServices: () => ({
      adminService: { getApi: () => api, uploadFirmwareImage },
      fileService: { pickBinaryFile: async () => ({ status: 'picked', file }) },
    }),
  });
  await pressButton('Choose a file');
  await advanceTimers(10);
  await advanceTimers(10);
  return { api, view };
}

it('shows the progress of an upload, and the cause of its refusal', async () => {
  const upload = {};
  await renderForm(NODES, {
    uploadFirmwareImage: (_bytes, onProgress) =>
      new Promise((_resolve, reject) => Object.assign(upload, { onProgress, reject })),
  });

  act(() => upload.onProgress(0.62));
  expect(screen.getByText('Uploading pump.bin, 62%')).toBeOnTheScreen();

  upload.reject(new ApiError(400, { code: 'invalid_request', message: 'This is a bootloader' }));
  await advanceTimers(10);
  expect(screen.getByText('This is a bootloader')).toBeOnTheScreen();
});

it('starts no rollout for a node without update support', async () => {
  const { api } = await renderForm([NODES[0]], { reason: 'It has no update support.' });

  await pressButton('Update');

  expect(screen.getByText('It has no update support.')).toBeOnTheScreen();
  expect(screen.getByText('No selected node can take this firmware')).toBeOnTheScreen();
  expect(api.createRollout).not.toHaveBeenCalled();
});

it('refuses a fraction, and sends the typed settings with the night window', async () => {
  const { api, view } = await renderForm(NODES);
  await pressControl('switch', /Only at night/);
  await fillFields({ 'Nodes to update first': '1.5', 'Minutes they must stay online': ' 30 ' });
  await pressButton('Start rollout to 2 nodes');
  expect(screen.getByText('Enter a whole number')).toBeOnTheScreen();

  await fillFields({ 'Nodes to update first': '1' });
  await pressButton('Start rollout to 2 nodes');
  await advanceTimers(10);

  const timeWindow = { startTime: '02:00', endTime: '05:00' };
  expect(api.createRollout.mock.calls).toMatchObject([
    [{ body: { nodeIds: ['a', 'b'], canaryCount: 1, observationSeconds: 1800, timeWindow } }],
  ]);
  expect(view.getPathname()).toBe('/admin/rollouts/rollout');
});

it("follows an owner's update through its steps", async () => {
  let update = { status: 'updating', firmwareName: '1.4.0', downloadPercent: 62 };
  const firmwareService = { listUpdates: async () => [update], subscribeToChanges: jest.fn() };
  await renderWithServices(<FirmwareUpdateCard node={NODES[0]} />, {
    overrideServices: () => ({ firmwareService }),
  });
  await advanceTimers(10);
  expect(screen.getByText('62%')).toBeOnTheScreen();

  update = { ...update, downloadPercent: null };
  firmwareService.subscribeToChanges.mock.lastCall[1]();
  await advanceTimers(10);

  expect(screen.getByText('Restarting')).toBeOnTheScreen();
});
