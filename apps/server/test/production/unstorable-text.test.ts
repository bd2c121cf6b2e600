import { endpoints } from '@sdc/contracts';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildParam } from '../support/node-configs';
import { createTestNode, waitUntil } from '../support/test-node';
import { startTestServer, TEST_PASSWORD } from '../support/test-server';

const CONFIG = {
  devices: [
    { name: 'Panel', params: [buildParam('Text', 'string'), buildParam('Data', 'object')] },
  ],
};

let server, user, node;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.createUser();
  node = await createTestNode(server, user, { config: CONFIG, values: {} });
});
afterAll(() => server.stop());

/** Holds a valid value for each text field of the API. Endpoints ignore the fields of the others. */
function buildValidFields() {
  const { nodeId } = node;
  const password = `not ${TEST_PASSWORD}`;
  return {
    ...{ id: 'a', userId: 'a', nodeId, nodeIds: [nodeId], ids: ['a'], cursor: '1' },
    ...{ email: 'a@example.com', toEmail: 'a@example.com', code: '123456', clientName: 'a' },
    ...{ password, currentPassword: password, newPassword: password, refreshToken: 'a' },
    ...{ pushToken: 'ExpoPushToken[a]', mac_addr: 'AABBCCDDEEFF', platform: 'esp32', csr: 'a' },
    ...{ method: 'secret', secretKey: 'a', signature: '00', accessLevel: 'view' },
    ...{ name: 'a', room: 'a', isEnabled: true },
    devices: [
      {
        name: 'Panel',
        displayName: 'a',
        room: 'a',
        icon: 'a',
        roles: { reading: 'Text' },
        params: [{ name: 'Text', label: 'a', unit: 'a' }],
      },
    ],
    ...{ deviceName: 'Panel', param: 'Text', value: 'a' },
    ...{ scopes: ['read'], expiresAt: '2100-01-01T00:00:00Z' },
    operations: [
      { type: 'addDevices', list: 'favorites', devices: [{ nodeId, deviceName: 'Panel' }] },
      { type: 'addRooms', rooms: ['a'] },
    ],
    settings: { name: 'a', room: 'a', timeZone: 'UTC' },
    actions: [{ nodeId, deviceName: 'Panel', param: 'Text', value: 'a' }],
    idempotencyKey: 'a',
    ...{ displayName: 'a', label: 'a', invitationToken: 'a' },
    ...{ type: 'email', imageId: 'a', label: 'a', token: 'a', signupPolicy: 'open' },
    writes: [{ nodeId, deviceName: 'Panel', param: 'Text', value: 'a' }],
    ...{ boundaries: '2027-01-01T00:00:00Z,2027-01-02T00:00:00Z', actorUserId: 'a' },
    ...{ startTime: '2027-01-01T00:00:00Z', endTime: '2027-01-02T00:00:00Z' },
  };
}

function buildRuleFields() {
  const assignment = { nodeId: node.nodeId, deviceName: 'Panel', param: 'Text', value: 'a' };
  const comparison = { ...assignment, operator: 'eq' };
  const revert = { value: 'a', timeoutSeconds: 60 };
  return {
    ...{ timeZone: 'UTC', revert, triggers: [{ type: 'param', ...comparison }] },
    actions: [
      { type: 'write', ...assignment, revert: { ...revert, stopCondition: comparison } },
      { type: 'notify', message: 'a' },
    ],
  };
}

/** Lists the copies of `value` in which one string has `suffix` appended. */
function listVariants(value, suffix) {
  if (typeof value === 'string') return [value + suffix];
  return Object.entries(value ?? {}).flatMap(([key, child]) =>
    listVariants(child, suffix).map((variant) =>
      Object.assign(structuredClone(value), { [key]: variant }),
    ),
  );
}

it.each([
  ['NUL', '\0'],
  ['a lone surrogate', '\ud800'],
])('answers %s in any field of any endpoint without a server error', async (_name, suffix) => {
  const failures = [];
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const parts = ['params', 'query', 'body'].filter((part) => part in endpoint);
    const fields = { ...buildValidFields(), ...(/Rule|Timed/.test(name) && buildRuleFields()) };
    const values = {
      params: fields,
      query: fields,
      body: name === 'uploadFirmwareImage' ? new Uint8Array(1) : fields,
    };
    const validInput = Object.fromEntries(
      parts.map((part) => [part, endpoint[part].parse(values[part])]),
    );
    for (const input of listVariants(validInput, suffix)) {
      const result = await user.api[name](input).catch((error) => error);
      if (result?.status >= 500) failures.push({ name, input });
    }
  }
  expect(failures).toEqual([]);
});

it('delivers the key __proto__ in a write value to the node', async () => {
  const valueJson = '{"__proto__":{"isPolluted":true},"constructor":{"prototype":1}}';
  const body = { deviceName: 'Panel', param: 'Data', value: JSON.parse(valueJson) };
  await user.api.createWrite({ params: { nodeId: node.nodeId }, body });
  await waitUntil(() => expect(JSON.stringify(node.receivedWrites)).toContain(valueJson));
  expect({}).not.toHaveProperty('isPolluted');
});
