import { router } from 'expo-router';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../../../i18n';
import { useNodeStore } from '../../../services';
import { Button, createThemedStyles, Icon, radii, spacing, Text } from '../../../ui';
import { formatNameList, listRequestedNames } from '../share-format';

const MAX_NAME_COUNT = 2;

/** Sums up the pending requests to the user. Renders nothing without one. */
export function InvitationCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const requests = useNodeStore((state) => state.shareRequests.incoming);
  const [firstRequest] = requests;
  if (firstRequest === undefined) return null;

  return (
    <View style={[styles.card, style]}>
      <Icon name="email-outline" color="onPrimaryContainer" />
      <View accessible style={styles.texts}>
        <Text variant="labelLarge" color="onPrimaryContainer" numberOfLines={2}>
          {requests.length === 1
            ? t('home.invitation.title', { email: firstRequest.fromEmail })
            : t('home.invitation.severalTitle', { requestCount: requests.length })}
        </Text>
        <Text variant="labelMedium" color="onPrimaryContainer" numberOfLines={2}>
          {formatNameList(
            listRequestedNames(requests.flatMap(({ nodes }) => nodes)),
            MAX_NAME_COUNT,
          )}
        </Text>
      </View>
      <Button
        size="small"
        label={t('home.invitation.review')}
        onPress={() => router.navigate('/sharing-requests')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
}));
