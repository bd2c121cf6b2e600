import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { MAX_BATCH_ROW_COUNT, MAX_IMPORT_LENGTH } from '../src/batch/batch-limits';
import { parseDeviceList } from '../src/batch/device-list-import';
import { formatNodeName } from '../src/batch/name-pattern';
import { formatBatchResults } from '../src/batch/result-export';

const TARGETS = [
  { name: 'PROV_a1', pop: '00123456', transport: 'ble' },
  { name: 'PROV_b2', pop: 'beef0001', transport: 'softap' },
];
const [FIRST_PAYLOAD, SECOND_PAYLOAD] = TARGETS.map((target) => JSON.stringify(target));
const CLEAN_CSV = 'name,pop,transport\nPROV_a1,00123456,ble\nPROV_b2,beef0001,softap\n';
const CERTIFICATE = '-----BEGIN CERTIFICATE-----\nAAAA\n-----END CERTIFICATE-----\n';
const PAYLOAD_LINES = `${FIRST_PAYLOAD}\n${SECOND_PAYLOAD}`;

function splitIntoCells(text, delimiter) {
  const rows = text.split('\n').map((line) => line.split(','));
  return Papa.unparse(rows, { delimiter });
}

describe('parseDeviceList', () => {
  it('derives name and PoP from the random column of an older values.csv', () => {
    const buildRow = (random) => [1, 'node', 'host', 'node.crt', 'node.key', random];
    const text = Papa.unparse([
      ['id', 'node_id', 'mqtt_host', 'client_cert', 'client_key', 'random'],
      buildRow(`00A1B2C3${'5'.repeat(114)}D4E5F6`),
      buildRow('1.23E+127'),
    ]);
    expect(parseDeviceList(text)).toMatchObject({
      targets: [{ name: 'PROV_d4e5f6', pop: '00a1b2c3', transport: 'ble' }],
      invalidRows: [{ lineNumber: 3, problem: 'invalid_random' }],
    });
  });

  it('reports a payload that is cut off at any index, also beside a complete one', () => {
    const payload = "{'name':'PROV_c3','transport':'ble','pop':'abcd1234'}";
    for (let length = 1; length < payload.length; length++) {
      expect(parseDeviceList(FIRST_PAYLOAD + payload.slice(0, length))).toMatchObject({
        targets: [TARGETS[0]],
        invalidRows: [{ lineNumber: 1, problem: 'invalid_qr_code' }],
      });
    }
  });

  it.each([`{a:${'"a '.repeat(320)}}`, `{a:${'['.repeat(990)}}`])(
    'finishes a list of malformed payloads at the size limit (%#)',
    (line) => {
      expect(parseDeviceList(`${line}\n`.repeat(2000)).problem).toBe('too_many_rows');
    },
  );

  it.each([`'ab'cd'`, `'ab' + 'cd'`, 'ab cd', `'abcd`])('guesses no PoP from %s', (pop) => {
    expect(parseDeviceList(`{'name':'PROV_1','transport':'ble','pop':${pop}}`)).toMatchObject({
      targets: [],
      invalidRows: [{ lineNumber: 1, problem: 'invalid_qr_code' }],
    });
  });

  it('ends an unclosed quote before a very long line', () => {
    const list = parseDeviceList(`name,pop\n"PROV_1\nPROV_2,b\n${'x'.repeat(20_000)}",c`);
    expect(list.invalidRows[0]).toEqual({ lineNumber: 2, problem: 'malformed_row' });
    expect(list.targets[0]).toMatchObject({ name: 'PROV_2', pop: 'b' });
  });

  it('imports a device whose name only starts like a total', () => {
    expect(parseDeviceList('name,pop\nTOTAL_1a,x\nSummer,y').targets).toHaveLength(2);
  });

  it.each([
    ['a clean CSV', CLEAN_CSV],
    ['semicolons and CRLF', CLEAN_CSV.replaceAll(',', ';').replaceAll('\n', '\r\n')],
    ['tabs and CR', CLEAN_CSV.replaceAll(',', '\t').replaceAll('\n', '\r')],
    ['a BOM before a quoted header', `\uFEFF${Papa.unparse(TARGETS, { quotes: true })}`],
    ['spaces around cells', CLEAN_CSV.replaceAll(',', ' , ')],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,,\n\n')],
    ['title rows', `sep=,\nQR code\nBoards; week 12,,\n${CLEAN_CSV}`],
    ['a Total row', `${CLEAN_CSV}Total,2,\n`],
    ['a quoted Grand Total row', `${CLEAN_CSV}"Grand Total:",,\n`],
    ['a total below payloads', `${PAYLOAD_LINES}\nTotal: 2 boards`],
    ['no-break spaces around cells', CLEAN_CSV.replaceAll(',', '\u00A0,\u00A0')],
    ['no-break spaces in payloads', PAYLOAD_LINES.replace(/[,:]/g, '$&\u00A0')],
    ['single-quoted payloads', PAYLOAD_LINES.replaceAll('"', "'")],
    ['single-quoted payloads in a column', `qrcode\n${PAYLOAD_LINES.replaceAll('"', "'")}`],
    ['typographic quotes', PAYLOAD_LINES.replace(/"(\w+)"/g, '“$1”')],
    ['payloads on one line', FIRST_PAYLOAD + SECOND_PAYLOAD],
    ['a JSON array', JSON.stringify(TARGETS)],
    ['an indented JSON array', JSON.stringify(TARGETS, null, 2)],
    ['payloads split at tabs', PAYLOAD_LINES.replaceAll(',', '\t')],
    ['payloads split into quoted cells', splitIntoCells(PAYLOAD_LINES, ',')],
    [
      'split payloads whose keys lost their quotes',
      splitIntoCells(PAYLOAD_LINES.replace(/,"(\w+)"/g, ',$1'), ';'),
    ],
    ['a pasted code block', ['```csv', CLEAN_CSV, '```'].join('\n')],
    ['a repeated header', CLEAN_CSV.replace('ble\n', 'ble\nname,pop,transport\n')],
    [
      'other spellings and column order',
      'Transport,Note,PoP,Device Name\nBluetooth,x,00123456,PROV_a1\nSoft AP,,beef0001,PROV_b2',
    ],
    ['payload lines', `Boards\n${FIRST_PAYLOAD}\n\n NP:PROV_b2|beef0001|s `],
    ['unquoted payloads under a header', `qrcode\n${FIRST_PAYLOAD}\n${SECOND_PAYLOAD}`],
    [
      'payloads saved by a spreadsheet',
      Papa.unparse([
        [1, FIRST_PAYLOAD],
        [2, SECOND_PAYLOAD],
      ]),
    ],
    [
      "the manufacturing tool's values.csv",
      'id,node_id,mqtt_host,mqtt_cred_host,client_cert,client_key,random,qrcode\n' +
        Papa.unparse(
          [FIRST_PAYLOAD, SECOND_PAYLOAD].map((qr) => [1, 'n', 'h', '', 'c', 'k', 'r', qr]),
        ),
    ],
  ])('reads %s', (_title, text) => {
    expect(parseDeviceList(text)).toEqual({ targets: TARGETS, invalidRows: [], problem: null });
  });

  it('defaults to Bluetooth and no code', () => {
    expect(parseDeviceList('name\nPROV_a1').targets).toEqual([
      { name: 'PROV_a1', pop: null, transport: 'ble' },
    ]);
  });

  it('counts the lines of certificates in node_certs.csv when it names a bad row', () => {
    const data = [FIRST_PAYLOAD, '{}', SECOND_PAYLOAD].map((qr) => ['n', CERTIFICATE, qr]);
    const text = Papa.unparse({ fields: ['node_id', 'certs', 'qrcode'], data });
    expect(parseDeviceList(text)).toMatchObject({
      targets: TARGETS,
      invalidRows: [{ lineNumber: 6, problem: 'invalid_qr_code' }],
    });
  });

  it.each([
    [',1234,ble', 'missing_name'],
    ['PROV_x,1.23E+71,ble', 'converted_pop'],
    ['PROV_x,"1,2E+07",ble', 'converted_pop'],
    ['PROV_x,1E+07,ble', 'converted_pop'],
    ['PROV_x,"1,234,567",ble', 'converted_pop'],
    ['PROV_x,"12.345.678,00",ble', 'converted_pop'],
    ['PROV_x,12\u00A0345\u00A0678,ble', 'converted_pop'],
    ['PROV_x,1234567.0,ble', 'converted_pop'],
    ['PROV_x,1234,zigbee', 'unknown_transport'],
    ['"PROV_x,1,ble\nPROV_y",2,ble', 'malformed_row'],
    ['PROV_x,12,34,ble', 'malformed_row'],
    ['"PROV_x,1234,ble', 'malformed_row'],
  ])('names the bad row %s and reads the others', (row, problem) => {
    expect(parseDeviceList(CLEAN_CSV.replace('ble\n', `ble\n${row}\n`))).toMatchObject({
      targets: TARGETS,
      invalidRows: [{ lineNumber: 3, problem }],
    });
  });

  it.each([
    ['００１２ａｂ３４', '0012ab34'],
    ['12345e67', '12345e67'],
    ['1234 5678', '1234 5678'],
    ['1.2.3', '1.2.3'],
    ['m²', 'm²'],
  ])('reads the PoP %s as %s', (cell, pop) => {
    const { targets } = parseDeviceList(`name,pop,transport\nPROV_x,${cell},ｂｌｅ`);
    expect(targets).toEqual([{ name: 'PROV_x', pop, transport: 'ble' }]);
  });

  it('names bad payload lines, also the first', () => {
    const { targets, invalidRows } = parseDeviceList(`{"name":\n${FIRST_PAYLOAD}\nhello`);
    expect(targets).toEqual([TARGETS[0]]);
    expect(invalidRows.map(({ lineNumber }) => lineNumber)).toEqual([1, 3]);
  });

  it.each([
    ['no_devices', ' \n'],
    ['no_devices', 'price,count\n1,2'],
    ['duplicate_column', 'name,pop,PoP\nPROV_x,1,2'],
    ['too_many_rows', 'NP:PROV_x||b\n'.repeat(MAX_BATCH_ROW_COUNT + 1)],
    ['too_large', 'x'.repeat(MAX_IMPORT_LENGTH + 1)],
    ['unsupported_encoding', Buffer.from(CLEAN_CSV, 'utf16le').toString()],
    ['unsupported_encoding', Buffer.from('name\nKüche', 'latin1').toString()],
  ])('refuses a list with %s (%#)', (problem, text) => {
    expect(parseDeviceList(text)).toEqual({ targets: [], invalidRows: [], problem });
  });

  it('accepts a list at the row limit', () => {
    const text = 'NP:PROV_x||b\n'.repeat(MAX_BATCH_ROW_COUNT);
    expect(parseDeviceList(text).targets).toHaveLength(MAX_BATCH_ROW_COUNT);
  });

  it('reads back any code with any delimiter', () => {
    const target = fc.record({
      name: fc.string().map((text) => `PROV_${text}0`),
      pop: fc.string().map((text) => `0${text}0`),
      transport: fc.constantFrom('ble', 'softap'),
    });
    const delimiters = fc.constantFrom(',', ';', '\t');
    fc.assert(
      fc.property(fc.array(target, { minLength: 1 }), delimiters, (targets, delimiter) => {
        expect(parseDeviceList(Papa.unparse(targets, { delimiter })).targets).toEqual(targets);
      }),
    );
  });
});

