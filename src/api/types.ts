import type { components, paths } from './schema';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type ReplyRequest = Schemas['ReplyRequest'];
export type ReplyResponse = Schemas['ReplyResponse'];
export type ServerErrorCode = Schemas['ErrorCode'];
export type TokenRequest = Schemas['TokenRequest'];
export type TokenResponse = Schemas['TokenResponse'];
export type TranscriptionResponse = Schemas['TranscriptionResponse'];

export type AuthPage = 'sign-up' | 'sign-in';
export type AuthPageQuery = paths['/auth/sign-in']['get']['parameters']['query'];

/** A `FormData` file part. React Native streams the `uri` variant from disk. */
export type AudioFile = Blob | { uri: string; name: string; type: string };

export interface TranscriptionRequest {
  audio: AudioFile;
  vocabulary: string[];
}
