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

export function NewPasswordStep({ email, onExit }: { email: string; onExit: () => void }) {
  const { authService } = useServices();
  const showSnackbar = useSnackbar();
  const form = useZodForm({
    schema: resetConfirmationSchema,
    defaultValues: { email, code: '', password: '' },
    onSubmit: async (confirmation) => {
      await authService.confirmPasswordReset(confirmation);
      showSnackbar(t('auth.reset.done'));
      navigateBack('/sign-in');
      onExit();
    },
    fieldByErrorCode: { invalid_code: 'code' },
    describeError: getAuthErrorMessage,
  });

  return (
    <AuthStep
      title={t('auth.reset.title')}
      heading={t('auth.code.heading')}
      introduction={t('auth.reset.codeSent', { email })}
      onBack={onExit}
    >
      <UsernameHint username={email} />
      <FormFields form={form} fields={[CODE_FIELD, NEW_PASSWORD_FIELD]} />
      <SubmitButton form={form} label={t('auth.reset.submit')} />
      <ResendCodeButton
        flow="reset"
        email={email}
        sendCode={() => authService.requestPasswordReset({ email })}
      />
    </AuthStep>
  );
}
