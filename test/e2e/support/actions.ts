import { expect } from '@playwright/test';

export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

export function enterText(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function openApp(page, path = '/') {
  await page.goto(path);
  await pressControl(page, 'Accept');
}

export async function requestCode(page, backend, email) {
  await enterText(page, 'E-mail address', email);
  await pressControl(page, 'Send code');
  await expectText(page, 'Check your e-mail');
  return backend.inbox.getLatestMessage(email);
}

/** Starts on the sign-in screen. */
export async function signIn(page, backend, email) {
  const { code } = await requestCode(page, backend, email);
  await enterText(page, 'Code', code);
  await expect(page).not.toHaveURL(/sign-in/);
}

export async function addMilestone(page, stageLabel, dateText) {
  await pressControl(page, 'Add milestone');
  await pressControl(page, stageLabel, 'radio');
  await enterText(page, 'Date', dateText);
  await pressControl(page, 'Save');
}
