import { z } from 'zod';
import { normalizeText } from './normalize-text.js';

/**
 * Normalized user text. `maxLength` is in UTF-16 code units before normalization, which is what the app
 * counts; zod's own `max` counts code points.
 */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => text.length <= maxLength, {
      error: `Too big: expected string to have <=${maxLength} UTF-16 code units`,
      abort: true,
    })
    .overwrite(normalizeText)
    .meta({ maxLength });
}
