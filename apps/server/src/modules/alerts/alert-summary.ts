/** With the count of omitted alerts, this fits the body of a notification. */
const MAX_SUMMARY_LENGTH = 560;
const SEPARATOR = ' · ';

/** Distinct alerts of one node that are sent as one notification. */
export interface AlertSummary {
  texts: string[];
  omittedCount: number;
}

/** Texts that differ only in their numbers, such as readings, count as one kind of alert. */
function sortByRarity(texts: string[]): string[] {
  const textsByKind = new Map<string, string[]>();
  for (const text of texts) {
    const kind = text.replace(/-?\d[\d.,]*/g, '0');
    textsByKind.set(kind, [...(textsByKind.get(kind) ?? []), text]);
  }
  return [...textsByKind.values()].sort((first, second) => first.length - second.length).flat();
}

/** Past the length limit, omits the oldest texts of the most frequent kind. */
export function extendSummary(summary: AlertSummary | undefined, text: string): AlertSummary {
  let texts = sortByRarity([...new Set([text, ...(summary?.texts ?? [])])]);
  let omittedCount = summary?.omittedCount ?? 0;
  while (texts.join(SEPARATOR).length > MAX_SUMMARY_LENGTH) {
    texts = sortByRarity(texts.slice(0, -1));
    omittedCount++;
  }
  return { texts, omittedCount };
}

export function formatSummary({ texts, omittedCount }: AlertSummary): string {
  return (omittedCount === 0 ? texts : [...texts, `and ${omittedCount} more`]).join(SEPARATOR);
}
