import { paramSchema, presentParam } from '@sdc/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAlert } from '../../src/bridge/payloads/alert-payload';
import { parseConfig } from '../../src/bridge/payloads/config-payload';
import { decodePayload, InvalidPayloadError } from '../../src/bridge/payloads/firmware-json';
import { parseMapping } from '../../src/bridge/payloads/mapping-payload';
import { parseReport, serializeWrites } from '../../src/bridge/payloads/params-payload';
import { parseTimeSeries } from '../../src/bridge/payloads/time-series-payload';
import { buildParam, LIGHT_CONFIG } from '../support/node-configs';

const { config: lightConfig } = parseConfig(JSON.stringify(LIGHT_CONFIG));

function parseDefinitions(params: unknown[]) {
  const { config } = parseConfig(JSON.stringify({ devices: [{ name: 'Device', params }] }));
  return [...config.devices.get('Device')!.params.values()].map(({ definition }) => definition);
}

describe('parseConfig', () => {
  const bounds = { min: 0, max: 20 };

  it.each([
    ['bool', {}, 'toggle'],
    ['bool', { ui_type: 'esp.ui.push-btn-big' }, 'pushButton'],
    ['bool', { ui_type: 'esp.ui.trigger' }, 'trigger'],
    ['bool', { ui_type: 'esp.ui.slider' }, 'toggle'],
    ['bool', { ui_type: 'esp.ui.toggle', properties: ['read'] }, 'label'],
    ['int', { ui_type: 'esp.ui.hidden' }, 'hidden'],
    ['int', { bounds }, 'stepper'],
    ['int', { bounds: { min: 0, max: 21 } }, 'slider'],
    ['int', { bounds, ui_type: 'esp.ui.slider' }, 'slider'],
    ['int', { bounds, ui_type: 'esp.ui.dropdown' }, 'dropdown'],
    ['int', { bounds, ui_type: 'esp.ui.hue-circle' }, 'hue'],
    ['int', { bounds, ui_type: 'esp.ui.text' }, 'text'],
    ['int', { ui_type: 'esp.ui.slider' }, 'text'],
    ['int', { bounds: { min: 9, max: 1 }, ui_type: 'esp.ui.slider' }, 'text'],
    ['float', { bounds, ui_type: 'vendor.dial' }, 'slider'],
    ['string', { valid_strs: ['low', 'high'] }, 'dropdown'],
    ['string', { valid_strs: [], ui_type: 'esp.ui.dropdown' }, 'text'],
    ['string', { ui_type: 'esp.ui.qr-scan' }, 'text'],
  ])('gives a %s param with %j the control %s', (dataType, fields, expectedUiType) => {
    expect(parseDefinitions([buildParam('Param', dataType, fields)])[0].uiType).toBe(
      expectedUiType,
    );
  });

  it('reads a missing step as 1 for an int and as no snapping for a float', () => {
    const params = [buildParam('Int', 'int', { bounds }), buildParam('Float', 'float', { bounds })];
    expect(parseDefinitions(params).map((definition) => definition.bounds?.step)).toEqual([1, 0]);
  });

  it('gives boards with the same firmware the same hash', () => {
    const computeHash = (fields) =>
      parseConfig(JSON.stringify({ ...LIGHT_CONFIG, ...fields })).config.hash;
    expect(computeHash({ node_id: 'first' })).toBe(computeHash({ node_id: 'second' }));
    expect(computeHash({ attributes: [] })).not.toBe(computeHash({}));
  });

  it('reads 900 standard params, and refuses 43,000 malformed ones before validating them', () => {
    const fields = {
      type: 'esp.param.range',
      ui_type: 'esp.ui.slider',
      bounds: { ...bounds, step: 1 },
    };
    const params = Array.from({ length: 900 }, (_, index) =>
      buildParam(`Level ${index}`, 'int', fields),
    );
    expect(parseDefinitions(params)).toHaveLength(900);
    expect(() => parseDefinitions(Array(43_000).fill({}))).toThrow('maxValueCount=18000');
  });

  it('returns only params that satisfy the contract, and a malformed one hides no other', () => {
    const numberArbitrary = fc.oneof(fc.double(), fc.jsonValue());
    const paramArbitrary = fc.record({
      name: fc.oneof(fc.string({ maxLength: 4 }), fc.nat()),
      data_type: fc.constantFrom('bool', 'int', 'float', 'string', 'array', 'blob', null),
      properties: fc.oneof(fc.constant(['read', 'write']), fc.jsonValue()),
      bounds: fc.record({ min: numberArbitrary, max: numberArbitrary, step: numberArbitrary }),
      valid_strs: fc.jsonValue(),
      ui_type: fc.jsonValue(),
    });
    fc.assert(
      fc.property(fc.array(fc.oneof(paramArbitrary, fc.jsonValue())), (params) => {
        const definitions = parseDefinitions([...params, buildParam('Power', 'bool')]);
        for (const definition of definitions)
          paramSchema.parse({ ...presentParam(definition), value: null, updatedAt: null });
        expect(definitions.at(-1)?.name).toBe('Power');
      }),
    );
  });
});

