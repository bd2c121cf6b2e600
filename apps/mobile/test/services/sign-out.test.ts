import { buildLightNode } from '@sdc/dev/fakes/node-builders';
import { GUEST, OWNER, SAMPLE_SERVER_URL } from '@sdc/dev/fakes/sample-users';
import { REVOCATION_RETRY_INTERVAL_MS } from '../../src/services/auth/revocation-queue';
import {
  advanceTime,
  BRIGHTNESS,
  buildReport,
  createDeferred,
  createTestClient,
  enableFakeTimers,
  launchConnectedApp,
  replyError,
  replyJson,
} from './support/test-client';

enableFakeTimers();

const NETWORK = {
  ssid: 'Home',
  ssidBytes: Uint8Array.of(1),
  password: 'wifi-secret',
  isRemembered: true,
};
const ASSOCIATION = {
  method: 'secret',
  nodeId: 'node-2',
  deviceName: 'PROV_1',
  transport: 'ble',
  secretKey: 'key',
  associationId: null,
};

it('revokes the session and leaves only the server address', async () => {
  const { client, app } = await launchConnectedApp([buildLightNode()]);
  await app.authService.signOut();
  await advanceTime();
  expect(client.listRequests('POST /auth/signout')).toHaveLength(1);
  expect(client.getSocket().isClosed).toBe(true);
  expect([...client.storage.items.keys(), ...client.secureStorage.items.keys()]).toEqual([
    'server',
  ]);
});

it('clears the cache, the provisioning state and the Wi-Fi password while offline', async () => {
  const { client, app } = await launchConnectedApp([buildLightNode()]);
  await app.wifiCredentialStore.saveNetwork(NETWORK);
  await app.associationStore.saveAssociation(ASSOCIATION);
  client.isOnline = false;

  await app.authService.signOut();
  await advanceTime();

  expect(app.getAuthState().status).toBe('signedOut');
  expect(app.getNodeState().nodesById.size).toBe(0);
  expect(app.wifiCredentialStore.state.getState().lastNetwork).toBeNull();
  expect([...client.storage.items.keys()]).toEqual(['server']);
  expect([...client.secureStorage.items.keys()]).toEqual(['pending-revocations']);
});

it.each([{ isBrowser: false }, { isBrowser: true }])(
  'revokes the session after a restart, once the server is reachable (%j)',
  async (options) => {
    const client = createTestClient(options);
    const app = await client.launchSignedInApp();
    client.isOnline = false;
    await app.authService.signOut();
    await advanceTime();
    jest.clearAllTimers();

    expect((await client.launchApp()).getAuthState().status).toBe('signedOut');
    client.isOnline = true;
    await advanceTime(REVOCATION_RETRY_INTERVAL_MS * 3);
    expect(client.listRequests('POST /auth/signout')).toHaveLength(1);
  },
);

it('sends a queued revocation only to the server that issued the token', async () => {
  const { client, app } = await launchConnectedApp();
  client.isOnline = false;
  await app.authService.signOut();
  await advanceTime();
  client.isOnline = true;
  await app.serverService.selectServer('other.example.com');
  await app.signInAs(GUEST);

  await advanceTime(REVOCATION_RETRY_INTERVAL_MS);
  expect(client.listRequests('POST /auth/refresh')).toMatchObject([
    { url: `${SAMPLE_SERVER_URL}/auth/refresh`, body: { refreshToken: `refresh-${OWNER.id}` } },
  ]);
  expect(app.getAuthState().user).toEqual(GUEST);
});

it('stops retrying a session that is already revoked', async () => {
  const { client, app } = await launchConnectedApp();
  client.routes['POST /auth/refresh'] = () => replyError('unauthenticated');
  await app.authService.signOut();
  await advanceTime(REVOCATION_RETRY_INTERVAL_MS * 3);
  expect(client.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it("never revokes a browser's new session with a revocation queued for the old cookie", async () => {
  const client = createTestClient({ isBrowser: true });
  const app = await client.launchSignedInApp();
  const replyWithToken = client.routes['POST /auth/refresh'];
  client.routes['POST /auth/refresh'] = () => replyError('internal_error');
  await app.authService.signOut();
  await app.signInAs(GUEST);

  client.routes['POST /auth/refresh'] = replyWithToken;
  await advanceTime(REVOCATION_RETRY_INTERVAL_MS * 3);
  expect(client.listRequests('POST /auth/signout')).toEqual([]);
});

it("never repeats the previous user's request with the next user's cookie", async () => {
  const client = createTestClient({ isBrowser: true });
  const app = await client.launchSignedInApp();
  const route = 'DELETE /api/nodes/node-1';
  const reply = createDeferred();
  client.routes[route] = () => reply.promise;
  const removal = app.nodeStore.removeNode('node-1');
  await app.authService.signOut();
  await app.signInAs(GUEST);

  reply.resolve(replyError('unauthenticated'));
  await expect(removal).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(client.listRequests(route)).toHaveLength(1);
});

it('follows a sign-out and a sign-in in another tab', async () => {
  const client = createTestClient({ isBrowser: true });
  const firstTab = await client.launchSignedInApp();
  const secondTab = await client.launchApp();

  await firstTab.authService.signOut();
  client.emitStorageChange('session');
  await advanceTime();
  expect(secondTab.getAuthState().status).toBe('signedOut');

  await firstTab.signInAs(GUEST);
  client.emitStorageChange('session');
  await advanceTime();
  expect(secondTab.getAuthState().user).toEqual(GUEST);
});

it("gives a second account none of the first one's queued events, writes or responses", async () => {
  const { client, app } = await launchConnectedApp([buildLightNode({ name: 'Private lamp' })]);
  const reply = createDeferred();
  client.routes['PATCH /api/nodes/node-1'] = () => reply.promise;
  const update = app.nodeStore.updateNode('node-1', { name: 'Private name' });
  const write = app.nodeStore.writeParam(BRIGHTNESS, 10);
  client.getSocket().emitEvent(buildReport(2, { Light: { Power: true } }));

  await app.authService.signOut();
  await app.signInAs(GUEST);
  expect(app.getNodeState().nodesById.size).toBe(0);
  const guestNode = buildLightNode();
  client.getSocket().openWithSnapshot([guestNode]);
  reply.resolve(replyJson(buildLightNode({ name: 'Private name', stateVersion: 9 })));
  await update;
  await advanceTime(1000);

  expect(await write).toEqual({ status: 'cancelled' });
  expect(client.listRequests('POST /api/nodes/node-1/writes')).toEqual([]);
  expect(app.getNodeState().nodesById.get('node-1')).toEqual(guestNode);
  expect(client.dumpStorage()).not.toContain('Private');
});
