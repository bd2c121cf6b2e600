import { resetRequestSchema } from '@sdc/contracts';
import { t } from '../../i18n';
import { useServerState, useServices } from '../../services';
import { FormFields, SubmitButton, useZodForm } from '../../ui';
import { EMAIL_FIELD } from './account-fields';
import { getAuthErrorMessage } from './auth-error-message';
import { AuthStep } from './auth-step';
import { useEmailDraft } from './email-draft';
import { MailUnavailableScreen } from './mail-unavailable-screen';
import { NewPasswordStep } from './new-password-step';
import { usePendingCode } from './use-pending-code';

export function ForgotPasswordScreen() {
  const { authService } = useServices();
  const serverInfo = useServerState().info;
  const [emailDraft, setEmailDraft] = useEmailDraft();
  const { pendingCode, recordSentCode, discardCode } = usePendingCode('reset');
  const form = useZodForm({
    schema: resetRequestSchema,
    defaultValues: { email: pendingCode?.email ?? emailDraft },
    onSubmit: async ({ email }) => {
      await authService.requestPasswordReset({ email });
      setEmailDraft(email);
      recordSentCode(email);
    },
    describeError: getAuthErrorMessage,
  });

  if (serverInfo?.canSendEmail === false) return <MailUnavailableScreen flow="reset" />;
  if (pendingCode) return <NewPasswordStep email={pendingCode.email} onExit={discardCode} />;

  return (
    <AuthStep
      title={t('auth.reset.title')}
      heading={t('auth.reset.heading')}
      introduction={t('auth.reset.introduction')}
    >
      <FormFields form={form} fields={[EMAIL_FIELD]} />
      <SubmitButton form={form} label={t('auth.reset.sendCode')} />
    </AuthStep>
  );
}
