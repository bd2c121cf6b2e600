import type { ActivityEntry, ActivityPage } from '@sdc/contracts';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { t } from '../../i18n';
import { formatDate, type CardListSection } from '../../ui';

/** Replaces known entries and adds the others to the first page. `updates` are oldest first. */
export function mergeEntries(pages: ActivityPage[], updates: ActivityEntry[]): ActivityPage[] {
  const updatesById = new Map(updates.map((entry) => [entry.id, entry]));
  const knownIds = new Set(pages.flatMap(({ entries }) => entries.map(({ id }) => id)));
  const newEntries = [...updatesById.values()].filter(({ id }) => !knownIds.has(id)).reverse();
  return pages.map((page, pageIndex) => ({
    ...page,
    entries: [
      ...(pageIndex === 0 ? newEntries : []),
      ...page.entries.map((entry) => updatesById.get(entry.id) ?? entry),
    ],
  }));
}

/** Lists each entry once, newest first. An update may have arrived before its entry's page. */
export function listEntries(pages: ActivityPage[]): ActivityEntry[] {
  const entries = pages.flatMap((page) => page.entries);
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

function formatDay(dayStartMs: number, nowMs: number): string {
  const ageDays = differenceInCalendarDays(nowMs, dayStartMs);
  if (ageDays === 0) return t('activity.today');
  return ageDays === 1 ? t('activity.yesterday') : formatDate(dayStartMs);
}

/** Groups by the calendar day in the phone's time zone. */
export function groupEntriesByDay(
  entries: ActivityEntry[],
  nowMs: number,
): CardListSection<ActivityEntry>[] {
  const entriesByDay = new Map<number, ActivityEntry[]>();
  for (const entry of entries) {
    const dayStartMs = startOfDay(entry.createdAt).getTime();
    const dayEntries = entriesByDay.get(dayStartMs) ?? [];
    dayEntries.push(entry);
    entriesByDay.set(dayStartMs, dayEntries);
  }
  return Array.from(entriesByDay, ([dayStartMs, items]) => ({
    title: formatDay(dayStartMs, nowMs),
    items,
  }));
}
