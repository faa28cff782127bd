import { renderHook } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';

import { clearCacheDirectory } from './cache-files';
import { microphone } from './microphone';

jest.mock('./cache-files');
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', numberOfChannels: 2 } },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));

const audioRecorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  getStatus: () => ({ durationMillis: 0, metering: -23 }),
};

function renderRecorder() {
  useAudioRecorder.mockReturnValue(audioRecorder);
  return renderHook(microphone.useRecorder).result.current;
}

describe('microphone', () => {
  it('reports a denied permission', async () => {
    requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await microphone.requestPermission()).toBe(false);
  });

  it('records mono .m4a with metering', () => {
    renderRecorder();

    expect(useAudioRecorder).toHaveBeenCalledWith(
      expect.objectContaining({ extension: '.m4a', numberOfChannels: 1, isMeteringEnabled: true }),
    );
  });

  it('sets the audio mode, then prepares, then records', async () => {
    await renderRecorder().startRecording();

    const [modeOrder, prepareOrder, recordOrder] = [
      setAudioModeAsync,
      audioRecorder.prepareToRecordAsync,
      audioRecorder.record,
    ].map(({ mock }) => mock.invocationCallOrder[0]);
    expect(modeOrder).toBeLessThan(prepareOrder);
    expect(prepareOrder).toBeLessThan(recordOrder);
  });

  it('stops the prepared recorder when record throws', async () => {
    audioRecorder.record.mockImplementationOnce(() => {
      throw new Error('Microphone in use');
    });

    await expect(renderRecorder().startRecording()).rejects.toThrow('Microphone in use');

    expect(audioRecorder.stop).toHaveBeenCalled();
  });

  it('returns the metering level', () => {
    expect(renderRecorder().getLevelDb()).toBe(-23);
  });

  it('returns a file part with a name and a content type', async () => {
    expect(await renderRecorder().stopRecording()).toEqual({
      uri: audioRecorder.uri,
      name: 'dictation.m4a',
      type: 'audio/mp4',
    });
  });

  it('leaves recording mode when stop fails', async () => {
    audioRecorder.stop.mockRejectedValueOnce(new Error('Recorder released'));

    await expect(renderRecorder().stopRecording()).rejects.toThrow('Recorder released');

    expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
  });

  it("clears the platform's recording directory", () => {
    microphone.deleteRecordings();

    expect(clearCacheDirectory).toHaveBeenCalledWith({ ios: 'ExpoAudio', android: 'Audio' }[Platform.OS]);
  });
});
