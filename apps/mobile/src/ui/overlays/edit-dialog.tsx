import type { PropsWithChildren } from 'react';
import { t } from '../../i18n';
import { Notice } from '../feedback/notice';
import type { FormSubmission } from '../inputs/use-zod-form';
import { ButtonRow } from '../layout/button-row';
import { Button } from '../primitives/button';
import { Dialog } from './dialog';

interface EditDialogProps {
  title: string;
  form: FormSubmission;
  onClose: () => void;
}

/** The fields of `form` with Cancel and Save. A failed save keeps the dialog open. */
export function EditDialog({ title, form, onClose, children }: PropsWithChildren<EditDialogProps>) {
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button variant="tonal" label={t('common.cancel')} onPress={onClose} />
          <Button
            label={t('common.save')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </ButtonRow>
      }
    >
      {children}
      <Notice tone="error" message={form.submitError} />
    </Dialog>
  );
}
