import { expect, test } from '@playwright/test';

import { addTerm, getField, openGist, openTab, pressButton, signUp } from '../support/steps';

test('a share opens in Capture after sign-up', async ({ page }) => {
  await signUp(page, { url: '/?share=Lunch+today%3F' });

  await expect(getField(page, 'Their message')).toHaveValue('Lunch today?');
});

test('the vocabulary reaches the transcription provider', async ({ page }) => {
  await signUp(page);
  await openTab(page, 'Vocabulary');
  await addTerm(page, 'Żaneta');
  await openTab(page, 'Home');
  await openGist(page);

  await pressButton(page, 'Dictate');
  await pressButton(page, 'Allow');
  await pressButton(page, 'Stop');

  // The stand-in provider builds its transcript from the vocabulary that it receives.
  await expect(getField(page, 'What do you want to say?')).toHaveValue(/Żaneta/);
});
