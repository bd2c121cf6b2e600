import { shareTermsSchema, type Share, type ShareTerms } from '@sdc/contracts';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { FormDialog, Text, useSnackbar, useZodForm } from '../../../ui';
import { TermsFields } from '../terms-fields';

const termsFormSchema = z.object({ terms: shareTermsSchema });

interface TermsDialogProps {
  nodeId: string;
  share: Share;
  onSaved: (terms: ShareTerms) => void;
  onClose: () => void;
}

export function TermsDialog({ nodeId, share, onSaved, onClose }: TermsDialogProps) {
  const { userId, email, ...currentTerms } = share;
  const { sharingService } = useServices();
  const showSnackbar = useSnackbar();
  const form = useZodForm({
    schema: termsFormSchema,
    defaultValues: { terms: currentTerms },
    onSubmit: async ({ terms }) => {
      await sharingService.updateShare({ nodeId, userId }, terms);
      showSnackbar(t('sharing.people.changed', { email }));
      onSaved(terms);
    },
    fieldByErrorCode: { invalid_request: 'terms' },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'terms' });

  return (
    <FormDialog title={t('sharing.people.change')} form={form} onClose={onClose}>
      <Text color="onSurfaceVariant">{email}</Text>
      <TermsFields terms={value} error={fieldState.error?.message} onChange={onChange} />
    </FormDialog>
  );
}
