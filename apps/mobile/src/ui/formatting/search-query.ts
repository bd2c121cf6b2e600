import { t } from '../../i18n';

function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').replace(/[‘’]/g, "'").toLowerCase();
}

/** Whether `text` contains every word of `query`, ignoring case, accents and apostrophe style. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

/** Returns the hint under a list of matches, or null if the list shows all of them. */
export function describeOmittedMatches(matchCount: number, shownCount: number): string | null {
  if (matchCount === 0) return t('common.noMatches');
  const count = matchCount - shownCount;
  return count > 0 ? t('common.moreMatches', { count }) : null;
}
