export interface TranscriptionRequest {
  /** Providers read the format from the file's extension and media type. */
  audio: File;
  /** Oldest term first. */
  vocabulary: string[];
  signal: AbortSignal;
}

export interface Transcriber {
  /** Rejects with `ProviderError` on a provider fault, and with `signal.reason` when aborted. */
  transcribeAudio(request: TranscriptionRequest): Promise<string>;
}
