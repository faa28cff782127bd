import type { ModelEnvironment, TranscriptionEnvironment } from '../config/environment.js';
import { createChatCompletionsModel } from './chat-completions-model.js';
import { createHttpTranscriber } from './http-transcriber.js';
import type { LanguageModel } from './language-model.js';
import type { Transcriber } from './transcriber.js';

export interface Providers {
  model: LanguageModel;
  transcriber: Transcriber;
}

export function createConfiguredModel(environment: ModelEnvironment): LanguageModel {
  return createChatCompletionsModel({
    baseUrl: environment.MODEL_BASE_URL,
    apiKey: environment.MODEL_API_KEY,
    modelName: environment.MODEL_NAME,
  });
}

export function createConfiguredTranscriber(environment: TranscriptionEnvironment): Transcriber {
  return createHttpTranscriber({
    baseUrl: environment.TRANSCRIPTION_BASE_URL,
    apiKey: environment.TRANSCRIPTION_API_KEY,
    modelName: environment.TRANSCRIPTION_MODEL_NAME,
    vocabularyField: environment.TRANSCRIPTION_VOCABULARY_FIELD,
  });
}

export function createConfiguredProviders(
  environment: ModelEnvironment & TranscriptionEnvironment,
): Providers {
  return { model: createConfiguredModel(environment), transcriber: createConfiguredTranscriber(environment) };
}
