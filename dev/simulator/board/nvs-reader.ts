// Shares no code with the server's encoder, so that it can test it.
import { crc32 } from 'node:zlib';

const PAGE_SIZE = 4096;
const ENTRY_SIZE = 32;
const ENTRIES_PER_PAGE = 126;
const [EMPTY_PAGE, ACTIVE_PAGE, FULL_PAGE] = [0xffffffff, 0xfffffffe, 0xfffffffc];
const WRITTEN_ENTRY = 0b10;
const [UINT8_TYPE, BLOB_CHUNK_TYPE, BLOB_INDEX_TYPE] = [0x01, 0x42, 0x48];

interface Item {
  namespaceIndex: number;
  type: number;
  chunkIndex: number;
  key: string;
  data: Buffer;
  followingEntries: Buffer;
}

function requireValid(isValid: boolean, subject: string): asserts isValid {
  if (!isValid) throw new Error(`Invalid NVS image: ${subject}`);
}

function computeCrc(bytes: Buffer): number {
  // zlib ignores the seed for a buffer that has no memory.
  return bytes.length === 0 ? 0xffffffff : crc32(bytes, 0xffffffff);
}

function* readPageItems(page: Buffer): Generator<Item> {
  requireValid([ACTIVE_PAGE, FULL_PAGE].includes(page.readUInt32LE(0)), 'page state');
  requireValid(page.readUInt32LE(28) === computeCrc(page.subarray(4, 28)), 'page CRC');
  requireValid(page.readUInt8(8) === 0xfe, 'format version');
  const isWritten = (index: number) =>
    ((page.readUInt8(32 + (index >> 2)) >> ((index & 3) * 2)) & 0b11) === WRITTEN_ENTRY;

  for (let index = 0; index < ENTRIES_PER_PAGE; index += 1) {
    if (!isWritten(index)) continue;
    const entries = page.subarray((index + 2) * ENTRY_SIZE);
    const checkedBytes = Buffer.concat([entries.subarray(0, 4), entries.subarray(8, ENTRY_SIZE)]);
    requireValid(entries.readUInt32LE(4) === computeCrc(checkedBytes), 'entry CRC');
    const span = entries.readUInt8(2);
    const lastIndex = index + span - 1;
    while (index < lastIndex) {
      index += 1;
      requireValid(index < ENTRIES_PER_PAGE && isWritten(index), 'item span');
    }
    yield {
      namespaceIndex: entries.readUInt8(0),
      type: entries.readUInt8(1),
      chunkIndex: entries.readUInt8(3),
      key: entries.toString('ascii', 8, entries.indexOf(0, 8)),
      data: entries.subarray(24, ENTRY_SIZE),
      followingEntries: entries.subarray(ENTRY_SIZE, span * ENTRY_SIZE),
    };
  }
}

function readItems(image: Buffer): Item[] {
  requireValid(image.length % PAGE_SIZE === 0, `size=${image.length}`);
  const pages = Array.from({ length: image.length / PAGE_SIZE }, (_value, index) =>
    image.subarray(index * PAGE_SIZE, (index + 1) * PAGE_SIZE),
  );
  const usedPages = pages.filter((page) => page.readUInt32LE(0) !== EMPTY_PAGE);
  requireValid(usedPages.length < pages.length, 'no empty page');
  return usedPages.flatMap((page) => [...readPageItems(page)]);
}

function readBlob({ key, data }: Item, items: Item[]): Buffer {
  const chunks = items.filter((item) => item.type === BLOB_CHUNK_TYPE && item.key === key);
  const payloads = Array.from({ length: data.readUInt8(4) }, (_value, index) => {
    const chunk = chunks.find(({ chunkIndex }) => chunkIndex === data.readUInt8(5) + index);
    requireValid(chunk !== undefined, `missing chunk, key=${key}`);
    const payload = chunk.followingEntries.subarray(0, chunk.data.readUInt16LE(0));
    requireValid(chunk.data.readUInt32LE(4) === computeCrc(payload), `chunk CRC, key=${key}`);
    return payload;
  });
  const blob = Buffer.concat(payloads);
  requireValid(blob.length === data.readUInt32LE(0), `blob size, key=${key}`);
  return blob;
}

/** Returns the blobs of `namespace` by key. Throws for damage that ESP-IDF would skip or refuse. */
export function readNvsBlobs(image: Buffer, namespace: string): Map<string, Buffer> {
  const allItems = readItems(image);
  const namespaceIndex = allItems
    .find((item) => item.namespaceIndex === 0 && item.type === UINT8_TYPE && item.key === namespace)
    ?.data.readUInt8(0);
  const items = allItems.filter((item) => item.namespaceIndex === namespaceIndex);
  const indexItems = items.filter(({ type }) => type === BLOB_INDEX_TYPE);
  return new Map(indexItems.map((item) => [item.key, readBlob(item, items)]));
}
