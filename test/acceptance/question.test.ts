import { screen } from 'expo-router/testing-library';

import { fillField, getField, launchApp, pressButton, queryButton, queryText } from '../support/app-driver';
import {
  INSTRUCTION_LABEL,
  QUESTION,
  receiveQuestion,
  REPLY,
  shortenReply,
  submitInstruction,
  writeReply,
} from '../support/flows';

describe('a question from a Write', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp();
    await receiveQuestion(device);
  });

  async function sendAnswer() {
    await fillField('Your answer', 'after 2 pm');
    await pressButton('Send answer');
  }

  it('shows one question and no reply', () => {
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
    expect(queryButton('Copy')).toBeNull();
  });

  it('sets the status to needsAnswer', async () => {
    await pressButton('Back');

    expect(queryText('Needs answer')).toBeVisible();
  });

  it('repeats the Write with the answer', async () => {
    device.api.enqueueReply('Thursday after 2 pm is fine.');

    await sendAnswer();

    expect(device.api.getLastReplyRequest()).toMatchObject({
      action: 'write',
      gist: 'thursday is fine',
      clarification: { question: QUESTION, answer: 'after 2 pm' },
    });
  });

  it('becomes a ready reply once answered', async () => {
    device.api.enqueueReply('Thursday after 2 pm is fine.');

    await sendAnswer();
    await pressButton('Back');

    expect(queryText('Thursday after 2 pm is fine.')).toBeVisible();
    expect(queryText('Ready')).toBeVisible();
  });

  it('sends a null answer when skipped', async () => {
    device.api.enqueueReply('Thursday is fine.');

    await pressButton('Write it without this');

    expect(device.api.getLastReplyRequest().clarification).toEqual({ question: QUESTION, answer: null });
  });

  it('keeps the answer when its request fails', async () => {
    device.api.enqueueError('timeout');

    await sendAnswer();

    expect(queryText('Taking too long, try again')).toBeVisible();
    expect(getField('Your answer')).toHaveDisplayValue('after 2 pm');
  });
});

describe('a question from a revision', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp();
    await writeReply(device);
    device.api.enqueueQuestion('What is the price?');
    await submitInstruction('add the price');
  });

  it('appears with the current reply and its instruction', () => {
    expect(queryText('What is the price?')).toBeVisible();
    expect(queryText(REPLY)).toBeVisible();
    expect(getField(INSTRUCTION_LABEL)).toHaveDisplayValue('add the price');
  });

  it('repeats the revision with the answer', async () => {
    device.api.enqueueReply(`${REPLY} It costs 90.`);
    await fillField('Your answer', '90');

    await pressButton('Send answer');

    expect(device.api.getLastReplyRequest()).toMatchObject({
      action: 'revise',
      instruction: 'add the price',
      clarification: { question: 'What is the price?', answer: '90' },
    });
  });

  it('is not sent with a different revision', async () => {
    await shortenReply(device);

    expect(device.api.getLastReplyRequest()).not.toHaveProperty('clarification');
  });
});
