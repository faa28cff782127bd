import type { Transcriber, TranscriptionRequest } from '../src/providers/transcriber.js';
import { simulateLatency } from './latency.js';

/** Ignores the audio and returns one fixed sentence, which names the newest vocabulary term if there is one. */
export class FakeTranscriber implements Transcriber {
  constructor(private readonly latencyMs: number) {}

  async transcribeAudio({ vocabulary, signal }: TranscriptionRequest): Promise<string> {
    await simulateLatency(this.latencyMs, signal);

    const newestTerm = vocabulary.at(-1);
    return newestTerm
      ? `not today, I need to check with ${newestTerm} first`
      : 'not today, Friday is realistic';
  }
}
