import { resetConfirmationSchema } from '@sdc/contracts';
import { t } from '../../i18n';
import { useServices } from '../../services';
import {
  FormFields,
  navigateBack,
  SubmitButton,
  UsernameHint,
  useSnackbar,
  useZodForm,
} from '../../ui';
import { CODE_FIELD, NEW_PASSWORD_FIELD } from './account-fields';
import { getAuthErrorMessage } from './auth-error-message';
import { AuthStep } from './auth-step';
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
      <FormFields form={form} fields={[CODE_FIELD, NEW_PASSWORD_FIELD]} />
      <SubmitButton form={form} label={t('auth.reset.submit')} />
      <ResendCodeButton sendCode={() => authService.requestPasswordReset({ email })} />
    </AuthStep>
  );
}
