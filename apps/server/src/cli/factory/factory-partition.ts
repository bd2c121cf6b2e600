import type { NodeCredentials } from '../../modules/identities';
import { encodeNvsImage, type NvsContent } from './nvs-image';

/** As in every partition table of the ESP-IDF examples and of Arduino's RainMaker schemes. */
const FACTORY_PARTITION_SIZE = 0x6000;

interface FactoryData extends NodeCredentials {
  mqttHost: string;
  random: Buffer;
}

/** Input for Espressif's NVS partition generator, whose `base64` encoding produces a blob. */
function formatNvsCsv({ namespace, blobs }: NvsContent): string {
  return [
    'key,type,encoding,value',
    `${namespace},namespace,,`,
    ...Object.entries(blobs).map(([key, blob]) => `${key},data,base64,${blob.toString('base64')}`),
    '',
  ].join('\n');
}

/** Returns the content of a node's directory, by file name. */
export function buildNodeFiles(data: FactoryData): Record<string, string | Buffer> {
  const content: NvsContent = {
    namespace: 'rmaker_creds',
    // The firmware reads every entry as a blob, also those that hold text.
    blobs: {
      node_id: Buffer.from(data.nodeId),
      mqtt_host: Buffer.from(data.mqttHost),
      client_cert: Buffer.from(data.certificatePem),
      client_key: Buffer.from(data.privateKeyPem),
      random: data.random,
    },
  };
  return {
    'fctry.bin': encodeNvsImage(content, FACTORY_PARTITION_SIZE),
    'fctry.csv': formatNvsCsv(content),
    'node.crt': data.certificatePem,
    'node.key': data.privateKeyPem,
  };
}
