import type { ActivityEntry } from '@sdc/contracts';
import { useMemo, useState, type ReactElement } from 'react';
import { CardList, type CardListSection } from '../../ui';
import { ActivityRow } from './activity-row';
import { groupEntriesByCause, isWithinWindow, type EntryGroup } from './entry-groups';
import { GroupRow } from './group-row';

type Item =
  | { id: string; entry: ActivityEntry; isIndented: boolean }
  | { id: string; group: EntryGroup; isExpanded: boolean };

/** A group gains entries at both ends, so it is expanded if any one of them is. */
function listItems(group: EntryGroup, expandedIds: ReadonlySet<string>): Item[] {
  const entryItems = group.map((entry) => ({ id: entry.id, entry, isIndented: group.length > 1 }));
  if (group.length === 1) return entryItems;
  const isExpanded = group.some(({ id }) => expandedIds.has(id));
  return [
    { id: `group:${group.at(-1)?.id ?? ''}`, group, isExpanded },
    ...(isExpanded ? entryItems : []),
  ];
}

interface GroupedEntryListProps {
  sections: CardListSection<ActivityEntry>[];
  hasNextPage: boolean;
  footer: ReactElement;
  onEndReached: () => void;
}

export function GroupedEntryList({ sections, hasNextPage, ...listProps }: GroupedEntryListProps) {
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(new Set());
  const itemSections = useMemo(
    () =>
      sections.map(({ title, items }) => ({
        title,
        items: groupEntriesByCause(items).flatMap((group) => listItems(group, expandedIds)),
      })),
    [sections, expandedIds],
  );
  const pageEndEntry = hasNextPage ? sections.at(-1)?.items.at(-1) : undefined;

  function setGroupExpanded(group: EntryGroup, isExpanded: boolean) {
    const ids = new Set(expandedIds);
    for (const { id } of group) ids.delete(id);
    setExpandedIds(isExpanded ? ids.add(group[0].id) : ids);
  }

  function renderItem(item: Item) {
    if ('entry' in item) return <ActivityRow entry={item.entry} isIndented={item.isIndented} />;
    const { group, isExpanded } = item;
    return (
      <GroupRow
        {...{ group, isExpanded }}
        isPartial={pageEndEntry !== undefined && isWithinWindow(group, pageEndEntry)}
        onPress={() => setGroupExpanded(group, !isExpanded)}
      />
    );
  }

  return (
    <CardList
      {...listProps}
      isAnchored
      sections={itemSections}
      renderItem={renderItem}
      extraData={pageEndEntry}
    />
  );
}
