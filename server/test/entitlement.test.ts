import { describe, expect, it } from 'vitest';
import { DAY_MS, getTimestamp } from '../src/utils/time.js';
import { SERVICE_TOKEN } from './support/builders.js';
import { createApiClient } from './support/clients.js';
import { advanceClock } from './support/resources.js';
import { createTestContext } from './support/test-context.js';

function putEntitlement({ url, userId }, { token = SERVICE_TOKEN, ...body } = {}) {
  return createApiClient(url, token)
    .http.put(`/accounts/${userId}/entitlement`)
    .send({ period: 'week', expiresAt: getTimestamp(7 * DAY_MS), ...body });
}

describe('PUT /accounts/:userId/entitlement', () => {
  it('stores the entitlement, with expiresAt in UTC', async () => {
    const context = await createTestContext();

    await putEntitlement(context, { period: 'year', expiresAt: '2999-01-01T02:00:00+02:00' }).expect(204);

    const { entitlement } = await context.client.getAccount();
    expect(entitlement).toEqual({ active: true, period: 'year', expiresAt: '2999-01-01T00:00:00.000Z' });
  });

  it("rejects a user's token", async () => {
    const context = await createTestContext();

    await putEntitlement(context, { token: context.client.token }).expect(401);

    expect((await context.client.getAccount()).entitlement.active).toBe(false);
  });

  it('is not mounted without ENTITLEMENT_SERVICE_TOKEN', async () => {
    const context = await createTestContext({ ENTITLEMENT_SERVICE_TOKEN: undefined });

    expect((await putEntitlement(context)).status).toBe(404);
  });

  it('returns 404 for an unknown userId', async () => {
    const { url } = await createTestContext();

    expect((await putEntitlement({ url, userId: 'unknown' })).status).toBe(404);
  });

  it.each([{ period: 'day' }, { expiresAt: '01/02/2030' }])('returns 400 for %o', async (body) => {
    const context = await createTestContext();

    expect((await putEntitlement(context, body)).status).toBe(400);
  });
});

describe('an entitlement', () => {
  it('allows a Write at 0 credit', async () => {
    const context = await createTestContext({ FREE_CREDIT_COUNT: '0' });
    await putEntitlement(context);

    expect((await context.client.postReply()).status).toBe(200);
  });

  it('leaves remaining credit unchanged', async () => {
    const context = await createTestContext();
    await putEntitlement(context);

    await context.client.postReply().expect(200);

    expect(await context.client.getCreditRemaining()).toBe(20);
  });

  it('counts credit again once it has expired', async () => {
    const context = await createTestContext();
    await putEntitlement(context);
    advanceClock(7 * DAY_MS);

    await context.client.postReply();

    expect(await context.client.getAccount()).toMatchObject({
      creditRemaining: 19,
      entitlement: { active: false },
    });
  });
});
