import { expect } from '@playwright/test';

export const DEFERRED_SCRIPT_PATTERN = '**/_expo/static/js/web/modules-*.js';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function getTextField(page, name) {
  return page.getByRole('textbox', { name });
}

/** Screens under the current one stay in the document, so only visible fields are filled. */
export async function fillFields(scope, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await scope.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }
}

export function expectHeading(page, name, options) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible(options);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** The server handles the page's next `POST` to `path`, whose response is then lost. */
export async function dropNextResponse(page, path) {
  let isDropped = false;
  await page.route(path, async (route) => {
    if (isDropped || route.request().method() !== 'POST') return route.fallback();
    isDropped = true;
    await route.fetch();
    return route.abort('connectionreset');
  });
}
