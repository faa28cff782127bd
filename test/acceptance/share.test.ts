import { screen } from 'expo-router/testing-library';

import { SECOND_MS } from '@/constants/time';

import {
  advanceTime,
  flushUpdates,
  getField,
  launchApp,
  pressButton,
  queryText,
  restartApp,
  shareText,
} from '../support/app-driver';
import { FakeDevice } from '../support/fake-device';
import { enterGist, GIST, GIST_LABEL, MESSAGE, MESSAGE_LABEL } from '../support/flows';

describe('shared text', () => {
  it('opens Capture with the text', async () => {
    const device = await launchApp();

    await shareText(device, MESSAGE);

    expect(getField(MESSAGE_LABEL)).toHaveDisplayValue(MESSAGE);
  });

  it('opens Capture when it arrives before the session has loaded', async () => {
    const device = new FakeDevice();
    device.services.sessionStore.loadSession = () =>
      new Promise((resolve) => setTimeout(resolve, SECOND_MS, device.storedSession));
    await launchApp(device);

    await shareText(device, MESSAGE);
    await advanceTime(SECOND_MS);
    await flushUpdates();

    expect(getField(MESSAGE_LABEL)).toHaveDisplayValue(MESSAGE);
  });

  it('opens Capture after sign-in when it arrives while signed out', async () => {
    const device = await launchApp(new FakeDevice({ storedSession: null }));
    await shareText(device, MESSAGE);

    await pressButton('Sign in');

    expect(getField(MESSAGE_LABEL)).toHaveDisplayValue(MESSAGE);
  });

  it('leaves the reply in progress intact', async () => {
    const device = await launchApp();
    await enterGist();

    await shareText(device, 'Another message');
    await pressButton('Back');

    expect(getField(GIST_LABEL)).toHaveDisplayValue(GIST);
    expect(queryText(MESSAGE)).toBeVisible();
  });

  it('starts a new reply each time', async () => {
    const device = await launchApp();

    await shareText(device, MESSAGE);
    await shareText(device, MESSAGE);
    await restartApp(device);

    expect(screen.getAllByText(MESSAGE)).toHaveLength(2);
  });

  it('opens in Capture when it cannot be saved', async () => {
    const device = await launchApp();
    device.databaseFiles.isDiskFull = true;

    await shareText(device, MESSAGE);

    expect(getField(MESSAGE_LABEL)).toHaveDisplayValue(MESSAGE);
  });

  it('shows a toast when it is empty', async () => {
    await shareText(await launchApp(), '');

    expect(queryText('Sayso can open only shared text and links.')).toBeVisible();
  });

  it('is truncated with a notice', async () => {
    const device = await launchApp();

    await shareText(device, 'a'.repeat(9000));

    expect(queryText('The text was cut off at 8,000 characters.')).toBeVisible();
  });
});
