import { Router } from 'express';
import { ApiError } from '../../errors/api-error.js';
import { attachAbortSignal } from '../../middleware/abort-signal.js';
import type { Guards } from '../../middleware/guards.js';
import { parseRequestData } from '../../utils/validation.js';
import { parseAudioUpload } from './audio-upload.js';
import { transcriptionFieldsSchema } from './transcription.schemas.js';
import type { TranscriptionService } from './transcription.service.js';

export function createTranscriptionRouter(
  transcriptionService: TranscriptionService,
  guards: Guards,
): Router {
  const router = Router();
  const middleware = [guards.session, attachAbortSignal, guards.accountRateLimit, parseAudioUpload];

  router.post('/transcribe', ...middleware, async ({ file, body }, response) => {
    if (!file) throw new ApiError('invalid_request', 'audio: Expected a multipart/form-data file.');

    // multer gives a string for one vocabulary field and an array for several.
    const fields = { vocabulary: [body.vocabulary ?? []].flat() };
    const { vocabulary } = parseRequestData(transcriptionFieldsSchema, fields);
    const { signal } = response.locals;
    response.json(await transcriptionService.transcribeRecording(file.buffer, vocabulary, signal));
  });

  return router;
}
