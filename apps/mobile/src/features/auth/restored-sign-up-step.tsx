import { ApiError, verifyRequestSchema } from '@sdc/contracts';
import { t } from '../../i18n';
import { useServices } from '../../services';
import { Button, FormFields, SubmitButton, UsernameHint, useZodForm } from '../../ui';
import { CODE_FIELD, PASSWORD_FIELD } from './account-fields';
import { getAuthErrorMessage } from './auth-error-message';
import { AuthStep } from './auth-step';

const restoredFormSchema = verifyRequestSchema.pick({ code: true, password: true });

/** A code is valid only with the password that requested it. */
function describeError(error: unknown): string {
  const isRefused = error instanceof ApiError && error.code === 'invalid_code';
  return isRefused ? t('auth.signUp.wrongCodeOrPassword') : getAuthErrorMessage(error);
}

/** The code step after a restart of the app, which no longer has the chosen password. */
export function RestoredSignUpStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { authService } = useServices();
  const form = useZodForm({
    schema: restoredFormSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: (values) => authService.verifySignUp({ email, ...values }),
    describeError,
  });

  return (
    <AuthStep
      title={t('auth.signUp.title')}
      heading={t('auth.code.heading')}
      introduction={t('auth.signUp.codeSent', { email })}
      onBack={onBack}
    >
      <UsernameHint username={email} />
      <FormFields
        form={form}
        fields={[CODE_FIELD, { ...PASSWORD_FIELD, hint: t('auth.signUp.repeatPassword') }]}
      />
      <SubmitButton form={form} label={t('auth.signUp.confirm')} />
      <Button variant="text" label={t('auth.signUp.restart')} onPress={onBack} />
    </AuthStep>
  );
}
