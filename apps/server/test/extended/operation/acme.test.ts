import { provisionBoard } from '@sdc/dev/stack/provision-board';
import { execa } from 'execa';
import { expect, it, vi } from 'vitest';
import { DNS_PROVIDERS, DNS_TOKEN } from '../../support/dns-provider-servers';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { createTestClients } from '../../support/test-clients';
import { RECOVERY_POLL_OPTIONS } from '../faults/fault-fixtures';
import { createHttpsSender, startPebble, startStockBoard } from './pebble';

const HOST = 'home.example.test';
const bundle = useServerBundle();

function waitForCertificate(pebble, port, host = HOST) {
  return vi.waitFor(() => pebble.readServedCertificate(port, host), RECOVERY_POLL_OPTIONS);
}

it('issues by TLS-ALPN-01, and renews in another process without dropping a node', async () => {
  const pebble = await startPebble({ validitySeconds: 3600 });
  const server = await startServerProcess(bundle, {
    ...pebble.settings,
    PUBLIC_URL: `https://${HOST}`,
    MQTT_PUBLIC_HOST: `mqtt.${HOST}`,
    HTTPS_PORT: String(pebble.challengePort),
  });
  const firstCertificate = await waitForCertificate(pebble, server.httpsPort);
  const sendRequest = createHttpsSender(server.httpsPort, HOST, pebble.rootPem);
  const owner = await createTestClients(sendRequest, server.mailbox).createUser();
  const { board, openSocket } = await startStockBoard(`mqtt.${HOST}`, pebble);
  const { id: nodeId } = await provisionBoard(owner, board);

  // Only this process finds the renewal due, but the CA validates at the port of the first.
  const { stdout: preloadPath } = await execa`faketime -m -f +0 printenv LD_PRELOAD`;
  const clockSettings = {
    LD_PRELOAD: preloadPath,
    FAKETIME: '+45m',
    FAKETIME_DONT_FAKE_MONOTONIC: '1',
  };
  await startServerProcess(bundle, { ...server.settings, ...clockSettings, HTTPS_PORT: '0' });

  const readSerialNumber = async () =>
    (await pebble.readServedCertificate(server.httpsPort, HOST)).serialNumber;
  await expect
    .poll(readSerialNumber, RECOVERY_POLL_OPTIONS)
    .not.toBe(firstCertificate.serialNumber);
  expect(await owner.api.getNode({ params: { nodeId } })).toMatchObject({ online: true });
  expect(openSocket.mock.results.map(({ value }) => value.destroyed)).toEqual([false]);

  const { rows } = await server.pool.query('select * from acme_secrets order by name');
  expect(rows.map(({ name }) => name)).toEqual(['accountKey', 'certificate']);
  expect(JSON.stringify(rows)).not.toContain('PRIVATE KEY');

  const serialNumber = await readSerialNumber();
  await server.stopProcess('SIGTERM');
  await server.startProcess();
  expect(await readSerialNumber()).toBe(serialNumber);
  expect((await server.stopProcess('SIGTERM')).stdout).not.toContain('Ordering a certificate');
});

it.each(DNS_PROVIDERS)(
  'issues by DNS-01 with $provider',
  async ({ provider, host, startProvider }) => {
    const pebble = await startPebble();
    const valuesByName = new Map();
    const apiUrl = await startProvider((name, value) => {
      valuesByName.set(name, value);
      // A new record reaches the name servers after the API has answered.
      if (value !== null) setTimeout(() => void pebble.setTxtRecord(name, value), 500);
      return pebble.setTxtRecord(name, null);
    });
    const server = await startServerProcess(bundle, {
      ...pebble.settings,
      PUBLIC_URL: `https://${host}`,
      MQTT_PUBLIC_HOST: `mqtt.${host}`,
      ACME_DNS_PROVIDER: provider,
      ACME_DNS_TOKEN: DNS_TOKEN,
      ACME_DNS_API_URL: apiUrl,
    });

    const certificate = await waitForCertificate(pebble, server.mqttPort, `mqtt.${host}`);
    expect(certificate.checkHost(host)).toBe(host);
    expect([...valuesByName.values()]).toEqual([null, null]);
    expect((await server.stopProcess('SIGTERM')).stdout).not.toContain(DNS_TOKEN);
  },
);

it('explains an unreachable port in the log and to administrators, and backs off', async () => {
  const pebble = await startPebble();
  const server = await startServerProcess(bundle);
  const [admin, user] = [await server.createUser(), await server.createUser()];
  await bundle.runBundle(['dist/cli.js', 'user', 'grant-admin', admin.email], server.settings);

  const acmeServer = await startServerProcess(bundle, {
    ...server.settings,
    ...pebble.settings,
    PUBLIC_URL: `https://${HOST}`,
    HTTPS_PORT: '0',
  });

  const body = expect.stringMatching(/^Port 443 of home.example.test .+Failed to connect/);
  await expect
    .poll(() => admin.api.listNotifications(), RECOVERY_POLL_OPTIONS)
    .toMatchObject({ notifications: [{ type: 'server.problem', body }] });
  expect(await user.api.listNotifications()).toEqual({ notifications: [] });
  expect((await acmeServer.stopProcess('SIGTERM')).stdout).toMatch(
    /"level":50.+Failed to connect.+"remedy".+"retryAt"/,
  );
  await acmeServer.startProcess();
  expect((await acmeServer.stopProcess('SIGTERM')).stdout).not.toContain('Ordering a certificate');
});

it('stops at once during an order, and removes its TXT record', async () => {
  const [{ provider, host, startProvider }] = DNS_PROVIDERS;
  const values = [];
  const server = await startServerProcess(bundle, {
    ...(await startPebble()).settings,
    PUBLIC_URL: `https://${host}`,
    ACME_DNS_PROVIDER: provider,
    ACME_DNS_TOKEN: DNS_TOKEN,
    ACME_DNS_API_URL: await startProvider((_name, value) => values.push(value)),
  });
  await expect.poll(() => values).not.toEqual([]);

  expect(await server.stopProcess('SIGTERM')).toMatchObject({ exitCode: 0 });
  expect(values.at(-1)).toBeNull();
});
