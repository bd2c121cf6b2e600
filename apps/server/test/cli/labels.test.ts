import { createFlash } from '@sdc/dev/simulator/board/flash';
import { formatQrPayload } from '@sdc/dev/simulator/board/qr-payload';
import { MAX_BATCH_ROW_COUNT, parseDeviceList } from '@sdc/provisioning';
import { expect, it, vi } from 'vitest';
import { buildNodeFiles } from '../../src/cli/factory/factory-partition';
import {
  deriveLabel,
  formatManifest,
  generateRandomBlobs,
  MAX_MANIFEST_ROW_COUNT,
} from '../../src/cli/factory/labels';

const RANDOM = Buffer.from(`00345e67${'aa'.repeat(57)}0f3e21`, 'hex');
const CREDENTIALS = {
  nodeId: '0123456789abcdef012345',
  mqttHost: 'devices.example.com',
  certificatePem: 'certificate',
  privateKeyPem: 'key',
};

it.each([
  { profile: 'esp-idf', transport: 'ble', security: '2' },
  { profile: 'esp-idf', transport: 'softap', security: '2' },
  { profile: 'esp-idf-4', transport: 'ble', security: '1' },
  {
    profile: 'arduino',
    transport: 'softap',
    security: '1',
    firmware: { readsFactoryRandom: true },
  },
])('has the QR code that $profile prints for $transport with the image', async (options) => {
  const factoryImage = buildNodeFiles({ ...CREDENTIALS, random: RANDOM })['fctry.bin'];
  const flash = createFlash({ ...options, factoryImage });

  const label = await deriveLabel(CREDENTIALS.nodeId, RANDOM, options);
  expect(label).toMatchObject({
    name: 'PROV_0f3e21',
    pop: '00345e67',
    qrPayload: formatQrPayload(flash),
  });
  expect(flash.credentials).toEqual(CREDENTIALS);
});

it('generates another blob when two would give the same name', () => {
  const generateBytes = vi.fn();
  for (const hex of ['01aaaaaa', '02aaaaaa', '03bbbbbb']) {
    generateBytes.mockReturnValueOnce(Buffer.from(hex, 'hex'));
  }
  const nameSuffixes = generateRandomBlobs(2, generateBytes).map((blob) => blob.toString('hex', 1));
  expect(nameSuffixes).toEqual(['aaaaaa', 'bbbbbb']);
});

it('fills a manifest with as many rows as Add several imports', async () => {
  const label = await deriveLabel(CREDENTIALS.nodeId, RANDOM, {
    transport: 'softap',
    security: '2',
  });
  const list = parseDeviceList(formatManifest(Array(MAX_MANIFEST_ROW_COUNT).fill(label)));

  expect(list).toMatchObject({ problem: null, invalidRows: [] });
  expect(list.targets).toHaveLength(MAX_BATCH_ROW_COUNT);
  expect(list.targets[0]).toMatchObject({ name: label.name, pop: label.pop, transport: 'softap' });
});
