import {
  modelEnvironmentSchema,
  parseEnvironmentOrExit,
  transcriptionEnvironmentSchema,
} from '../src/config/environment.js';
import { createConfiguredModel, createConfiguredTranscriber } from '../src/providers/index.js';
import type { LanguageModel } from '../src/providers/language-model.js';
import type { Transcriber } from '../src/providers/transcriber.js';
import { FakeLanguageModel } from './fake-language-model/index.js';
import { OUTCOME_TAGS } from './fake-language-model/outcome-tags.js';
import { FakeTranscriber } from './fake-transcriber.js';

// Long enough for the app's writing and transcribing states to be visible.
const FAKE_LATENCY_MS = 450;

interface Selection<Provider> {
  provider: Provider;
  description: string;
}

// A partly configured provider exits with the missing variables' names, and never falls back to a stand-in.

export function selectModel(variables: NodeJS.ProcessEnv): Selection<LanguageModel> {
  if (variables.MODEL_BASE_URL || variables.MODEL_API_KEY || variables.MODEL_NAME) {
    const environment = parseEnvironmentOrExit(modelEnvironmentSchema, variables);
    return { provider: createConfiguredModel(environment), description: environment.MODEL_NAME };
  }
  return {
    provider: new FakeLanguageModel(FAKE_LATENCY_MS),
    description: `stand-in (a tag in the gist forces an outcome: ${OUTCOME_TAGS.join(' ')})`,
  };
}

export function selectTranscriber(variables: NodeJS.ProcessEnv): Selection<Transcriber> {
  if (
    variables.TRANSCRIPTION_BASE_URL ||
    variables.TRANSCRIPTION_API_KEY ||
    variables.TRANSCRIPTION_MODEL_NAME
  ) {
    const environment = parseEnvironmentOrExit(transcriptionEnvironmentSchema, variables);
    return {
      provider: createConfiguredTranscriber(environment),
      description: environment.TRANSCRIPTION_MODEL_NAME,
    };
  }
  return { provider: new FakeTranscriber(FAKE_LATENCY_MS), description: 'stand-in (one fixed sentence)' };
}
