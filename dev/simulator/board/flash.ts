import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { modelNameSchema, type ModelName } from '../models/models';
import { applicationDefectSchema } from '../update/application-image';
import {
  FIRMWARE_PROFILES,
  firmwareSchema,
  profileNameSchema,
  type Firmware,
  type ProfileName,
} from './firmware-profiles';
import { readNvsBlobs } from './nvs-reader';

export const transportSchema = z.enum(['ble', 'softap']);

const credentialsSchema = z.object({
  nodeId: z.string(),
  mqttHost: z.string(),
  certificatePem: z.string(),
  privateKeyPem: z.string(),
});
export type NodeCredentials = z.infer<typeof credentialsSchema>;

/** The NVS partition, which a factory reset erases. */
const nvsSchema = z.object({
  wifi: z.object({ ssid: z.string(), password: z.string() }).optional(),
  userId: z.string().optional(),
  /** Values of persistent params, by `<device name>.<param name>`. */
  params: z.record(z.string(), z.union([z.boolean(), z.number(), z.string()])),
});

const INITIAL_APPLICATION = { version: '1.0' };
const applicationSchema = z.object({
  version: z.string(),
  /** Of the image, if an update has installed the application. */
  sha256: z.string().optional(),
  defect: applicationDefectSchema.optional(),
});

/** Everything that a board keeps without power. */
export const flashSchema = z.object({
  model: modelNameSchema,
  profile: profileNameSchema,
  firmware: firmwareSchema,
  transport: transportSchema,
  macAddress: z.string(),
  /** Default: derived from `macAddress`. */
  provisioningName: z.string().optional(),
  pop: z.string().nullable(),
  /** The `fctry` partition, which a factory reset keeps. */
  credentials: credentialsSchema.optional(),
  nvs: nvsSchema,
  application: applicationSchema.default(INITIAL_APPLICATION),
  /** An update whose result the firmware has not yet reported. */
  update: z
    .object({
      state: z.enum(['installed', 'unverified', 'rolledBack']),
      jobId: z.string().optional(),
      otherApplication: applicationSchema,
    })
    .optional(),
});
export type Flash = z.infer<typeof flashSchema>;

export interface FlashOptions {
  model?: ModelName;
  profile?: ProfileName;
  /** Departures from the profile, such as `{ securityVersion: 0 }` or `{ hasWifiScan: false }`. */
  firmware?: Partial<Firmware>;
  transport?: Flash['transport'];
  macAddress?: string;
  pop?: string;
  credentials?: NodeCredentials;
  /** An image of the `fctry` partition, which takes precedence over `credentials` and `pop`. */
  factoryImage?: Buffer;
}

function readFactoryImage(image: Buffer, { readsFactoryRandom }: Firmware) {
  const blobs = readNvsBlobs(image, 'rmaker_creds');
  const credentials = credentialsSchema.parse({
    nodeId: blobs.get('node_id')?.toString(),
    mqttHost: blobs.get('mqtt_host')?.toString(),
    certificatePem: blobs.get('client_cert')?.toString(),
    privateKeyPem: blobs.get('client_key')?.toString(),
  });
  const randomHex = readsFactoryRandom ? blobs.get('random')?.toString('hex') : undefined;
  const provisioningName = randomHex && `PROV_${randomHex.slice(-6)}`;
  return { credentials, provisioningName, pop: randomHex?.slice(0, 8) };
}

export function createFlash({
  model = 'light',
  profile = 'esp-idf',
  firmware: firmwareOverrides,
  transport = 'ble',
  macAddress = `02${randomBytes(5).toString('hex').toUpperCase()}`,
  pop = randomBytes(4).toString('hex'),
  credentials,
  factoryImage,
}: FlashOptions = {}): Flash {
  const firmware = { ...FIRMWARE_PROFILES[profile], ...firmwareOverrides };
  const factoryData = factoryImage && readFactoryImage(factoryImage, firmware);
  const hasPop = firmware.hasPop && firmware.securityVersion !== 0;
  return {
    model,
    profile,
    firmware,
    transport,
    macAddress,
    provisioningName: factoryData?.provisioningName,
    pop: hasPop ? (factoryData?.pop ?? pop) : null,
    credentials: factoryData?.credentials ?? credentials,
    nvs: { params: {} },
    application: INITIAL_APPLICATION,
  };
}
