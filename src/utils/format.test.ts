import { formatAge } from './format';

describe('formatAge', () => {
  it.each([
    ['2027-01-10T12:05:00Z', 'now'],
    ['2027-01-10T11:58:00Z', '2 min'],
    ['2027-01-10T07:00:00Z', '5 h'],
    ['2027-01-07T11:00:00Z', '3 d'],
  ])('formats %s as %s at noon on 10 January', (timestamp, expected) => {
    expect(formatAge(timestamp, new Date('2027-01-10T12:00:00Z'))).toBe(expected);
  });
});
