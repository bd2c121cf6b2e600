import { text } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { generateJsonChunks } from '../../src/platform/json-chunks';

it('produces the text of JSON.stringify for any batches, also empty ones', async () => {
  const batchesArbitrary = fc.array(fc.array(fc.jsonValue(), { maxLength: 2 }), { minLength: 1 });
  const fieldsArbitrary = fc.option(fc.record({ type: fc.jsonValue() }), { nil: undefined });
  await fc.assert(
    fc.asyncProperty(batchesArbitrary, fieldsArbitrary, async (batches, fields) => {
      const chunks = generateJsonChunks(
        { fields, arrayKey: 'nodes' },
        batches,
        async (batch) => batch,
      );
      expect(await text(chunks)).toBe(JSON.stringify({ ...fields, nodes: batches.flat() }));
    }),
  );
});
