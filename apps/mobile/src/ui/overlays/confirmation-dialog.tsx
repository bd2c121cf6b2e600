import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { t } from '../../i18n';
import { Notice } from '../feedback/notice';
import { getErrorMessage } from '../formatting/error-message';
import { ButtonRow } from '../layout/button-row';
import { Button } from '../primitives/button';
import { Text } from '../primitives/text';
import { Dialog } from './dialog';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog awaits the result, then closes. It stays open and shows a rejection. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmationDialogProps>) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      await onConfirm();
    },
  });

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button variant="tonal" label={cancelLabel} disabled={isPending} onPress={onClose} />
          <Button
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            isLoading={isPending}
            onPress={() => mutate(undefined, { onSuccess: onClose })}
          />
        </ButtonRow>
      }
    >
      <Text color="onSurfaceVariant">{message}</Text>
      {children}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </Dialog>
  );
}
