import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import {
  fillField,
  getButton,
  getField,
  launchApp,
  pressButton,
  queryButton,
  queryText,
  runAndFlush,
} from '../support/app-driver';
import {
  enterGist,
  GIST,
  GIST_LABEL,
  MESSAGE,
  REPLY,
  shortenReply,
  startPendingWrite,
  writeReply,
} from '../support/flows';

describe('Write', () => {
  it('shows one reply with its language and tone', async () => {
    await writeReply(await launchApp());

    expect(screen.getAllByText(REPLY)).toHaveLength(1);
    expect(queryText('English · Friendly')).toBeVisible();
  });

  it('sends only the message, the gist and the language hint', async () => {
    const device = await launchApp();

    await writeReply(device);

    expect(device.api.getLastReplyRequest()).toEqual({
      mode: 'reply',
      action: 'write',
      capturedText: MESSAGE,
      gist: GIST,
      languageHint: 'en-GB',
    });
  });

  it('sends normalized text', async () => {
    const { api } = await launchApp();
    api.enqueueReply(REPLY);
    await enterGist('\uFEFFHi,\r\nlunch?', ' cafe\u0301\u00A0at 1 ');

    await pressButton('Write');

    expect(api.getLastReplyRequest()).toMatchObject({ capturedText: 'Hi,\nlunch?', gist: 'caf\u00E9 at 1' });
  });

  it('sends one request for a double tap', async () => {
    const { api } = await launchApp();
    api.enqueuePendingResponse();
    await enterGist();

    fireEvent.press(getButton('Write'));
    await pressButton('Write');

    expect(api.requestReply).toHaveBeenCalledTimes(1);
  });

  it('announces the reply to screen readers', async () => {
    await writeReply(await launchApp(), 'Friday works.');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Friday works.');
  });

  it('keeps an oversized gist and disables the button', async () => {
    await launchApp();

    await enterGist(MESSAGE, 'a'.repeat(8001));

    expect(queryText('Too long · 8,001 / 8,000')).toBeVisible();
    expect(getButton('Write')).toBeDisabled();
  });

  it.each([
    ['timeout', 'Taking too long, try again'],
    ['generation_failed', "Couldn't write a reply, try again."],
    ['rate_limited', 'Too many requests. Wait a minute and try again.'],
    ['unreachable', "Can't reach Sayso. Check your connection and try again."],
  ])('returns to the gist with a message after the error %s', async (code, message) => {
    const { api } = await launchApp();
    api.enqueueError(code);
    await enterGist();

    await pressButton('Write');

    expect(queryText(message)).toBeVisible();
    expect(getField(GIST_LABEL)).toHaveDisplayValue(GIST);
  });
});

describe('a pending Write', () => {
  it('is aborted by Cancel', async () => {
    const device = await launchApp();
    await startPendingWrite(device);

    await pressButton('Cancel');

    const [, , signal] = device.api.requestReply.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });

  it('returns to the gist on Cancel', async () => {
    await startPendingWrite(await launchApp());

    await pressButton('Cancel');

    expect(getField(GIST_LABEL)).toHaveDisplayValue(GIST);
    expect(getButton('Write')).toBeEnabled();
  });

  it('is saved after the user leaves the screen', async () => {
    const response = await startPendingWrite(await launchApp());
    await pressButton('Back');

    await runAndFlush(() => response.resolveReply(REPLY));

    expect(queryText(REPLY)).toBeVisible();
    expect(queryText('Ready')).toBeVisible();
  });

  it('reports its failure when the user reopens the reply', async () => {
    const response = await startPendingWrite(await launchApp());
    await pressButton('Back');
    await runAndFlush(() => response.rejectReply('timeout'));

    await pressButton(GIST);

    expect(queryText('Taking too long, try again')).toBeVisible();
  });
});

describe('a reopened gist', () => {
  it('cannot be written again unchanged', async () => {
    await writeReply(await launchApp());

    await pressButton(GIST);

    expect(getButton('Write')).toBeDisabled();
  });

  it('replaces the reply and its revisions', async () => {
    const device = await launchApp();
    await writeReply(device);
    await shortenReply(device);
    await pressButton(GIST);
    await fillField(GIST_LABEL, 'monday');
    device.api.enqueueReply('Monday works.');

    await pressButton('Write');

    expect(queryText('Monday works.')).toBeVisible();
    expect(queryButton('Undo')).toBeNull();
  });

  it('keeps the reply when the new Write fails', async () => {
    const device = await launchApp();
    await writeReply(device);
    await pressButton(GIST);
    await fillField(GIST_LABEL, 'monday');
    device.api.enqueueError('timeout');
    await pressButton('Write');

    await pressButton('Back');

    expect(queryText(REPLY)).toBeVisible();
  });
});
