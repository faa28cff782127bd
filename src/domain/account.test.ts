import { findSubscription } from './account';

describe('findSubscription', () => {
  const entitlement = { active: true, period: 'week', expiresAt: '2027-01-10T00:00:00.000Z' };

  it('returns the plan before expiresAt', () => {
    expect(findSubscription(entitlement, new Date('2027-01-09'))).toMatchObject({ period: 'week' });
  });

  it('returns null after expiresAt', () => {
    expect(findSubscription(entitlement, new Date('2027-01-11'))).toBeNull();
  });
});
