import { startHttpReceiver } from '@sdc/dev/stack/http-receiver';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { insertNodes, insertUsers, shareNodes } from '../support/sharing-fixtures';
import { startTestServer } from '../support/test-server';

/** Gives each test a receiver on loopback, and a guest with whom an owner shares "Node 1". */
export function useChannelScenario(serverOptions = {}) {
  const selectJobs = () => scenario.server.database.selectFrom('jobs').where('groupKey', '!=', '');
  const getShareParams = () => ({ nodeId: scenario.nodeId, userId: scenario.guest.id });
  const scenario = {
    server: undefined,
    receiver: undefined,
    owner: undefined,
    guest: undefined,
    nodeId: '',
    invitationMail: undefined,
    addChannel: (type, path, fields = {}, user = scenario.guest) =>
      user.api.createChannel({ body: { type, url: scenario.receiver.url + path, ...fields } }),
    listChannels: async (user = scenario.guest) => (await user.api.listChannels()).channels,
    updateShare: (body) => scenario.owner.api.updateShare({ params: getShareParams(), body }),
    removeShare: () => scenario.owner.api.removeShare({ params: getShareParams() }),
    /** Gives the guest one notification about the node. */
    async notifyGuest() {
      await scenario.updateShare({ accessLevel: 'view' });
      await scenario.updateShare({ accessLevel: 'control' });
    },
    /** Waits until every delivery has ended or is due later. */
    async waitForDeliveries() {
      const isActive = ({ processId, dueAt }) =>
        processId !== null || dueAt <= scenario.server.clock.getDate();
      await expect.poll(async () => (await scenario.listJobs()).filter(isActive)).toEqual([]);
    },
    listJobs: () => selectJobs().selectAll().execute(),
  };

  beforeAll(async () => {
    const settings = { OUTBOUND_ALLOWED_NETWORKS: '127.0.0.1', PUBLIC_URL: 'http://home.test' };
    scenario.server = await startTestServer({ settings, ...serverOptions });
  });
  afterAll(() => scenario.server.stop());
  beforeEach(async () => {
    const { server } = scenario;
    scenario.receiver = await startHttpReceiver();
    [scenario.owner, scenario.guest] = await insertUsers(server, 2);
    [scenario.nodeId] = await insertNodes(server, scenario.owner, 1);
    await shareNodes(scenario.owner, scenario.guest, [scenario.nodeId]);
    scenario.invitationMail = await server.mailbox.takeMail(scenario.guest.email);
    await scenario.waitForDeliveries();
  });
  afterEach(async () => {
    await scenario.server.database.deleteFrom('jobs').execute();
    scenario.receiver.stop();
  });
  return scenario;
}
