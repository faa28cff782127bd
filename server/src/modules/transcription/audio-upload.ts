import type { RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../../errors/api-error.js';
import { MAX_AUDIO_BYTES, MAX_VOCABULARY_TERM_COUNT } from './transcription.schemas.js';

const MAX_FIELD_BYTES = 1024;

const parseMultipartBody = multer({
  storage: multer.memoryStorage(),
  limits: {
    files: 1,
    fileSize: MAX_AUDIO_BYTES,
    fields: MAX_VOCABULARY_TERM_COUNT,
    fieldSize: MAX_FIELD_BYTES,
    // A name such as vocabulary[999999999] would allocate a sparse array of that length.
    fieldNestingDepth: 0,
  },
}).single('audio');

/** Reads the `audio` part into `request.file`, in memory only, and the text fields into `request.body`. */
export const parseAudioUpload: RequestHandler = (request, response, next) => {
  parseMultipartBody(request, response, (error: unknown) => next(error && convertUploadError(error)));
};

function convertUploadError(error: unknown): ApiError {
  if (!(error instanceof multer.MulterError)) {
    return new ApiError('invalid_request', 'The request body is not valid multipart/form-data.');
  }
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('payload_too_large', `audio exceeds ${MAX_AUDIO_BYTES} bytes.`);
  }
  return new ApiError(
    'invalid_request',
    `${error.message}: expected one audio file and at most ${MAX_VOCABULARY_TERM_COUNT} vocabulary terms.`,
  );
}
