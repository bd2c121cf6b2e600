import {
  isPopError,
  type BatchQueue,
  type ProvisioningErrorCode,
  type TransportType,
} from '@sdc/provisioning';
import { useState } from 'react';
import { t } from '../../i18n';
import { Button, ButtonRow, Dialog, Notice, TextField } from '../../ui';
import { describeErrorCode, parsePopInput, PermissionGate, POP_FIELD_PROPS } from '../provisioning';

export interface RowFailure {
  deviceName: string;
  transport: TransportType;
  errorCode: ProvisioningErrorCode;
}

interface FailureDialogProps {
  queue: BatchQueue;
  failure: RowFailure;
  onClose: () => void;
}

export function FailureDialog({ queue, failure, onClose }: FailureDialogProps) {
  const { deviceName, transport, errorCode } = failure;
  const [editedPop, setEditedPop] = useState<string | null>(null);

  function retryRow() {
    queue.retryRow(deviceName, editedPop === null ? undefined : parsePopInput(editedPop));
    onClose();
  }

  function removeRow() {
    queue.removeRow(deviceName);
    onClose();
  }

  return (
    <Dialog
      title={deviceName}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button variant="tonal" label={t('batch.row.remove')} onPress={removeRow} />
          <Button label={t('common.retry')} onPress={retryRow} />
        </ButtonRow>
      }
    >
      <Notice tone="error" {...describeErrorCode(errorCode)} />
      <PermissionGate capability={transport} variant="notice" />
      {isPopError(errorCode) && (
        <TextField
          {...POP_FIELD_PROPS}
          hint={errorCode === 'handshake_failed' ? t('batch.row.popHint') : undefined}
          value={editedPop ?? queue.getPop(deviceName) ?? ''}
          onChangeText={setEditedPop}
          onSubmitEditing={retryRow}
        />
      )}
    </Dialog>
  );
}
