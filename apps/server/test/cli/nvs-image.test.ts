import { readNvsBlobs } from '@sdc/dev/simulator/board/nvs-reader';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeNvsImage } from '../../src/cli/factory/nvs-image';

const PAGE_SIZE = 4096;
const PARTITION_SIZE = 0x6000;

const keyArbitrary = fc.stringMatching(/^[a-z][\w.]{0,14}$/);
const blobArbitrary = fc
  .tuple(
    fc.oneof(fc.nat(100), fc.integer({ min: 3850, max: 4050 }), fc.nat(9000)),
    fc.uint8Array({ minLength: 37, maxLength: 37 }),
  )
  .map(([size, pattern]) => Buffer.alloc(size, pattern));

function expectRoundTrip(content, partitionSize) {
  const toHexEntries = (entries) => [...entries].map(([key, blob]) => [key, blob.toString('hex')]);
  const image = encodeNvsImage(content, partitionSize);
  expect(image.length).toBe(partitionSize);
  expect(toHexEntries(readNvsBlobs(image, content.namespace))).toEqual(
    toHexEntries(Object.entries(content.blobs)),
  );
}

it('encodes blobs that a board reads back unchanged', () => {
  const contentArbitrary = fc.record({
    namespace: keyArbitrary,
    blobs: fc.dictionary(keyArbitrary, blobArbitrary, { maxKeys: 6 }),
  });
  fc.assert(fc.property(contentArbitrary, (content) => expectRoundTrip(content, 0x10000)));
});

it('continues a blob from each of the last entries of a page', () => {
  for (let size = 3800; size <= 4100; size += 16) {
    const blobs = { first: Buffer.alloc(size, 'abc'), second: Buffer.alloc(100, 'defgh') };
    expectRoundTrip({ namespace: 'test', blobs }, PARTITION_SIZE);
  }
});

it('protects each byte of a blob with a CRC', () => {
  const content = { namespace: 'test', blobs: { value: Buffer.alloc(3000, 'abc') } };
  fc.assert(
    fc.property(fc.nat(2999), fc.integer({ min: 1, max: 255 }), (offset, mask) => {
      const image = encodeNvsImage(content, PARTITION_SIZE);
      image[image.indexOf('abcabc') + offset] ^= mask;
      expect(() => readNvsBlobs(image, 'test')).toThrow('chunk CRC');
    }),
  );
});

it('fills all pages but one, of which the last is active, and refuses a further byte', () => {
  const encodeBlob = (size) =>
    encodeNvsImage({ namespace: 'test', blobs: { value: Buffer.alloc(size) } }, 3 * PAGE_SIZE);
  // Two pages of 126 entries, less the namespace, two chunk headers and the index.
  const capacity = (2 * 126 - 4) * 32;

  const image = encodeBlob(capacity);
  const pageStates = [0, 1, 2].map((index) => image.readUInt32LE(index * PAGE_SIZE));
  expect(pageStates).toEqual([0xfffffffc, 0xfffffffe, 0xffffffff]);
  expect(() => encodeBlob(capacity + 1)).toThrow('partitionSize=12288');
});

it.each(['', 'sixteen_letters_', 'schlüssel'])('refuses the key "%s"', (key) => {
  const content = { namespace: 'test', blobs: { [key]: Buffer.of(1) } };
  expect(() => encodeNvsImage(content, PARTITION_SIZE)).toThrow(`key=${key}`);
});
