import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { fillFields, pressButton } from './page-steps';

export function createCredentials() {
  return { email: `new-${randomUUID().slice(0, 8)}@example.com`, password: 'first-password-1' };
}

export async function startSignUp(page, { email, password }) {
  await page.goto('/');
  await pressButton(page, 'Sign up');
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await fillFields(page, { 'E-mail': email, Password: password, 'Confirm password': password });
  await pressButton(page, 'Sign up');
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
}

export async function submitSignIn(page, { email, password }) {
  await expectSignInScreen(page);
  await fillFields(page, { 'E-mail': email, Password: password });
  await pressButton(page, 'Sign in');
}

export async function expectSignInScreen(page) {
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
}

export async function signInUser(page, credentials) {
  await page.goto('/');
  await submitSignIn(page, credentials);
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
}
