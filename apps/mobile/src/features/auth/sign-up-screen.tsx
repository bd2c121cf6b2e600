import { signUpRequestSchema } from '@sdc/contracts';
import { useState } from 'react';
import { z } from 'zod';
import { t } from '../../i18n';
import { useServerState, useServices, type Credentials } from '../../services';
import { FormFields, SubmitButton, useZodForm } from '../../ui';
import {
  CONFIRMATION_FIELD,
  EMAIL_FIELD,
  NEW_PASSWORD_FIELD,
  requirePasswordConfirmation,
} from './account-fields';
import { getAuthErrorMessage } from './auth-error-message';
import { AuthStep } from './auth-step';
import { useEmailDraft } from './email-draft';
import { MailUnavailableScreen } from './mail-unavailable-screen';
import { RestoredSignUpStep } from './restored-sign-up-step';
import { SignUpCodeStep } from './sign-up-code-step';
import { usePendingCode } from './use-pending-code';

const signUpFormSchema = signUpRequestSchema
  .extend({ confirmation: z.string() })
  .check(requirePasswordConfirmation());

export function SignUpScreen() {
  const { authService } = useServices();
  const serverInfo = useServerState().info;
  const [emailDraft] = useEmailDraft();
  const { pendingCode, recordSentCode, discardCode } = usePendingCode('signUp');
  const [credentials, setCredentials] = useState<Credentials | null>(null);
  const form = useZodForm({
    schema: signUpFormSchema,
    defaultValues: { email: pendingCode?.email ?? emailDraft, password: '', confirmation: '' },
    onSubmit: async ({ email, password }) => {
      await authService.signUp({ email, password });
      setCredentials({ email, password });
      recordSentCode(email);
    },
    describeError: getAuthErrorMessage,
  });

  function returnToForm() {
    setCredentials(null);
    discardCode();
  }

  if (serverInfo?.canSendEmail === false) return <MailUnavailableScreen flow="signUp" />;
  if (credentials) return <SignUpCodeStep credentials={credentials} onBack={returnToForm} />;
  if (pendingCode) return <RestoredSignUpStep email={pendingCode.email} onBack={returnToForm} />;

  return (
    <AuthStep
      title={t('auth.signUp.title')}
      heading={t('auth.signUp.heading')}
      introduction={t('auth.signUp.introduction')}
    >
      <FormFields
        form={form}
        fields={[
          EMAIL_FIELD,
          { ...NEW_PASSWORD_FIELD, label: t('auth.password') },
          CONFIRMATION_FIELD,
        ]}
      />
      <SubmitButton form={form} label={t('auth.signUp.title')} />
    </AuthStep>
  );
}
