import { accountDeletionSchema } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../i18n';
import { useAuthState, useServices } from '../../services';
import {
  Button,
  Form,
  FormDialog,
  FormFields,
  Notice,
  Screen,
  Text,
  UsernameHint,
  useZodForm,
} from '../../ui';
import { PASSWORD_FIELD } from '../auth';
import { ReleasedNodes } from './released-nodes';

function DeletionDialog({ email, onClose }: { email: string; onClose: () => void }) {
  const { authService } = useServices();
  const form = useZodForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '' },
    onSubmit: authService.deleteAccount,
    fieldByErrorCode: { incorrect_password: 'password' },
  });

  return (
    <FormDialog
      title={t('settings.deletion.confirmationTitle')}
      form={form}
      confirmLabel={t('settings.deletion.confirm')}
      isDestructive
      onClose={onClose}
    >
      <Form>
        <Text color="onSurfaceVariant">{t('settings.deletion.confirmation', { email })}</Text>
        <UsernameHint username={email} />
        <FormFields form={form} fields={[{ ...PASSWORD_FIELD, autoFocus: true }]} />
      </Form>
    </FormDialog>
  );
}

export function DeleteAccountScreen() {
  const { user } = useAuthState();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Screen
      title={t('settings.deletion.title')}
      width="form"
      parentHref="/settings"
      footer={
        <Button
          variant="destructive"
          label={t('settings.deletion.title')}
          onPress={() => setIsDialogOpen(true)}
        />
      }
    >
      <Notice
        tone="error"
        icon="alert-outline"
        title={t('settings.deletion.warningTitle')}
        message={t('settings.deletion.warning')}
      />
      <ReleasedNodes />
      {isDialogOpen && user && (
        <DeletionDialog email={user.email} onClose={() => setIsDialogOpen(false)} />
      )}
    </Screen>
  );
}
