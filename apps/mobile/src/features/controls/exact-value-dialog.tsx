import { formatQuantity, getDisplayUnit, type Param, type ParamValue } from '@sdc/contracts';
import type { PropsWithChildren } from 'react';
import { z } from 'zod';
import { t } from '../../i18n';
import { FormDialog, FormTextField, useZodForm } from '../../ui';
import { formatParamInput, parseBoundedInput, toInputValue } from './param-input';
import { NUMBER_KEYBOARD } from './text-control';
import { useValueFormat } from './use-value-format';

interface ExactValueDialogProps {
  title?: string;
  param: Param;
  value: ParamValue;
  onChange: (value: ParamValue) => void;
  onClose: () => void;
}

/** Takes a typed number in the user's unit, under the controls in `children`. */
export function ExactValueDialog({
  param,
  title = param.label,
  value,
  onChange,
  onClose,
  children,
}: PropsWithChildren<ExactValueDialogProps>) {
  const { temperatureUnit } = useValueFormat();
  const initialText = formatParamInput(toInputValue(param, value, temperatureUnit));
  const form = useZodForm({
    schema: z.object({
      number: z.string().transform((text, context) => {
        const result = parseBoundedInput(param, text, temperatureUnit);
        // Converting the rounded text back would move a value that the user has not touched.
        if (result.isValid) return text === initialText ? value : result.value;
        context.addIssue(result.message);
        return null;
      }),
    }),
    defaultValues: { number: initialText },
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
    <FormDialog title={title} form={form} confirmLabel={t('controls.set')} onClose={onClose}>
      {children}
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
