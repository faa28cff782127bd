import { ApiError } from '../../errors/api-error.js';
import { ProviderError } from '../../providers/provider-error.js';
import type { Transcriber, TranscriptionRequest } from '../../providers/transcriber.js';
import { normalizeText } from '../../utils/normalize-text.js';
import { createAudioFile } from './audio-file.js';
import { containsSpeech } from './speech-detection.js';
import type { TranscriptionResponse } from './transcription.schemas.js';

export class TranscriptionService {
  constructor(private readonly transcriber: Transcriber) {}

  /** The transcript is never rewritten to match `vocabulary`: fuzzy matching corrupts ordinary words. */
  async transcribeRecording(
    bytes: Buffer,
    vocabulary: string[],
    signal: AbortSignal,
  ): Promise<TranscriptionResponse> {
    const audio = await createAudioFile(bytes);
    const transcript = normalizeText(await this.requestTranscript({ audio, vocabulary, signal }));
    return { text: containsSpeech(transcript, vocabulary) ? transcript : '' };
  }

  private async requestTranscript(request: TranscriptionRequest): Promise<string> {
    try {
      return await this.transcriber.transcribeAudio(request);
    } catch (error) {
      throw error instanceof ProviderError ? new ApiError('transcription_failed', error.message) : error;
    }
  }
}
