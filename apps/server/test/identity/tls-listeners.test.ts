import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { connect as connectTcp } from 'node:net';
import { join } from 'node:path';
import { connect as connectTls } from 'node:tls';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createLogger } from '../../src/platform/logger';
import { createAuthority, createCertificateSigner } from '../../src/modules/identities/x509';
import { isChainTrusted, parseCertificateChain } from '../../src/platform/tls/certificate-chain';
import { listFirmwareRoots } from '../../src/modules/identities/stock-firmware';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { claimIdentity, connectIdentity, crossSignCertificate } from '../support/test-certificates';
import { startTestServer } from '../support/test-server';

async function issueForeignCertificate(commonName, serverHosts?) {
  const authority = await createAuthority();
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signCertificate = await createCertificateSigner(authority);
  const cert = await signCertificate({ commonName, publicKey, serverHosts });
  return {
    cert,
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    ca: authority.certificatePem,
  };
}

async function getServerSubject(port, options = {}) {
  const socket = connectTls({ host: '127.0.0.1', port, rejectUnauthorized: false, ...options });
  await once(socket, 'secureConnect');
  const { subject } = socket.getPeerX509Certificate();
  socket.destroy();
  return subject;
}

describe('with HTTPS_PORT', () => {
  let server, user, identity;
  beforeAll(async () => {
    server = await startTestServer({
      settings: { HTTPS_PORT: '0', PUBLIC_URL: 'https://devices.example.com' },
    });
    user = await server.createUser();
    identity = await claimIdentity(user);
  });
  afterAll(() => server.stop());

  it('serves HTTPS without a client certificate, with HSTS and a Secure cookie', async () => {
    const { headers } = await server.sendRequest('/auth/signin', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: user.email, password: user.password, useCookie: true }),
    });
    expect(headers.get('set-cookie')).toContain('; Secure');
    expect(headers.get('strict-transport-security')).toBe('max-age=31536000');
  });

  it.each(['TLSv1.2', 'TLSv1.3'])(
    "serves MQTT over %s to the firmware's ALPN protocol",
    async (maxVersion) => {
      const options = { port: server.httpsPort, ALPNProtocols: ['x-amzn-mqtt-ca'], maxVersion };
      const client = await connectIdentity(server, identity, options);
      expect(client.stream.alpnProtocol).toBe('x-amzn-mqtt-ca');
      expect(client.stream.getProtocol()).toBe(maxVersion);
    },
  );

  it.each(['httpsPort', 'mqttPort'])(
    'refuses MQTT on %s with a foreign or no certificate',
    async (portName) => {
      const { nodeId } = identity;
      const options = { port: server[portName], ALPNProtocols: ['x-amzn-mqtt-ca'] };
      const foreignIdentity = { nodeId, ...(await issueForeignCertificate(nodeId)) };
      await expect(connectIdentity(server, foreignIdentity, options)).rejects.toThrow();
      await expect(connectIdentity(server, { nodeId }, options)).rejects.toThrow();
    },
  );

  it('serves the WebSocket', async () => {
    const url = `wss://127.0.0.1:${server.httpsPort}/api/events`;
    const webSocket = new WebSocket(url, { ca: server.caCertificatePem });
    await once(webSocket, 'open');
    webSocket.send(JSON.stringify({ type: 'authenticate', accessToken: user.accessToken }));
    const [message] = await once(webSocket, 'message');
    expect(JSON.parse(message)).toMatchObject({ type: 'snapshot' });
  });

  it('only redirects on PORT', async () => {
    const response = await fetch(`${server.httpUrl}/api/health?a=1`, { redirect: 'manual' });
    expect(response.status).toBe(308);
    expect(response.headers.get('x-content-type-options')).toBe('nosniff');
    expect(response.headers.get('location')).toBe('https://devices.example.com/api/health?a=1');
  });

  it('survives clients that do not speak TLS or reset the connection', async () => {
    const plainSocket = connectTcp(server.httpsPort, '127.0.0.1').on('error', () => undefined);
    plainSocket.resume().write('GET / HTTP/1.1\r\n\r\n');
    const resetSocket = connectTcp(server.httpsPort, '127.0.0.1');
    resetSocket.write(Buffer.from([0x16, 3, 1]), () => resetSocket.resetAndDestroy());

    await expect.poll(() => plainSocket.closed && resetSocket.closed).toBe(true);
    expect(await server.api.getHealth()).toEqual({ status: 'ok' });
  });
});

