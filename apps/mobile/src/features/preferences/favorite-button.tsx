import { t } from '../../i18n';
import { selectDevice, useNodeStore, type DeviceAddress } from '../../services';
import { IconButton } from '../../ui';
import { useListMembership } from './use-preferences';

export function FavoriteButton({ address }: { address: DeviceAddress }) {
  const name = useNodeStore((state) => selectDevice(state, address)?.displayName);
  const { isMember, toggleMembership } = useListMembership('favorites', address);
  if (name === undefined) return null;
  return (
    <IconButton
      icon={isMember ? 'star' : 'star-outline'}
      color={isMember ? 'primary' : 'onSurface'}
      label={t(isMember ? 'home.removeFavorite' : 'home.addFavorite', { name })}
      onPress={toggleMembership}
    />
  );
}
