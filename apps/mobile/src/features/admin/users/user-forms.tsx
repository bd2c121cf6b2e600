import { newUserSchema, passwordAssignmentSchema, type ManagedUser } from '@sdc/contracts';
import { t } from '../../../i18n';
import {
  Form,
  FormDialog,
  FormFields,
  Text,
  UsernameHint,
  useSnackbar,
  useZodForm,
} from '../../../ui';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from '../../auth';
import { useAdminCommand } from '../admin-queries';

export function NewUserDialog({ onClose }: { onClose: () => void }) {
  const runCommand = useAdminCommand();
  const showSnackbar = useSnackbar();
  const form = useZodForm({
    schema: newUserSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: async (body) => {
      await runCommand((api) => api.createUser({ body }));
      showSnackbar(t('admin.users.creation.done', { name: body.email }));
      onClose();
    },
    fieldByErrorCode: { user_exists: 'email' },
  });
  return (
    <FormDialog
      title={t('admin.users.creation.title')}
      confirmLabel={t('admin.users.creation.action')}
      form={form}
      onClose={onClose}
    >
      <Text color="onSurfaceVariant">{t('admin.users.creation.message')}</Text>
      <Form>
        <FormFields
          form={form}
          fields={[
            { ...EMAIL_FIELD, autoComplete: 'off' },
            { ...NEW_PASSWORD_FIELD, label: t('auth.password') },
          ]}
        />
      </Form>
    </FormDialog>
  );
}

export function PasswordResetDialog({ user, onClose }: { user: ManagedUser; onClose: () => void }) {
  const runCommand = useAdminCommand();
  const showSnackbar = useSnackbar();
  const form = useZodForm({
    schema: passwordAssignmentSchema,
    defaultValues: { password: '' },
    onSubmit: async (body) => {
      await runCommand((api) => api.resetUserPassword({ params: { id: user.id }, body }));
      showSnackbar(t('admin.commands.resetPassword.done', { name: user.email }));
      onClose();
    },
  });
  const label = t('admin.commands.resetPassword.action');
  return (
    <FormDialog title={label} confirmLabel={label} isDestructive form={form} onClose={onClose}>
      <Text color="onSurfaceVariant">
        {t('admin.commands.resetPassword.message', { name: user.email })}
      </Text>
      <Form>
        <UsernameHint username={user.email} />
        <FormFields form={form} fields={[NEW_PASSWORD_FIELD]} />
      </Form>
    </FormDialog>
  );
}
