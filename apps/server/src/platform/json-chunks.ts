/** The configs and values of about 50 ordinary nodes, or of one of the largest. */
const BATCH_BYTE_COUNT = 100_000;

/** Splits the ids, in order, into batches that take a few milliseconds to load and serialize. */
export function splitByByteCount(rows: { id: string; byteCount: number }[]): string[][] {
  const batches: string[][] = [];
  let batchByteCount = Infinity;
  for (const { id, byteCount } of rows) {
    if (batchByteCount >= BATCH_BYTE_COUNT) {
      batches.push([]);
      batchByteCount = 0;
    }
    batches.at(-1)?.push(id);
    batchByteCount += byteCount;
  }
  return batches;
}

/** Returns `{ [arrayKey]: elements }`, or the chunks of its JSON text if there are several batches. */
export async function buildListResponse<Key extends string, Element>(
  arrayKey: Key,
  batches: string[][],
  loadElements: (ids: string[]) => Promise<Element[]>,
) {
  if (batches.length > 1) return generateJsonChunks({ arrayKey }, batches, loadElements);
  return { [arrayKey]: await loadElements(batches.flat()) } as Record<Key, Element[]>;
}

/**
 * Serializes `{ ...fields, [arrayKey]: elements }` with one chunk per batch of elements, so that
 * neither the whole array nor its text is in memory. `batches` must not be empty.
 */
export async function* generateJsonChunks<Batch>(
  { fields, arrayKey }: { fields?: object; arrayKey: string },
  batches: Batch[],
  loadElements: (batch: Batch) => Promise<unknown[]>,
): AsyncGenerator<string, void> {
  const suffix = ']}';
  const prefix = JSON.stringify({ ...fields, [arrayKey]: [] }).slice(0, -suffix.length);
  let hasElements = false;
  for (const [index, batch] of batches.entries()) {
    const elementsText = JSON.stringify(await loadElements(batch)).slice(1, -1);
    const separator = hasElements && elementsText !== '' ? ',' : '';
    hasElements ||= elementsText !== '';
    yield (
      (index === 0 ? prefix : separator) +
      elementsText +
      (index === batches.length - 1 ? suffix : '')
    );
  }
}
