import type { Node } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useIsDataStale } from '../../services';
import { Card, formatDateTime, IconDisc, sizes, spacing, StatusBadge, Tag, Text } from '../../ui';

export function NodeSummary({ node }: { node: Node }) {
  const isStale = useIsDataStale();
  const { role } = node.access;
  return (
    <Card style={styles.card}>
      <IconDisc icon="hub-outline" size={sizes.field} />
      <View accessible style={styles.texts}>
        <Text variant="titleLarge">{node.name}</Text>
        <View style={styles.status}>
          <StatusBadge isOnline={node.online} isStale={isStale} />
          <Text variant="labelMedium" color="onSurfaceVariant">
            {t('nodes.since', { time: formatDateTime(node.onlineChangedAt) })}
          </Text>
        </View>
        <Tag
          icon={role === 'primary' ? 'account' : 'account-multiple'}
          label={t(`nodes.roles.${role}`)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  status: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginBottom: spacing.xs,
  },
});
