import { CODE_RESEND_COOLDOWN_MS } from '@sdc/contracts';
import { useTransition } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { Button, spacing, Text, useSnackbar } from '../../ui';
import { getAuthErrorMessage } from './auth-error-message';
import { useCooldown } from './use-cooldown';
import { usePendingCode } from './use-pending-code';

interface ResendCodeButtonProps {
  flow: 'signUp' | 'reset';
  email: string;
  sendCode: () => Promise<void>;
}

export function ResendCodeButton({ flow, email, sendCode }: ResendCodeButtonProps) {
  const showSnackbar = useSnackbar();
  const { pendingCode, recordSentCode } = usePendingCode(flow);
  const sentAtMs = pendingCode?.sentAtMs ?? 0;
  const { remainingSeconds, restartCooldown } = useCooldown(CODE_RESEND_COOLDOWN_MS, sentAtMs);
  const [isSending, startTransition] = useTransition();

  async function resendCode() {
    try {
      await sendCode();
      recordSentCode(email);
      restartCooldown();
      showSnackbar(t('auth.code.resent'));
    } catch (error) {
      showSnackbar(getAuthErrorMessage(error));
    }
  }

  if (remainingSeconds > 0) {
    return (
      <Text color="onSurfaceVariant" align="center" style={styles.countdown}>
        {t('auth.code.resendLater', { seconds: remainingSeconds })}
      </Text>
    );
  }

  return (
    <Button
      variant="text"
      label={t('auth.code.resend')}
      isLoading={isSending}
      onPress={() => startTransition(resendCode)}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
