import { router } from 'expo-router';
import { t } from '../../i18n';
import { Button } from '../../ui';

export function AddDeviceButton({ isInHeader }: { isInHeader?: boolean }) {
  return (
    <Button
      {...(isInHeader && { variant: 'tonal', size: 'small' })}
      icon="plus"
      label={t('devices.add')}
      onPress={() => router.navigate('/add-device')}
    />
  );
}
