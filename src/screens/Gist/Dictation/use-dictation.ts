import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ApiError, getUserMessage } from '@/api/api-error';
import { useServices } from '@/contexts/services-context';
import { isSilent } from '@/domain/dictation';
import { useAppStateChange } from '@/hooks/use-app-state';
import { useSettings, useSettingsActions } from '@/hooks/use-settings';
import { useTranscription } from '@/hooks/use-transcription';

import { recordAudio, type RecordingProgress } from './record-audio';

const RECORDER_ERROR_MESSAGE = 'The microphone isn’t available. Another app may be using it.';

type DictationState =
  | { phase: 'closed' | 'consent' | 'permissionDenied' | 'transcribing' | 'noSpeech' }
  | { phase: 'recording'; progress: RecordingProgress }
  | { phase: 'failed'; message: string };

export interface DictationViewModel {
  state: DictationState;
  startDictation(): Promise<void>;
  grantConsent(): Promise<void>;
  /** Ends the recording and transcribes it. */
  stopRecording(): void;
  /** Closes the sheet and discards the recording. */
  cancelDictation(): void;
  openPermissionSettings(): Promise<void>;
}

interface Controllers {
  stop: AbortController;
  cancel: AbortController;
}

export function useDictation(onTranscript: (transcript: string) => void): DictationViewModel {
  const { microphone } = useServices();
  const recorder = microphone.useRecorder();
  const settings = useSettings();
  const { grantDictationConsent } = useSettingsActions();
  const transcribeAudio = useTranscription();
  const [state, setState] = useState<DictationState>({ phase: 'closed' });
  const activeControllers = useRef<Controllers | null>(null);

  /** Returns the state in which the dictation ends. */
  async function recordAndTranscribe({ stop, cancel }: Controllers): Promise<DictationState> {
    if (!(await microphone.requestPermission())) return { phase: 'permissionDenied' };

    const { audio, levelsDb } = await recordAudio(recorder, stop.signal, (progress) =>
      setState({ phase: 'recording', progress }),
    );
    if (cancel.signal.aborted) return { phase: 'closed' };
    if (isSilent(levelsDb)) return { phase: 'noSpeech' };

    setState({ phase: 'transcribing' });
    const transcript = await transcribeAudio(audio, cancel.signal);
    if (transcript === '') return { phase: 'noSpeech' };
    onTranscript(transcript);
    return { phase: 'closed' };
  }

  async function runDictation(): Promise<void> {
    if (activeControllers.current !== null) return;
    const controllers = { stop: new AbortController(), cancel: new AbortController() };
    activeControllers.current = controllers;

    const finalState = await recordAndTranscribe(controllers).catch(createFailedState);
    activeControllers.current = null;
    if (!controllers.cancel.signal.aborted) setState(finalState);
    microphone.deleteRecordings();
  }

  function stopRecording(): void {
    activeControllers.current?.stop.abort();
  }

  function cancelDictation(): void {
    abortControllers(activeControllers.current);
    setState({ phase: 'closed' });
  }

  // Android also reports "background" for its permission dialog, before the recording starts.
  useAppStateChange((status) => {
    if (status === 'background' && state.phase === 'recording') stopRecording();
  });

  useEffect(() => () => abortControllers(activeControllers.current), []);

  return {
    state,
    async startDictation() {
      Keyboard.dismiss();
      if (settings?.dictationConsent) await runDictation();
      else setState({ phase: 'consent' });
    },
    async grantConsent() {
      await grantDictationConsent();
      await runDictation();
    },
    stopRecording,
    cancelDictation,
    async openPermissionSettings() {
      cancelDictation();
      await microphone.openPermissionSettings();
    },
  };
}

function abortControllers(controllers: Controllers | null): void {
  controllers?.cancel.abort();
  controllers?.stop.abort();
}

function createFailedState(error: unknown): DictationState {
  return {
    phase: 'failed',
    message: error instanceof ApiError ? getUserMessage(error.code) : RECORDER_ERROR_MESSAGE,
  };
}
