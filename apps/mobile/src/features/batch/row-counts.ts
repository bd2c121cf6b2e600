import type { BatchRowSnapshot } from '@sdc/provisioning';

export function countRows(rows: BatchRowSnapshot[]) {
  const addedCount = rows.filter(({ status }) => status === 'online' || status === 'added').length;
  const failedCount = rows.filter(({ status }) => status === 'failed').length;
  return {
    rowCount: rows.length,
    addedCount,
    failedCount,
    unfinishedCount: rows.length - addedCount - failedCount,
  };
}
