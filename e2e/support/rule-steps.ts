import { expect } from '@playwright/test';
import { fillFields, openTab, pressButton } from './page-steps';

export async function openTemplate(page, title) {
  await openTab(page, 'Automations');
  await pressButton(page, 'New rule');
  await pressButton(page, new RegExp(`^${title}`));
}

/** Opens the dialog of the chip `chipName`, types into its fields and confirms. */
export async function editPhrase(page, chipName, textByLabel) {
  await pressButton(page, chipName);
  await fillFields(page.getByRole('dialog'), textByLabel);
  await pressButton(page, /^(Done|Set)$/);
}

export async function choosePhrase(page, chipName, optionName) {
  await pressButton(page, chipName);
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

/** Returns the rule's card in the list. */
export async function saveRule(page, name) {
  await pressButton(page, 'Save');
  const card = page.getByRole('group', { name, exact: true });
  await expect(card).toBeVisible();
  return card;
}

export function expectBoardValue(board, deviceName, paramName, expectedValue) {
  return expect.poll(() => board.getParamValue(deviceName, paramName)).toBe(expectedValue);
}
