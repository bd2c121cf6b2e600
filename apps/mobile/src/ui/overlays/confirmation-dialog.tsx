import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { getErrorMessage } from '../formatting/error-message';
import { Text } from '../primitives/text';
import { FormDialog, type FormDialogProps } from './form-dialog';

interface ConfirmationDialogProps extends Omit<FormDialogProps, 'form'> {
  message: string;
  confirmLabel: string;
  /** The dialog awaits the result, then closes. It stays open and shows a rejection. */
  onConfirm: () => unknown;
}

export function ConfirmationDialog({
  message,
  onConfirm,
  children,
  ...dialogProps
}: PropsWithChildren<ConfirmationDialogProps>) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      await onConfirm();
    },
  });
  const submission = {
    isSubmitting: isPending,
    submitError: error && getErrorMessage(error),
    submitForm: () => mutate(undefined, { onSuccess: dialogProps.onClose }),
  };

  return (
    <FormDialog {...dialogProps} form={submission}>
      <Text color="onSurfaceVariant">{message}</Text>
      {children}
    </FormDialog>
  );
}
