import {
  formatNameWithEmail,
  shareTermsSchema,
  type Person,
  type ShareTerms,
} from '@sdc/contracts';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../../i18n';
import { FormDialog, Text, useZodForm } from '../../../ui';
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
  share: Person & ShareTerms;
  onSave: (changes: Partial<ShareTerms>) => Promise<void>;
  onClose: () => void;
}

export function TermsDialog({ share, onSave, onClose }: TermsDialogProps) {
  const currentTerms = { accessLevel: share.accessLevel, accessExpiresAt: share.accessExpiresAt };
  const form = useZodForm({
    schema: termsFormSchema,
    defaultValues: { changes: {} },
    onSubmit: async ({ changes }) => {
      await onSave(changes);
      onClose();
    },
    fieldByErrorCode: { invalid_request: 'changes' },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'changes' });

  return (
    <FormDialog title={t('sharing.people.change')} form={form} onClose={onClose}>
      <Text color="onSurfaceVariant">{formatNameWithEmail(share)}</Text>
      <TermsFields
        terms={{ ...currentTerms, ...value }}
        error={fieldState.error?.message}
        onChange={(terms) => onChange(getChangedTerms(currentTerms, terms))}
      />
    </FormDialog>
  );
}
