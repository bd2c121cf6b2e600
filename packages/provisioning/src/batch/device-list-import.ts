import type { ProvisioningTarget } from '../device-connector';
import { parseQrPayload } from '../qr-payload';
import { MAX_BATCH_ROW_COUNT, MAX_IMPORT_LENGTH } from './batch-limits';
import { isBlankLine, readCsvRecords, splitCsvLine } from './csv-records';
import {
  CSV_DELIMITERS,
  findTableHeader,
  listKnownColumns,
  parseColumns,
  parseTableRow,
  type RowProblem,
  type TableHeader,
} from './device-table';

/** A problem of the whole input; nothing is imported. */
export type ListProblem =
  'no_devices' | 'too_large' | 'too_many_rows' | 'unsupported_encoding' | 'duplicate_column';

export interface DeviceList {
  targets: ProvisioningTarget[];
  invalidRows: { lineNumber: number; problem: RowProblem }[];
  problem: ListProblem | null;
}

interface ParsedRow {
  lineNumber: number;
  result: ProvisioningTarget | RowProblem;
}

/** A spreadsheet quotes the payload and may add cells beside it. */
function parsePayloadLine(line: string): ProvisioningTarget | undefined {
  const cells = CSV_DELIMITERS.flatMap((delimiter) => splitCsvLine(line, delimiter));
  return [line, ...cells].map(parseQrPayload).find((target) => target !== null);
}

function* readPayloadRows(lines: string[]): Generator<ParsedRow> {
  let hasSeenPayload = false;
  for (const [index, line] of lines.entries()) {
    // Text above the first line that resembles a payload is a title.
    hasSeenPayload ||= /\{|NP:|data=/i.test(line);
    if (!hasSeenPayload || isBlankLine(line)) continue;
    yield { lineNumber: index + 1, result: parsePayloadLine(line) ?? 'invalid_qr_code' };
  }
}

function* readTableRows(lines: string[], header: TableHeader): Generator<ParsedRow> {
  const records = readCsvRecords(lines, header.lineIndex + 1, header.delimiter);
  for (const { lineNumber, cells } of records) {
    // Concatenated files repeat their header.
    if (cells !== null && parseColumns(cells).join() === header.columns.join()) continue;
    const unquotedPayload = parseQrPayload(lines[lineNumber - 1] ?? '');
    const result = cells === null ? 'malformed_row' : parseTableRow(cells, header);
    yield { lineNumber, result: unquotedPayload ?? result };
  }
}

function hasDuplicateColumn(header: TableHeader): boolean {
  const columns = listKnownColumns(header);
  return new Set(columns).size < columns.length;
}

function rejectList(problem: ListProblem): DeviceList {
  return { targets: [], invalidRows: [], problem };
}

/** Parses QR payloads, one per line, or a CSV table. Duplicates are left to the queue. */
export function parseDeviceList(text: string): DeviceList {
  if (text.length > MAX_IMPORT_LENGTH) return rejectList('too_large');
  // NUL comes from a workbook or from UTF-16 that was decoded as UTF-8.
  if (text.includes('\0')) return rejectList('unsupported_encoding');
  const lines = text.split(/\r\n?|\n/);
  const header = findTableHeader(lines);
  if (header !== undefined && hasDuplicateColumn(header)) return rejectList('duplicate_column');

  const list: DeviceList = { targets: [], invalidRows: [], problem: null };
  let rowCount = 0;
  const rows = header === undefined ? readPayloadRows(lines) : readTableRows(lines, header);
  for (const { lineNumber, result } of rows) {
    if (++rowCount > MAX_BATCH_ROW_COUNT) return rejectList('too_many_rows');
    if (typeof result === 'string') list.invalidRows.push({ lineNumber, problem: result });
    else if (JSON.stringify(result).includes('\uFFFD')) return rejectList('unsupported_encoding');
    else list.targets.push(result);
  }
  return rowCount === 0 ? rejectList('no_devices') : list;
}