describe('parseReport', () => {
  it.each([
    ['{"A":{"x":nan,"y":-inf,"z":"nan, inf"}}', { A: { x: null, y: null, z: 'nan, inf' } }],
    ['{"A":{"x":"a\\u0000b\\ud800\\ud83d\\ude00"}}', { A: { x: 'a\uFFFDb\uFFFD😀' } }],
    ['{"A":{"x":"\\\\u0000"}}', { A: { x: '\\u0000' } }],
    ['{"A":{"x":"a\nb\0"}}\0', { A: { x: 'a\nb\uFFFD' } }],
    ['{"A":5,"B":{"x":1}}', { B: { x: 1 } }],
  ])('reads %j', (payload, expectedValues) => {
    expect(parseReport(decodePayload(Buffer.from(payload)))).toEqual(expectedValues);
  });

  it('reads the echo of any write, whatever the names are', () => {
    const nameArbitrary = fc.oneof(
      fc.constantFrom('__proto__', 'constructor', 'A/B'),
      fc.string({ unit: 'grapheme' }),
    );
    fc.assert(
      fc.property(
        nameArbitrary,
        nameArbitrary,
        fc.json({ maxDepth: 4 }),
        (deviceName, param, json) => {
          const payload = serializeWrites([{ deviceName, param, value: JSON.parse(json) }]);
          const values = parseReport(decodePayload(Buffer.from(payload)));
          expect(Object.keys(values)).toEqual([deviceName]);
          expect(Object.entries(values[deviceName])).toEqual([[param, JSON.parse(json)]]);
        },
      ),
    );
  });
});

describe('parseAlert', () => {
  it.each([
    ['{"esp.alert.str":"Pipe 2" leak"}', 'Pipe 2" leak'],
    ['{"esp.alert.str":"Pipe 2\\" leak"}', 'Pipe 2" leak'],
    ['{"esp.alert.str":"Two\nlines \uFFFD"}', 'Two lines'],
    [
      '{"Light":{"Power":true,"Fade":2,"Mode":[]},"Local Control":{"POP":"secret"}}',
      { Light: { Power: true, Fade: 2, Mode: [] } },
    ],
  ])('reads %j as its text or device values', (payload, expectedContent) => {
    expect(parseAlert(payload, lightConfig)).toEqual(expectedContent);
  });
});

describe('parseTimeSeries', () => {
  it('resolves a series whose device and param names contain dots', () => {
    const devices = [{ name: 'Tank' }, { name: 'Tank.1', params: [buildParam('Temp.1', 'float')] }];
    const { config } = parseConfig(JSON.stringify({ devices }));
    expect(parseTimeSeries('{"name":"Tank.1.Temp.1","t":2,"v":1.5}', config)).toMatchObject([
      { device: { name: 'Tank.1' }, records: [{ timeMs: 2000, value: 1.5 }] },
    ]);
    expect(parseTimeSeries('{"name":"Tank.2","t":2,"v":1.5}', config)).toEqual([]);
  });
});

it('throws nothing but InvalidPayloadError for a damaged payload of any kind', () => {
  const fragmentArbitrary = fc.constantFrom(
    '{"Light":',
    '{"esp.alert.str":"',
    '{',
    '}',
    '[',
    '"',
    '\\',
    ',',
    '\0',
    'nan',
    '1',
    '\\u0000',
  );
  const payloadArbitrary = fc.oneof(
    fc.uint8Array(),
    fc.json(),
    fc.string({ unit: fragmentArbitrary }),
  );
  const parsers = [
    parseConfig,
    parseReport,
    (text) => parseAlert(text, lightConfig),
    (text) => parseMapping(text, 'node'),
    (text) => parseTimeSeries(text, lightConfig),
  ];
  fc.assert(
    fc.property(payloadArbitrary, fc.constantFrom(...parsers), (payload, parsePayload) => {
      try {
        expect(JSON.stringify(parsePayload(decodePayload(Buffer.from(payload))))).not.toMatch(
          /(?<!\\)\\u0000/,
        );
      } catch (error) {
        expect(error).toBeInstanceOf(InvalidPayloadError);
      }
    }),
    { numRuns: 1000 },
  );
});
