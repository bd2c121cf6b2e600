import { firmwareImageChangesSchema, type FirmwareImage } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../../i18n';
import {
  Button,
  ButtonRow,
  ConfirmationDialog,
  Dialog,
  FormDialog,
  FormTextField,
  useZodForm,
} from '../../../ui';
import { useAdminCommand } from '../admin-queries';
import { ImageDetails } from './image-details';

interface ImageDialogProps {
  image: FirmwareImage;
  onClose: () => void;
}

export function RenameImageDialog({ image: { id, label, isArduino }, onClose }: ImageDialogProps) {
  const runCommand = useAdminCommand();
  const form = useZodForm({
    schema: firmwareImageChangesSchema,
    defaultValues: { label },
    onSubmit: async (body) => {
      await runCommand((api) => api.renameFirmwareImage({ params: { id }, body }));
      onClose();
    },
  });
  return (
    <FormDialog title={t('firmware.images.renameTitle')} form={form} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="label"
        label={t('firmware.images.label')}
        hint={isArduino ? t('firmware.images.sketchHint') : undefined}
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
    </FormDialog>
  );
}

export function ImageDialog({ image, onClose }: ImageDialogProps) {
  const { id, label } = image;
  const runCommand = useAdminCommand();
  const [action, setAction] = useState<'rename' | 'delete' | null>(null);
  if (action === 'rename') return <RenameImageDialog image={image} onClose={onClose} />;
  if (action === 'delete') {
    return (
      <ConfirmationDialog
        title={t('firmware.images.deleteTitle', { label })}
        message={t('firmware.images.deleteMessage')}
        confirmLabel={t('firmware.images.delete')}
        isDestructive
        onConfirm={() => runCommand((api) => api.deleteFirmwareImage({ params: { id } }))}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={label}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button
            variant="destructiveText"
            label={t('firmware.images.delete')}
            onPress={() => setAction('delete')}
          />
          <Button
            variant="tonal"
            label={t('firmware.images.rename')}
            onPress={() => setAction('rename')}
          />
        </ButtonRow>
      }
    >
      <ImageDetails image={image} />
    </Dialog>
  );
}
