import { displayNameSchema } from '@sdc/contracts';
import { useState } from 'react';
import { z } from 'zod';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { FormDialog, FormTextField, ListRow, useZodForm } from '../../../ui';
import { useDisplayNameQuery, usePeopleCommand } from './people-queries';

/** Reads a blank text field as undefined. */
export function allowBlank(schema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? undefined : text))
    .pipe(schema.optional());
}

export const nameFormSchema = z.object({ displayName: allowBlank(displayNameSchema) });

export const DISPLAY_NAME_FIELD = {
  name: 'displayName',
  autoComplete: 'name',
  label: t('people.name.title'),
  hint: t('people.name.hint'),
} as const;

export function DisplayNameDialog({ onClose }: { onClose: () => void }) {
  const currentValues = { displayName: useDisplayNameQuery().data ?? '' };
  const { mutateAsync: saveName } = usePeopleCommand(useServices().peopleService.setDisplayName);
  const form = useZodForm({
    schema: nameFormSchema,
    defaultValues: currentValues,
    currentValues,
    onSubmit: async ({ displayName }) => {
      await saveName(displayName ?? null);
      onClose();
    },
  });
  return (
    <FormDialog title={t('people.name.title')} form={form} onClose={onClose}>
      <FormTextField
        {...DISPLAY_NAME_FIELD}
        control={form.control}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormDialog>
  );
}

export function DisplayNameRow() {
  const { data: displayName } = useDisplayNameQuery();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="pencil-outline"
        title={t('people.name.title')}
        value={displayName === null ? t('people.name.missing') : displayName}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DisplayNameDialog onClose={() => setIsEditing(false)} />}
    </>
  );
}
