import { MAX_IMPORT_LENGTH, parseDeviceList } from '@sdc/provisioning';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { t } from '../../i18n';
import { useServices } from '../../services';
import { getErrorMessage, useSnackbar } from '../../ui';
import { describeAdditions, describeInvalidRows, describeListProblem } from './import-report';
import type { AddTarget } from './use-batch-queue';

/** A UTF-16 file takes two bytes per character. */
const MAX_FILE_BYTE_COUNT = 2 * MAX_IMPORT_LENGTH;

interface ImportReport {
  additions?: string;
  problem?: { title?: string; message: string };
}

/** Queues the valid rows of a list. Calls `onComplete` only if there is nothing to correct. */
export function useListImport(addTarget: AddTarget, onComplete: () => void) {
  const { fileService } = useServices();
  const showSnackbar = useSnackbar();
  const [report, setReport] = useState<ImportReport>({});
  const reportProblem = (message: string) => setReport({ problem: { message } });

  function importText(text: string) {
    const { targets, invalidRows, problem } = parseDeviceList(text);
    const results = targets.map((target) => addTarget(target));
    const additions = describeAdditions(results);
    if (problem !== null) {
      reportProblem(describeListProblem(problem));
    } else if (invalidRows.length > 0) {
      const title = t('batch.list.skippedRows');
      setReport({ additions, problem: { title, message: describeInvalidRows(invalidRows) } });
    } else if (results.includes('limit_reached')) {
      reportProblem(additions);
    } else {
      showSnackbar(additions);
      onComplete();
    }
  }

  const fileMutation = useMutation({
    mutationFn: () => fileService.pickTextFile({ maxByteCount: MAX_FILE_BYTE_COUNT }),
    onSuccess: (result) => {
      if (result.status === 'picked') importText(result.file.text);
      if (result.status === 'tooLarge') reportProblem(describeListProblem('too_large'));
    },
    onError: (error) => reportProblem(getErrorMessage(error)),
  });

  return { report, importText, importFile: () => fileMutation.mutate() };
}
