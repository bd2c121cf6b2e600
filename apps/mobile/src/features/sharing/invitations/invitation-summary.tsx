import { getPersonName, type InvitationPreview } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { Avatar, Card, DetailLine, spacing, Text } from '../../../ui';
import { getTermsIcon } from '../people/access-text';
import { formatNameList, formatShareTerms, listRequestedNames } from '../share-format';

function formatOfferedNames({ nodes, nodeCount }: InvitationPreview): string {
  const names = listRequestedNames(nodes);
  const count = nodeCount - nodes.length;
  if (count > 0) names.push(t('sharing.names.remainder', { count }));
  return formatNameList(names, names.length) || t('invitations.received.noDevices');
}

export function InvitationSummary({ preview }: { preview: InvitationPreview }) {
  const { inviter } = preview;
  return (
    <Card>
      <View style={styles.inviter}>
        <Avatar {...inviter} />
        <View style={styles.names}>
          <Text headingLevel={2} variant="titleMedium">
            {t('invitations.received.heading', { name: getPersonName(inviter) })}
          </Text>
          {inviter.displayName !== undefined && (
            <Text variant="bodyMedium" color="onSurfaceVariant">
              {inviter.email}
            </Text>
          )}
        </View>
      </View>
      <Text weight="medium">{formatOfferedNames(preview)}</Text>
      <View style={styles.terms}>
        {preview.includesAllNodes && (
          <DetailLine icon="plus" text={t('invitations.received.newDevices')} />
        )}
        <DetailLine icon={getTermsIcon(preview)} text={formatShareTerms(preview)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  inviter: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  terms: { gap: spacing.xs },
});
