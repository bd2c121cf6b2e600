import { OWNER, SAMPLE_SERVER_URL } from '@sdc/dev/fakes/sample-users';
import storedItems from './releases/0.1.0.json';
import { advanceTime, createTestClient, enableFakeTimers } from './support/test-client';

enableFakeTimers();

describe.each(['phone', 'browser'])('the storage of release 0.1.0 in a %s', (platform) => {
  async function launchApp({ isOnline }) {
    const client = createTestClient({ isBrowser: platform === 'browser' });
    for (const [storageName, items] of Object.entries(storedItems[platform])) {
      for (const [key, value] of Object.entries(items)) client[storageName].items.set(key, value);
    }
    client.isOnline = isOnline;
    jest.setSystemTime(new Date('2025-06-03T00:00:00Z'));
    const app = await client.launchApp();
    await advanceTime(100);
    return { client, app };
  }

  it('shows the cache without a connection', async () => {
    const { app } = await launchApp({ isOnline: false });
    const page = JSON.parse(
      storedItems[platform].storage[`account|${SAMPLE_SERVER_URL}|${OWNER.id}|nodes/0`],
    );
    const nodes = [...app.getNodeState().nodesById.values()];

    expect(app.getNodeState()).toMatchObject({
      dataStatus: 'cached',
      rooms: ['Café'],
      shareRequests: { outgoing: [{ toEmail: 'buyer@example.com' }] },
      notifications: [{ type: 'node.alert' }],
    });
    expect(nodes).toMatchObject(page.nodes);
  });

  it('continues the session', async () => {
    const { client, app } = await launchApp({ isOnline: true });
    const [{ url, body }] = client.listRequests('POST /auth/refresh');

    expect(app.getAuthState()).toMatchObject({ status: 'signedIn', user: OWNER });
    expect(url).toBe(`${SAMPLE_SERVER_URL}/auth/refresh`);
    expect(body.refreshToken).toBe(platform === 'phone' ? 'refresh-user-owner' : undefined);
  });
});
