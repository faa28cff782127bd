import { failNextRequest, stallNextRequest } from '../support/network-faults';
import { test } from '../support/screenshot-test';
import {
  addTerm,
  exhaustCredit,
  getButton,
  getField,
  openGist,
  openTab,
  pressButton,
  signUp,
  writeReply,
} from '../support/steps';

const TERMS = ['Zofia', 'Kraków', 'mezzanine', 'Revit', 'Siobhán', 'Aalto Studio'];

test('Vocabulary', async ({ page, captureScreen }) => {
  await signUp(page);
  await openTab(page, 'Vocabulary');
  await captureScreen('vocabulary-empty', 'Add names and terms you dictate often.');
  await pressButton(page, 'Add');
  await captureScreen('vocabulary-add', 'Add a term');
  await pressButton(page, 'Close');
  for (const term of TERMS) await addTerm(page, term);
  await captureScreen('vocabulary-list', '6 of 200 terms');
  await pressButton(page, 'Edit Revit');
  await captureScreen('vocabulary-edit', 'Edit term');
  await getField(page, 'Name or term').fill('KRAKÓW');
  await pressButton(page, 'Save');
  await captureScreen('vocabulary-duplicate', 'already in your vocabulary');
  await getField(page, 'Name or term').fill('mezzanine '.repeat(7));
  await pressButton(page, 'Save');
  await captureScreen('vocabulary-too-long', '60 characters or fewer');
  await pressButton(page, 'Close');

  const row = await getButton(page, 'Edit mezzanine').boundingBox();
  await page.mouse.move(row.x + 220, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 100, row.y + 20, { steps: 12 });
  await page.mouse.up();
  await captureScreen('vocabulary-swiped', '6 of 200 terms');
});

test('Full vocabulary', async ({ page, captureScreen }) => {
  await signUp(page);
  await openTab(page, 'Vocabulary');
  for (let roomNumber = 100; roomNumber < 300; roomNumber++) await addTerm(page, `Room ${roomNumber}`);
  await captureScreen('vocabulary-full', 'You’ve reached 200 terms');
});

test('Settings', async ({ page, context, captureScreen }) => {
  await signUp(page);
  await openTab(page, 'Settings');
  await captureScreen('settings-default', '20 credits left');
  await page.getByRole('switch').click();
  await openTab(page, 'Home');
  await writeReply(page);
  await pressButton(page, 'Shorter');
  await getButton(page, 'Undo').waitFor();
  await pressButton(page, 'Copy');
  await pressButton(page, 'Back');
  await openGist(page);
  await pressButton(page, 'Dictate');
  await pressButton(page, 'Allow');
  await pressButton(page, 'Cancel');
  await page.goto('/settings');
  await captureScreen('settings-memory-and-consent', 'Revoke');
  await page.getByRole('radio', { name: 'Off' }).click();
  await captureScreen('settings-confirm-retention', 'Delete 1 copied reply?');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete account');
  await captureScreen('settings-confirm-deletion', 'Delete your account?');
  await failNextRequest(page, '/me', 500, 'internal_error');
  await pressButton(page, 'Delete my account');
  await captureScreen('settings-deletion-failed', 'Nothing on this phone was erased');
  await pressButton(page, 'Cancel');
  await context.setOffline(true);
  await captureScreen('settings-offline', "You're offline.");
});

test('Paywall', async ({ page, context, captureScreen }) => {
  await signUp(page);
  await exhaustCredit(page);
  await page.goto('/?billing=unavailable');
  await captureScreen('home-no-credit', 'No credits');
  await pressButton(page, 'No credits');
  await captureScreen('paywall-unavailable', 'Subscriptions unavailable');

  await page.goto('/?billing=failure');
  await pressButton(page, 'No credits');
  await captureScreen('paywall-loading', 'Keep replying');
  await captureScreen('paywall-plans', 'Best value');
  await context.setOffline(true);
  await captureScreen('paywall-offline', "You're offline.");
  await context.setOffline(false);
  await pressButton(page, 'Restore purchases');
  await captureScreen('paywall-nothing-to-restore', 'No subscription found');
  await pressButton(page, 'Subscribe for $39.99 a year');
  await captureScreen('paywall-failed', 'The purchase failed');

  await page.goto('/paywall');
  await stallNextRequest(page, '/accounts/*/entitlement');
  await pressButton(page, 'Subscribe for $39.99 a year');
  await page.waitForRequest('**/entitlement');
  await captureScreen('paywall-purchasing', 'Best value');
  await page.goto('/paywall');
  await pressButton(page, 'Subscribe for $39.99 a year');
  await captureScreen('home-subscribed', 'No replies yet');
  await page.goto('/settings');
  await captureScreen('settings-subscribed', 'Yearly plan');
  await page.goto('/paywall');
  await captureScreen('paywall-subscribed', 'Active until');
});
