import type { PropsWithChildren } from 'react';
import { t } from '../../i18n';
import { Notice } from '../feedback/notice';
import type { FormSubmission } from '../inputs/use-zod-form';
import { ButtonRow } from '../layout/button-row';
import { Button } from '../primitives/button';
import { Dialog } from './dialog';

export interface FormDialogProps {
  title: string;
  form: FormSubmission;
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onClose: () => void;
}

/** The fields of `form` with Cancel and Save. A failed submission keeps the dialog open. */
export function FormDialog({
  title,
  form: { isSubmitting, submitError, submitForm },
  confirmLabel = t('common.save'),
  cancelLabel = t('common.cancel'),
  isDestructive,
  onClose,
  children,
}: PropsWithChildren<FormDialogProps>) {
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button variant="tonal" label={cancelLabel} disabled={isSubmitting} onPress={onClose} />
          <Button
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </ButtonRow>
      }
    >
      {children}
      <Notice tone="error" message={submitError} />
    </Dialog>
  );
}
