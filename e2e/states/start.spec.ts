import { TEST_LOGIN } from '../../server/dev/dev-credentials';
import { failNextRequest } from '../support/network-faults';
import { test } from '../support/screenshot-test';
import {
  CALL_MESSAGE,
  getField,
  openGist,
  openHostedPage,
  pressButton,
  signUp,
  submitGist,
  submitHostedForm,
  writeDraft,
  writeReply,
} from '../support/steps';

test('Welcome', async ({ page, context, captureScreen }) => {
  await page.goto('/');
  await captureScreen('welcome', 'One clear reply');
  const popup = await openHostedPage(page, 'Sign in');
  await captureScreen('welcome-signing-in', 'One clear reply');
  await popup.close();
  await failNextRequest(page, '/auth/token', 400, 'invalid_request');
  await submitHostedForm(page, 'Sign in', TEST_LOGIN);
  await captureScreen('welcome-failed', "Couldn't sign you in");
  await signUp(page);
  await openGist(page);
  await failNextRequest(page, '/reply', 401, 'unauthorized');
  await submitGist(page);
  await captureScreen('welcome-session-expired', 'Your session has ended');
  await page.goto('/unknown');
  await captureScreen('app-unknown-route', 'Nothing here');
  await pressButton(page, 'Back to Sayso');
  await context.setOffline(true);
  await captureScreen('welcome-offline', 'Connect to the internet to sign in.');
});

test('Home', async ({ page, context, captureScreen }) => {
  await signUp(page);
  await captureScreen('home-empty', '20 free credits');
  await openGist(page, 'Could you resend the invoice?');
  await getField(page, 'What do you want to say?').fill('ask which invoice she means');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await writeDraft(page);
  await pressButton(page, 'Copy');
  await pressButton(page, 'Back');
  await writeReply(page, CALL_MESSAGE, 'yes thursday is fine');
  await pressButton(page, 'Back');
  await writeReply(page);
  await pressButton(page, 'Back');
  await page.reload();
  await captureScreen('home-list', '18 credits');
  await context.setOffline(true);
  await captureScreen('home-offline', "You're offline.");
});

test('Error boundary', async ({ page, captureScreen }) => {
  await page.addInitScript(() => {
    localStorage.setItem('sayso.session', JSON.stringify({ token: 'token', userId: 'user' }));
    // expo-sqlite cannot open a database without a worker.
    window.Worker = undefined;
  });
  await page.goto('/');
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await captureScreen('app-error-boundary', 'Something went wrong');
});
