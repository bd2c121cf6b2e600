import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { EVENT_CLOSE_CODES } from '@sdc/contracts';
import { sendFloodRequest } from '@sdc/dev/stack/floods/http-floods';
import { Pool } from 'undici';
import { expect, it } from 'vitest';
import { openEventSocket } from '../../support/event-client';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { getOutcome } from '../../support/sharing-fixtures';
import { TEST_PASSWORD } from '../../support/test-clients';
import { createFloodController } from '../isolation/isolation-fixtures';
import {
  createTenant,
  expectWriteRoundTrip,
  lockTable,
  MAX_MEMORY_MIB,
  runInParallel,
} from './fault-fixtures';
import { floodStream } from './flood-stream';

/** What the socket buffers of the kernel can take without the server reading it. */
const MAX_BUFFERED_BYTES = 32 * 1024 * 1024;
const NESTED_ARRAYS = '['.repeat(60_000) + ']'.repeat(60_000);
const bundle = useServerBundle();

/** Sends identical requests at once, and returns the number of responses per status. */
async function sendBurst({ server, owner }, path: string, body: object | string, count: number) {
  const client = new Pool(server.httpUrl, { connections: count });
  // On open connections, the requests arrive together however slow the machine is.
  await runInParallel(count, async () => {
    await (await client.request({ method: 'GET', path: '/api/server-info' })).body.dump();
  });
  const options = {
    method: 'POST',
    path,
    headers: { 'content-type': 'application/json', authorization: `Bearer ${owner.accessToken}` },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    idempotent: true,
    blocking: false,
  };
  const countsByStatus = {};
  await runInParallel(count, async () => {
    const { statusCode, headers, body: responseBody } = await client.request(options);
    await responseBody.dump();
    if (statusCode === 429) expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    countsByStatus[statusCode] = (countsByStatus[statusCode] ?? 0) + 1;
  });
  await client.close();
  return countsByStatus;
}

