import { signInRequestSchema } from '@sdc/contracts';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useAuthState, useServerState, useServices } from '../../services';
import { Button, Form, FormFields, Notice, spacing, Text, useZodForm } from '../../ui';
import { EMAIL_FIELD, PASSWORD_FIELD } from './account-fields';
import { getAuthErrorMessage } from './auth-error-message';
import { useEmailDraft } from './email-draft';

const signInFormSchema = signInRequestSchema.pick({ email: true, password: true });

export function SignInForm({ onServerRequired }: { onServerRequired: () => void }) {
  const { authService } = useServices();
  const authState = useAuthState();
  const hasServer = useServerState().url !== null;
  const [emailDraft, setEmailDraft] = useEmailDraft();
  const form = useZodForm({
    schema: signInFormSchema,
    defaultValues: { email: emailDraft, password: '' },
    onSubmit: authService.signIn,
    describeError: getAuthErrorMessage,
  });
  const submitForm = hasServer ? form.submitForm : onServerRequired;

  function openScreen(href: '/sign-up' | '/forgot-password') {
    if (hasServer) {
      setEmailDraft(form.getValues('email'));
      router.push(href);
    } else {
      onServerRequired();
    }
  }

  return (
    <Form>
      {authState.status === 'signedOut' && authState.isSessionExpired && (
        <Notice message={t('auth.signIn.sessionExpired')} />
      )}
      {authState.status === 'signedOut' && authState.isAccountDeleted && (
        <Notice tone="success" message={t('auth.signIn.accountDeleted')} />
      )}
      <FormFields form={{ ...form, submitForm }} fields={[EMAIL_FIELD, PASSWORD_FIELD]} />
      <Button
        variant="text"
        size="small"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => openScreen('/forgot-password')}
        style={styles.forgotPassword}
      />
      <Notice tone="error" message={form.submitError} />
      <Button label={t('auth.signIn.title')} isLoading={form.isSubmitting} onPress={submitForm} />
      <View style={styles.signUp}>
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {t('auth.signIn.newUser')}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('auth.signUp.title')}
          onPress={() => openScreen('/sign-up')}
          style={styles.signUpButton}
        />
      </View>
    </Form>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md, marginRight: -spacing.md },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
  },
  signUpButton: { paddingHorizontal: spacing.sm },
});
