import { signUpRequestSchema } from '@sdc/contracts';
import { router } from 'expo-router';
import { z } from 'zod';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import {
  Button,
  DetailLine,
  Form,
  FormFields,
  Notice,
  SubmitButton,
  UsernameHint,
  useZodForm,
} from '../../../ui';
import { CONFIRMATION_FIELD, NEW_PASSWORD_FIELD, requirePasswordConfirmation } from '../../auth';
import type { InvitationStepProps } from './acceptance-step';

const passwordFormSchema = signUpRequestSchema
  .pick({ password: true })
  .extend({ confirmation: z.string() })
  .check(requirePasswordConfirmation());

function PasswordForm({ token, email }: { token: string; email: string }) {
  const { authService, peopleService } = useServices();
  const form = useZodForm({
    schema: passwordFormSchema,
    defaultValues: { password: '', confirmation: '' },
    onSubmit: ({ password }) => {
      const signIn = () => authService.signIn({ email, password });
      // An earlier attempt may have created the account without a response.
      return peopleService
        .createInvitedAccount({ token, password })
        .then(signIn, (error: unknown) =>
          signIn().catch(() => {
            throw error;
          }),
        );
    },
  });
  return (
    <Form>
      <UsernameHint username={email} />
      <FormFields
        form={form}
        fields={[{ ...NEW_PASSWORD_FIELD, label: t('auth.password') }, CONFIRMATION_FIELD]}
      />
      <SubmitButton form={form} label={t('invitations.received.signUp')} />
    </Form>
  );
}

/** Leads a visitor without a session to an account. */
export function AccountStep({ token, preview: { email, signupMethod } }: InvitationStepProps) {
  return (
    <>
      {email !== null && (
        <DetailLine icon="email-outline" text={t('invitations.pending.boundTo', { email })} />
      )}
      {signupMethod === 'password' && email !== null && (
        <PasswordForm token={token} email={email} />
      )}
      {(signupMethod === 'code' || signupMethod === 'allowlist') && (
        <Button label={t('invitations.received.signUp')} onPress={() => router.push('/sign-up')} />
      )}
      {signupMethod === 'none' && <Notice message={t('invitations.received.signupClosed')} />}
      <Button
        variant="tonal"
        label={t('invitations.received.signIn')}
        onPress={() => router.push('/sign-in')}
      />
    </>
  );
}
