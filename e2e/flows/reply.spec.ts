import { expect, test } from '@playwright/test';

import {
  CALL_MESSAGE,
  FLOOR_PLAN_MESSAGE,
  FRIDAY_GIST,
  FRIDAY_REPLY,
  getButton,
  getField,
  getText,
  openGist,
  pressButton,
  readClipboard,
  signUp,
  submitGist,
  writeDraft,
  writeReply,
} from '../support/steps';

test.beforeEach(async ({ page }) => {
  await signUp(page);
});

test('a new user pastes a message and copies one reply', async ({ page }) => {
  await page.evaluate((text) => navigator.clipboard.writeText(text), FLOOR_PLAN_MESSAGE);

  await pressButton(page, 'Reply to a message');
  await pressButton(page, 'Paste');
  await pressButton(page, 'Next');
  await submitGist(page);
  await pressButton(page, 'Copy');

  await expect(getText(page, 'Copied — paste it in your chat.')).toBeVisible();
  expect(await readClipboard(page)).toBe(FRIDAY_REPLY);
});

test('a question and its answer cost one credit in total', async ({ page }) => {
  await writeReply(page, CALL_MESSAGE, 'yes thursday is fine');

  await getField(page, 'Your answer').fill('after 2 pm');
  await pressButton(page, 'Send answer');
  await getButton(page, 'Copy').waitFor();
  await pressButton(page, 'Back');

  await expect(getButton(page, '19 credits')).toBeVisible();
});

test('the instruction "shorter" shortens the reply for one credit', async ({ page }) => {
  await writeReply(page);

  await getField(page, 'Ask for a change').fill('shorter');
  await pressButton(page, 'Apply change');
  await pressButton(page, 'Back');

  await expect(getText(page, 'Not today, but Friday is realistic.')).toBeVisible();
  await expect(getButton(page, '18 credits')).toBeVisible();
});

test('a draft is corrected without additions', async ({ page }) => {
  await writeDraft(page);

  await expect(getText(page, 'Hi, can you send the file tomorrow? Thanks.')).toBeVisible();
});

test('an unfaithful model output is reported as a failure', async ({ page }) => {
  await openGist(page);

  await submitGist(page, 'friday works #unfaithful');

  await expect(getText(page, "Couldn't write a reply, try again.")).toBeVisible();
});

test('a connection reset keeps the gist', async ({ page }) => {
  await page.route('**/reply', (route) => route.abort('connectionreset'));
  await openGist(page);

  await submitGist(page);

  await expect(getText(page, "Can't reach Sayso.")).toBeVisible();
  await expect(getField(page, 'What do you want to say?')).toHaveValue(FRIDAY_GIST);
});

test('a reply survives a reload', async ({ page }) => {
  await writeReply(page);

  await page.reload();

  await expect(getText(page, FRIDAY_REPLY)).toBeVisible();
});
