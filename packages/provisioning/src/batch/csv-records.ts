import Papa from 'papaparse';

/** A PEM certificate, the only multi-line cell of a manufacturing file, has about 20 lines. */
const MAX_RECORD_LINE_COUNT = 64;
/** Bounds the work per line in a file with unclosed quotes. A single line may be longer. */
const MAX_MULTILINE_RECORD_LENGTH = 16_000;

interface CsvRecord {
  /** The line on which the record starts. */
  lineNumber: number;
  /** Null if the record's quotes are malformed. */
  cells: string[] | null;
}

function parseRecord(text: string, delimiter: string) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: 1 });
  return errors.length === 0 ? (data[0] ?? []) : null;
}

export function splitCsvLine(line: string, delimiter: string): string[] {
  return parseRecord(line, delimiter) ?? [];
}

/** Returns the lines that a record at `startIndex` can span. */
function joinRecordLines(lines: string[], startIndex: number): string {
  let length = 0;
  return lines
    .slice(startIndex, startIndex + MAX_RECORD_LINE_COUNT)
    .filter((line, index) => (length += line.length) <= MAX_MULTILINE_RECORD_LENGTH || index === 0)
    .join('\n');
}

/**
 * Yields the non-empty records from `lines[startIndex]` on. Each is parsed separately, so that an
 * unclosed quote invalidates its own line instead of consuming the rows after it.
 */
export function* readCsvRecords(
  lines: string[],
  startIndex: number,
  delimiter: string,
): Generator<CsvRecord> {
  let nextIndex = startIndex;
  for (const [index, line] of lines.entries()) {
    if (index < nextIndex || isBlankLine(line)) continue;
    const cells = parseRecord(joinRecordLines(lines, index), delimiter);
    nextIndex = index + (cells ?? []).join('').split('\n').length;
    yield { lineNumber: index + 1, cells: cells?.map((cell) => cell.trim()) ?? null };
  }
}

/** A spreadsheet's empty row, the bracket of a JSON array, or a pasted code fence. */
export function isBlankLine(line: string): boolean {
  return /^[\s,;|"[\]]*$|^```/.test(line);
}
