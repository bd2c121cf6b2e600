import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function listViolations(page) {
  // The default mode opens a page per analysis for the sake of iframes, and the app has none.
  const builder = new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS);
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

/** Polls, because text has too little contrast while a screen fades in. */
export async function expectAccessiblePage(page) {
  await expect.poll(() => listViolations(page), { timeout: 30_000 }).toEqual([]);
}
