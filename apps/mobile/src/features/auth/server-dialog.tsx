import { findInvitationToken, INVITATION_PATH } from '@sdc/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';
import { t } from '../../i18n';
import { useServerState, useServices } from '../../services';
import {
  Button,
  ButtonRow,
  Dialog,
  FormTextField,
  Notice,
  QrScanner,
  Text,
  useZodForm,
} from '../../ui';
import { getAuthErrorMessage } from './auth-error-message';
import { connectToServer } from './connect-to-server';

const serverFormSchema = z.object({
  address: z.string().trim().min(1, t('auth.server.addressRequired')),
});

export function ServerDialog({ onClose }: { onClose: () => void }) {
  const { serverService, cameraPermission } = useServices();
  const serverUrl = useServerState().url;
  const [cameraStatus, setCameraStatus] = useState<'idle' | 'scanning' | 'unavailable'>('idle');
  const form = useZodForm({
    schema: serverFormSchema,
    defaultValues: { address: serverUrl ?? '' },
    onSubmit: async ({ address }) => {
      await connectToServer(serverService, address);
      onClose();
      const token = findInvitationToken(address);
      if (token !== null) router.navigate(`${INVITATION_PATH}#${token}`);
    },
    describeError: getAuthErrorMessage,
  });

  async function startScan() {
    Keyboard.dismiss();
    const status = await cameraPermission.requestAccess();
    setCameraStatus(status === 'available' ? 'scanning' : 'unavailable');
  }

  // A scan only fills in the field, so the user sees which server will receive the password.
  function acceptScan(address: string) {
    form.setValue('address', address, { shouldValidate: true });
    setCameraStatus('idle');
  }

  return (
    <Dialog
      title={t('auth.server.title')}
      onClose={onClose}
      actions={
        <ButtonRow>
          {cameraStatus === 'scanning' ? (
            <Button
              variant="tonal"
              label={t('auth.server.stopScan')}
              onPress={() => setCameraStatus('idle')}
            />
          ) : (
            <Button
              variant="tonal"
              icon="qrcode-scan"
              label={t('auth.server.scan')}
              onPress={() => void startScan()}
            />
          )}
          <Button
            label={t('auth.server.connect')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </ButtonRow>
      }
    >
      <Text color="onSurfaceVariant">{t('auth.server.introduction')}</Text>
      {cameraStatus === 'scanning' && <QrScanner onScan={acceptScan} style={styles.camera} />}
      {cameraStatus === 'unavailable' && <Notice message={t('auth.server.cameraUnavailable')} />}
      <FormTextField
        control={form.control}
        name="address"
        type="verbatim"
        inputMode="url"
        icon="server-outline"
        label={t('auth.server.address')}
        placeholder={t('auth.server.placeholder')}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <Notice tone="error" message={form.submitError} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  camera: { aspectRatio: 4 / 3 },
});
