import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseImage } from '../../src/modules/firmware/images/image-parser';
import { imageArbitrary, mutationProperty } from './image-arbitraries';

it('reads chip, project and version of every valid image, also a signed one', () => {
  fc.assert(
    fc.property(imageArbitrary, ({ file, description }) => {
      expect(parseImage(file)).toEqual(description);
    }),
  );
});

it('calls every proper prefix of an image truncated', () => {
  fc.assert(
    fc.property(imageArbitrary, fc.nat(), ({ file, checkedSize }, size) => {
      expect(parseImage(file.subarray(0, size % checkedSize))).toEqual({ problem: 'truncated' });
    }),
    { numRuns: 500 },
  );
});

it('refuses every change of a hashed image', () => {
  expect(fc.check(mutationProperty, { numRuns: 1000 }).counterexample).toBeNull();
});

it('refuses arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), (bytes) => {
      expect(parseImage(Buffer.from(bytes))).toHaveProperty('problem');
    }),
  );
});
