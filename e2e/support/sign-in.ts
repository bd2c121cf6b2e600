import { expect } from '@playwright/test';

export async function signInUser(page, { email, password }) {
  await page.goto('/');
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(passwordField).toBeHidden();
}
