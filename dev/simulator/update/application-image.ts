import { createHash } from 'node:crypto';
import { z } from 'zod';

/**
 * What a simulated application does wrong: `crash` resets before it connects, `noConnection` never
 * reaches the broker, and `hang` is a sketch without RainMaker, which is not rolled back.
 */
export const applicationDefectSchema = z.enum(['crash', 'noConnection', 'hang']);
export type ApplicationDefect = z.infer<typeof applicationDefectSchema>;

export const CHIP_IDS = { esp32: 0, esp32c3: 5, esp32s3: 9 };
/** The image header, the first segment's header and the descriptor. */
export const IMAGE_HEAD_SIZE = 288;

const IMAGE_MAGIC = 0xe9;
const DESCRIPTOR_MAGIC = 0xabcd5432;
const DESCRIPTOR_OFFSET = 32;
const TEXT_OFFSETS = { version: 48, projectName: 80, defect: IMAGE_HEAD_SIZE };
const TEXT_SIZE = 32;
const HASH_SIZE = 32;

export interface ImageOptions {
  projectName: string;
  version: string;
  chip?: keyof typeof CHIP_IDS;
  defect?: ApplicationDefect;
  /** Rounded down to a multiple of 16. */
  size?: number;
}

function computeHash(bytes: Buffer): Buffer {
  return createHash('sha256').update(bytes).digest();
}

function readText(image: Buffer, offset: number): string {
  return image.toString('utf8', offset, offset + TEXT_SIZE).split('\0', 1)[0] ?? '';
}

/** Throws a RangeError if a segment exceeds `image`. */
function computeChecksum(image: Buffer) {
  let offset = 24;
  let checksum = 0xef;
  for (let index = 0; index < image.readUInt8(1); index++) {
    const endOffset = offset + 8 + image.readUInt32LE(offset + 4);
    for (offset += 8; offset < endOffset; offset++) checksum ^= image.readUInt8(offset);
  }
  return { checksum, hashOffset: offset + 16 - (offset % 16) };
}

/** Builds a valid ESP-IDF application image of one segment, which holds no real code. */
export function buildImage(options: ImageOptions): Buffer<ArrayBuffer> {
  const { projectName, version, chip = 'esp32', defect = '', size = 128 * 1024 } = options;
  const image = Buffer.alloc(size - (size % 16));
  const segmentEndOffset = image.length - HASH_SIZE - 16;
  image.fill(computeHash(Buffer.from(version)), IMAGE_HEAD_SIZE + TEXT_SIZE, segmentEndOffset);
  image.set([IMAGE_MAGIC, 1]);
  image.writeUInt16LE(CHIP_IDS[chip], 12);
  image.writeUInt8(1, 23);
  image.writeUInt32LE(segmentEndOffset - DESCRIPTOR_OFFSET, 28);
  image.writeUInt32LE(DESCRIPTOR_MAGIC, DESCRIPTOR_OFFSET);
  image.write(version, TEXT_OFFSETS.version, TEXT_SIZE);
  image.write(projectName, TEXT_OFFSETS.projectName, TEXT_SIZE);
  image.write(defect, TEXT_OFFSETS.defect, TEXT_SIZE);
  const { checksum, hashOffset } = computeChecksum(image);
  image.writeUInt8(checksum, hashOffset - 1);
  image.set(computeHash(image.subarray(0, hashOffset)), hashOffset);
  return image;
}

/** Needs `IMAGE_HEAD_SIZE` bytes. Returns undefined if they start no application. */
export function readDescriptor(image: Buffer) {
  if (image.readUInt32LE(DESCRIPTOR_OFFSET) !== DESCRIPTOR_MAGIC) return undefined;
  return {
    chipId: image.readUInt16LE(12),
    projectName: readText(image, TEXT_OFFSETS.projectName),
    version: readText(image, TEXT_OFFSETS.version),
  };
}

/** Returns the application in `image`, or undefined if its checksum or hash is wrong. */
export function verifyImage(image: Buffer) {
  try {
    const { checksum, hashOffset } = computeChecksum(image);
    const hash = image.subarray(hashOffset, hashOffset + HASH_SIZE);
    const isHashValid = image[23] === 0 || hash.equals(computeHash(image.subarray(0, hashOffset)));
    if (image[hashOffset - 1] !== checksum || !isHashValid) return undefined;
  } catch {
    return undefined;
  }
  return {
    version: readText(image, TEXT_OFFSETS.version),
    sha256: computeHash(image).toString('hex'),
    defect: applicationDefectSchema.safeParse(readText(image, TEXT_OFFSETS.defect)).data,
  };
}
