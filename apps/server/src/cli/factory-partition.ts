import { randomBytes } from 'node:crypto';
import type { NodeCredentials } from '../modules/identities';

/**
 * Formats the `fctry` partition as input for Espressif's NVS partition generator. The firmware
 * reads every entry as a blob, which is what the `base64` encoding produces.
 */
export function formatFactoryPartitionCsv(credentials: NodeCredentials, mqttHost: string): string {
  const entries = Object.entries({
    node_id: Buffer.from(credentials.nodeId),
    mqtt_host: Buffer.from(mqttHost),
    client_cert: Buffer.from(credentials.certificatePem),
    client_key: Buffer.from(credentials.privateKeyPem),
    // The examples derive their provisioning name and proof of possession from these bytes.
    random: randomBytes(64),
  });
  return [
    'key,type,encoding,value',
    'rmaker_creds,namespace,,',
    ...entries.map(([key, value]) => `${key},data,base64,${value.toString('base64')}`),
    '',
  ].join('\n');
}
