import { FormData } from 'undici';
import { z } from 'zod';
import { postToProvider, type ProviderOptions } from './provider-client.js';
import type { Transcriber } from './transcriber.js';

// Whisper reads only the last 224 tokens of prompt.
const MAX_PROMPT_LENGTH = 550;
// One of these characters in one keyword fails the whole request.
const FORBIDDEN_CHARACTERS_PATTERN = /[<>\r\n]+/g;

const responseSchema = z.object({ text: z.string() });

interface TranscriberOptions extends ProviderOptions {
  vocabularyField: 'keywords' | 'prompt';
}

/** A client for any `/audio/transcriptions` server. */
export function createHttpTranscriber(options: TranscriberOptions): Transcriber {
  return {
    async transcribeAudio({ audio, vocabulary, signal }) {
      const body = buildRequestBody(options, audio, removeForbiddenCharacters(vocabulary));
      const { text } = await postToProvider(options, {
        path: '/audio/transcriptions',
        body,
        responseSchema,
        signal,
      });
      return text;
    },
  };
}

function buildRequestBody(options: TranscriberOptions, audio: File, terms: string[]): FormData {
  const body = new FormData();
  body.set('model', options.modelName);
  body.set('response_format', 'json');
  body.set('file', audio);

  if (options.vocabularyField === 'keywords') {
    terms.forEach((term) => body.append('keywords[]', term));
  } else if (terms.length > 0) {
    body.set('prompt', joinNewestTerms(terms));
  }
  return body;
}

function removeForbiddenCharacters(terms: string[]): string[] {
  return terms.map((term) => term.replace(FORBIDDEN_CHARACTERS_PATTERN, ' ').trim()).filter(Boolean);
}

function joinNewestTerms(terms: string[]): string {
  const prompt = terms.join(', ');
  return prompt.length <= MAX_PROMPT_LENGTH ? prompt : joinNewestTerms(terms.slice(1));
}
