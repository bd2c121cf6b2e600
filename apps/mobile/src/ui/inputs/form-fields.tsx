import type { FieldPathByValue, FieldValues, UseFormReturn } from 'react-hook-form';
import { FormTextField } from './form-text-field';
import type { TextFieldProps } from './text-field';
import type { FormSubmission } from './use-zod-form';

interface FormFieldsProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output> & FormSubmission;
  fields: (TextFieldProps & { name: FieldPathByValue<NoInfer<Input>, string> })[];
}

/** The return key moves to the next of `fields`, and submits `form` from the last one. */
export function FormFields<Input extends FieldValues, Output>({
  form,
  fields,
}: FormFieldsProps<Input, Output>) {
  return fields.map((field, index) => {
    const nextField = fields[index + 1];
    return (
      <FormTextField
        key={field.name}
        control={form.control}
        {...(nextField
          ? { onNext: () => form.setFocus(nextField.name) }
          : { enterKeyHint: 'go', onSubmitEditing: form.submitForm })}
        {...field}
      />
    );
  });
}
