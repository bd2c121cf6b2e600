import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { checkServerIdentity, connect } from 'node:tls';
import { createSocketOpener } from '@sdc/dev/simulator/mqtt/broker-socket';
import { Simulator } from '@sdc/dev/simulator/simulator';
import { findFreePort } from '@sdc/dev/stack/free-port';
import { Agent, fetch } from 'undici';
import { onTestFinished, vi } from 'vitest';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import { startListeningProgram, writeCertificateFiles } from './operation-fixtures';

/** Sends HTTPS requests to a loopback `port` whose certificate must name `host`. */
export function createHttpsSender(port: number, host: string, ca: string) {
  const dispatcher = new Agent({
    connect: {
      ca,
      checkServerIdentity: (_address, certificate) => checkServerIdentity(host, certificate),
    },
  });
  onTestFinished(() => dispatcher.destroy());
  return (path: string, init = {}) =>
    fetch(`https://127.0.0.1:${port}${path}`, { ...init, dispatcher });
}

/** Runs a DNS server that resolves every name to 127.0.0.1 and asks no other server. */
async function startDnsServer() {
  const [dnsPort, managementPort] = [await findFreePort(), await findFreePort()];
  const address = `127.0.0.1:${dnsPort}`;
  await startListeningProgram(managementPort, 'pebble-challtestsrv', [
    `-dns01=${address}`,
    `-management=127.0.0.1:${managementPort}`,
    ...['-defaultIPv6=', '-http01=', '-https01=', '-tlsalpn01='],
  ]);
  const setTxtRecord = (name: string, value: string | null) =>
    fetch(`http://127.0.0.1:${managementPort}/${value === null ? 'clear' : 'set'}-txt`, {
      method: 'POST',
      body: JSON.stringify({ host: `${name}.`, value }),
    });
  return { address, setTxtRecord };
}

/** Runs Let's Encrypt's test CA on loopback. It validates TLS-ALPN-01 at `challengePort`. */
export async function startPebble({ validitySeconds = 90 * 86_400 } = {}) {
  const directory = await createTemporaryDirectory();
  const apiCertificatePem = await writeCertificateFiles(directory);
  const dnsServer = await startDnsServer();
  const [apiPort, managementPort, challengePort] = [
    await findFreePort(),
    await findFreePort(),
    await findFreePort(),
  ];
  const pebble = {
    listenAddress: `127.0.0.1:${apiPort}`,
    managementListenAddress: `127.0.0.1:${managementPort}`,
    certificate: join(directory, 'fullchain.pem'),
    privateKey: join(directory, 'privkey.pem'),
    httpPort: challengePort,
    tlsPort: challengePort,
    certificateValidityPeriod: validitySeconds,
  };
  const configPath = join(directory, 'pebble.json');
  await writeFile(configPath, JSON.stringify({ pebble }));
  await startListeningProgram(apiPort, 'env', [
    ...['PEBBLE_VA_NOSLEEP=1', 'PEBBLE_ALTERNATE_ROOTS=1', 'PEBBLE_AUTHZREUSE=0'],
    ...['pebble', '-strict', `-config=${configPath}`, `-dnsserver=${dnsServer.address}`],
  ]);
  const sendManagementRequest = createHttpsSender(managementPort, 'localhost', apiCertificatePem);
  const rootPem = await (await sendManagementRequest('/roots/0')).text();

  return {
    rootPem,
    challengePort,
    setTxtRecord: dnsServer.setTxtRecord,
    settings: {
      ACME_EMAIL: 'owner@example.com',
      ACME_DIRECTORY_URL: `https://127.0.0.1:${apiPort}/dir`,
      ACME_DNS_RESOLVERS: dnsServer.address,
      NODE_EXTRA_CA_CERTS: pebble.certificate,
    },
    /** Rejects unless the chain at the loopback `port` names `host` and leads to Pebble's root. */
    async readServedCertificate(port: number, host: string) {
      const socket = connect({ host: '127.0.0.1', port, servername: host, ca: rootPem });
      await once(socket, 'secureConnect');
      const { raw } = socket.getPeerCertificate();
      socket.destroy();
      return new X509Certificate(raw);
    },
  };
}

/** Starts an unclaimed Arduino board whose bundle holds only Pebble's root. */
export async function startStockBoard(hostName: string, { challengePort, rootPem }) {
  const openSocket = vi.fn(
    createSocketOpener({
      hostName,
      ipAddress: '127.0.0.1',
      port: challengePort,
      caCertificatePem: rootPem,
    }),
  );
  const simulator = new Simulator({ openSocket, issueCredentials: vi.fn() });
  onTestFinished(() => simulator.removeBoards());
  return { board: await simulator.addBoard({ profile: 'arduino' }), openSocket };
}
