import {
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { openSettings } from 'expo-linking';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import type { AudioFile } from '@/api/types';

import { clearCacheDirectory } from './cache-files';

export interface Recorder {
  startRecording(): Promise<void>;
  /** From −160 to 0 dB, or undefined when the device reports no metering. */
  getLevelDb(): number | undefined;
  stopRecording(): Promise<AudioFile>;
}

export interface Microphone {
  /** Resolves to true when the permission is granted. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** A hook, because expo-audio releases the native recorder when the calling component unmounts. */
  useRecorder(): Recorder;
  deleteRecordings(): void;
}

// HIGH_QUALITY is AAC in .m4a on both platforms. LOW_QUALITY is 3gp on Android, which providers reject.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export const microphone: Microphone = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  openPermissionSettings: () => openSettings(),
  useRecorder() {
    const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
    return useMemo(() => createRecorder(audioRecorder), [audioRecorder]);
  },
  deleteRecordings: () => clearCacheDirectory(Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'),
};

function createRecorder(audioRecorder: AudioRecorder): Recorder {
  return {
    async startRecording() {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await audioRecorder.prepareToRecordAsync();
      try {
        audioRecorder.record();
      } catch (error) {
        // Android refuses to prepare a recorder again until it is stopped.
        await audioRecorder.stop();
        throw error;
      }
    },
    getLevelDb: () => audioRecorder.getStatus().metering,
    async stopRecording() {
      try {
        await audioRecorder.stop();
      } finally {
        await setAudioModeAsync({ allowsRecording: false });
      }
      if (!audioRecorder.uri) throw new Error('AudioRecorder.uri is empty after stop()');
      return { uri: audioRecorder.uri, name: 'dictation.m4a', type: 'audio/mp4' };
    },
  };
}
