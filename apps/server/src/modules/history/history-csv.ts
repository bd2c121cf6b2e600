import type { HistoryQuery } from '@sdc/contracts';
import Papa from 'papaparse';
import type { HistoryRepository, SeriesRange } from './history.repository';

const PAGE_SIZE = 5000;
/** Without the byte order mark, Excel reads the names in a legacy encoding. */
const HEADER_ROW = '\uFEFFtimestamp,device,param,value\r\n';
/** The default pattern of Papa Parse misses a formula that contains a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

export function formatTimeUs(timeUs: number): string {
  return new Date(Math.floor(timeUs / 1000)).toISOString();
}

/** Reads one page per query, so that a slow download holds no database connection. */
export async function* generateCsv(
  repository: HistoryRepository,
  range: SeriesRange,
  { deviceName, param }: HistoryQuery,
): AsyncGenerator<string> {
  const nameCells = Papa.unparse([[deviceName, param]], { escapeFormulae: FORMULA_PATTERN });
  yield HEADER_ROW;
  let { startUs } = range;
  for (;;) {
    const samples = await repository.listSamples({ ...range, startUs }, PAGE_SIZE);
    const lastSample = samples.at(-1);
    if (lastSample === undefined) return;
    yield samples
      .map(({ timeUs, value }) => `${formatTimeUs(timeUs)},${nameCells},${value}\r\n`)
      .join('');
    startUs = lastSample.timeUs + 1;
  }
}
