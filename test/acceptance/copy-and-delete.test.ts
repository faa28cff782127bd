import { launchApp, pressButton, queryText } from '../support/app-driver';
import { EMPTY_HOME_TEXT, REPLY, shortenReply, writeReply } from '../support/flows';

let device;

beforeEach(async () => {
  device = await launchApp();
  await writeReply(device);
});

describe('Copy', () => {
  it('writes the reply to the clipboard and shows the toast', async () => {
    await pressButton('Copy');

    expect(device.clipboardText).toBe(REPLY);
    expect(queryText('Copied — paste it in your chat.')).toBeVisible();
  });

  it('sets a status that a later revision keeps', async () => {
    await pressButton('Copy');

    await shortenReply(device);
    await pressButton('Back');

    expect(queryText('Copied')).toBeVisible();
  });

  it('shows a message when the clipboard write fails', async () => {
    device.services.clipboard.writeText.mockRejectedValue(new Error('Clipboard unavailable'));

    await pressButton('Copy');

    expect(queryText("Couldn't copy, try again.")).toBeVisible();
  });

  it('leaves the status unchanged when the clipboard write fails', async () => {
    device.services.clipboard.writeText.mockRejectedValue(new Error('Clipboard unavailable'));

    await pressButton('Copy');
    await pressButton('Back');

    expect(queryText('Ready')).toBeVisible();
  });
});

describe('Delete', () => {
  it('keeps the reply when the confirmation is cancelled', async () => {
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(queryText(REPLY)).toBeVisible();
  });

  it('returns to Home without the reply', async () => {
    await pressButton('Delete');

    await pressButton('Delete reply');

    expect(queryText(EMPTY_HOME_TEXT)).toBeVisible();
  });

  it('erases the text of the reply and its revisions from the database file', async () => {
    await shortenReply(device);
    await pressButton('Delete');

    await pressButton('Delete reply');

    expect(device.databaseFiles.containsText('Friday')).toBe(false);
  });
});
