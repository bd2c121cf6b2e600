import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { areFloatsEqual, normalizeParamValue } from '../src';

function buildConstraints(dataType, fields = {}) {
  return { dataType, bounds: null, validStrs: null, maxItemCount: null, ...fields };
}

function normalizeNumber(dataType, bounds, value) {
  const result = normalizeParamValue(buildConstraints(dataType, { bounds }), value);
  return result.isValid ? Number(result.value) : NaN;
}

describe('normalizeParamValue', () => {
  it.each([
    ['float', -20, 50, 0.5, -12.3, -12.5],
    ['float', 0, 1, 0.1, 0.31, 0.3],
    ['float', 0, 1, 0, 0.123456, 0.123456],
    ['int', 1, 10, 4, 6, 5],
    ['int', 1, 10, 4, 10, 10],
    ['int', 0, 100, 1, 150, 100],
    ['int', -5, 5, 1, -0.2, 0],
  ])('maps %s %d..%d step %d: %d to %d', (dataType, min, max, step, value, expectedValue) => {
    expect(normalizeNumber(dataType, { min, max, step }, value)).toBe(expectedValue);
  });

  it.each([
    ['a number for a bool', buildConstraints('bool'), 1],
    ['text for an int', buildConstraints('int'), '40'],
    ['null for a float', buildConstraints('float'), null],
    ['an int beyond 32 bits', buildConstraints('int'), 2 ** 31],
    ['a float beyond 32 bits', buildConstraints('float'), 1e39],
    ['a number for a string', buildConstraints('string'), 5],
    ['an unlisted string', buildConstraints('string', { validStrs: ['warm'] }), 'hot'],
    ['a string of too many bytes', buildConstraints('string'), 'é'.repeat(2049)],
    ['NUL in a string', buildConstraints('string'), 'a\0'],
    ['an unpaired surrogate in a nested key', buildConstraints('array'), [{ '\ud800': 1 }]],
    ['too many entries', buildConstraints('array', { maxItemCount: 1 }), [1, 2]],
    ['an object for an array', buildConstraints('array'), {}],
    ['an array for an object', buildConstraints('object'), []],
  ])('refuses %s', (_title, constraints, value) => {
    expect(normalizeParamValue(constraints, value).isValid).toBe(false);
  });

  it('returns the nearest step or the maximum for any number and bounds', () => {
    const scaleArbitrary = fc.constantFrom(1, 10, 100);
    const countArbitrary = fc.integer({ min: 1, max: 200 });
    const valueArbitrary = fc.integer({ min: -30_000, max: 50_000 });
    fc.assert(
      fc.property(
        scaleArbitrary,
        fc.integer({ min: -200, max: 200 }),
        countArbitrary,
        countArbitrary,
        valueArbitrary,
        (scale, min, span, step, hundredths) => {
          const bounds = { min: min / scale, max: (min + span) / scale, step: step / scale };
          const stepCount = Math.floor(span / step) + 1;
          const steps = Array.from(
            { length: stepCount },
            (_, index) => (min + index * step) / scale,
          );
          const value = hundredths / 100 / scale;
          const result = normalizeNumber(scale === 1 ? 'int' : 'float', bounds, value);

          const allowedValues = [...steps, bounds.max];
          const distances = allowedValues.map((allowedValue) => Math.abs(allowedValue - value));
          expect(allowedValues).toContain(result);
          expect(Math.abs(result - value)).toBeCloseTo(Math.min(...distances), 9);
        },
      ),
    );
  });

  it('accepts its own result unchanged, for any JSON value and data type', () => {
    const dataTypeArbitrary = fc.constantFrom('bool', 'int', 'float', 'string', 'object', 'array');
    fc.assert(
      fc.property(dataTypeArbitrary, fc.json(), (dataType, json) => {
        const constraints = buildConstraints(dataType);
        const result = normalizeParamValue(constraints, JSON.parse(json));
        if (result.isValid) expect(normalizeParamValue(constraints, result.value)).toEqual(result);
        else expect(result.message).not.toBe('');
      }),
      { numRuns: 500 },
    );
  });
});

describe('areFloatsEqual', () => {
  it("equates any value with the firmware's float32 echo of five decimals", () => {
    fc.assert(
      fc.property(fc.double({ min: -1e9, max: 1e9, noNaN: true }), (value) => {
        expect(areFloatsEqual(value, Number(Math.fround(value).toFixed(5)))).toBe(true);
      }),
    );
    expect(areFloatsEqual(21.5, 21.501)).toBe(false);
  });
});
