import { z } from 'zod';
import { createProviderClient, parseProviderResponse, type ProviderOptions } from './provider-client.js';
import type { Transcriber } from './transcriber.js';

// Whisper reads only the last 224 tokens of prompt.
const MAX_PROMPT_LENGTH = 550;
// One of these characters in one keyword fails the whole request.
const FORBIDDEN_CHARACTERS_PATTERN = /[<>\r\n]+/g;

const responseSchema = z.object({ text: z.string() });

type VocabularyField = 'keywords' | 'prompt';

interface TranscriberOptions extends ProviderOptions {
  vocabularyField: VocabularyField;
}

/** A client for any `/audio/transcriptions` server. */
export function createHttpTranscriber(options: TranscriberOptions): Transcriber {
  const client = createProviderClient(options);

  return {
    async transcribeAudio({ audio, vocabulary, signal }) {
      const vocabularyParameters = buildVocabularyParameters(vocabulary, options.vocabularyField);
      const pendingResponse = client.audio.transcriptions.create(
        { model: options.modelName, file: audio, response_format: 'json', ...vocabularyParameters },
        { signal },
      );
      const { text } = await parseProviderResponse(pendingResponse, responseSchema, signal);
      return text;
    },
  };
}

function buildVocabularyParameters(
  vocabulary: string[],
  field: VocabularyField,
): { keywords?: string[]; prompt?: string } {
  const terms = vocabulary
    .map((term) => term.replace(FORBIDDEN_CHARACTERS_PATTERN, ' ').trim())
    .filter(Boolean);
  if (terms.length === 0) return {};
  return field === 'keywords' ? { keywords: terms } : { prompt: joinNewestTerms(terms) };
}

function joinNewestTerms(terms: string[]): string {
  const prompt = terms.join(', ');
  return prompt.length <= MAX_PROMPT_LENGTH ? prompt : joinNewestTerms(terms.slice(1));
}
