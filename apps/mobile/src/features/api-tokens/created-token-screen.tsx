import type { CreatedApiToken } from '@sdc/contracts';
import { setStringAsync as copyText } from 'expo-clipboard';
import { useState } from 'react';
import { t } from '../../i18n';
import {
  Button,
  Card,
  createThemedStyles,
  LeaveGuard,
  navigateBack,
  Notice,
  radii,
  Screen,
  spacing,
  Text,
  useSnackbar,
} from '../../ui';

/** The only time that the secret of a token is shown. */
export function CreatedTokenScreen({ token: { name, token } }: { token: CreatedApiToken }) {
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const [isCopied, setIsCopied] = useState(false);

  async function copyToken() {
    const hasSucceeded = await copyText(token).catch(() => false);
    setIsCopied(hasSucceeded);
    showSnackbar(hasSucceeded ? t('apiTokens.created.copied') : t('apiTokens.created.copyFailed'));
  }

  return (
    <Screen
      title={t('apiTokens.created.title')}
      subtitle={name}
      width="form"
      parentHref="/settings/tokens"
    >
      <Notice
        icon="shield-key-outline"
        title={t('apiTokens.created.warningTitle')}
        message={t('apiTokens.created.warning')}
      />
      <Card>
        <Text selectable weight="medium" style={styles.secret}>
          {token}
        </Text>
        <Button label={t('apiTokens.created.copy')} onPress={() => void copyToken()} />
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {t('apiTokens.created.usage')}
        </Text>
      </Card>
      <Button
        variant="tonal"
        label={t('common.done')}
        onPress={() => navigateBack('/settings/tokens')}
      />
      <LeaveGuard
        isActive={!isCopied}
        title={t('apiTokens.created.leaveTitle')}
        message={t('apiTokens.created.leaveMessage')}
        confirmLabel={t('apiTokens.created.leave')}
        cancelLabel={t('apiTokens.created.stay')}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  secret: {
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
    fontVariant: ['tabular-nums'],
  },
}));
