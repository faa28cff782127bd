import { expect, test } from '@playwright/test';

import { TEST_LOGIN } from '../../server/dev/dev-credentials';
import {
  exhaustCredit,
  FRIDAY_GIST,
  FRIDAY_REPLY,
  getButton,
  getField,
  getText,
  openGist,
  openTab,
  PASSWORD,
  pressButton,
  signIn,
  signUp,
  submitGist,
} from '../support/steps';

test('the test login signs in', async ({ page }) => {
  await page.goto('/');

  await signIn(page, TEST_LOGIN);

  await expect(getButton(page, 'Reply to a message')).toBeVisible();
});

test('a user without credit subscribes and writes the same gist', async ({ page }) => {
  await signUp(page);
  await exhaustCredit(page);
  await openGist(page);
  await submitGist(page);

  await pressButton(page, 'Subscribe for $39.99 a year');
  await expect(getField(page, 'What do you want to say?')).toHaveValue(FRIDAY_GIST);
  await pressButton(page, 'Write');

  await expect(getText(page, FRIDAY_REPLY)).toBeVisible();
});

test('the gist is still stored after a 401 and a new sign-in', async ({ page }) => {
  const email = await signUp(page);
  await openGist(page);
  await submitGist(page, 'friday works #401');

  await signIn(page, { email, password: PASSWORD });

  await expect(getText(page, 'friday works')).toBeVisible();
});

test('signing up again after account deletion grants no free credit', async ({ page }) => {
  const email = await signUp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await getText(page, 'Your account has been deleted.').waitFor();

  await signUp(page, { email });

  await expect(getButton(page, 'No credits')).toBeVisible();
});
