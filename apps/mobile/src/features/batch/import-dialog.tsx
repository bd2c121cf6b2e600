import { useState } from 'react';
import { t } from '../../i18n';
import { Button, ButtonRow, Dialog, Notice, TextField } from '../../ui';
import { ROW_LIMIT } from './import-report';
import type { AddTarget } from './use-batch-queue';
import { useListImport } from './use-list-import';

interface ImportDialogProps {
  addTarget: AddTarget;
  onClose: () => void;
}

export function ImportDialog({ addTarget, onClose }: ImportDialogProps) {
  const [text, setText] = useState('');
  const { report, importText, importFile } = useListImport(addTarget, onClose);

  return (
    <Dialog
      title={t('batch.list.title')}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button variant="tonal" label={t('batch.list.chooseFile')} onPress={importFile} />
          <Button label={t('batch.list.add')} onPress={() => importText(text)} />
        </ButtonRow>
      }
    >
      <Notice message={report.additions ?? null} />
      {report.problem && <Notice tone="error" {...report.problem} />}
      <TextField
        type="verbatim"
        autoComplete="off"
        multiline
        numberOfLines={6}
        label={t('batch.list.label')}
        hint={t('batch.list.hint', ROW_LIMIT)}
        value={text}
        onChangeText={setText}
      />
    </Dialog>
  );
}
