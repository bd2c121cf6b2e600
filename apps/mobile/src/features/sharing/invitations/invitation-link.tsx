import type { Invitation } from '@sdc/contracts';
import { setStringAsync as copyText } from 'expo-clipboard';
import { Share, View } from 'react-native';
import { t } from '../../../i18n';
import {
  Button,
  createThemedStyles,
  DetailLine,
  radii,
  spacing,
  Text,
  useSnackbar,
} from '../../../ui';
import { QrCode } from '../qr-code';

const NOTE_KEYS_BY_SIGNUP_METHOD = {
  code: 'withSignup',
  allowlist: 'withListedSignup',
  password: 'withSignup',
  none: 'withoutSignup',
} as const;

const QR_CODE_SIZE = 124;

export function InvitationQrCode({ url }: { url: string }) {
  return <QrCode text={url} size={QR_CODE_SIZE} label={t('invitations.link.codeLabel')} />;
}

export function InvitationLink({
  url,
  signupMethod,
}: { url: string } & Pick<Invitation, 'signupMethod'>) {
  const styles = useStyles();
  const showSnackbar = useSnackbar();

  async function copyLink() {
    const isCopied = await copyText(url).catch(() => false);
    showSnackbar(isCopied ? t('invitations.link.copied') : t('invitations.link.copyFailed'));
  }

  // A browser without a share sheet rejects, as does one whose sheet is dismissed.
  async function shareLink() {
    await Share.share({ message: url }).catch(async (error: unknown) => {
      if (!(error instanceof Error && error.name === 'AbortError')) await copyLink();
    });
  }

  return (
    <>
      <View style={styles.link}>
        <Text selectable numberOfLines={1} variant="bodyMedium" style={styles.url}>
          {url}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('invitations.link.copy')}
          aria-label={t('invitations.link.copyLabel')}
          onPress={() => void copyLink()}
        />
      </View>
      <Button
        variant="tonal"
        icon="share-variant"
        label={t('invitations.link.share')}
        onPress={() => void shareLink()}
      />
      <DetailLine
        icon="shield-check-outline"
        text={t(`invitations.link.${NOTE_KEYS_BY_SIGNUP_METHOD[signupMethod]}`)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  url: { flex: 1 },
}));
