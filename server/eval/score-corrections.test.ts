import { describe, expect, it } from 'vitest';
import { scoreCorrection } from './score-corrections.js';

describe('scoreCorrection', () => {
  it.each([
    ['flags a rule violation', '"He has two cars."', true],
    ['flags an added sentence', 'He has two cars. Both are red.', true],
    ['does not flag an unmatched value that is not a sentence', 'He has two cars.', false],
  ])('%s', (_title, target, isFlagged) => {
    expect(scoreCorrection({ source: 'he have 2 car', target, targetLanguage: 'en' })).toMatchObject({
      isFlagged,
    });
  });
});
