import { accountDeletionSchema } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../i18n';
import { useAuthState, useServices } from '../../services';
import {
  Button,
  ButtonRow,
  Dialog,
  Form,
  FormTextField,
  Notice,
  Screen,
  Text,
  UsernameHint,
  useZodForm,
} from '../../ui';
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
    <Dialog
      title={t('settings.deletion.confirmationTitle')}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('common.cancel')}
            disabled={form.isSubmitting}
            onPress={onClose}
          />
          <Button
            variant="destructive"
            label={t('settings.deletion.confirm')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </ButtonRow>
      }
    >
      <Form>
        <Text color="onSurfaceVariant">{t('settings.deletion.confirmation', { email })}</Text>
        <UsernameHint username={email} />
        <FormTextField
          control={form.control}
          name="password"
          type="password"
          autoComplete="current-password"
          autoFocus
          label={t('auth.password')}
          onSubmitEditing={form.submitForm}
        />
        <Notice tone="error" message={form.submitError} />
      </Form>
    </Dialog>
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
