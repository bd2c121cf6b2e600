import Papa from 'papaparse';
import type { BatchRowSnapshot } from './batch-row';

const HEADER = [
  'name',
  'node_id',
  'firmware_version',
  'result',
  'error',
  'duration_seconds',
  'device_name',
];
/** A formula, or text that a spreadsheet converts to a number or date: `1.10`, `007`, `12E4`. */
const CONVERTIBLE_TEXT_PATTERN = /^\s*[=+\-@]|^[\t\r]|^[\d.,:/\s-]+(e[+-]?\d+)?%?$/i;

/** A leading apostrophe keeps a cell as text. */
export function formatCsv(rows: unknown[][]): string {
  // Quotes keep a cell whole in a spreadsheet that also splits on semicolons or tabs.
  const options = { quotes: true, escapeFormulae: CONVERTIBLE_TEXT_PATTERN };
  return `${Papa.unparse(rows, options)}\r\n`;
}

/** Rows hold no PoP or password. */
export function formatBatchResults(rows: BatchRowSnapshot[]): string {
  const data = rows.map((row) => [
    row.nodeName ?? row.deviceName,
    row.nodeId,
    row.fwVersion,
    row.status === 'awaitingGesture' ? 'queued' : row.status,
    row.errorCode,
    row.durationMs === null ? null : Math.round(row.durationMs / 1000),
    row.deviceName,
  ]);
  return formatCsv([HEADER, ...data]);
}
