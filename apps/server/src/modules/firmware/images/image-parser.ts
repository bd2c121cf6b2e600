import { createHash } from 'node:crypto';
import { normalizeLabel } from '@sdc/contracts';

// The layout is that of esp_app_format.h and esp_app_desc.h in ESP-IDF.
const IMAGE_MAGIC = 0xe9;
const DESCRIPTOR_MAGIC = Buffer.of(0x32, 0x54, 0xcd, 0xab);
const PARTITION_TABLE_MAGIC = Buffer.of(0xaa, 0x50);
const ELF_MAGIC = Buffer.of(0x7f, 0x45, 0x4c, 0x46);
const OFFSETS = {
  segmentCount: 1,
  chipId: 12,
  hasHash: 23,
  firstSegment: 24,
  descriptor: 32,
  version: 48,
  projectName: 80,
};
const SEGMENT_HEADER_SIZE = 8;
const MAX_SEGMENT_COUNT = 16;
const DESCRIPTOR_SIZE = 256;
const TEXT_FIELD_SIZE = 32;
const CHECKSUM_SEED = 0xef;
const CHECKSUM_ALIGNMENT = 16;
const HASH_SIZE = 32;
const ERASED_BYTE = 0xff;
const SECTOR_SIZE = 0x1000;
/** The partition table is at 0x8000 by default, and later if the bootloader is larger. */
const PARTITION_TABLE_OFFSETS = Array.from({ length: 9 }, (_, index) => (8 + index) * SECTOR_SIZE);

const CHIP_BY_ID = new Map([
  [0, 'esp32'],
  [2, 'esp32s2'],
  [5, 'esp32c3'],
  [9, 'esp32s3'],
  [12, 'esp32c2'],
  [13, 'esp32c6'],
  [16, 'esp32h2'],
  [18, 'esp32p4'],
  [20, 'esp32c61'],
  [23, 'esp32c5'],
  [25, 'esp32h21'],
  [28, 'esp32h4'],
  [32, 'esp32s31'],
]);

export type ImageProblem =
  | 'elf'
  | 'partition_table'
  | 'merged_image'
  | 'bootloader'
  | 'unknown_format'
  | 'truncated'
  | 'invalid_segments'
  | 'checksum_mismatch'
  | 'hash_mismatch'
  | 'unknown_chip';

export interface ImageDescription {
  chip: string;
  projectName: string;
  version: string;
}

function hasBytes(file: Buffer, offset: number, bytes: Buffer): boolean {
  return file.subarray(offset, offset + bytes.length).equals(bytes);
}

function readText(file: Buffer, offset: number): string {
  const [text = ''] = file.toString('utf8', offset, offset + TEXT_FIELD_SIZE).split('\0', 1);
  return normalizeLabel(text);
}

/** Names a file that does not start as an application image does. */
function identifyOtherFile(file: Buffer): ImageProblem {
  if (hasBytes(file, 0, ELF_MAGIC)) return 'elf';
  if (hasBytes(file, 0, PARTITION_TABLE_MAGIC)) return 'partition_table';
  const isImage = file[0] === IMAGE_MAGIC;
  const hasPartitionTable = PARTITION_TABLE_OFFSETS.some((offset) =>
    hasBytes(file, offset, PARTITION_TABLE_MAGIC),
  );
  if ((isImage || file[0] === ERASED_BYTE) && hasPartitionTable) return 'merged_image';
  if (!isImage) return file.length === 0 ? 'truncated' : 'unknown_format';
  return file.length < OFFSETS.descriptor + DESCRIPTOR_MAGIC.length ? 'truncated' : 'bootloader';
}

/** Bytes after the hash are allowed, because the signature of secure boot is there. */
function findIntegrityProblem(file: Buffer): ImageProblem | null {
  const segmentCount = file.readUInt8(OFFSETS.segmentCount);
  if (segmentCount === 0 || segmentCount > MAX_SEGMENT_COUNT) return 'invalid_segments';

  let offset = OFFSETS.firstSegment;
  let checksum = CHECKSUM_SEED;
  for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex++) {
    offset += SEGMENT_HEADER_SIZE;
    if (offset > file.length) return 'truncated';
    const dataSize = file.readUInt32LE(offset - 4);
    if (segmentIndex === 0 && dataSize < DESCRIPTOR_SIZE) return 'invalid_segments';
    const endOffset = offset + dataSize;
    if (endOffset > file.length) return 'truncated';
    for (; offset < endOffset; offset++) checksum ^= file[offset] ?? 0;
  }

  const hashOffset = (Math.floor(offset / CHECKSUM_ALIGNMENT) + 1) * CHECKSUM_ALIGNMENT;
  const hasHash = file[OFFSETS.hasHash] !== 0;
  if (hashOffset + (hasHash ? HASH_SIZE : 0) > file.length) return 'truncated';
  if (file[hashOffset - 1] !== checksum) return 'checksum_mismatch';
  if (!hasHash) return null;
  const hash = createHash('sha256').update(file.subarray(0, hashOffset)).digest();
  return hasBytes(file, hashOffset, hash) ? null : 'hash_mismatch';
}

/** Verifies an ESP-IDF application image and reads its descriptor. Never throws. */
export function parseImage(file: Buffer): ImageDescription | { problem: ImageProblem } {
  const isApplication =
    file[0] === IMAGE_MAGIC && hasBytes(file, OFFSETS.descriptor, DESCRIPTOR_MAGIC);
  const problem = isApplication ? findIntegrityProblem(file) : identifyOtherFile(file);
  if (problem !== null) return { problem };
  const chip = CHIP_BY_ID.get(file.readUInt16LE(OFFSETS.chipId));
  if (chip === undefined) return { problem: 'unknown_chip' };
  return {
    chip,
    projectName: readText(file, OFFSETS.projectName),
    version: readText(file, OFFSETS.version),
  };
}
