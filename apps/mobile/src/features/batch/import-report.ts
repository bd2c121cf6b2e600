import {
  MAX_BATCH_ROW_COUNT,
  type AddTargetResult,
  type DeviceList,
  type ListProblem,
} from '@sdc/provisioning';
import { t } from '../../i18n';

export const ROW_LIMIT = { maxRowCount: MAX_BATCH_ROW_COUNT };

export function describeAdditions(results: AddTargetResult[]): string {
  const countResults = (expectedResult: AddTargetResult) =>
    results.filter((result) => result === expectedResult).length;
  const correctedCount = countResults('corrected');
  const duplicateCount = countResults('duplicate');
  const overflowCount = countResults('limit_reached');

  const sentences: string[] = [t('batch.queuedCount', { count: countResults('added') })];
  if (correctedCount > 0) sentences.push(t('batch.correctedCount', { count: correctedCount }));
  if (duplicateCount > 0) sentences.push(t('batch.duplicateCount', { count: duplicateCount }));
  if (overflowCount > 0) {
    sentences.push(
      t('batch.overflowCount', { count: overflowCount }),
      t('batch.limitReached', ROW_LIMIT),
    );
  }
  return sentences.join(' ');
}

/** One line per kind of problem, with the line numbers that have it. */
export function describeInvalidRows(invalidRows: DeviceList['invalidRows']): string {
  return [...new Set(invalidRows.map(({ problem }) => problem))]
    .map((problem) => {
      const rows = invalidRows.filter((row) => row.problem === problem);
      return t('batch.list.invalidLines', {
        count: rows.length,
        lineNumbers: rows.map(({ lineNumber }) => lineNumber).join(', '),
        problem: t(`batch.list.rowProblems.${problem}`),
      });
    })
    .join('\n');
}

export function describeListProblem(problem: ListProblem): string {
  return t(`batch.list.problems.${problem}`, ROW_LIMIT);
}
