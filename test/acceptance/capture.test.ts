import { SECOND_MS } from '@/constants/time';

import {
  advanceTime,
  fillField,
  getButton,
  getField,
  launchApp,
  pressButton,
  queryText,
} from '../support/app-driver';
import { EMPTY_HOME_TEXT, MESSAGE, MESSAGE_LABEL } from '../support/flows';

const TRUNCATION_NOTICE = 'The text was cut off at 8,000 characters.';

let device;

beforeEach(async () => {
  device = await launchApp();
  await pressButton('Reply to a message');
});

describe('typing a message', () => {
  it('does not read the clipboard', async () => {
    await fillField(MESSAGE_LABEL, MESSAGE);

    expect(device.services.clipboard.readText).not.toHaveBeenCalled();
  });

  it('keeps oversized text and disables Next', async () => {
    await fillField(MESSAGE_LABEL, 'a'.repeat(8001));

    expect(queryText('Too long · 8,001 / 8,000')).toBeVisible();
    expect(getButton('Next')).toBeDisabled();
  });

  it('leaves no reply when the text is cleared', async () => {
    await fillField(MESSAGE_LABEL, MESSAGE);
    await fillField(MESSAGE_LABEL, ' ');

    await pressButton('Back');

    expect(queryText(EMPTY_HOME_TEXT)).toBeVisible();
  });

  it('reports a failed save and keeps the text', async () => {
    device.databaseFiles.isDiskFull = true;

    await fillField(MESSAGE_LABEL, MESSAGE);

    expect(queryText(/Couldn't save/)).toBeVisible();
    expect(getField(MESSAGE_LABEL)).toHaveDisplayValue(MESSAGE);
  });
});

describe('Paste', () => {
  it('appends to the field', async () => {
    device.clipboardText = 'Second';
    await fillField(MESSAGE_LABEL, 'First');

    await pressButton('Paste');

    expect(getField(MESSAGE_LABEL)).toHaveProp('value', 'First\n\nSecond');
  });

  it('reports an empty clipboard', async () => {
    await pressButton('Paste');

    expect(queryText(/Nothing to paste/)).toBeVisible();
  });

  it('truncates oversized text with a notice', async () => {
    device.clipboardText = 'a'.repeat(9000);

    await pressButton('Paste');

    expect(queryText('8,000 / 8,000')).toBeVisible();
    expect(queryText(TRUNCATION_NOTICE)).toBeVisible();
  });
});

describe('Add screenshot', () => {
  it('fills the field with the recognized text', async () => {
    await pressButton('Add screenshot');

    expect(getField(MESSAGE_LABEL)).toHaveDisplayValue('Recognized text');
  });

  it('keeps text that was typed during recognition', async () => {
    device.services.textRecognizer.recognizeText.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, SECOND_MS, 'Recognized')),
    );
    await pressButton('Add screenshot');
    await fillField(MESSAGE_LABEL, 'Typed');

    await advanceTime(SECOND_MS);

    expect(getField(MESSAGE_LABEL)).toHaveProp('value', 'Typed\n\nRecognized');
  });

  it.each([
    ['no text', '', 'No text found in this image.'],
    ['oversized text', 'a'.repeat(9000), TRUNCATION_NOTICE],
  ])('shows a notice for an image with %s', async (_, recognizedText, expectedNotice) => {
    device.services.textRecognizer.recognizeText.mockResolvedValue(recognizedText);

    await pressButton('Add screenshot');

    expect(queryText(expectedNotice)).toBeVisible();
  });

  it('shows a notice when recognition fails', async () => {
    device.services.textRecognizer.recognizeText.mockRejectedValue(new Error('Decoding failed'));

    await pressButton('Add screenshot');

    expect(queryText('Couldn’t read this image.')).toBeVisible();
  });

  it('recognizes nothing when the picker is cancelled', async () => {
    device.services.imagePicker.pickImage.mockResolvedValue(null);

    await pressButton('Add screenshot');

    expect(device.services.textRecognizer.recognizeText).not.toHaveBeenCalled();
  });

  it.each(['Remove screenshot', 'Back'])('deletes the cached image on %s', async (buttonName) => {
    await pressButton('Add screenshot');

    await pressButton(buttonName);

    expect(device.hasCachedImage).toBe(false);
  });
});
