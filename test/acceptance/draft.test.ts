import { fireEvent, screen } from 'expo-router/testing-library';

import { fillField, getButton, getField, launchApp, pressButton } from '../support/app-driver';

const DRAFT = 'hi can u send the file tmrw thx';
const CORRECTED_DRAFT = 'Hi, can you send the file tomorrow? Thanks.';

describe('draft mode', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp();
    device.api.enqueueReply(CORRECTED_DRAFT);
    await pressButton('Polish my draft');
  });

  async function writeDraft() {
    await fillField('Draft', DRAFT);
    await pressButton('Write');
  }

  it('sends the draft without a captured message', async () => {
    await writeDraft();

    expect(device.api.getLastReplyRequest()).toMatchObject({
      mode: 'draft',
      capturedText: null,
      gist: DRAFT,
    });
  });

  it('marks the changed words', async () => {
    await writeDraft();

    const changedTexts = screen.getAllByTestId('changed-text').map(({ props }) => props.children);
    expect(changedTexts).toEqual(['Hi,', 'you', 'tomorrow? Thanks.']);
  });

  it('copies plain text', async () => {
    await writeDraft();

    await pressButton('Copy');

    expect(device.clipboardText).toBe(CORRECTED_DRAFT);
  });

  it('shows the result when Write is pressed before the first save completes', async () => {
    fireEvent.changeText(getField('Draft'), DRAFT);

    await pressButton('Write');

    expect(getButton('Copy')).toBeVisible();
  });
});
