import { Notice } from '../feedback/notice';
import { Button } from '../primitives/button';
import type { FormSubmission } from './use-zod-form';

/** The submit button of `form`, under the error of its last submission. */
export function SubmitButton({ form, label }: { form: FormSubmission; label: string }) {
  return (
    <>
      <Notice tone="error" message={form.submitError} />
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
