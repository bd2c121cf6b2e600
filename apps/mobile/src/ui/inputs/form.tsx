import { Notice } from '../feedback/notice';
import { Button } from '../primitives/button';
import type { FormSubmission } from './use-zod-form';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** Spaces a group of fields. In a browser it is the `<form>` that password managers look for. */
export function Form({ children }: PropsWithChildren) {
  const fields = <View style={styles.fields}>{children}</View>;
  if (Platform.OS !== 'web') return fields;
  return (
    <form noValidate onSubmit={(event) => event.preventDefault()}>
      {fields}
    </form>
  );
}

/** Tells a browser's password manager which account a `Form` without an e-mail field is for. */
export function UsernameHint({ username }: { username: string }) {
  return (
    Platform.OS === 'web' && <input hidden readOnly autoComplete="username" value={username} />
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });

/** The submit button of `form`, under the error of its last submission. */
export function SubmitButton({ form, label }: { form: FormSubmission; label: string }) {
  return (
    <>
      <Notice tone="error" message={form.submitError} />
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
