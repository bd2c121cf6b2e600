import { resetConfirmationSchema } from '@sdc/contracts';
import { t } from '../../i18n';
import { useServices } from '../../services';
import {
  FormTextField,
  navigateBack,
  SubmitButton,
  UsernameHint,
  useSnackbar,
  useZodForm,
} from '../../ui';
import { getAuthErrorMessage } from './auth-error-message';
import { AuthStep } from './auth-step';
import { CODE_FIELD_PROPS } from './code-field';
import { NEW_PASSWORD_FIELD_PROPS } from './password-fields';
import { ResendCodeButton } from './resend-code-button';

export function NewPasswordStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { authService } = useServices();
  const showSnackbar = useSnackbar();
  const form = useZodForm({
    schema: resetConfirmationSchema,
    defaultValues: { email, code: '', password: '' },
    onSubmit: async (confirmation) => {
      await authService.confirmPasswordReset(confirmation);
      showSnackbar(t('auth.reset.done'));
      navigateBack('/sign-in');
    },
    fieldByErrorCode: { invalid_code: 'code' },
    describeError: getAuthErrorMessage,
  });

  return (
    <AuthStep
      title={t('auth.reset.title')}
      heading={t('auth.code.heading')}
      introduction={t('auth.reset.codeSent', { email })}
      onBack={onBack}
    >
      <UsernameHint username={email} />
      <FormTextField
        {...CODE_FIELD_PROPS}
        control={form.control}
        name="code"
        onNext={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('auth.reset.submit')} />
      <ResendCodeButton sendCode={() => authService.requestPasswordReset({ email })} />
    </AuthStep>
  );
}
