import { parseQrPayload, type ProvisioningTarget } from '@sdc/provisioning';
import { z } from 'zod';
import { t } from '../../../i18n';
import { Button, Dialog, FormTextField, useZodForm } from '../../../ui';

const pasteFormSchema = z.object({
  code: z.string().transform((text, context) => {
    const target = parseQrPayload(text);
    if (target === null) context.addIssue(t('provisioning.scan.invalidCode'));
    return target ?? z.NEVER;
  }),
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
