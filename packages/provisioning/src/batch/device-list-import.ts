import type { ProvisioningTarget } from '../device-connector';
import { parsePastedPayload, parseQrPayload } from '../qr-payload';
import { MAX_BATCH_ROW_COUNT, MAX_IMPORT_LENGTH } from './batch-limits';
import { isBlankLine, readCsvRecords, splitCsvLine } from './csv-records';
import {
  CSV_DELIMITERS,
  findTableHeader,
  isTotalRow,
  listKnownColumns,
  parseColumns,
  parseTableRow,
  resemblesPayload,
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

/** Splits `text` into the payloads that it holds side by side. Returns at least one. */
function splitPayloads(text: string): string[] {
  // An unclosed object is matched too, so that it is reported.
  return parseQrPayload(text) === null ? (text.match(/\{[^{}]*\}?/g) ?? [text]) : [text];
}

/** Parses on demand, so that the row limit also bounds the work on one long line. */
function* parsePayloads(texts: string[]): Generator<ProvisioningTarget | null> {
  for (const text of texts.filter(resemblesPayload)) {
    for (const payload of splitPayloads(text)) yield parsePastedPayload(payload);
  }
}

/** A spreadsheet quotes a payload, adds cells beside it, or splits it at its commas. */
function parsePayloadLine(line: string): Iterable<ProvisioningTarget | null> {
  const cellLists = CSV_DELIMITERS.map((delimiter) => splitCsvLine(line, delimiter));
  const joinedCells = cellLists.map((cells) => [cells.join(',')]);
  for (const texts of [[line], ...cellLists, ...joinedCells]) {
    const [firstTarget] = parsePayloads(texts);
    if (firstTarget) return parsePayloads(texts);
  }
  return [null];
}

/** Puts each indented payload on its first line. The other lines keep their numbers. */
function joinMultilinePayloads(lines: string[]): string[] {
  const text = lines.join('\n').replace(/\{[ \t]*\n[^{}]*\}/g, (payload) => {
    const payloadLines = payload.split('\n');
    return payloadLines.join(' ') + '\n'.repeat(payloadLines.length - 1);
  });
  return text.split('\n');
}

function* readPayloadRows(lines: string[]): Generator<ParsedRow> {
  let hasSeenPayload = false;
  for (const [index, line] of joinMultilinePayloads(lines).entries()) {
    // Text above the first line that resembles a payload is a title.
    hasSeenPayload ||= resemblesPayload(line);
    if (!hasSeenPayload || isBlankLine(line) || isTotalRow(line)) continue;
    for (const target of parsePayloadLine(line)) {
      yield { lineNumber: index + 1, result: target ?? 'invalid_qr_code' };
    }
  }
}

function* readTableRows(lines: string[], header: TableHeader): Generator<ParsedRow> {
  const records = readCsvRecords(lines, header.lineIndex + 1, header.delimiter);
  for (const { lineNumber, cells } of records) {
    // Concatenated files repeat their header.
    if (cells !== null && parseColumns(cells).join() === header.columns.join()) continue;
    const line = lines[lineNumber - 1] ?? '';
    if (isTotalRow(line)) continue;
    const result = cells === null ? 'malformed_row' : parseTableRow(cells, header);
    // A payload without CSV quotes spans several cells, so its line is parsed instead.
    const targets =
      typeof result === 'string' ? parsePayloadLine(line) : [parsePastedPayload(line)];
    for (const target of targets) yield { lineNumber, result: target ?? result };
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
