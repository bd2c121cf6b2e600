import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@sdc/contracts';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage } from '../formatting/error-message';

interface ZodFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The stored values, if they can change while the form is open. Unedited fields follow them. */
  currentValues?: NoInfer<Input>;
  /** Receives the parsed values. A rejection becomes `submitError` and keeps what was typed. */
  onSubmit: (values: Output) => unknown;
  /** Server refusals to show under a field instead of in `submitError`. */
  fieldByErrorCode?: Partial<Record<ApiError['code'], FieldPath<NoInfer<Input>>>>;
  describeError?: (error: unknown) => string;
}

export interface FormSubmission {
  isSubmitting: boolean;
  submitError: string | null;
  submitForm: () => void;
}

/** react-hook-form with a zod schema and the state of the submission. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  currentValues,
  onSubmit,
  fieldByErrorCode,
  describeError = getErrorMessage,
}: ZodFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    values: currentValues,
    resetOptions: currentValues && { keepDirtyValues: true, keepErrors: true },
  });
  const [submitError, setSubmitError] = useState<string | null>(null);
  const { isSubmitting } = form.formState;

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
    } catch (error) {
      const message = describeError(error);
      const code = error instanceof ApiError ? error.code : undefined;
      const fieldName = code && fieldByErrorCode?.[code];
      if (fieldName === undefined) setSubmitError(message);
      else form.setError(fieldName, { type: code, message }, { shouldFocus: true });
    }
  }

  function submitForm() {
    if (isSubmitting) return;
    setSubmitError(null);
    void form.handleSubmit(submitValues)();
  }

  return { ...form, isSubmitting, submitError, submitForm };
}
