import { PARAM_TYPES } from '@sdc/contracts';
import { buildParam } from '@sdc/dev/fakes/param-builders';
import { formatParamValue } from '../../src/features/controls/param-format';
import {
  formatParamInput,
  parseBoundedInput,
  parseParamInput,
  toInputValue,
} from '../../src/features/controls/param-input';
import { fc } from '../support/fast-check';

function parseInput(dataType, input, fields = {}) {
  return parseParamInput(buildParam('Value', { dataType, uiType: 'text', ...fields }), input);
}

describe('parseParamInput', () => {
  it.each([
    ['float', '-12,5', -12.5],
    ['float', ' − 12.5 ', -12.5],
    ['float', ',5', 0.5],
    ['float', '0,125', 0.125],
    ['float', '1.500', 1.5],
    ['float', '1e3', 1000],
    ['int', '+7', 7],
    ['int', '40.0', 40],
    ['int', '1\u00a0500', 1500],
    ['int', '４２', 42],
    ['string', ' Home ', ' Home '],
    ['string', '', ''],
    ['array', ' [1, "a"] ', [1, 'a']],
    ['object', '{"level": 1}', { level: 1 }],
  ])('reads the %s %j as %j', (dataType, input, expectedValue) => {
    expect(parseInput(dataType, input)).toEqual({ isValid: true, value: expectedValue });
  });

  it.each([
    ['float', '', 'Enter a number'],
    ['float', '  ', 'Enter a number'],
    ['float', '-', 'Enter a number'],
    ['float', '0x10', 'Enter a number'],
    ['float', '1 2', 'Enter a number'],
    ['float', 'Infinity', 'Enter a number'],
    ['float', '1,500', 'Enter 1500 or 1.500'],
    ['int', '1.500', 'Enter a whole number'],
    ['int', '1,000', 'Enter a whole number'],
    ['int', '2147483648', 'too large'],
    ['object', '{level: 1}', 'Enter JSON'],
    ['object', 'null', 'Enter a JSON object'],
    ['array', '{}', 'Enter a list'],
  ])('refuses the %s %j with "%s"', (dataType, input, expectedMessage) => {
    expect(parseInput(dataType, input)).toEqual({
      isValid: false,
      message: expect.stringContaining(expectedMessage),
    });
  });

  it('accepts the unit and applies the bounds', () => {
    const fields = { type: PARAM_TYPES.temperature, bounds: { min: -20, max: 50, step: 0.5 } };
    expect(parseInput('float', '21,4 °c', fields).value).toBe(21.5);
    expect(parseInput('float', '99', fields).value).toBe(50);
  });

  it('reads back every formatted number, with a decimal point or comma', () => {
    fc.assert(
      fc.property(fc.integer({ min: -999_999, max: 999_999 }), (hundredths) => {
        const text = formatParamInput(hundredths / 100);
        expect(parseInput('float', text).value).toBe(hundredths / 100);
        expect(parseInput('float', text.replace('.', ',')).value).toBe(hundredths / 100);
      }),
    );
  });

  it.each([
    ['int', 1],
    ['float', 0.5],
  ])('reads back every %s temperature that it shows in °F', (dataType, step) => {
    const bounds = { min: -20, max: 50, step };
    const param = buildParam('Target', { type: PARAM_TYPES.targetTemperature, dataType, bounds });
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 70 / step }), (stepIndex) => {
        const value = bounds.min + stepIndex * step;
        const text = formatParamInput(toInputValue(param, value, '°F'));
        expect(parseBoundedInput(param, text, '°F')).toEqual({ isValid: true, value });
      }),
    );
  });

  it("takes the owner's unit as text", () => {
    expect(parseInput('float', '3 m³ (+', { unit: 'm³ (+' }).value).toBe(3);
  });

  it('never reads text without a digit as a number', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[ +,.a-z-]*$/),
        fc.constantFrom('int', 'float'),
        (text, dataType) => {
          expect(parseInput(dataType, text).isValid).toBe(false);
        },
      ),
    );
  });
});

it.each([
  [{ type: PARAM_TYPES.brightness }, 72, '72%'],
  [{ type: PARAM_TYPES.hue }, 42, '42°'],
  [{ type: PARAM_TYPES.colorTemperature }, 2700, '2700 K'],
  [{ type: PARAM_TYPES.temperature }, -3.5, '-3.5 °C'],
  [{ type: 'acme.param.temperature' }, 20, '20'],
  [{}, 1234.56006, '1234.56'],
  [{}, 2147483647, '2147483647'],
  [{}, null, 'Unknown'],
  [{ properties: ['write'] }, null, ''],
  [{}, false, 'Off'],
  [{ uiType: 'label' }, false, 'No'],
  [{}, { dry: [1] }, '{"dry":[1]}'],
])('formats a param with %j and the value %j as %j', (fields, value, expectedText) => {
  const dataType = typeof value === 'number' ? 'float' : 'bool';
  expect(formatParamValue(buildParam('Value', { dataType, ...fields }), value)).toBe(expectedText);
});
