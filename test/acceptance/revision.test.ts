import { screen } from 'expo-router/testing-library';

import {
  fillField,
  getField,
  launchApp,
  pressButton,
  queryButton,
  queryText,
  restartApp,
} from '../support/app-driver';
import {
  INSTRUCTION_LABEL,
  REPLY,
  shortenReply,
  SHORTER_REPLY,
  submitInstruction,
  writeReply,
} from '../support/flows';

let device;

beforeEach(async () => {
  device = await launchApp();
  await writeReply(device);
});

async function editReply(text) {
  await pressButton('Edit');
  await fillField('Your reply', text);
  await pressButton('Done');
}

describe('a revision', () => {
  it('replaces the reply', async () => {
    await shortenReply(device);

    expect(queryText(SHORTER_REPLY)).toBeVisible();
    expect(queryText(REPLY)).toBeNull();
  });

  it('sends the instruction with the previous reply', async () => {
    await shortenReply(device);

    expect(device.api.getLastReplyRequest()).toMatchObject({
      action: 'revise',
      instruction: 'shorter',
      previousReply: REPLY,
    });
  });

  it('lowers the credit on Home by one', async () => {
    await shortenReply(device);

    await pressButton('Back');

    expect(queryText('18 credits')).toBeVisible();
  });

  it('clears its instruction from the field', async () => {
    await shortenReply(device);

    expect(getField(INSTRUCTION_LABEL)).toHaveDisplayValue('');
  });

  it('keeps unrelated text in the field when a chip sent it', async () => {
    device.api.enqueueReply(SHORTER_REPLY);
    await fillField(INSTRUCTION_LABEL, 'mention the');

    await pressButton('Shorter');

    expect(getField(INSTRUCTION_LABEL)).toHaveDisplayValue('mention the');
  });

  it('keeps the reply and the instruction when it fails', async () => {
    device.api.enqueueError('generation_failed');

    await submitInstruction('warmer');

    expect(queryText("Couldn't write a reply, try again.")).toBeVisible();
    expect(queryText(REPLY)).toBeVisible();
    expect(getField(INSTRUCTION_LABEL)).toHaveDisplayValue('warmer');
  });
});

describe('Polish', () => {
  it('sends the edited text', async () => {
    await editReply('friday is ok');
    device.api.enqueueReply('Friday is OK.');

    await pressButton('Polish');

    expect(device.api.getLastReplyRequest()).toMatchObject({
      action: 'polish',
      previousReply: 'friday is ok',
    });
  });

  it('marks the changed words', async () => {
    await editReply('friday is fine.');
    device.api.enqueueReply('Friday is fine.');

    await pressButton('Polish');

    expect(screen.getByTestId('changed-text')).toHaveTextContent('Friday');
  });

  it('reports an unchanged text', async () => {
    device.api.enqueueReply(REPLY);

    await pressButton('Polish');

    expect(queryText('Nothing needed changing.')).toBeVisible();
  });
});

describe('Undo', () => {
  it('restores the text from before a stored revision', async () => {
    await shortenReply(device);
    await restartApp(device);
    await pressButton(SHORTER_REPLY);

    await pressButton('Undo');

    expect(queryText(REPLY)).toBeVisible();
  });

  it('is hidden once the user edits the result', async () => {
    await shortenReply(device);

    await editReply('Friday.');

    expect(queryButton('Undo')).toBeNull();
  });
});

describe('Edit', () => {
  it('changes the text without a request', async () => {
    await editReply('Friday.');

    expect(queryText('Friday.')).toBeVisible();
    expect(device.api.requestReply).toHaveBeenCalledTimes(1);
  });

  it('dismisses the error of a failed revision', async () => {
    device.api.enqueueError('timeout');
    await submitInstruction('warmer');

    await editReply('Friday.');

    expect(queryText('Taking too long, try again')).toBeNull();
  });

  it('restores the text when the field is erased and left empty', async () => {
    await pressButton('Edit');

    await fillField('Your reply', 'I');
    await fillField('Your reply', '');
    await pressButton('Done');

    expect(queryText(REPLY)).toBeVisible();
  });
});