it('picks up renewed certificate files, and keeps connections and a valid pair meanwhile', async () => {
  const directory = await createTemporaryDirectory();
  const [certificatePath, keyPath] = [join(directory, 'chain.pem'), join(directory, 'key.pem')];
  const [first, second] = await Promise.all(
    ['first', 'second'].map((name) => issueForeignCertificate(name, ['example.org'])),
  );
  await Promise.all([writeFile(certificatePath, first.cert), writeFile(keyPath, first.key)]);
  const logLines = [];
  const server = await startTestServer({
    settings: { TLS_CERT_FILE: certificatePath, TLS_KEY_FILE: keyPath, MQTT_PUBLIC_PORT: '443' },
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
  });
  onTestFinished(server.stop);
  const user = await server.createUser();
  const identity = await claimIdentity(user);
  const client = await connectIdentity(server, identity, { rejectUnauthorized: false });
  expect((await user.api.getClaimReadiness()).problems).toEqual([
    'certificate_not_trusted',
    'certificate_host_mismatch',
    'host_is_loopback',
  ]);

  await writeFile(certificatePath, second.cert);
  await server.clock.advanceTime(5000);
  await expect.poll(() => logLines.join()).toContain('the key belongs to another certificate');
  expect(await getServerSubject(server.mqttPort, identity)).toBe('CN=first');

  await writeFile(keyPath, second.key);
  await server.clock.advanceTime(5000);
  await expect.poll(() => getServerSubject(server.mqttPort, identity)).toBe('CN=second');
  expect(client.connected).toBe(true);
  expect((await connectIdentity(server, identity, { rejectUnauthorized: false })).connected).toBe(
    true,
  );
});

it('trusts a chain only if it is unexpired and leads to a given root', async () => {
  const [own, foreign] = await Promise.all([
    issueForeignCertificate('own', ['localhost']),
    issueForeignCertificate('foreign'),
  ]);
  const roots = [new X509Certificate(own.ca)];
  expect(isChainTrusted(parseCertificateChain(own.cert), roots)).toBe(true);
  expect(isChainTrusted(parseCertificateChain(foreign.cert + foreign.ca), roots)).toBe(false);
  expect(isChainTrusted(parseCertificateChain(foreign.cert + own.ca), roots)).toBe(false);

  vi.setSystemTime('2200-01-01');
  onTestFinished(() => void vi.useRealTimers());
  expect(isChainTrusted(parseCertificateChain(own.cert), roots)).toBe(false);
});

it('refuses a chain whose trusted root is cross-signed by an unknown one, as firmware does', async () => {
  const { cert, ca } = await issueForeignCertificate('own', ['localhost']);
  const chain = parseCertificateChain(cert + (await crossSignCertificate(ca)));
  expect(isChainTrusted(chain, [new X509Certificate(ca)])).toBe(false);
  expect(isChainTrusted(parseCertificateChain(cert + ca), [new X509Certificate(ca)])).toBe(true);
});

it('counts only the common roots as known to stock firmware', () => {
  const subjects = listFirmwareRoots()
    .map(({ subject }) => subject)
    .join();
  for (const name of ['ISRG Root X1', 'ISRG Root X2', 'GTS Root R1', 'USERTrust RSA']) {
    expect(subjects).toContain(name);
  }
  expect(subjects).not.toMatch(/Certum|SSL\.com|Actalis/);
});
