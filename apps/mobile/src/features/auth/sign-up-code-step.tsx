import { verifyRequestSchema } from '@sdc/contracts';
import { t } from '../../i18n';
import { useServices, type Credentials } from '../../services';
import { FormFields, SubmitButton, useZodForm } from '../../ui';
import { CODE_FIELD } from './account-fields';
import { getAuthErrorMessage } from './auth-error-message';
import { AuthStep } from './auth-step';
import { ResendCodeButton } from './resend-code-button';

const codeFormSchema = verifyRequestSchema.pick({ code: true });

interface SignUpCodeStepProps {
  credentials: Credentials;
  onBack: () => void;
}

export function SignUpCodeStep({ credentials, onBack }: SignUpCodeStepProps) {
  const { authService } = useServices();
  const form = useZodForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => authService.verifySignUp({ ...credentials, code }),
    fieldByErrorCode: { invalid_code: 'code' },
    describeError: getAuthErrorMessage,
  });

  return (
    <AuthStep
      title={t('auth.signUp.title')}
      heading={t('auth.code.heading')}
      introduction={t('auth.signUp.codeSent', { email: credentials.email })}
      onBack={onBack}
    >
      <FormFields form={form} fields={[CODE_FIELD]} />
      <SubmitButton form={form} label={t('auth.signUp.confirm')} />
      <ResendCodeButton
        flow="signUp"
        email={credentials.email}
        sendCode={() => authService.signUp(credentials)}
      />
    </AuthStep>
  );
}
