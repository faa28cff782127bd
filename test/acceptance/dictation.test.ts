import { fireEvent } from 'expo-router/testing-library';

import { ApiError } from '@/api/api-error';
import { SECOND_MS } from '@/constants/time';

import {
  advanceTime,
  fillField,
  getButton,
  getField,
  launchApp,
  openTab,
  pressButton,
  queryText,
  setAppState,
} from '../support/app-driver';
import { RECORDING_FILE } from '../support/fake-device';
import { addTerm, changeSetting } from '../support/flows';

let device;

beforeEach(async () => {
  device = await launchApp();
});

async function openDictation() {
  await pressButton('Polish my draft');
  await pressButton('Dictate');
}

async function startRecording() {
  await openDictation();
  await pressButton('Allow');
}

async function finishRecording(buttonName = 'Stop') {
  await pressButton(buttonName);
  await advanceTime(SECOND_MS);
}

describe('consent', () => {
  it('is requested before the microphone permission', async () => {
    await openDictation();

    expect(queryText('Audio and your vocabulary are sent to a transcription service.')).toBeVisible();
    expect(device.services.microphone.requestPermission).not.toHaveBeenCalled();
  });

  it('records and sends nothing after Not now', async () => {
    await openDictation();

    await pressButton('Not now');

    expect(device.recorder.startRecording).not.toHaveBeenCalled();
    expect(device.api.transcribeAudio).not.toHaveBeenCalled();
  });

  it('is not requested a second time', async () => {
    await startRecording();
    await finishRecording();

    await pressButton('Dictate');

    expect(queryText('Listening')).toBeVisible();
  });

  it('is requested again after it is revoked', async () => {
    await startRecording();
    await finishRecording();
    await pressButton('Back');
    await changeSetting('button', 'Revoke');

    await openDictation();

    expect(getButton('Allow')).toBeVisible();
  });
});

describe('a denied microphone permission', () => {
  it('offers the system settings', async () => {
    device.isMicrophoneAllowed = false;
    await startRecording();

    await pressButton('Open Settings');

    expect(device.services.microphone.openPermissionSettings).toHaveBeenCalled();
  });
});

describe('a recording', () => {
  it('is still running after 59 seconds', async () => {
    await startRecording();

    await advanceTime(59 * SECOND_MS);

    expect(queryText('0:01')).toBeVisible();
    expect(device.recorder.stopRecording).not.toHaveBeenCalled();
  });

  it('stops at 60 seconds', async () => {
    await startRecording();

    await advanceTime(60 * SECOND_MS);

    expect(device.recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  it('is uploaded once when the recorder reports no metering', async () => {
    device.levelDb = undefined;
    await startRecording();

    await advanceTime(70 * SECOND_MS);

    expect(device.api.transcribeAudio).toHaveBeenCalledTimes(1);
  });

  it('is uploaded with the vocabulary, newest term last', async () => {
    await openTab('Vocabulary');
    await addTerm('Zofia');
    await addTerm('Brno');
    await openTab('Home');
    await startRecording();

    await advanceTime(70 * SECOND_MS);

    const [, request] = device.api.transcribeAudio.mock.lastCall;
    expect(request).toEqual({ audio: RECORDING_FILE, vocabulary: ['Zofia', 'Brno'] });
  });

  it('is transcribed when the app goes to the background', async () => {
    await startRecording();

    await setAppState('background');
    await advanceTime(SECOND_MS);

    expect(getField('Draft')).toHaveDisplayValue('ask Zofia');
  });

  it('is not uploaded after Cancel', async () => {
    await startRecording();

    await finishRecording('Cancel');

    expect(device.api.transcribeAudio).not.toHaveBeenCalled();
  });

  it('is not uploaded when it is silent', async () => {
    device.levelDb = -70;
    await startRecording();
    await advanceTime(4 * SECOND_MS);

    await finishRecording();

    expect(queryText('No speech heard')).toBeVisible();
    expect(device.api.transcribeAudio).not.toHaveBeenCalled();
  });

  it.each(['Stop', 'Cancel'])('is deleted after %s', async (buttonName) => {
    await startRecording();

    await finishRecording(buttonName);

    expect(device.hasRecordingFile).toBe(false);
  });

  it('is deleted after a failed upload', async () => {
    device.api.transcribeAudio.mockRejectedValue(new ApiError('transcription_failed'));
    await startRecording();

    await finishRecording();

    expect(queryText("Couldn't turn that into text, try again.")).toBeVisible();
    expect(device.hasRecordingFile).toBe(false);
  });

  it('shows a message when the recorder cannot start', async () => {
    device.recorder.startRecording.mockRejectedValue(new Error('Microphone in use'));

    await startRecording();

    expect(queryText(/The microphone isn’t available/)).toBeVisible();
  });
});

describe('a transcript', () => {
  it('is inserted at the cursor', async () => {
    await pressButton('Polish my draft');
    await fillField('Draft', 'please today');
    fireEvent(getField('Draft'), 'selectionChange', { nativeEvent: { selection: { start: 6, end: 6 } } });
    await pressButton('Dictate');
    await pressButton('Allow');

    await finishRecording();

    expect(getField('Draft')).toHaveDisplayValue('please ask Zofia today');
  });

  it('is inserted once when the first upload has a network error', async () => {
    device.api.transcribeAudio.mockRejectedValueOnce(new ApiError('unreachable'));
    await startRecording();

    await finishRecording();

    expect(getField('Draft')).toHaveDisplayValue('ask Zofia');
  });

  it('shows a notice when it is empty', async () => {
    device.api.transcribeAudio.mockResolvedValue({ text: '' });
    await startRecording();

    await finishRecording();

    expect(queryText('No speech heard')).toBeVisible();
  });
});
