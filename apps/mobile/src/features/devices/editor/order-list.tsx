import { getDeviceKey } from '@sdc/contracts';
import { useMemo } from 'react';
import { t } from '../../../i18n';
import type { RoomSection } from '../../../services';
import { CardList, EmptyState, IconButton } from '../../../ui';
import { usePreference, useUpdatePreferences } from '../../preferences';
import { filterSections } from '../list/device-filter';
import { EditorRow } from './editor-row';
import { buildOrderSections, type OrderItem } from './order-items';

const DIRECTIONS = [
  { direction: 'moveUp', icon: 'arrow-up', limit: 'alreadyFirst' },
  { direction: 'moveDown', icon: 'arrow-down', limit: 'alreadyLast' },
] as const;

interface OrderListProps {
  roomSections: RoomSection[];
  onAnnounce: (message: string) => void;
}

export function OrderList({ roomSections, onAnnounce }: OrderListProps) {
  const updatePreferences = useUpdatePreferences();
  const favorites = usePreference('favorites');
  const hiddenDevices = usePreference('hiddenDevices');
  const sections = useMemo(() => {
    const hiddenKeys = new Set(hiddenDevices.map(getDeviceKey));
    const shownSections = filterSections(
      roomSections,
      ({ id: nodeId }, device) =>
        !device || !hiddenKeys.has(getDeviceKey({ nodeId, deviceName: device.name })),
    );
    return buildOrderSections(
      shownSections,
      favorites.filter((device) => !hiddenKeys.has(getDeviceKey(device))),
    );
  }, [roomSections, favorites, hiddenDevices]);

  function renderItem({ name, nodeName, device, section, ...swaps }: OrderItem) {
    // A button at the end of its list stays enabled, because a disabled one loses the focus.
    const buttons = DIRECTIONS.map(({ direction, icon, limit }) => {
      const swap = swaps[direction];
      return (
        <IconButton
          key={direction}
          icon={icon}
          color={swap ? 'onSurface' : 'outlineVariant'}
          label={t(`home.editor.${direction}`, { name, section })}
          onPress={() => {
            if (swap) updatePreferences(...swap.buildOperations());
            onAnnounce(
              swap ? t('home.editor.moved', swap.names) : t(`home.editor.${limit}`, { name }),
            );
          }}
        />
      );
    });
    return <EditorRow device={device} title={name} subtitle={nodeName} action={buttons} />;
  }

  return sections.length > 0 ? (
    <CardList sections={sections} renderItem={renderItem} />
  ) : (
    <EmptyState
      icon="view-dashboard-edit-outline"
      illustration="icon"
      title={t('home.editor.nothingToOrder')}
      message={t('home.editor.nothingToOrderHint')}
    />
  );
}
