import { TEST_LOGIN } from '../../server/dev/dev-credentials';
import { test } from '../support/screenshot-test';
import { createEmail, fillHostedForm, PASSWORD, pressButton, SERVER_URL } from '../support/steps';

const QUERY = new URLSearchParams({
  redirect_uri: 'sayso://auth',
  state: 'state',
  code_challenge: 'a'.repeat(43),
});

test('Hosted pages', async ({ page, captureScreen }) => {
  const email = createEmail();
  await page.goto(`${SERVER_URL}/auth/sign-up?${QUERY}`);
  await captureScreen('hosted-sign-up', 'Create your account');
  for (const [name, credentials, text] of [
    ['field-error', { email, password: 'short' }, 'Use at least 10 characters.'],
    ['email-taken', TEST_LOGIN, 'already has an account'],
    ['recovery-code', { email, password: PASSWORD }, 'Save your recovery code'],
  ]) {
    await fillHostedForm(page, credentials);
    await pressButton(page, 'Create account');
    await captureScreen(`hosted-${name}`, text);
  }

  await page.goto(`${SERVER_URL}/auth/sign-in?${QUERY}`);
  await captureScreen('hosted-sign-in', 'Password');
  for (let attemptIndex = 0; attemptIndex <= 10; attemptIndex++) {
    await fillHostedForm(page, { email, password: 'wrong password' });
    await pressButton(page, 'Sign in');
  }
  await captureScreen('hosted-rate-limited', 'Too many attempts');
  await page.goto(`${SERVER_URL}/auth/recover?${QUERY}`);
  await captureScreen('hosted-recover', 'Recovery code');
  await page.goto(`${SERVER_URL}/auth/sign-in`);
  await captureScreen('hosted-invalid-link', 'link');
});
