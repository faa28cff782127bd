import { describe, expect, it } from 'vitest';
import { calculatePercentile } from './statistics.js';

describe('calculatePercentile', () => {
  it.each([
    [50, 20],
    [95, 100],
  ])('returns the nearest-rank value at percentile %i', (percentile, expectedValue) => {
    expect(calculatePercentile([100, 9, 30, 20], percentile)).toBe(expectedValue);
  });
});
