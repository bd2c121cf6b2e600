import { formatQuantity, getDisplayUnit, type Param, type ParamValue } from '@sdc/contracts';
import { z } from 'zod';
import { t } from '../../i18n';
import { FormDialog, FormTextField, useZodForm } from '../../ui';
import { formatParamInput, parseBoundedInput, toInputValue } from './param-input';
import { NUMBER_KEYBOARD } from './text-control';
import { useValueFormat } from './use-value-format';

interface ExactValueDialogProps {
  param: Param;
  value: ParamValue;
  onChange: (value: ParamValue) => void;
  onClose: () => void;
}

/** Takes a typed number for a slider or dial, on which a finger cannot reach every value. */
export function ExactValueDialog({ param, value, onChange, onClose }: ExactValueDialogProps) {
  const { temperatureUnit } = useValueFormat();
  const form = useZodForm({
    schema: z.object({
      number: z.string().transform((text, context) => {
        const result = parseBoundedInput(param, text, temperatureUnit);
        if (result.isValid) return result.value;
        context.addIssue(result.message);
        return z.NEVER;
      }),
    }),
    defaultValues: { number: formatParamInput(toInputValue(param, value, temperatureUnit)) },
    onSubmit: ({ number }) => {
      onChange(number);
      onClose();
    },
  });
  const range =
    param.bounds &&
    t('controls.range', {
      min: formatQuantity(param, param.bounds.min, temperatureUnit),
      max: formatQuantity(param, param.bounds.max, temperatureUnit),
    });

  return (
    <FormDialog title={param.label} form={form} confirmLabel={t('controls.set')} onClose={onClose}>
      <FormTextField
        {...NUMBER_KEYBOARD}
        control={form.control}
        name="number"
        type="verbatim"
        label={t('controls.exactValue')}
        hint={range ?? undefined}
        suffix={getDisplayUnit(param, temperatureUnit) ?? undefined}
        autoComplete="off"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
    </FormDialog>
  );
}
