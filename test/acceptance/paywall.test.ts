import { screen } from 'expo-router/testing-library';

import { ApiError } from '@/api/api-error';
import { SECOND_MS } from '@/constants/time';
import { unavailableBilling } from '@/services/billing';

import {
  advanceTime,
  flushUpdates,
  getButton,
  getField,
  launchApp,
  pressButton,
  pressControl,
  queryText,
} from '../support/app-driver';
import { FakeDevice } from '../support/fake-device';
import {
  enterGist,
  GIST,
  GIST_LABEL,
  INSTRUCTION_LABEL,
  REPLY,
  submitInstruction,
  writeReply,
} from '../support/flows';

const SUBSCRIBE_YEARLY = /Subscribe for .*39.99.* a year/;

async function pressAndWaitForStore(buttonName) {
  await pressButton(buttonName);
  await advanceTime(SECOND_MS);
  await flushUpdates();
}

async function writeWithoutCredit(device = new FakeDevice()) {
  device.api.account.creditRemaining = 0;
  await launchApp(device);
  await enterGist();
  await pressAndWaitForStore('Write');
  return device;
}

describe('the Paywall', () => {
  it('opens with three plans for a Write at 0 credit', async () => {
    await writeWithoutCredit();

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  it('returns to the filled gist', async () => {
    await writeWithoutCredit();

    await pressButton('Close');

    expect(getField(GIST_LABEL)).toHaveDisplayValue(GIST);
  });

  it('opens above the filled gist when a Write gets a 402', async () => {
    const { api } = await launchApp();
    api.account.creditRemaining = 0;
    await enterGist();

    await pressButton('Write');
    await pressButton('Close');

    expect(getField(GIST_LABEL)).toHaveDisplayValue(GIST);
  });

  it('opens above the typed instruction when a revision gets a 402', async () => {
    const device = await launchApp();
    await writeReply(device);
    device.api.account.creditRemaining = 0;

    await submitInstruction('warmer');
    await pressButton('Close');

    expect(getField(INSTRUCTION_LABEL)).toHaveDisplayValue('warmer');
  });

  it('does not cover the reply that used the last credit', async () => {
    const device = new FakeDevice();
    device.api.account.creditRemaining = 1;
    await launchApp(device);

    await writeReply(device);

    expect(getButton('Copy')).toBeVisible();
  });

  it('reports that subscriptions are unavailable without a store', async () => {
    const device = new FakeDevice();
    device.services.createBilling = () => unavailableBilling;

    await writeWithoutCredit(device);

    expect(queryText('Subscriptions unavailable')).toBeVisible();
  });
});

describe('a purchase', () => {
  it('lets the blocked Write succeed', async () => {
    const { api } = await writeWithoutCredit();
    api.enqueueReply(REPLY);

    await pressAndWaitForStore(SUBSCRIBE_YEARLY);
    await pressButton('Write');

    expect(queryText(REPLY)).toBeVisible();
  });

  it('buys the selected plan', async () => {
    const { api } = await writeWithoutCredit();

    await pressControl('radio', 'Weekly');
    await pressAndWaitForStore(/Subscribe/);

    expect(api.account.entitlement.period).toBe('week');
  });

  it('keeps the Paywall open with a message when it fails', async () => {
    await writeWithoutCredit(new FakeDevice({ purchaseOutcome: 'failure' }));

    await pressAndWaitForStore(SUBSCRIBE_YEARLY);

    expect(queryText('The purchase failed, try again.')).toBeVisible();
  });

  it('keeps the Paywall open without a message when it is cancelled', async () => {
    await writeWithoutCredit(new FakeDevice({ purchaseOutcome: 'cancel' }));

    await pressAndWaitForStore(SUBSCRIBE_YEARLY);

    expect(getButton(SUBSCRIBE_YEARLY)).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('stays unconfirmed until the server reports the entitlement', async () => {
    const { api } = await writeWithoutCredit();
    api.getAccount.mockRejectedValue(new ApiError('unreachable'));

    await pressAndWaitForStore(SUBSCRIBE_YEARLY);

    expect(queryText(/still being confirmed/)).toBeVisible();
  });
});

describe('Restore purchases', () => {
  it('reports when there is no subscription', async () => {
    await writeWithoutCredit();

    await pressAndWaitForStore('Restore purchases');

    expect(queryText('No subscription found to restore.')).toBeVisible();
  });

  it('completes an unconfirmed purchase', async () => {
    const { api } = await writeWithoutCredit();
    api.getAccount.mockRejectedValueOnce(new ApiError('unreachable'));
    await pressAndWaitForStore(SUBSCRIBE_YEARLY);

    await pressAndWaitForStore('Restore purchases');

    expect(queryText('You’re subscribed.')).toBeVisible();
  });
});
