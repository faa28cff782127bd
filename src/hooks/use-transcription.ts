import { getErrorCode } from '@/api/api-error';
import type { AudioFile } from '@/api/types';
import { useUserResources } from '@/contexts/user-context';
import { normalizeText } from '@/domain/text';
import { listTerms } from '@/persistence/vocabulary-repository';

type TranscribeAudio = (audio: AudioFile, signal: AbortSignal) => Promise<string>;

/** The returned function uploads the audio with the vocabulary, and retries once after a network error. */
export function useTranscription(): TranscribeAudio {
  const { callApi, database } = useUserResources();

  const uploadAudio: TranscribeAudio = async (audio, signal) => {
    const vocabulary = (await database.runQuery(listTerms)).map(({ term }) => term);
    const { text } = await callApi((api, token) => api.transcribeAudio(token, { audio, vocabulary }, signal));
    return normalizeText(text);
  };

  return (audio, signal) =>
    uploadAudio(audio, signal).catch((error: unknown) => {
      if (signal.aborted || getErrorCode(error) !== 'unreachable') throw error;
      return uploadAudio(audio, signal);
    });
}
