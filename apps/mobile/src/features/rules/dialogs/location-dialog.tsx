import { z } from 'zod';
import { t } from '../../../i18n';
import { FormDialog, FormFields, useZodForm } from '../../../ui';
import type { Coordinates } from '../sentence/phrase';
import { formatCoordinates } from '../sentence/time-phrases';
import { parseCoordinates } from './coordinates';
import type { ValueDialogProps } from './value-dialogs';

const locationSchema = z.object({
  coordinates: z
    .string()
    .transform(parseCoordinates)
    .pipe(z.custom<Coordinates>(Boolean, t('rules.fields.errors.coordinates'))),
});

export function LocationDialog({ title, value, onSubmit, onClose }: ValueDialogProps<Coordinates>) {
  const form = useZodForm({
    schema: locationSchema,
    defaultValues: { coordinates: formatCoordinates(value) },
    onSubmit: ({ coordinates }) => onSubmit(coordinates),
  });
  return (
    <FormDialog title={title} form={form} confirmLabel={t('common.done')} onClose={onClose}>
      <FormFields
        form={form}
        fields={[
          {
            name: 'coordinates',
            type: 'verbatim',
            label: t('rules.fields.coordinates'),
            hint: t('rules.fields.coordinatesHint'),
            autoComplete: 'off',
            maxLength: 100,
          },
        ]}
      />
    </FormDialog>
  );
}
