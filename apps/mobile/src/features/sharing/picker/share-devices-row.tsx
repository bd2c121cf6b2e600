import { router } from 'expo-router';
import { t } from '../../../i18n';
import { ListRow } from '../../../ui';

/** Opens the device picker, with `nodeId` selected. */
export function ShareDevicesRow({ nodeId }: { nodeId?: string }) {
  return (
    <ListRow
      icon="account-multiple-plus-outline"
      title={t('sharing.picker.link')}
      subtitle={t('sharing.picker.description')}
      onPress={() => router.navigate({ pathname: '/share', params: { nodeId } })}
    />
  );
}
