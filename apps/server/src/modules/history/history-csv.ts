import type { HistoryQuery } from '@sdc/contracts';
import Papa from 'papaparse';
import { computeMean } from './aggregates';
import type { Bucket, HistoryRepository, SeriesRange } from './history.repository';

/** A query's planning costs as much as reading a few thousand samples. */
const PAGE_SIZE = 5000;
/** Formatting a chunk blocks the event loop for about a millisecond. */
const CHUNK_ROW_COUNT = 1000;
/** Without the byte order mark, Excel reads the names in a legacy encoding. */
const HEADER_CELLS = '\uFEFFtimestamp,device,param,value';
const AGGREGATE_HEADER_CELLS = ',type,min,max,sample_count';
/** The default pattern of Papa Parse misses a formula that contains a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

export function formatTimeUs(timeUs: number): string {
  return new Date(Math.floor(timeUs / 1000)).toISOString();
}

function formatAggregateRow(hour: Bucket, nameCells: string): string {
  const { timeUs, minValue, maxValue, sampleCount } = hour;
  const valueCells = [computeMean(hour), 'hourly_mean', minValue, maxValue, sampleCount];
  return `${formatTimeUs(timeUs)},${nameCells},${valueCells.join()}\r\n`;
}

/** Reads one page per query, so that a slow download holds no database connection. */
export async function* generateCsv(
  repository: HistoryRepository,
  range: SeriesRange,
  { deviceName, param, includeAggregates }: HistoryQuery,
): AsyncGenerator<string, void> {
  const nameCells = Papa.unparse([[deviceName, param]], { escapeFormulae: FORMULA_PATTERN });
  const hasAggregates = includeAggregates === 'true';
  const sampleRowEnd = hasAggregates ? ',sample,,,1\r\n' : '\r\n';
  const hours = hasAggregates ? await repository.listIncompleteHours(range) : [];
  let hourIndex = 0;

  function takeAggregateRows(untilUs: number): string {
    let rows = '';
    for (let hour = hours[hourIndex]; hour && hour.timeUs <= untilUs; hour = hours[++hourIndex]) {
      rows += formatAggregateRow(hour, nameCells);
    }
    return rows;
  }

  yield `${HEADER_CELLS}${hasAggregates ? AGGREGATE_HEADER_CELLS : ''}\r\n`;
  let { startUs } = range;
  for (;;) {
    const samples = await repository.listSamples({ ...range, startUs }, PAGE_SIZE);
    const lastSample = samples.at(-1);
    if (lastSample === undefined) break;
    for (let index = 0; index < samples.length; index += CHUNK_ROW_COUNT) {
      yield samples
        .slice(index, index + CHUNK_ROW_COUNT)
        .map(
          ({ timeUs, value }) =>
            `${takeAggregateRows(timeUs)}${formatTimeUs(timeUs)},${nameCells},${value}${sampleRowEnd}`,
        )
        .join('');
    }
    startUs = lastSample.timeUs + 1;
  }
  yield takeAggregateRows(Infinity);
}
