import { screen } from 'expo-router/testing-library';

import { DAY_MS } from '@/constants/time';

import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  queryText,
  restartApp,
  runAndFlush,
  setAppState,
} from '../support/app-driver';
import { changeSetting, EMPTY_HOME_TEXT, GIST, REPLY, SHORTER_REPLY, writeReply } from '../support/flows';

const UNCOPIED_REPLY = 'Monday works.';

let device;

beforeEach(async () => {
  device = await launchApp();
});

const advanceClock = (dayCount) => jest.setSystemTime(Date.now() + dayCount * DAY_MS);

async function storeCopiedReply() {
  await writeReply(device);
  await pressButton('Copy');
  await pressButton('Back');
}

describe('retention', () => {
  it('deletes only the copied reply at launch', async () => {
    await changeSetting('radio', '1 day');
    await storeCopiedReply();
    await writeReply(device, UNCOPIED_REPLY);

    advanceClock(2);
    await restartApp(device);

    expect(queryText(REPLY)).toBeNull();
    expect(queryText(UNCOPIED_REPLY)).toBeVisible();
  });

  it('keeps a copied reply for 29 days by default', async () => {
    await storeCopiedReply();

    advanceClock(29);
    await setAppState('active');

    expect(queryText(REPLY)).toBeVisible();
  });

  it('deletes a copied reply on foreground after 30 days by default', async () => {
    await storeCopiedReply();

    advanceClock(30);
    await setAppState('active');

    expect(queryText(EMPTY_HOME_TEXT)).toBeVisible();
  });

  it('closes the open gist of a reply that it deleted', async () => {
    await writeReply(device);
    await pressButton('Copy');
    await pressButton(GIST);

    advanceClock(31);
    await setAppState('active');

    expect(queryText(EMPTY_HOME_TEXT)).toBeVisible();
  });

  it('drops the response for a reply that it deleted', async () => {
    await writeReply(device);
    await pressButton('Copy');
    const response = device.api.enqueuePendingResponse();
    await pressButton('Shorter');
    advanceClock(31);
    await setAppState('active');

    await runAndFlush(() => response.resolveReply(SHORTER_REPLY));

    expect(queryText(EMPTY_HOME_TEXT)).toBeVisible();
  });
});

describe('shortening retention', () => {
  beforeEach(async () => {
    await storeCopiedReply();
    advanceClock(8);
    await openTab('Settings');
    await pressControl('radio', '7 days');
  });

  it('states how many replies it deletes', () => {
    expect(queryText('Delete 1 copied reply?')).toBeVisible();
  });

  it('deletes them once confirmed', async () => {
    await pressButton('Change and delete');
    await openTab('Home');

    expect(queryText(EMPTY_HOME_TEXT)).toBeVisible();
  });

  it('keeps the setting when cancelled', async () => {
    await pressButton('Cancel');

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });
});

describe('retention Off', () => {
  beforeEach(async () => {
    await changeSetting('radio', 'Off');
    await writeReply(device);
  });

  it('warns beside Copy', () => {
    expect(queryText('This reply will be deleted once you copy it.')).toBeVisible();
  });

  it('shows the toast on Home after Copy deletes the reply', async () => {
    await pressButton('Copy');

    expect(queryText('Copied — paste it in your chat.')).toBeVisible();
    expect(queryText(EMPTY_HOME_TEXT)).toBeVisible();
  });

  it('deletes nothing when the clipboard write fails', async () => {
    device.services.clipboard.writeText.mockRejectedValue(new Error('Clipboard unavailable'));

    await pressButton('Copy');

    expect(queryText(REPLY)).toBeVisible();
  });
});
