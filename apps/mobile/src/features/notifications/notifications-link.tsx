import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { selectUnreadCount, useNodeStore } from '../../services';
import { ListCard, ListRow, spacing, Tag } from '../../ui';

export function NotificationsLink() {
  const count = useNodeStore(selectUnreadCount);
  return (
    <ListCard style={styles.card}>
      <ListRow
        icon={count > 0 ? 'bell-badge-outline' : 'bell-outline'}
        title={t('notifications.title')}
        tag={count > 0 && <Tag tone="error" label={t('notifications.unreadCount', { count })} />}
        onPress={() => router.navigate('/notifications')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.xs } });
