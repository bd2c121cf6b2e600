import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { connect as connectTls } from 'node:tls';
import { sendPipelinedRequests } from '@sdc/dev/stack/floods/http-floods';
import { expect, it, vi } from 'vitest';
import {
  MAX_CONNECTIONS_PER_ADDRESS,
  MAX_PIPELINED_REQUEST_COUNT,
} from '../../../src/platform/http/connection-limits';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { createTenant, RECOVERY_POLL_OPTIONS, runInParallel } from '../faults/fault-fixtures';
import { countDescriptors, createFloodController, startFloodScenario } from './isolation-fixtures';

/** The database connections that a periodic task may open. */
const DESCRIPTOR_TOLERANCE = 10;
const bundle = useServerBundle();

it('closes the files of pipelined requests on HTTPS_PORT when the client disconnects', async () => {
  await writeFile(join(bundle.directory, 'web/bundle.js'), Buffer.alloc(4 * 1024 * 1024));
  const server = await startServerProcess(bundle, {
    HTTPS_PORT: '0',
    PUBLIC_URL: 'https://localhost',
  });
  const descriptorCount = await countDescriptors(server);

  for (const requestCount of [1000, MAX_PIPELINED_REQUEST_COUNT]) {
    await runInParallel(20, async () => {
      const socket = connectTls({
        host: '127.0.0.1',
        port: server.httpsPort,
        ca: server.caCertificatePem,
      });
      await once(socket, 'secureConnect');
      socket.write('GET /bundle.js HTTP/1.1\r\nHost: localhost\r\n\r\n'.repeat(requestCount));
      await new Promise((resolve) =>
        socket.on('data', resolve).on('error', resolve).on('close', resolve),
      );
      socket.destroy();
    });
  }

  await expect
    .poll(() => countDescriptors(server), RECOVERY_POLL_OPTIONS)
    .toBeLessThanOrEqual(descriptorCount + DESCRIPTOR_TOLERANCE);
});

it('answers 16 pipelined requests, and closes a connection with 100,000', async () => {
  const { server, signal, expectIsolation } = await startFloodScenario(bundle);
  const sendHealthChecks = (count) =>
    sendPipelinedRequests({ url: `${server.httpUrl}/api/health`, count }, signal);

  await expectIsolation(async () => {
    expect(await sendHealthChecks(MAX_PIPELINED_REQUEST_COUNT)).toBe(MAX_PIPELINED_REQUEST_COUNT);
    expect(await sendHealthChecks(100_000)).toBeLessThan(MAX_PIPELINED_REQUEST_COUNT);
  });
});

it('closes the 2,001st connection of an IP address, and serves other addresses', async () => {
  const server = await startServerProcess(bundle);
  const controller = createFloodController();
  function isConnectionServed(signal = controller.signal) {
    const port = Number(new URL(server.httpUrl).port);
    const socket = connect({ host: '127.0.0.1', port, localAddress: '127.0.0.2', signal });
    socket.write('GET /api/server-info HTTP/1.1\r\nHost: localhost\r\n\r\n');
    return new Promise((resolve) => {
      socket.on('data', () => resolve(true));
      socket.on('error', () => undefined).on('close', () => resolve(false));
    });
  }

  for (let count = 0; count < MAX_CONNECTIONS_PER_ADDRESS; count += 100) {
    expect(await runInParallel(100, () => isConnectionServed())).not.toContain(false);
  }

  expect(await isConnectionServed()).toBe(false);
  expect(await server.api.getServerInfo()).toHaveProperty('version');
  controller.abort();
  const { signal } = createFloodController();
  await expect.poll(() => isConnectionServed(signal), RECOVERY_POLL_OPTIONS).toBe(true);
});

it('closes the 2,001st unfinished TLS handshake of an IP address, and counts no connected node', async () => {
  const server = await startServerProcess(bundle);
  const tenant = await createTenant(server);
  const controller = createFloodController();
  let closedCount = 0;

  await runInParallel(MAX_CONNECTIONS_PER_ADDRESS + 1, () => {
    const socket = connect({ host: '127.0.0.1', port: server.mqttPort, signal: controller.signal });
    socket.on('error', () => undefined).on('close', () => closedCount++);
    return once(socket, 'connect');
  });

  await expect.poll(() => closedCount).toBeGreaterThan(0);
  await tenant.node.reportValues({ Light: { Power: true } });
  expect(closedCount).toBe(1);
  controller.abort();
  await vi.waitFor(() => tenant.node.connect(), RECOVERY_POLL_OPTIONS);
});
