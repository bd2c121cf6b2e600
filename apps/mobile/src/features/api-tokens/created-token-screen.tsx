import { setStringAsync as copyText } from 'expo-clipboard';
import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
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

interface CreatedTokenScreenProps {
  name: string;
  /** The token, alone or within settings. */
  secretText: string;
  usage: string;
  parentHref: Href;
  children?: ReactNode;
}

/** The only time that the secret of a token is shown. */
export function CreatedTokenScreen(props: CreatedTokenScreenProps) {
  const { name, secretText, usage, parentHref, children } = props;
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const [isCopied, setIsCopied] = useState(false);

  async function copyToken() {
    const hasSucceeded = await copyText(secretText).catch(() => false);
    setIsCopied(hasSucceeded);
    showSnackbar(hasSucceeded ? t('apiTokens.created.copied') : t('apiTokens.created.copyFailed'));
  }

  return (
    <Screen
      title={t('apiTokens.created.title')}
      subtitle={name}
      width="form"
      parentHref={parentHref}
    >
      <Notice
        icon="shield-key-outline"
        title={t('apiTokens.created.warningTitle')}
        message={t('apiTokens.created.warning')}
      />
      <Card>
        <View style={styles.secret}>
          {secretText.split('\n').map((line) => (
            <Text key={line} selectable weight="medium" style={styles.secretLine}>
              {line}
            </Text>
          ))}
        </View>
        <Button label={t('apiTokens.created.copy')} onPress={() => void copyToken()} />
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {usage}
        </Text>
      </Card>
      {children}
      <Button variant="tonal" label={t('common.done')} onPress={() => navigateBack(parentHref)} />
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
    gap: spacing.md,
  },
  secretLine: { fontVariant: ['tabular-nums'] },
}));
