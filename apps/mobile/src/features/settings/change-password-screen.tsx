import { currentPasswordSchema, newPasswordSchema } from '@sdc/contracts';
import { z } from 'zod';
import { t } from '../../i18n';
import { useAuthState, useServices } from '../../services';
import {
  Form,
  FormTextField,
  navigateBack,
  Screen,
  SubmitButton,
  Text,
  UsernameHint,
  useSnackbar,
  useZodForm,
} from '../../ui';
import { NEW_PASSWORD_FIELD_PROPS, requirePasswordConfirmation } from '../auth';

const passwordFormSchema = z
  .object({
    currentPassword: currentPasswordSchema,
    password: newPasswordSchema,
    confirmation: z.string(),
  })
  .check(requirePasswordConfirmation());

export function ChangePasswordScreen() {
  const { authService } = useServices();
  const { user } = useAuthState();
  const showSnackbar = useSnackbar();
  const form = useZodForm({
    schema: passwordFormSchema,
    defaultValues: { currentPassword: '', password: '', confirmation: '' },
    onSubmit: async ({ currentPassword, password }) => {
      await authService.changePassword({ currentPassword, newPassword: password });
      showSnackbar(t('settings.password.done'));
      navigateBack('/settings');
    },
    fieldByErrorCode: { incorrect_password: 'currentPassword' },
  });

  return (
    <Screen title={t('settings.password.title')} width="form" parentHref="/settings">
      <Form>
        <Text color="onSurfaceVariant">{t('settings.password.introduction')}</Text>
        {user && <UsernameHint username={user.email} />}
        <FormTextField
          control={form.control}
          name="currentPassword"
          type="password"
          autoComplete="current-password"
          label={t('settings.password.current')}
          onNext={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="password"
          label={t('auth.newPassword')}
          onNext={() => form.setFocus('confirmation')}
        />
        <FormTextField
          control={form.control}
          name="confirmation"
          type="password"
          autoComplete="new-password"
          label={t('settings.password.confirmation')}
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
        <SubmitButton form={form} label={t('settings.password.title')} />
      </Form>
    </Screen>
  );
}
