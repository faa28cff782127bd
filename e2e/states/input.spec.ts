import { failNextRequest, stallNextRequest } from '../support/network-faults';
import { test } from '../support/screenshot-test';
import {
  addScreenshot,
  getField,
  getText,
  openGist,
  pressButton,
  signUp,
  submitGist,
} from '../support/steps';

test('Capture', async ({ page, captureScreen }) => {
  await signUp(page);
  await pressButton(page, 'Reply to a message');
  await captureScreen('capture-empty', 'What did they say?');
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await pressButton(page, 'Paste');
  await captureScreen('capture-empty-clipboard', 'Nothing to paste');
  await addScreenshot(page);
  await captureScreen('capture-reading', 'Reading the text');
  await captureScreen('capture-read', 'Text read on this phone');

  const textsByOutcome = { empty: 'No text found in this image.', failure: 'Couldn’t read', long: 'cut off' };
  for (const [outcome, text] of Object.entries(textsByOutcome)) {
    await page.goto(`/?screenshot=${outcome}`);
    await pressButton(page, 'Reply to a message');
    await addScreenshot(page);
    await captureScreen(`capture-image-${outcome}`, text);
  }
});

test('Gist', async ({ page, context, captureScreen }) => {
  await signUp(page);
  await pressButton(page, 'Polish my draft');
  await captureScreen('gist-draft', 'Write');
  await pressButton(page, 'Back');
  await openGist(page);
  await captureScreen('gist-empty', 'What do you want to say?');
  await getText(page, 'Any chance').click();
  await captureScreen('gist-message-expanded', 'Edit message');
  await getText(page, 'Any chance').click();
  await getField(page, 'What do you want to say?').fill('not today, Friday is realistic. '.repeat(260));
  await captureScreen('gist-over-limit', 'Too long');
  await failNextRequest(page, '/reply', 504, 'timeout');
  await submitGist(page);
  await captureScreen('gist-timeout', 'Taking too long, try again');
  await submitGist(page, 'not today #invalid');
  await captureScreen('gist-failed', "Couldn't write a reply, try again.");
  await failNextRequest(page, '/reply', 429, 'rate_limited');
  await submitGist(page);
  await captureScreen('gist-rate-limited', 'Too many requests');
  await context.setOffline(true);
  await captureScreen('gist-offline', "You're offline.");
});

test('Dictation', async ({ page, captureScreen }) => {
  await signUp(page);
  await openGist(page);
  await pressButton(page, 'Dictate');
  await captureScreen('dictation-consent', 'Use dictation?');
  await pressButton(page, 'Allow');
  await captureScreen('dictation-recording', '0:56');
  await stallNextRequest(page, '/transcribe');
  await pressButton(page, 'Stop');
  await captureScreen('dictation-transcribing', 'Writing it down');

  const textsByOutcome = {
    denied: 'Open Settings',
    silence: 'No speech heard',
    failure: 'Dictation didn’t work',
  };
  for (const [outcome, text] of Object.entries(textsByOutcome)) {
    await page.goto(`/?microphone=${outcome}`);
    await openGist(page);
    await pressButton(page, 'Dictate');
    if (outcome !== 'denied') await pressButton(page, 'Stop');
    await captureScreen(`dictation-${outcome}`, text);
  }
});
