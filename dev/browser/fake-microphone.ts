import { Asset } from 'expo-asset';

import type { Microphone, Recorder } from '@/services/microphone';

import { readSwitch } from './switches';

const SILENT_LEVEL_DB = -160;

const outcome = readSwitch('microphone', ['speech', 'silence', 'denied', 'failure']);

const fakeRecorder: Recorder = {
  startRecording: async () => undefined,
  getLevelDb: () => (outcome === 'silence' ? SILENT_LEVEL_DB : simulateSpeechLevelDb(performance.now())),
  async stopRecording() {
    if (outcome === 'failure') return new File(['not audio'], 'dictation.m4a');
    const response = await fetch(Asset.fromModule(require('./tone.m4a')).uri);
    return new File([await response.blob()], 'dictation.m4a', { type: 'audio/mp4' });
  },
};

/** Records nothing, and uploads a one-second tone. The `microphone` switch selects the result. */
export const fakeMicrophone: Microphone = {
  requestPermission: async () => outcome !== 'denied',
  openPermissionSettings: async () => window.alert('On a phone, this opens the system settings.'),
  useRecorder: () => fakeRecorder,
  deleteRecordings: () => undefined,
};

function simulateSpeechLevelDb(timeMs: number): number {
  return -29 + 13 * Math.sin(timeMs / 90) + 6 * Math.sin(timeMs / 370);
}
