import { Stack } from 'expo-router';
import { useState } from 'react';
import { useServerState } from '../../services';
import { SnackbarProvider } from '../../ui';
import { EmailDraftContext } from './email-draft';

export function AuthLayout() {
  const emailDraft = useState('');
  const hasServer = useServerState().url !== null;
  return (
    <SnackbarProvider>
      <EmailDraftContext value={emailDraft}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="sign-in" />
          <Stack.Protected guard={hasServer}>
            <Stack.Screen name="sign-up" />
            <Stack.Screen name="forgot-password" />
          </Stack.Protected>
        </Stack>
      </EmailDraftContext>
    </SnackbarProvider>
  );
}
