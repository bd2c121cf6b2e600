import { useMemo } from 'react';
import { t } from '../../../i18n';
import type { RoomSection } from '../../../services';
import { CardList, EmptyState, IconButton } from '../../../ui';
import { FavoriteButton, useListMembership } from '../../preferences';
import { filterSections, searchSections } from '../list/device-filter';
import { getRoomTitle } from '../list/home-sections';
import { EditorRow } from './editor-row';
import { listDeviceEntries } from './order-items';

function VisibilityRow({
  name,
  nodeName,
  address,
  device,
}: ReturnType<typeof listDeviceEntries>[number]) {
  const { isMember: isHidden, toggleMembership } = useListMembership('hiddenDevices', address);
  return (
    <EditorRow
      device={device}
      isHidden={isHidden}
      title={name}
      subtitle={isHidden ? t('home.editor.hidden') : nodeName}
      action={
        <>
          <FavoriteButton address={address} />
          <IconButton
            icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
            label={t(isHidden ? 'home.editor.show' : 'home.editor.hide', { name })}
            onPress={toggleMembership}
          />
        </>
      }
    />
  );
}

export function VisibilityList({
  roomSections,
  query,
}: {
  roomSections: RoomSection[];
  query: string;
}) {
  const sections = useMemo(() => {
    const matches = filterSections(
      searchSections(roomSections, query),
      (_node, device) => device !== undefined,
    );
    return matches.map(({ room, blocks }) => ({
      key: JSON.stringify(room),
      title: getRoomTitle(room, roomSections),
      items: listDeviceEntries(blocks),
    }));
  }, [roomSections, query]);
  const emptyState = query.trim() === '' ? 'empty' : 'noResults';

  return sections.length > 0 ? (
    <CardList sections={sections} renderItem={(item) => <VisibilityRow {...item} />} />
  ) : (
    <EmptyState
      icon="magnify"
      illustration="icon"
      title={t(`devices.${emptyState}.title`)}
      message={t(`devices.${emptyState}.message`)}
    />
  );
}
