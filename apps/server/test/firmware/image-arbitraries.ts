import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { parseImage } from '../../src/modules/firmware/images/image-parser';

const CHIPS = Object.entries({ esp32: 0, esp32s2: 2, esp32c3: 5, esp32s3: 9, esp32c6: 13 });
const textArbitrary = fc.stringMatching(/^[\w.-]{0,32}$/);

function encodeSegment(data) {
  const header = Buffer.alloc(8);
  header.writeUInt32LE(data.length, 4);
  return Buffer.concat([header, data]);
}

/** `checkedSize` is the size without the signature. */
function encodeImage({ chip: [chip, chipId], projectName, version, hasHash, ...parts }) {
  const descriptor = Buffer.alloc(256);
  descriptor.writeUInt32LE(0xabcd5432);
  descriptor.write(version, 16);
  descriptor.write(projectName, 48);
  const segments = [descriptor, ...parts.segments];
  const header = Buffer.alloc(24);
  header.set([0xe9, segments.length]);
  header.writeUInt16LE(chipId, 12);
  header[23] = Number(hasHash);

  const body = Buffer.concat([header, ...segments.map(encodeSegment)]);
  const checksum = Buffer.concat(segments).reduce((sum, byte) => sum ^ byte, 0xef);
  const content = Buffer.concat([body, Buffer.alloc(15 - (body.length % 16)), Buffer.of(checksum)]);
  const hash = hasHash ? createHash('sha256').update(content).digest() : Buffer.of();
  return {
    file: Buffer.concat([content, hash, parts.signature]),
    checkedSize: content.length + hash.length,
    hasHash,
    description: { chip, projectName, version },
  };
}

export const imageArbitrary = fc
  .record({
    chip: fc.constantFrom(...CHIPS),
    projectName: textArbitrary,
    version: textArbitrary,
    hasHash: fc.boolean(),
    segments: fc.array(fc.uint8Array({ maxLength: 40 }), { maxLength: 15, size: 'max' }),
    signature: fc.uint8Array({ maxLength: 68 }),
  })
  .map(encodeImage);

const mutationArbitrary = fc.tuple(fc.oneof(fc.nat(36), fc.nat()), fc.nat(255));

/** The parser never throws, and accepts a hashed image only if the hashed bytes are unchanged. */
export const mutationProperty = fc.property(
  imageArbitrary,
  fc.array(mutationArbitrary, { minLength: 1, maxLength: 8 }),
  fc.option(fc.nat(1000), { nil: undefined, freq: 2 }),
  ({ file, checkedSize, hasHash }, mutations, size) => {
    const mutant = Buffer.from(file).subarray(0, size);
    for (const [offset, byte] of mutations) mutant[offset % file.length] = byte;
    const isAccepted = !('problem' in parseImage(mutant));
    const isIntact = mutant.subarray(0, checkedSize).equals(file.subarray(0, checkedSize));
    return isIntact ? isAccepted : !(isAccepted && hasHash && mutant[23] !== 0);
  },
);
