import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { Button, FormDialog, FormFields, Notice, useZodForm } from '../../../ui';
import type { Coordinates } from '../sentence/phrase';
import { formatCoordinates } from '../sentence/time-phrases';
import { parseCoordinates, roundCoordinates } from './coordinates';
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
  const locating = useMutation({
    mutationFn: useServices().getCoordinates,
    onSuccess: (coordinates) =>
      form.setValue('coordinates', formatCoordinates(roundCoordinates(coordinates)), {
        shouldDirty: true,
        shouldValidate: true,
      }),
  });
  return (
    <FormDialog title={title} form={form} confirmLabel={t('common.done')} onClose={onClose}>
      <Button
        variant="tonal"
        icon="crosshairs-gps"
        label={t('rules.fields.useLocation')}
        isLoading={locating.isPending}
        onPress={() => locating.mutate()}
      />
      <Notice tone="error" message={locating.isError ? t('rules.fields.errors.location') : null} />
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
