import { shareTermsSchema, type Share, type ShareTerms } from '@sdc/contracts';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { FormDialog, Text, useSnackbar, useZodForm } from '../../../ui';
import { TermsFields } from '../terms-fields';

// The form holds only the edited terms, so that saving cannot undo a change made elsewhere.
const termsFormSchema = z.object({ changes: shareTermsSchema.partial() });

function getChangedTerms(currentTerms: ShareTerms, { accessLevel, accessExpiresAt }: ShareTerms) {
  return {
    ...(accessLevel !== currentTerms.accessLevel && { accessLevel }),
    ...(accessExpiresAt !== currentTerms.accessExpiresAt && { accessExpiresAt }),
  };
}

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
    defaultValues: { changes: {} },
    onSubmit: async ({ changes }) => {
      await sharingService.updateShare({ nodeId, userId }, changes);
      showSnackbar(t('sharing.people.changed', { email }));
      onSaved({ ...currentTerms, ...changes });
    },
    fieldByErrorCode: { invalid_request: 'changes' },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'changes' });

  return (
    <FormDialog title={t('sharing.people.change')} form={form} onClose={onClose}>
      <Text color="onSurfaceVariant">{email}</Text>
      <TermsFields
        terms={{ ...currentTerms, ...value }}
        error={fieldState.error?.message}
        onChange={(terms) => onChange(getChangedTerms(currentTerms, terms))}
      />
    </FormDialog>
  );
}
