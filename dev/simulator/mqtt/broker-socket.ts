import type { Duplex } from 'node:stream';
import { checkServerIdentity, connect } from 'node:tls';
import type { NodeCredentials } from '../board/flash';

/** Returns undefined if the host in `credentials` is unreachable. */
export type SocketOpener = (credentials: NodeCredentials) => Duplex | undefined;

interface BrokerAddress {
  /** The only `mqtt_host` that resolves, so a simulated board never contacts another server. */
  hostName: string;
  ipAddress: string;
  port: number;
  caCertificatePem: string;
}

export function createSocketOpener(broker: BrokerAddress): SocketOpener {
  return ({ mqttHost, certificatePem, privateKeyPem }) => {
    if (mqttHost !== broker.hostName) return undefined;
    return connect({
      host: broker.ipAddress,
      port: broker.port,
      ca: broker.caCertificatePem,
      cert: certificatePem,
      key: privateKeyPem,
      maxVersion: 'TLSv1.2',
      ALPNProtocols: ['x-amzn-mqtt-ca'],
      checkServerIdentity: (_host, certificate) => checkServerIdentity(mqttHost, certificate),
    }).setNoDelay();
  };
}
