import { firstRunRequestSchema, type SignupPolicy } from '@sdc/contracts';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { t } from '../../i18n';
import { useAuthState, useServices } from '../../services';
import { Button, EmptyState, FormFields, Screen, SubmitButton, useZodForm } from '../../ui';
import {
  AuthStep,
  CONFIRMATION_FIELD,
  EMAIL_FIELD,
  NEW_PASSWORD_FIELD,
  requirePasswordConfirmation,
} from '../auth';
import { SignupPolicyField } from './signup-policy-field';

const formSchema = firstRunRequestSchema
  .pick({ email: true, password: true })
  .extend({ confirmation: z.string() })
  .check(requirePasswordConfirmation());

function UnusableLinkScreen({ reason }: { reason: 'used' | 'incomplete' }) {
  const nextHref = useAuthState().user ? '/' : '/sign-in';
  return (
    <Screen title={t('admin.firstRun.title')} width="form">
      <EmptyState
        illustration="icon"
        icon="link-variant-off"
        title={t(`admin.firstRun.${reason}.title`)}
        message={t(`admin.firstRun.${reason}.message`)}
        action={<Button label={t('common.continue')} onPress={() => router.replace(nextHref)} />}
      />
    </Screen>
  );
}

/** Opens with or without a session, since the operator of an upgraded server may be signed in. */
export function FirstRunScreen() {
  const { adminService, authService } = useServices();
  const { user } = useAuthState();
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>();
  const [signupPolicy, setSignupPolicy] = useState<SignupPolicy>('invitedOnly');
  const [isCompleted, setIsCompleted] = useState(false);
  const [queryClient] = useState(() => new QueryClient());
  const { data: firstRun } = useQuery(
    {
      queryKey: ['firstRun'],
      queryFn: () => adminService.getFirstRunApi().getFirstRun(),
      networkMode: 'always',
    },
    queryClient,
  );
  const form = useZodForm({
    schema: formSchema,
    defaultValues: { email: user?.email ?? '', password: '', confirmation: '' },
    onSubmit: async ({ email, password }) => {
      const body = { token, email, password, signupPolicy };
      await adminService.getFirstRunApi().completeFirstRun({ body });
      await authService.signIn({ email, password });
      setIsCompleted(true);
    },
    fieldByErrorCode: { incorrect_password: 'password' },
  });

  if (isCompleted) return <Redirect href="/admin?section=server" />;
  if (firstRun?.isPending === false) return <UnusableLinkScreen reason="used" />;
  if (token === '') return <UnusableLinkScreen reason="incomplete" />;
  return (
    <AuthStep
      title={t('admin.firstRun.title')}
      heading={t('admin.firstRun.heading')}
      introduction={t('admin.firstRun.introduction')}
    >
      <FormFields
        form={form}
        fields={[
          EMAIL_FIELD,
          { ...NEW_PASSWORD_FIELD, label: t('auth.password') },
          CONFIRMATION_FIELD,
        ]}
      />
      <SignupPolicyField value={signupPolicy} onValueChange={setSignupPolicy} />
      <SubmitButton form={form} label={t('admin.firstRun.submit')} />
    </AuthStep>
  );
}
