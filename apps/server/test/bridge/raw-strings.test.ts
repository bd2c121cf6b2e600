import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/bridge/payloads/config-payload';
import { InvalidPayloadError } from '../../src/bridge/payloads/firmware-json';
import { parseNodeReport } from '../../src/bridge/payloads/params-payload';
import { requireIntactString } from '../../src/modules/state/writes/write-target';
import { useNodeFixture } from '../nodes/node-fixture';
import { LIGHT_CONFIG } from '../support/node-configs';

const ARDUINO_CONFIG = { ...LIGHT_CONFIG, info: { project_name: 'arduino-lib-builder' } };
const { config: arduinoConfig } = parseConfig(JSON.stringify(ARDUINO_CONFIG));
const { config: otherConfig } = parseConfig(JSON.stringify(LIGHT_CONFIG));

const FRAGMENTS = [...'"\\{}[],: \n\tanué💡', '\\u0000', 'nan', '"}}', '","', '"Power":', '"a":'];
const textArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 12 });

describe('a report with unescaped strings', () => {
  it('gives the strings that an Arduino sketch holds', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, textArbitrary, (Name, Mode, TZ) => {
        const Schedules = [{ name: Name.replaceAll('u', '') }];
        const light = `{"Power":true,"Name":"${Name}","Fade":nan,"Mode":"${Mode}"}`;
        const text = `{"Light":${light},"Schedule":${JSON.stringify({ Schedules })},"Time":{"TZ":"${TZ}"}}`;
        expect(parseNodeReport(text, arduinoConfig)).toEqual({
          Light: { Power: true, Name, Fade: null, Mode },
          Schedule: { Schedules },
          Time: { TZ },
        });
      }),
      { numRuns: 1000 },
    );
  });

  it.each(['say "hi"', 'C:\\data\\', '{"a":"b","Power":false}'])(
    'keeps %s and the other values on any firmware',
    (Name) => {
      const text = `{"Light":{"Name":"${Name}","Power":true}}`;
      expect(parseNodeReport(text, otherConfig)).toEqual({ Light: { Name, Power: true } });
    },
  );

  it('reads an escape sequence as text only on Arduino', () => {
    const text = String.raw`{"Light":{"Name":"C:\new"}}`;
    expect(parseNodeReport(text, arduinoConfig).Light.Name).toBe('C:\\new');
    expect(parseNodeReport(text, otherConfig).Light.Name).toBe('C:\new');
  });

  it.each([
    ['is truncated', '{"Light":{"Name":"say "hi'],
    ['has an undeclared device', '{"Fan":{"Name":"say "hi""}}'],
    ['has too many readings', `{"Light":{"Name":"${'","Mode":"","Blink":"'.repeat(5000)}`],
  ])('is dropped if it %s', (_title, text) => {
    expect(() => parseNodeReport(text, arduinoConfig)).toThrow(InvalidPayloadError);
  });
});

describe('a string for an Arduino node', () => {
  const fixture = useNodeFixture();
  const schedule = { operation: 'add', id: 'a', name: 'A', triggers: [{ m: 1, d: 1 }] };

  it('is refused exactly if JSON would escape it', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii', maxLength: 4 }), (text) => {
        const checkText = () => requireIntactString({ config: arduinoConfig }, {}, text);
        if (JSON.stringify(text) === `"${text}"`) expect(checkText).not.toThrow();
        else expect(checkText).toThrow("can't receive");
      }),
    );
  });

  it.each([
    ['a quotation mark (")', 'Light', 'Name', 'a"b'],
    ['a backslash (\\)', 'Light', 'Name', 'a\\b'],
    ['the control character U+001B', 'Light', 'Name', '\u001B'],
    ['a line break', 'Schedule', 'Schedules', [{ ...schedule, action: { Light: { Name: '\n' } } }]],
    [
      'a quotation mark (")',
      'Schedule',
      'Schedules',
      [{ ...schedule, name: '2"', action: { Light: { Power: true } } }],
    ],
  ])('with %s is refused in %s', async (characterName, deviceName, paramName, value) => {
    const arduino = await fixture.addNode({ config: ARDUINO_CONFIG });
    await expect(arduino.ownerApi.writeValue(paramName, value, deviceName)).rejects.toMatchObject({
      status: 400,
      userMessage: expect.stringContaining(`This device can't receive ${characterName}`),
    });
    const { ownerApi } = await fixture.addNode();
    expect((await ownerApi.writeValue(paramName, value, deviceName)).status).toBe('pending');
  });

  it('stays on the server if it is a display name that cannot arrive intact', async () => {
    const { node, ownerApi } = await fixture.addNode({ config: ARDUINO_CONFIG });
    const devices = [{ name: 'Light', displayName: '12" lamp' }];
    expect(await ownerApi.updateNode({ devices })).toMatchObject({ devices });
    await node.client.exchangePing();
    expect(node.receivedWrites).toEqual([]);
  });
});
