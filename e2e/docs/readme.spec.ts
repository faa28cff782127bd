import { test } from '../support/screenshot-test';
import { CALL_MESSAGE, getField, pressButton, signUp, writeDraft, writeReply } from '../support/steps';

test('README images', async ({ page, captureScreen }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await signUp(page);
  await writeReply(page);
  await captureScreen('reply', 'English · Friendly');
  await pressButton(page, 'Copy');
  await page.getByText('Copied — paste').last().waitFor();
  await page.goto('/');
  await writeReply(page, CALL_MESSAGE, 'yes thursday is fine');
  await getField(page, 'Your answer').fill('after 2 pm');
  await captureScreen('question', 'One question first');
  await pressButton(page, 'Back');

  await page.emulateMedia({ colorScheme: 'light' });
  await writeDraft(page);
  await captureScreen('draft', 'English · Casual');
  await pressButton(page, 'Back');
  await captureScreen('home', '18 credits');
});
