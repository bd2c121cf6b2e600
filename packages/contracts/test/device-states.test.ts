import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatQuantity,
  fromDisplayValue,
  getBinaryValue,
  getLockValue,
  getPositionValue,
  normalizeParamValue,
  readBinaryState,
  readLevelPercent,
  readLockState,
  readOpenPercent,
  toDisplayValue,
} from '../src';

const directionArbitrary = fc.record({ isInverted: fc.boolean() });

describe('device states', () => {
  it.each([
    [false, 1, 'locked'],
    [false, 0, 'unlocked'],
    [false, true, 'locked'],
    [true, true, 'unlocked'],
    [false, 2, 'jammed'],
    [true, 2, 'jammed'],
    [true, null, null],
  ])(
    'reads a lock with isInverted=%s and the value %s as %s',
    (isInverted, value, expectedState) => {
      expect(readLockState({ isInverted }, value)).toBe(expectedState);
    },
  );

  it('reads back the state of a lock or sensor from the value that sets it', () => {
    fc.assert(
      fc.property(
        directionArbitrary,
        fc.constantFrom('bool', 'int'),
        fc.boolean(),
        (device, dataType, isSet) => {
          const state = isSet ? 'locked' : 'unlocked';
          expect(readLockState(device, getLockValue(device, { dataType }, state))).toBe(state);
          expect(readBinaryState(device, getBinaryValue(device, { dataType }, isSet))).toBe(isSet);
        },
      ),
    );
  });

  it('opens and closes a cover fully, with a valid value, for any bounds', () => {
    const boundsArbitrary = fc.record({
      min: fc.integer({ min: -50, max: 0 }),
      max: fc.integer({ min: 1, max: 4000 }),
      step: fc.integer({ min: 1, max: 7 }),
    });
    const paramArbitrary = fc.record({
      dataType: fc.constantFrom('bool', 'int', 'float'),
      bounds: fc.option(boundsArbitrary),
    });
    fc.assert(
      fc.property(
        directionArbitrary,
        paramArbitrary,
        fc.constantFrom(0, 100),
        (device, param, openPercent) => {
          const value = getPositionValue(device, param, openPercent);
          expect(normalizeParamValue(param, value)).toEqual({ isValid: true, value });
          expect(readOpenPercent(device, param, value)).toBe(openPercent);
        },
      ),
    );
  });

  it('does not round a door that is ajar to closed', () => {
    const param = { dataType: 'int', bounds: { min: 0, max: 4000, step: 1 } };
    expect(readOpenPercent({ isInverted: false }, param, 3)).toBe(1);
  });

  it('has a level only for a known range', () => {
    expect(readLevelPercent({ unit: 'L', bounds: { min: 0, max: 200 } }, 50)).toBe(25);
    expect(readLevelPercent({ unit: '%', bounds: null }, 64)).toBe(64);
    expect(readLevelPercent({ unit: null, bounds: null }, 64)).toBeNull();
  });
});

describe('quantities', () => {
  it.each([
    [21.5, '°C', null, '°F', '70.7 °F'],
    [21.5, '°C', null, undefined, '21.5 °C'],
    [212, '°F', 0, '°C', '100 °C'],
    [58.2, '%', 0, '°F', '58%'],
    [-0.04, '°C', 1, '°C', '0.0 °C'],
    [1433, 'W', 0, '°C', '1,433 W'],
    [-1234.56006, 'kWh', null, '°C', '-1,234.56 kWh'],
    [2700, 'K', 0, '°F', '2700 K'],
    [2027, null, 0, '°C', '2027'],
  ])(
    'formats %s %s with %s decimals for %s as "%s"',
    (value, unit, decimalCount, temperatureUnit, expectedText) => {
      expect(formatQuantity({ unit, decimalCount }, value, temperatureUnit)).toBe(expectedText);
    },
  );

  it('converts a displayed value back to the reported one', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('°C', '°F', '%', null),
        fc.constantFrom('°C', '°F'),
        fc.double({ min: -1e4, max: 1e4, noNaN: true }),
        (unit, temperatureUnit, value) => {
          const displayValue = toDisplayValue({ unit }, value, temperatureUnit);
          expect(fromDisplayValue({ unit }, displayValue, temperatureUnit)).toBeCloseTo(value, 6);
        },
      ),
    );
  });
});
