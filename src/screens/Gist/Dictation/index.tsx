import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { SheetHeader } from '@/components/SheetHeader';
import { useIsOffline } from '@/hooks/use-is-offline';

import { ConsentPanel } from './ConsentPanel';
import { RecordingPanel } from './RecordingPanel';
import { TranscribingPanel } from './TranscribingPanel';
import { type DictationViewModel, useDictation } from './use-dictation';

/** The microphone button and its sheet. */
export function Dictation({ onTranscript }: { onTranscript(transcript: string): void }): ReactNode {
  const model = useDictation(onTranscript);
  const isOffline = useIsOffline();
  const { phase } = model.state;

  return (
    <>
      <IconButton
        label="Dictate"
        icon="mic"
        variant="soft"
        size={54}
        disabled={isOffline}
        onPress={model.startDictation}
      />
      {phase !== 'closed' && (
        <Sheet
          hasUnsavedInput={phase === 'recording' || phase === 'transcribing'}
          onClose={model.cancelDictation}
        >
          <DictationPanel model={model} isOffline={isOffline} />
        </Sheet>
      )}
    </>
  );
}

function DictationPanel({ model, isOffline }: { model: DictationViewModel; isOffline: boolean }): ReactNode {
  // The screen's auto-lock would end the recording.
  useKeepAwake('dictation', { suppressDeactivateWarnings: true });

  const { state, cancelDictation } = model;
  const retryButton = (
    <Button label="Record again" icon="mic" disabled={isOffline} onPress={model.startDictation} />
  );
  const closeButton = <Button label="Type instead" variant="secondary" onPress={cancelDictation} />;

  switch (state.phase) {
    case 'consent':
      return <ConsentPanel onAllow={model.grantConsent} onDecline={cancelDictation} />;
    case 'recording':
      return (
        <RecordingPanel progress={state.progress} onStop={model.stopRecording} onCancel={cancelDictation} />
      );
    case 'transcribing':
      return <TranscribingPanel onCancel={cancelDictation} />;
    case 'permissionDenied':
      return (
        <>
          <SheetHeader
            icon="mic-off"
            color="warning"
            title="Microphone access is off"
            message="Allow the microphone for Sayso in your phone’s settings. You can still type."
          />
          <Button label="Open Settings" onPress={model.openPermissionSettings} />
          {closeButton}
        </>
      );
    case 'noSpeech':
      return (
        <>
          <SheetHeader
            icon="ear-outline"
            color="warning"
            title="No speech heard"
            message="Nothing was added. Try speaking closer to the phone."
          />
          {retryButton}
          {closeButton}
        </>
      );
    case 'failed':
      return (
        <>
          <SheetHeader
            icon="alert-circle-outline"
            color="danger"
            title="Dictation didn’t work"
            message={state.message}
          />
          {retryButton}
          {closeButton}
        </>
      );
  }
}
