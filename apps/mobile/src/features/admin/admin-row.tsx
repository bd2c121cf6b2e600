import { router } from 'expo-router';
import { t } from '../../i18n';
import { ListCard, ListRow } from '../../ui';
import { useIsAdmin } from './admin-queries';

/** The way to the admin area on a phone, whose tab bar has no room for it. */
export function AdminRow() {
  if (!useIsAdmin()) return null;
  return (
    <ListCard>
      <ListRow
        icon="shield-account-outline"
        title={t('admin.title')}
        subtitle={t('admin.description')}
        onPress={() => router.navigate('/admin')}
      />
    </ListCard>
  );
}
