import { router } from 'expo-router';
import { t } from '../../i18n';
import { useNodeStore } from '../../services';
import { IconButton } from '../../ui';
import { selectAttentionCount } from './notification-rules';

export function BellButton() {
  const attentionCount = useNodeStore(selectAttentionCount);
  return (
    <IconButton
      icon="bell-outline"
      label={t('sharing.requests.title')}
      badgeCount={attentionCount}
      onPress={() => router.navigate('/sharing-requests')}
    />
  );
}