describe('formatNodeName', () => {
  it.each([
    ['Lamp', 'Lamp 7'],
    ['Lamp {n}', 'Lamp 7'],
    ['  Rack  { NNN } ', 'Rack 007'],
    ['{Name} ({n})', '$&_{n} (7)'],
    ['x'.repeat(70), `${'x'.repeat(62)} 7`],
  ])('formats %j', (pattern, expectedName) => {
    expect(formatNodeName(pattern, { sequenceNumber: 7, deviceName: '$&_{n}' })).toBe(expectedName);
  });
});

describe('formatBatchResults', () => {
  const ROW = {
    deviceName: 'PROV_a1',
    nodeName: null,
    nodeId: null,
    fwVersion: null,
    status: 'failed',
    errorCode: 'device_not_found',
    durationMs: 6_400,
  };
  const exportRow = (overrides) =>
    Papa.parse(formatBatchResults([{ ...ROW, ...overrides }]), { header: true }).data[0];

  it('writes one row per device', () => {
    expect(exportRow({})).toEqual({
      name: 'PROV_a1',
      node_id: '',
      firmware_version: '',
      result: 'failed',
      error: 'device_not_found',
      duration_seconds: '6',
      device_name: 'PROV_a1',
    });
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1\n+1', '1.10', '1.2.3', '007', '12E4', '3/4'])(
    'keeps %j as text',
    (text) => expect(exportRow({ fwVersion: text }).firmware_version).toBe(`'${text}`),
  );

  it('keeps delimiters, quotes and line breaks inside one cell', () => {
    expect(exportRow({ nodeName: 'Küche; "A",\nB' }).name).toBe('Küche; "A",\nB');
  });
});
