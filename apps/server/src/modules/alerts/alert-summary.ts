/** With the count of omitted alerts, this fits the body of a notification. */
const MAX_SUMMARY_LENGTH = 560;
const SEPARATOR = ' · ';

/** Alerts of one node that are sent as one notification. */
export interface AlertSummary {
  texts: string[];
  /** The number of alerts with the text of the same index. Default: 1. */
  counts?: number[];
  omittedCount: number;
}

interface SummaryEntry {
  text: string;
  count: number;
}

function listEntries({ texts, counts }: AlertSummary): SummaryEntry[] {
  return texts.map((text, index) => ({ text, count: counts?.[index] ?? 1 }));
}

function formatEntries(entries: SummaryEntry[]): string {
  return entries
    .map(({ text, count }) => (count === 1 ? text : `${text} (${count} times)`))
    .join(SEPARATOR);
}

/** Texts that differ only in their numbers, such as readings, count as one kind of alert. */
function sortByAscendingKindFrequency(entries: SummaryEntry[]): SummaryEntry[] {
  const entriesByKind = new Map<string, SummaryEntry[]>();
  for (const entry of entries) {
    const kind = entry.text.replace(/-?\d[\d.,]*/g, '0');
    entriesByKind.set(kind, [...(entriesByKind.get(kind) ?? []), entry]);
  }
  return [...entriesByKind.values()].sort((first, second) => first.length - second.length).flat();
}

/** Past the length limit, omits the oldest texts of the most frequent kind. */
export function extendSummary(summary: AlertSummary | undefined, text: string): AlertSummary {
  const previousEntries = summary ? listEntries(summary) : [];
  const previousCount = previousEntries.find((entry) => entry.text === text)?.count ?? 0;
  let entries = sortByAscendingKindFrequency([
    { text, count: previousCount + 1 },
    ...previousEntries.filter((entry) => entry.text !== text),
  ]);
  let omittedCount = summary?.omittedCount ?? 0;
  while (formatEntries(entries).length > MAX_SUMMARY_LENGTH) {
    omittedCount += entries.pop()?.count ?? 0;
    entries = sortByAscendingKindFrequency(entries);
  }
  return {
    texts: entries.map((entry) => entry.text),
    counts: entries.map((entry) => entry.count),
    omittedCount,
  };
}

export function formatSummary(summary: AlertSummary): string {
  const text = formatEntries(listEntries(summary));
  return summary.omittedCount === 0 ? text : `${text}${SEPARATOR}and ${summary.omittedCount} more`;
}
