import { parsePastedPayload, type ProvisioningTarget } from '@sdc/provisioning';
import { z } from 'zod';
import { t } from '../../../i18n';
import { Button, Dialog, FormTextField, useZodForm } from '../../../ui';

const pasteFormSchema = z.object({
  code: z
    .string()
    .transform(parsePastedPayload)
    .pipe(
      z.custom<ProvisioningTarget>((target) => target !== null, t('provisioning.scan.invalidCode')),
    ),
});

interface PasteCodeDialogProps {
  onSubmit: (target: ProvisioningTarget) => void;
  onClose: () => void;
}

export function PasteCodeDialog({ onSubmit, onClose }: PasteCodeDialogProps) {
  const form = useZodForm({
    schema: pasteFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => {
      onClose();
      onSubmit(code);
    },
  });

  return (
    <Dialog
      title={t('provisioning.paste.title')}
      onClose={onClose}
      actions={<Button label={t('common.continue')} onPress={form.submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="code"
        type="verbatim"
        autoComplete="off"
        autoFocus
        label={t('provisioning.paste.label')}
        hint={t('provisioning.paste.hint')}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
    </Dialog>
  );
}
