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
