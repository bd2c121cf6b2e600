import type { ProvisioningTarget, TransportType } from '../device-connector';
import { parsePastedPayload } from '../qr-payload';
import { splitCsvLine } from './csv-records';

export const CSV_DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;

type Column = 'qrCode' | 'name' | 'pop' | 'transport' | 'username' | 'random';

/** A table needs one of these to name its devices. */
const IDENTIFYING_COLUMNS: Column[] = ['qrCode', 'name', 'random'];

/** `qrcode` is the column of Espressif's `values.csv` and `node_certs.csv`; older ones have `random`. */
const COLUMN_BY_KEYWORD = new Map<string, Column>([
  ['qrcode', 'qrCode'],
  ['qr', 'qrCode'],
  ['qrpayload', 'qrCode'],
  ['name', 'name'],
  ['devicename', 'name'],
  ['pop', 'pop'],
  ['proofofpossession', 'pop'],
  ['code', 'pop'],
  ['transport', 'transport'],
  ['username', 'username'],
  ['random', 'random'],
]);

const TRANSPORT_BY_KEYWORD = new Map<string, TransportType>([
  ['', 'ble'],
  ['ble', 'ble'],
  ['bluetooth', 'ble'],
  ['softap', 'softap'],
  ['hotspot', 'softap'],
]);

/** What a spreadsheet saves for a PoP that it took for a number. Digits or leading zeros are lost. */
const FORMATTED_NUMBER_PATTERNS = [
  // The hexadecimal `12345e67` becomes `1.23E+71`.
  /^\d(?:[.,]\d+)?e\+\d+$/i,
  /^[1-9]\d{0,2}(?:[.,\s'’]\d{3})+(?:[.,]0+)?$/,
  /^[1-9]\d*[.,]0+$/,
];

/** The labels that spreadsheets give a sum, in their most common languages. */
const TOTAL_LABEL_PATTERN =
  /^[\s,;|"]*(?:(?:grand |sub-?)?total(?:e|s)?|totaal|sum(?:me|a)?|count|gesamt(?:ergebnis)?|ergebnis|合计|合計)(?=$|[\s,;|":])/i;
/** The firmware uses the first 4 bytes of `random` as its PoP and the last 3 in its name. */
const RANDOM_PATTERN = /^([\da-f]{8})(?:[\da-f]{2})+([\da-f]{6})$/;

export type RowProblem =
  | 'invalid_random'
  | 'invalid_qr_code'
  | 'missing_name'
  | 'converted_pop'
  | 'unknown_transport'
  | 'malformed_row';

export interface TableHeader {
  lineIndex: number;
  delimiter: string;
  /** Undefined for a column that is ignored. */
  columns: (Column | undefined)[];
}

/** East Asian input methods type digits and Latin letters in their full-width forms. */
function convertFullWidthToAscii(text: string): string {
  return text.replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'));
}

function normalizeKeyword(text: string): string {
  return convertFullWidthToAscii(text)
    .toLowerCase()
    .replace(/[\s_"-]/g, '');
}

export function parseColumns(cells: string[]): TableHeader['columns'] {
  return cells.map((cell) => COLUMN_BY_KEYWORD.get(normalizeKeyword(cell)));
}

export function listKnownColumns({ columns }: Pick<TableHeader, 'columns'>): Column[] {
  return columns.filter((column) => column !== undefined);
}

/** The header also determines the delimiter; a statistical guess fails on title rows and JSON. */
export function findTableHeader(lines: string[]): TableHeader | undefined {
  return lines
    .slice(0, MAX_HEADER_LINE_NUMBER)
    .flatMap((line, lineIndex) =>
      CSV_DELIMITERS.map((delimiter) => {
        const columns = parseColumns(splitCsvLine(line, delimiter));
        return { lineIndex, delimiter, columns };
      }),
    )
    .filter(({ columns }) => IDENTIFYING_COLUMNS.some((column) => columns.includes(column)))
    .sort((left, right) => listKnownColumns(right).length - listKnownColumns(left).length)[0];
}

export function isTotalRow(line: string): boolean {
  return TOTAL_LABEL_PATTERN.test(line) && !resemblesPayload(line);
}

export function resemblesPayload(line: string): boolean {
  return /\{|NP:|data=/i.test(line);
}

function parseRandomCell(cell: string): ProvisioningTarget | RowProblem {
  const [, pop, nameSuffix] = RANDOM_PATTERN.exec(cell.toLowerCase()) ?? [];
  if (pop === undefined || nameSuffix === undefined) return 'invalid_random';
  return { name: `PROV_${nameSuffix}`, transport: 'ble', pop };
}

export function parseTableRow(
  cells: string[],
  { columns }: TableHeader,
): ProvisioningTarget | RowProblem {
  const getCell = (column: Column) => cells[columns.indexOf(column)] ?? '';

  if (!columns.includes('qrCode') && !columns.includes('name')) {
    return parseRandomCell(getCell('random'));
  }
  if (getCell('qrCode') !== '' || !columns.includes('name')) {
    return parsePastedPayload(getCell('qrCode')) ?? 'invalid_qr_code';
  }
  // An unquoted delimiter has shifted the cells, so the PoP could be cut short.
  if (cells.slice(columns.length).some((cell) => cell !== '')) return 'malformed_row';
  // Two stray quotes have joined several rows into one cell.
  if (`${getCell('name')}${getCell('pop')}`.includes('\n')) return 'malformed_row';
  if (getCell('name') === '') return 'missing_name';
  const pop = convertFullWidthToAscii(getCell('pop'));
  if (FORMATTED_NUMBER_PATTERNS.some((pattern) => pattern.test(pop))) return 'converted_pop';
  const transport = TRANSPORT_BY_KEYWORD.get(normalizeKeyword(getCell('transport')));
  if (transport === undefined) return 'unknown_transport';
  return {
    name: getCell('name'),
    transport,
    pop: pop || null,
    username: getCell('username') || undefined,
  };
}
