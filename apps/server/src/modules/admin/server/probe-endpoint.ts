import type { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { isIP } from 'node:net';
import { connect, type TLSSocket } from 'node:tls';
import { generate } from 'mqtt-packet';
import type { NodeCredentials } from '../../identities';
import { getErrorMessage } from '../../../platform/errors';
import { STOCK_FIRMWARE_ALPN_PROTOCOL } from '../../../platform/tls/tls-acceptor';

const PROBE_TIMEOUT_MS = 10_000;

export type ProbeStep = 'tcp' | 'tls' | 'mqtt';

export interface ProbeFailure {
  step: ProbeStep;
  reason: string;
}

interface ProbeResult {
  /** Leaf first; empty if the handshake did not complete. */
  chain: X509Certificate[];
  failure: ProbeFailure | null;
}

function listChain(certificate: X509Certificate | undefined): X509Certificate[] {
  return certificate ? [certificate, ...listChain(certificate.issuerCertificate)] : [];
}

async function connectMqtt(socket: TLSSocket, clientId: string): Promise<void> {
  socket.write(generate({ cmd: 'connect', protocolVersion: 4, clientId, keepalive: 120 }));
  const [response] = (await once(socket, 'data')) as [Buffer];
  if (!response.equals(generate({ cmd: 'connack', returnCode: 0, sessionPresent: false }))) {
    throw new Error(`expected a successful CONNACK, received 0x${response.toString('hex', 0, 8)}`);
  }
}

/** Connects as unmodified firmware does: TLS 1.2, its ALPN protocol, a client certificate. */
export async function probeEndpoint(
  { host, port }: { host: string; port: number },
  credentials: NodeCredentials,
): Promise<ProbeResult> {
  const socket = connect({
    host,
    port,
    servername: isIP(host) ? undefined : host,
    maxVersion: 'TLSv1.2',
    ALPNProtocols: [STOCK_FIRMWARE_ALPN_PROTOCOL],
    cert: credentials.certificatePem,
    key: credentials.privateKeyPem,
    // The caller validates the chain, so that it can name every fault and not only the first.
    rejectUnauthorized: false,
    timeout: PROBE_TIMEOUT_MS,
  });
  socket.on('timeout', () => socket.destroy(new Error(`no response in ${PROBE_TIMEOUT_MS} ms`)));
  socket.on('end', () => socket.destroy(new Error('the server closed the connection')));

  let step: ProbeStep = 'tcp';
  let chain: X509Certificate[] = [];
  try {
    await once(socket, 'connect');
    step = 'tls';
    await once(socket, 'secureConnect');
    chain = listChain(socket.getPeerX509Certificate());
    step = 'mqtt';
    await connectMqtt(socket, credentials.nodeId);
    return { chain, failure: null };
  } catch (error) {
    return { chain, failure: { step, reason: getErrorMessage(error) } };
  } finally {
    socket.destroy();
  }
}