const LIMIT_CHECKS = {
  async 'an HTTP body of 1 GB at its header'({ server }) {
    const headers = { 'content-type': 'application/json', 'content-length': 2 ** 30 };
    await runInParallel(50, async () => {
      const upload = request(`${server.httpUrl}/auth/signin`, { method: 'POST', headers });
      upload.flushHeaders();
      const [response] = await once(upload, 'response');
      expect(response.resume().statusCode).toBe(413);
    });
  },

  async 'an endless HTTP body'({ server }) {
    const { hostname, port } = new URL(server.httpUrl);
    await runInParallel(50, async () => {
      const socket = connect(Number(port), hostname).on('error', () => undefined);
      socket.write(
        'POST /auth/signin HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n' +
          'Transfer-Encoding: chunked\r\n\r\nffffffff\r\n',
      );
      expect(await floodStream(socket, Buffer.from(' '))).toBeLessThan(MAX_BUFFERED_BYTES);
    });
  },

  async 'an MQTT packet of 256 MB'({ node }) {
    const { socket } = node.client;
    socket.write(Buffer.from([0x30, 0xff, 0xff, 0xff, 0x7f]));
    expect(await floodStream(socket, Buffer.from(' '))).toBeLessThan(MAX_BUFFERED_BYTES);
    await node.connect();
  },

  async 'deeply nested JSON'(scenario) {
    const { node, ownerApi } = scenario;
    const path = `/api/nodes/${node.nodeId}/writes`;
    const body = `{"deviceName":"Scenes","param":"Scenes","value":${NESTED_ARRAYS}}`;
    await runInParallel(100, async () => {
      expect(await sendBurst(scenario, path, body, 1)).toEqual({ 400: 1 });
    });
    await runInParallel(100, () => node.reportValues(`{"Scenes":{"Scenes":${NESTED_ARRAYS}}}`));
    expect(await ownerApi.getValue('Scenes', 'Scenes')).toEqual([]);
  },

  async 'to take more than 200 reports a second'({ node, ownerApi }) {
    const startMs = Date.now();
    await runInParallel(801, (index) => node.reportValues({ Light: { Temperature: index } }));
    // A lower bound holds on any machine. The reports span five windows, three of them whole.
    expect(Date.now() - startMs).toBeGreaterThanOrEqual(3000);
    expect(await ownerApi.getValue('Temperature')).toBe(800);
  },

  async 'a sixth code and a sixth attempt'(scenario) {
    const { api, mailbox } = scenario.server;
    const body = { email: 'guest@example.com', password: TEST_PASSWORD };
    expect(await sendBurst(scenario, '/auth/signup', body, 50)).toEqual({ 202: 5, 429: 45 });
    const code = await mailbox.takeCode(body.email);
    const guess = { ...body, password: 'another password 1', code };
    expect(await sendBurst(scenario, '/auth/verify', guess, 5)).toEqual({ 400: 5 });
    expect(await getOutcome(api.verifySignUp({ body: { ...body, code } }))).toBe('invalid_code');
  },

  async 'the 11th failed sign-in'(scenario) {
    const body = { email: scenario.owner.email, password: 'another password 1' };
    expect(await sendBurst(scenario, '/auth/signin', body, 200)).toEqual({ 401: 10, 429: 190 });
  },

  async 'the 301st request to /auth'(scenario) {
    const countsByStatus = await sendBurst(scenario, '/auth/signin', {}, 1000);
    // The sign-up of the owner took two requests.
    expect(countsByStatus).toEqual({ 400: 298, 429: 702 });
  },

  async 'the 255th concurrent write'({ server, owner, node, ownerApi }) {
    const url = `${server.httpUrl}/api/nodes/${node.nodeId}/writes`;
    const body = { deviceName: 'Light', param: 'Power', value: true };
    const { signal } = createFloodController();
    // No write ends before all have arrived, however slow the machine is.
    const lock = await lockTable(server, 'param_writes');
    let refusalCount = 0;
    const writes = runInParallel(600, async () => {
      const status = await sendFloodRequest({ url, accessToken: owner.accessToken, body }, signal);
      if (status === 429) refusalCount++;
      return status;
    });
    try {
      await expect.poll(() => refusalCount).toBeGreaterThanOrEqual(600 - 254);
    } finally {
      lock.releaseLock();
    }
    expect(new Set(await writes)).toEqual(new Set([202, 429]));
    await expect.poll(() => getOutcome(ownerApi.writeValue('Power', true))).toBe('ok');
  },

  async 'the 101st share request'(scenario) {
    const body = { nodeIds: [scenario.node.nodeId], toEmail: 'guest@example.com' };
    const sendRequests = (count) => sendBurst(scenario, '/api/share-requests', body, count);
    expect(await sendRequests(50)).toEqual({ 404: 50 });
    expect(await sendRequests(500)).toEqual({ 404: 50, 429: 450 });
  },

  async 'the 2,001st claim'(scenario) {
    const body = { mac_addr: 'AABBCCDDEEFF' };
    const sendClaims = () => sendBurst(scenario, '/api/claims/initiate', body, 50);
    for (let index = 0; index < 39; index++) expect(await sendClaims()).toEqual({ 200: 50 });
    // The node of the owner took one claim.
    expect(await sendClaims()).toEqual({ 200: 49, 429: 1 });
    const { api } = await scenario.server.createUser();
    expect(await api.initiateClaim({ body })).toHaveProperty('node_id');
  },

  async 'WebSockets that do not authenticate'({ server }) {
    await runInParallel(300, async () => {
      const { closeCode } = await openEventSocket(server);
      expect(await closeCode).toBe(EVENT_CLOSE_CODES.authenticationTimeout);
    });
  },
};

it.each(Object.entries(LIMIT_CHECKS))(
  'refuses %s within bounded memory',
  async (_name, checkLimit) => {
    const server = await startServerProcess(bundle);
    const tenant = await createTenant(server);

    const peakMemoryMib = await server.measurePeakMemoryMib(() =>
      checkLimit({ server, ...tenant }),
    );

    expect(peakMemoryMib).toBeLessThan(MAX_MEMORY_MIB);
    await expectWriteRoundTrip(server, tenant);
  },
);
