// Version 2 of the format that "Internals" describes in ESP-IDF's Non-Volatile Storage reference.
import { crc32 } from 'node:zlib';

const PAGE_SIZE = 4096;
const ENTRY_SIZE = 32;
const ENTRIES_PER_PAGE = 126;
const BITMAP_OFFSET = 32;
const FIRST_ENTRY_OFFSET = 64;
const ERASED_BYTE = 0xff;
const FORMAT_VERSION = 0xfe;
const CRC_SEED = 0xffffffff;
const NAMESPACE_INDEX = 1;
const KEY_PATTERN = /^[ -~]{1,15}$/;
const PAGE_STATE = { active: 0xfffffffe, full: 0xfffffffc };
const ITEM_TYPE = { uint8: 0x01, blobChunk: 0x42, blobIndex: 0x48 };

export interface NvsContent {
  namespace: string;
  blobs: Record<string, Buffer>;
}

interface Item {
  namespaceIndex: number;
  type: number;
  key: string;
  chunkIndex?: number;
  /** Up to 8 bytes, stored in the item's first entry. */
  data: Buffer;
  /** Stored in the entries that follow. */
  payload?: Buffer;
}

function encodeItem(item: Item): Buffer {
  const { namespaceIndex, type, key, chunkIndex = ERASED_BYTE, data, payload } = item;
  if (!KEY_PATTERN.test(key))
    throw new RangeError(`NVS key must have 1 to 15 ASCII characters: key=${key}`);
  const span = 1 + Math.ceil((payload?.length ?? 0) / ENTRY_SIZE);
  const entries = Buffer.alloc(span * ENTRY_SIZE, ERASED_BYTE);
  entries.set([namespaceIndex, type, span, chunkIndex]);
  entries.write(key.padEnd(16, '\0'), 8);
  entries.set(data, 24);
  const crc = crc32(entries.subarray(8, ENTRY_SIZE), crc32(entries.subarray(0, 4), CRC_SEED));
  entries.writeUInt32LE(crc, 4);
  payload?.copy(entries, ENTRY_SIZE);
  return entries;
}

class NvsWriter {
  readonly image: Buffer;
  private entryCount = 0;

  constructor(partitionSize: number) {
    this.image = Buffer.alloc(partitionSize, ERASED_BYTE);
  }

  writeNamespace(key: string): void {
    const data = Buffer.of(NAMESPACE_INDEX);
    this.writeItem({ namespaceIndex: 0, type: ITEM_TYPE.uint8, key, data });
  }

  /** Writes one chunk on each page that `value` touches, then the index of these chunks. */
  writeBlob(key: string, value: Buffer): void {
    const address = { namespaceIndex: NAMESPACE_INDEX, key };
    let chunkIndex = 0;
    let offset = 0;
    do {
      const freeEntryCount = ENTRIES_PER_PAGE - (this.entryCount % ENTRIES_PER_PAGE);
      const payload = value.subarray(offset, offset + (freeEntryCount - 1) * ENTRY_SIZE);
      const data = Buffer.alloc(8, ERASED_BYTE);
      data.writeUInt16LE(payload.length);
      // zlib ignores the seed for a buffer that has no memory.
      data.writeUInt32LE(payload.length === 0 ? CRC_SEED : crc32(payload, CRC_SEED), 4);
      this.writeItem({ ...address, type: ITEM_TYPE.blobChunk, chunkIndex, data, payload });
      chunkIndex += 1;
      offset += payload.length;
    } while (offset < value.length);

    // Size, chunk count, and the index of the first chunk, which is 0.
    const data = Buffer.alloc(6);
    data.writeUInt32LE(value.length);
    data.writeUInt8(chunkIndex, 4);
    this.writeItem({ ...address, type: ITEM_TYPE.blobIndex, data });
  }

  private writeItem(item: Item): void {
    const pageIndex = Math.floor(this.entryCount / ENTRIES_PER_PAGE);
    const startIndex = this.entryCount % ENTRIES_PER_PAGE;
    if (startIndex === 0) this.activatePage(pageIndex);
    const page = this.getPage(pageIndex);
    const entries = encodeItem(item);
    const span = entries.length / ENTRY_SIZE;
    page.set(entries, FIRST_ENTRY_OFFSET + startIndex * ENTRY_SIZE);
    for (let index = startIndex; index < startIndex + span; index += 1) {
      // Two bits per entry: 0b11 is empty, 0b10 written.
      const offset = BITMAP_OFFSET + Math.floor(index / 4);
      page.writeUInt8(page.readUInt8(offset) & ~(1 << (2 * (index % 4))), offset);
    }
    this.entryCount += span;
  }

  private activatePage(pageIndex: number): void {
    // The firmware refuses a writable partition without an empty page.
    if ((pageIndex + 2) * PAGE_SIZE > this.image.length)
      throw new RangeError(`NVS content does not fit: partitionSize=${this.image.length}`);
    if (pageIndex > 0) this.getPage(pageIndex - 1).writeUInt32LE(PAGE_STATE.full);
    const page = this.getPage(pageIndex);
    page.writeUInt32LE(PAGE_STATE.active);
    page.writeUInt32LE(pageIndex, 4);
    page.writeUInt8(FORMAT_VERSION, 8);
    page.writeUInt32LE(crc32(page.subarray(4, 28), CRC_SEED), 28);
  }

  private getPage(pageIndex: number): Buffer {
    return this.image.subarray(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
  }
}

/** Encodes an unencrypted partition of `partitionSize` bytes with one namespace of blobs. */
export function encodeNvsImage({ namespace, blobs }: NvsContent, partitionSize: number): Buffer {
  const writer = new NvsWriter(partitionSize);
  writer.writeNamespace(namespace);
  for (const [key, value] of Object.entries(blobs)) writer.writeBlob(key, value);
  return writer.image;
}
