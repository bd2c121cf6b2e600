import { randomBytes } from 'node:crypto';
import Papa from 'papaparse';
import QRCode from 'qrcode';

const RANDOM_BLOB_SIZE = 64;
const SECURITY_2_USERNAME = 'wifiprov';
/** The most that Add several imports. */
export const MAX_MANIFEST_ROW_COUNT = 500;

/** Build options of the firmware, which the factory partition does not determine. */
export interface LabelOptions {
  transport: 'ble' | 'softap';
  security: '1' | '2';
}

export interface Label {
  nodeId: string;
  name: string;
  pop: string;
  qrPayload: string;
  qrCodeSvg: string;
}

function deriveProvisioningName(random: Buffer): string {
  return `PROV_${random.subarray(-3).toString('hex')}`;
}

/**
 * Returns `count` values for the partition's `random` entry, whose provisioning names differ. The
 * app finds a board by its name, and 24 random bits would collide in 3% of the runs of 1,000.
 */
export function generateRandomBlobs(
  count: number,
  generateBytes: (size: number) => Buffer = randomBytes,
): Buffer[] {
  const blobByName = new Map<string, Buffer>();
  while (blobByName.size < count) {
    const random = generateBytes(RANDOM_BLOB_SIZE);
    blobByName.set(deriveProvisioningName(random), random);
  }
  return [...blobByName.values()];
}

/** Returns what `app_network.c` of the ESP-IDF examples derives from `random` and prints. */
export async function deriveLabel(
  nodeId: string,
  random: Buffer,
  { transport, security }: LabelOptions,
): Promise<Label> {
  const name = deriveProvisioningName(random);
  const pop = random.subarray(0, 4).toString('hex');
  const username = security === '2' ? SECURITY_2_USERNAME : undefined;
  const qrPayload = JSON.stringify({ ver: 'v1', name, username, pop, transport });
  const qrCodeSvg = await QRCode.toString(qrPayload, { type: 'svg' });
  return { nodeId, name, pop, qrPayload, qrCodeSvg };
}

/** The PoP has no column of its own, because a spreadsheet would convert some to numbers. */
export function formatManifest(labels: Label[]): string {
  const data = labels.map(({ nodeId, name, qrPayload }) => [nodeId, name, qrPayload]);
  return `${Papa.unparse({ fields: ['node_id', 'name', 'qrcode'], data }, { newline: '\n' })}\n`;
}
