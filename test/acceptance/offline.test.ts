import { ApiError } from '@/api/api-error';

import {
  getButton,
  launchApp,
  openTab,
  pressButton,
  queryText,
  restartApp,
  setOnline,
} from '../support/app-driver';
import { enterGist, REPLY, shortenReply, SHORTER_REPLY, writeReply } from '../support/flows';

describe('offline', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp();
    await writeReply(device);
    await shortenReply(device);
    device.isOnline = false;
    device.api.getAccount.mockRejectedValue(new ApiError('unreachable'));
    await restartApp(device);
  });

  it.each(['Home', 'Vocabulary', 'Settings'])('shows the banner on %s', async (tabName) => {
    await openTab(tabName);

    expect(queryText("You're offline.")).toBeVisible();
  });

  it('copies a saved reply', async () => {
    await pressButton(SHORTER_REPLY);

    await pressButton('Copy');

    expect(device.clipboardText).toBe(SHORTER_REPLY);
  });

  it('undoes a revision', async () => {
    await pressButton(SHORTER_REPLY);

    await pressButton('Undo');

    expect(queryText(REPLY)).toBeVisible();
  });

  it('disables Polish', async () => {
    await pressButton(SHORTER_REPLY);

    expect(getButton('Polish')).toBeDisabled();
  });

  it.each(['Write', 'Dictate'])('disables %s under the banner', async (buttonName) => {
    await enterGist();

    expect(queryText("You're offline.")).toBeVisible();
    expect(getButton(buttonName)).toBeDisabled();
  });

  it('enables Write when the connection returns', async () => {
    await enterGist();

    await setOnline(device, true);

    expect(getButton('Write')).toBeEnabled();
  });
});
