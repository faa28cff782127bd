import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

export const SERVER_URL = 'http://localhost:3000';
export const PASSWORD = 'correct horse battery';
export const FLOOR_PLAN_MESSAGE =
  'Hi! Any chance you could send the revised floor plan today? The client is asking.';
export const FRIDAY_GIST = 'not today, Friday is realistic';
export const FRIDAY_REPLY = 'Hi! I can’t send it today, but Friday is realistic.';
export const CALL_MESSAGE = 'Let’s do a call on Thursday. What time suits you?';
export const FILE_DRAFT = 'hi can u send the file tmrw thx';

export const createEmail = () => `${randomUUID().slice(0, 6)}@example.com`;
export const getButton = (page: Page, name) => page.getByRole('button', { name, exact: true });
export const getField = (page: Page, name) => page.getByRole('textbox', { name, exact: true });
export const getText = (page: Page, text) => page.getByText(text).filter({ visible: true }).first();
export const pressButton = (page: Page, name) => getButton(page, name).click();
export const openTab = (page: Page, name) => page.getByRole('tab', { name }).click();
export const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

export async function openHostedPage(page: Page, buttonName) {
  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, buttonName);
  return popupPromise;
}

export async function fillHostedForm(page: Page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
}

export async function submitHostedForm(page: Page, buttonName, credentials) {
  const popup = await openHostedPage(page, buttonName);
  await fillHostedForm(popup, credentials);
  await pressButton(popup, buttonName);
  return popup;
}

export async function signUp(page: Page, { url = '/', email = createEmail() } = {}) {
  await page.goto(url);
  const popup = await submitHostedForm(page, 'Create account', { email, password: PASSWORD });
  await popup.getByRole('link', { name: 'Continue' }).click();
  await expect(getButton(page, 'Create account')).toBeHidden();
  return email;
}

export async function signIn(page: Page, credentials) {
  await submitHostedForm(page, 'Sign in', credentials);
  await expect(getButton(page, 'Sign in')).toBeHidden();
}

export async function openGist(page: Page, message = FLOOR_PLAN_MESSAGE) {
  await pressButton(page, 'Reply to a message');
  await getField(page, 'Their message').fill(message);
  await pressButton(page, 'Next');
}

export async function submitGist(page: Page, gist = FRIDAY_GIST) {
  await getField(page, 'What do you want to say?').fill(gist);
  await pressButton(page, 'Write');
}

export async function writeReply(page: Page, message = FLOOR_PLAN_MESSAGE, gist = FRIDAY_GIST) {
  await openGist(page, message);
  await submitGist(page, gist);
  await expect(getButton(page, 'Delete')).toBeVisible();
}

export async function writeDraft(page: Page, draft = FILE_DRAFT) {
  await pressButton(page, 'Polish my draft');
  await getField(page, 'Draft').fill(draft);
  await pressButton(page, 'Write');
  await expect(getButton(page, 'Copy')).toBeVisible();
}

export async function addTerm(page: Page, term) {
  await pressButton(page, 'Add');
  await getField(page, 'Name or term').fill(term);
  await getField(page, 'Name or term').press('Enter');
}

export async function addScreenshot(page: Page) {
  const chooserPromise = page.waitForEvent('filechooser');
  const buffer = await page.screenshot();
  await pressButton(page, 'Add screenshot');
  await (await chooserPromise).setFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer });
}

/** Spends the account's credit through the API, as another phone would. */
export async function exhaustCredit(page: Page) {
  const { token } = await page.evaluate(() => JSON.parse(localStorage.getItem('sayso.session')));
  const headers = { Authorization: `Bearer ${token}` };
  const { creditRemaining } = await (await page.request.get(`${SERVER_URL}/me`, { headers })).json();
  const data = { mode: 'draft', action: 'write', capturedText: null, gist: FILE_DRAFT };
  await Promise.all(
    Array.from({ length: creditRemaining }, () =>
      page.request.post(`${SERVER_URL}/reply`, { headers, data }),
    ),
  );
}
