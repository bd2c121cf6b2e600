import { CODE_RESEND_COOLDOWN_MS } from '@sdc/contracts';
import { useTransition } from 'react';
import { t } from '../../i18n';
import { Button, useSnackbar } from '../../ui';
import { getAuthErrorMessage } from './auth-error-message';
import { useCooldown } from './use-cooldown';

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<void> }) {
  const showSnackbar = useSnackbar();
  const { remainingSeconds, restartCooldown } = useCooldown(CODE_RESEND_COOLDOWN_MS);
  const [isSending, startTransition] = useTransition();

  async function resendCode() {
    try {
      await sendCode();
      restartCooldown();
      showSnackbar(t('auth.code.resent'));
    } catch (error) {
      showSnackbar(getAuthErrorMessage(error));
    }
  }

  return (
    <Button
      variant="text"
      label={
        remainingSeconds > 0
          ? t('auth.code.resendLater', { seconds: remainingSeconds })
          : t('auth.code.resend')
      }
      disabled={remainingSeconds > 0}
      isLoading={isSending}
      onPress={() => startTransition(resendCode)}
    />
  );
}
