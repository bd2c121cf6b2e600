import { router } from 'expo-router';
import { t } from '../../i18n';
import { useNodeStore } from '../../services';
import { IconButton } from '../../ui';
import { selectBadgeCount } from './notification-rules';

export function BellButton() {
  const badgeCount = useNodeStore(selectBadgeCount);
  return (
    <IconButton
      icon="bell-outline"
      label={t('sharing.requests.title')}
      badgeCount={badgeCount}
      onPress={() => router.navigate('/sharing-requests')}
    />
  );
}
