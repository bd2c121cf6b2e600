import { currentPasswordSchema, newPasswordSchema } from '@sdc/contracts';
import { z } from 'zod';
import { t } from '../../i18n';
import { useAuthState, useServices } from '../../services';
import {
  Form,
  FormFields,
  navigateBack,
  Screen,
  SubmitButton,
  Text,
  UsernameHint,
  useSnackbar,
  useZodForm,
} from '../../ui';
import {
  CONFIRMATION_FIELD,
  NEW_PASSWORD_FIELD,
  PASSWORD_FIELD,
  requirePasswordConfirmation,
} from '../auth';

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
        <FormFields
          form={form}
          fields={[
            { ...PASSWORD_FIELD, name: 'currentPassword', label: t('settings.password.current') },
            NEW_PASSWORD_FIELD,
            { ...CONFIRMATION_FIELD, label: t('settings.password.confirmation') },
          ]}
        />
        <SubmitButton form={form} label={t('settings.password.title')} />
      </Form>
    </Screen>
  );
}
