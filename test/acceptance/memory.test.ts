import { screen } from 'expo-router/testing-library';

import { launchApp, openTab, pressButton } from '../support/app-driver';
import { changeSetting, REPLY, shortenReply, writeReply } from '../support/flows';

const ZERO_NUMBERS = ['Length: 0%', 'Asks for shorter: 0%', 'Formality: 0'];
const MEMORY_NUMBER_LABEL_PATTERN = /^(Length|Asks for shorter|Formality):/;

describe('memory', () => {
  let device;

  const toggleMemory = () => changeSetting('switch', 'Memory');

  async function copyAndGoHome() {
    await pressButton('Copy');
    await pressButton('Back');
  }

  async function copyUnchangedReply() {
    await writeReply(device);
    await copyAndGoHome();
  }

  async function copyShortenedReply() {
    await writeReply(device);
    await shortenReply(device);
    await copyAndGoHome();
  }

  async function readNumbers() {
    await openTab('Settings');
    return screen.getAllByLabelText(MEMORY_NUMBER_LABEL_PATTERN).map(({ props }) => props['aria-label']);
  }

  beforeEach(async () => {
    device = await launchApp();
    await toggleMemory();
    await copyShortenedReply();
  });

  it('shows the mean of three copies', async () => {
    await copyUnchangedReply();
    await copyUnchangedReply();

    expect(await readNumbers()).toEqual(['Length: −16%', 'Asks for shorter: 33%', 'Formality: +0.1']);
  });

  it('samples only the first copy of a reply', async () => {
    await copyUnchangedReply();

    await pressButton(REPLY);
    await copyAndGoHome();

    expect(await readNumbers()).toContain('Asks for shorter: 50%');
  });

  it('is zeroed by Delete memory', async () => {
    await changeSetting('button', 'Delete memory');

    expect(await readNumbers()).toEqual(ZERO_NUMBERS);
  });

  it('is deleted when turned off', async () => {
    await toggleMemory();
    await toggleMemory();

    expect(await readNumbers()).toEqual(ZERO_NUMBERS);
  });

  it('takes no sample while off', async () => {
    await toggleMemory();

    await copyShortenedReply();
    await toggleMemory();

    expect(await readNumbers()).toEqual(ZERO_NUMBERS);
  });

  it('is sent with a Write while on', async () => {
    await writeReply(device);

    expect(device.api.getLastReplyRequest().memory).toEqual({
      avgLengthChange: expect.closeTo(-0.49),
      shorterRequestRate: 1,
      formalityShift: expect.closeTo(0.33),
    });
  });

  it('is not sent while off', async () => {
    await toggleMemory();

    await writeReply(device);

    expect(device.api.getLastReplyRequest()).not.toHaveProperty('memory');
  });

  it('is not sent with a revision', async () => {
    await writeReply(device);

    await shortenReply(device);

    expect(device.api.getLastReplyRequest()).not.toHaveProperty('memory');
  });
});
