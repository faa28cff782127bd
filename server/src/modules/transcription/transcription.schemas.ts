import { z } from 'zod';
import { createTextSchema } from '../../utils/text-schema.js';

export const MAX_AUDIO_BYTES = 2 * 1024 * 1024;
export const MAX_AUDIO_DURATION_SECONDS = 62;
export const MAX_VOCABULARY_TERM_COUNT = 200;
const MAX_VOCABULARY_TERM_LENGTH = 60;

export const transcriptionFieldsSchema = z.object({
  vocabulary: z
    .array(createTextSchema(MAX_VOCABULARY_TERM_LENGTH).min(1))
    .max(MAX_VOCABULARY_TERM_COUNT)
    .meta({ description: 'One field per term, oldest first.' }),
});

export const transcriptionResponseSchema = z
  .object({ text: z.string().meta({ description: 'Empty when no speech was heard.' }) })
  .meta({ id: 'TranscriptionResponse' });

export type TranscriptionResponse = z.infer<typeof transcriptionResponseSchema>;
