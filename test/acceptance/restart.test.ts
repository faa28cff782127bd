import {
  fillField,
  getButton,
  getField,
  launchApp,
  pressButton,
  queryText,
  restartApp,
} from '../support/app-driver';
import {
  enterGist,
  GIST,
  GIST_LABEL,
  INSTRUCTION_LABEL,
  MESSAGE,
  MESSAGE_LABEL,
  QUESTION,
  receiveQuestion,
  REPLY,
  startPendingWrite,
  submitInstruction,
  writeReply,
} from '../support/flows';

describe('an app that is killed', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp();
  });

  it('reopens a typed message in Capture', async () => {
    await pressButton('Reply to a message');
    await fillField(MESSAGE_LABEL, MESSAGE);

    await restartApp(device);
    await pressButton(MESSAGE);

    expect(getField(MESSAGE_LABEL)).toHaveDisplayValue(MESSAGE);
  });

  it('reopens a typed gist in Gist', async () => {
    await enterGist();

    await restartApp(device);
    await pressButton(GIST);

    expect(getField(GIST_LABEL)).toHaveDisplayValue(GIST);
  });

  it('can repeat an interrupted Write', async () => {
    await startPendingWrite(device);

    await restartApp(device);
    await pressButton(GIST);

    expect(getButton('Write')).toBeEnabled();
  });

  it('keeps a typed answer', async () => {
    await receiveQuestion(device);
    await fillField('Your answer', 'after 2');

    await restartApp(device);
    await pressButton(QUESTION);

    expect(getField('Your answer')).toHaveDisplayValue('after 2');
  });

  it('keeps the instruction of an interrupted revision', async () => {
    await writeReply(device);
    device.api.enqueuePendingResponse();
    await submitInstruction('warmer');

    await restartApp(device);
    await pressButton(REPLY);

    expect(getField(INSTRUCTION_LABEL)).toHaveDisplayValue('warmer');
  });

  it('keeps an unfinished edit', async () => {
    await writeReply(device);
    await pressButton('Edit');
    await fillField('Your reply', 'Friday at the');

    await restartApp(device);

    expect(queryText('Friday at the')).toBeVisible();
  });

  it('deletes leftover audio and images at launch', async () => {
    Object.assign(device, { hasRecordingFile: true, hasCachedImage: true });

    await restartApp(device);

    expect(device).toMatchObject({ hasRecordingFile: false, hasCachedImage: false });
  });
});
