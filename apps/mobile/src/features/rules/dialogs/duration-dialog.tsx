import { RULE_LIMITS } from '@sdc/contracts';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { t } from '../../../i18n';
import {
  Button,
  formatDuration,
  FormDialog,
  FormFields,
  Notice,
  spacing,
  useZodForm,
} from '../../../ui';
import type { ValueDialogProps } from './value-dialogs';

const PRESET_SECONDS = [5, 10, 20, 30, 60, 120].map((minutes) => minutes * secondsInMinute);
const UNITS = ['hours', 'minutes', 'seconds'] as const;

/** An empty field counts as 0. */
const countSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').trim())
  .regex(/^\d*([.,]\d{1,2})?$/, t('rules.fields.errors.notNumber'))
  .transform((text) => Number(text.replace(',', '.')));

function createDurationSchema(minSeconds: number, maxSeconds: number) {
  const describeLimit = (key: 'tooShort' | 'tooLong', seconds: number) =>
    t(`rules.fields.errors.${key}`, { duration: formatDuration(seconds) });
  const totalSchema = z
    .number()
    .min(minSeconds, describeLimit('tooShort', minSeconds))
    .max(maxSeconds, describeLimit('tooLong', maxSeconds));
  // `total` has no field. It holds the error that concerns all three.
  return z
    .object({ hours: countSchema, minutes: countSchema, seconds: countSchema, total: z.number() })
    .transform(({ hours, minutes, seconds }) => ({
      total: Math.round(hours * secondsInHour + minutes * secondsInMinute + seconds),
    }))
    .pipe(z.object({ total: totalSchema }));
}

function splitDuration(total: number) {
  const formatCount = (count: number) => String(Math.floor(count) || '');
  return {
    hours: formatCount(total / secondsInHour),
    minutes: formatCount((total % secondsInHour) / secondsInMinute),
    seconds: formatCount(total % secondsInMinute),
    total,
  };
}

interface DurationDialogProps extends ValueDialogProps<number> {
  minSeconds?: number;
  maxSeconds?: number;
  confirmLabel?: string;
}

/** A common duration takes one tap, and any other is typed. */
export function DurationDialog({
  title,
  value,
  minSeconds = 1,
  maxSeconds = RULE_LIMITS.maxDurationSeconds,
  confirmLabel = t('common.done'),
  onSubmit,
  onClose,
}: DurationDialogProps) {
  const form = useZodForm({
    schema: createDurationSchema(minSeconds, maxSeconds),
    defaultValues: splitDuration(value),
    onSubmit: ({ total }) => onSubmit(total),
  });
  const { errors } = useFormState({ control: form.control });
  const units = UNITS.filter((unit) => unit !== 'seconds' || minSeconds < secondsInMinute);

  function submitPreset(seconds: number) {
    const texts = splitDuration(seconds);
    for (const unit of UNITS) form.setValue(unit, texts[unit]);
    form.submitForm();
  }

  return (
    <FormDialog title={title} form={form} confirmLabel={confirmLabel} onClose={onClose}>
      <View style={styles.grid}>
        {PRESET_SECONDS.map((seconds) => (
          <Button
            key={seconds}
            variant="tonal"
            size="small"
            label={formatDuration(seconds)}
            disabled={form.isSubmitting}
            onPress={() => submitPreset(seconds)}
            style={styles.cell}
          />
        ))}
      </View>
      <View style={styles.grid}>
        <FormFields
          form={form}
          fields={units.map((name) => ({
            name,
            label: t(`rules.fields.${name}`),
            placeholder: '0',
            inputMode: 'decimal',
            autoComplete: 'off',
            selectTextOnFocus: true,
            style: styles.cell,
          }))}
        />
      </View>
      <Notice tone="error" message={errors.total?.message ?? null} />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '30%' },
});
