import { DEFAULT_PREFERENCES, MAX_PREFERENCE_LIST_LENGTH } from '@sdc/contracts';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { insertNodes, insertUsers, shareNodes } from '../support/sharing-fixtures';
import { startTestServer } from '../support/test-server';

const DEVICE_LISTS = ['favorites', 'hiddenDevices', 'deviceOrder'];

let server, owner, guest, devices;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  [owner, guest] = await insertUsers(server, 2);
  const nodeIds = await insertNodes(server, owner, 3);
  await shareNodes(owner, guest, nodeIds);
  devices = nodeIds.map((nodeId) => ({ nodeId, deviceName: 'Light' }));
});

const applyOperations = (user, ...operations) =>
  user.api.updatePreferences({ body: { operations } });
const buildAddition = (devices, list = 'favorites') => ({ type: 'addDevices', list, devices });

it("sends a change to the user's open and later connections, and to no other user", async () => {
  const client = await owner.connectEvents();

  const preferences = await applyOperations(owner, buildAddition(devices), {
    type: 'setTemperatureUnit',
    temperatureUnit: '°F',
  });

  expect(preferences).toMatchObject({ version: 1, favorites: devices, temperatureUnit: '°F' });
  expect(await client.waitForEvent('preferences.updated')).toMatchObject({ preferences });
  expect((await owner.connectEvents()).snapshot.preferences).toEqual(preferences);
  expect(await guest.api.getPreferences()).toEqual(DEFAULT_PREFERENCES);
});

it('keeps all of several concurrent changes, and ignores a repeated one', async () => {
  await Promise.all(
    [...devices, ...devices].map((device) => applyOperations(owner, buildAddition([device]))),
  );

  const { version, favorites } = await owner.api.getPreferences();
  expect([version, favorites.length]).toEqual([3, 3]);
});

it('refuses a whole request that exceeds the limit of a list', async () => {
  const fullList = Array.from({ length: MAX_PREFERENCE_LIST_LENGTH }, (_, index) => ({
    ...devices[0],
    deviceName: `Relay ${index}`,
  }));
  const preferences = await applyOperations(owner, buildAddition(fullList));

  await expect(
    applyOperations(owner, { type: 'addRooms', rooms: ['Hall'] }, buildAddition(devices)),
  ).rejects.toMatchObject({ status: 400, userMessage: 'This list holds at most 2000 entries' });
  expect(await owner.api.getPreferences()).toEqual(preferences);
});

it.each(['removeShare', 'removeNode'])('removes a device from all lists after %s', async (name) => {
  await applyOperations(guest, ...DEVICE_LISTS.map((list) => buildAddition(devices, list)));
  const client = await guest.connectEvents();

  await owner.api[name]({ params: { nodeId: devices[0].nodeId, userId: guest.id } });

  const { preferences } = await client.waitForEvent('preferences.updated');
  for (const list of DEVICE_LISTS) expect(preferences[list]).toEqual(devices.slice(1));
  expect(await guest.api.getPreferences()).toEqual(preferences);
});
