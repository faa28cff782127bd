import { screen } from 'expo-router/testing-library';

import { ApiError } from '@/api/api-error';

import { getButton, launchApp, openTab, pressButton, queryText, restartApp } from '../support/app-driver';
import { FakeDevice } from '../support/fake-device';
import { EMPTY_HOME_TEXT, enterGist, GIST, REPLY, writeReply } from '../support/flows';

const launchSignedOut = (state = {}) => launchApp(new FakeDevice({ storedSession: null, ...state }));

async function expireSessionDuringWrite(device) {
  device.api.enqueueError('unauthorized');
  await enterGist();
  await pressButton('Write');
}

async function signOut() {
  await openTab('Settings');
  await pressButton('Sign out');
}

describe('signing in', () => {
  it('shows free credit and the empty state after sign-up', async () => {
    await launchSignedOut();

    await pressButton('Create account');

    expect(queryText('20 free credits')).toBeVisible();
    expect(queryText(EMPTY_HOME_TEXT)).toBeVisible();
  });

  it('stays on Welcome without an error when the user closes the hosted page', async () => {
    const { services } = await launchSignedOut();
    services.authenticator.requestSession.mockImplementation(
      (_, onDismiss) => new Promise(() => onDismiss()),
    );

    await pressButton('Sign in');

    expect(getButton('Sign in')).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows a message when the code exchange fails', async () => {
    const device = await launchSignedOut();
    device.services.authenticator.requestSession.mockRejectedValue(new ApiError('invalid_request'));

    await pressButton('Sign in');

    expect(queryText("Couldn't sign you in, try again.")).toBeVisible();
  });

  it('is disabled while offline', async () => {
    await launchSignedOut({ isOnline: false });

    expect(queryText('Connect to the internet to sign in.')).toBeVisible();
    expect(getButton('Sign in')).toBeDisabled();
    expect(getButton('Create account')).toBeDisabled();
  });
});

describe('launching', () => {
  it('opens Home without waiting for the server', async () => {
    const device = new FakeDevice();
    device.api.getAccount.mockReturnValue(new Promise(() => undefined));

    await launchApp(device);

    expect(queryText(EMPTY_HOME_TEXT)).toBeVisible();
  });

  it('stays signed in with the cached credit when the server is unreachable', async () => {
    const device = await launchApp();
    device.api.getAccount.mockRejectedValue(new ApiError('unreachable'));

    await restartApp(device);

    expect(queryText('20 free credits')).toBeVisible();
  });

  it('opens Welcome for a private link while signed out', async () => {
    await launchApp(new FakeDevice({ storedSession: null }), '/settings');

    expect(getButton('Sign in')).toBeVisible();
  });

  it('leads from an unknown link to Home', async () => {
    await launchApp(new FakeDevice(), '/unknown');

    await pressButton('Back to Sayso');

    expect(queryText(EMPTY_HOME_TEXT)).toBeVisible();
  });

  it('recovers from a database that fails to open', async () => {
    const device = new FakeDevice();
    jest.spyOn(device.databaseFiles, 'openFile').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    await launchApp(device);

    await pressButton('Try again');

    expect(queryText(EMPTY_HOME_TEXT)).toBeVisible();
  });
});

describe('a 401 response', () => {
  it('clears the token and opens Welcome', async () => {
    const device = await launchApp();

    await expireSessionDuringWrite(device);

    expect(queryText(/Your session has ended/)).toBeVisible();
    expect(device.storedSession).toBeNull();
  });

  it('keeps the input for the same user', async () => {
    await expireSessionDuringWrite(await launchApp());

    await pressButton('Sign in');

    expect(queryText(GIST)).toBeVisible();
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const device = await launchApp();

    await signOut();

    expect(device.api.signOut).toHaveBeenCalledWith('token-1');
  });

  it('succeeds when the server is unreachable', async () => {
    const device = await launchApp();
    device.api.signOut.mockRejectedValue(new ApiError('unreachable'));

    await signOut();

    expect(device.storedSession).toBeNull();
  });

  it('hides the replies from a second account', async () => {
    const device = await launchApp(new FakeDevice({ issuedSession: { token: 'token-2', userId: 'user-2' } }));
    await writeReply(device);
    await pressButton('Back');
    await signOut();

    await pressButton('Sign in');

    expect(queryText(EMPTY_HOME_TEXT)).toBeVisible();
  });
});

describe('deleting the account', () => {
  async function openDeletionSheet() {
    const device = await launchApp();
    await writeReply(device);
    await pressButton('Back');
    await openTab('Settings');
    await pressButton('Delete account');
    return device;
  }

  it('erases the database and the token', async () => {
    const device = await openDeletionSheet();

    await pressButton('Delete my account');

    expect(queryText('Your account has been deleted.')).toBeVisible();
    expect(device.databaseFiles.databases.size).toBe(0);
    expect(device.storedSession).toBeNull();
  });

  it('erases the database when a 401 follows a lost response', async () => {
    const device = await openDeletionSheet();
    device.api.deleteAccount.mockRejectedValue(new ApiError('timeout'));
    await pressButton('Delete my account');

    device.api.getAccount.mockRejectedValue(new ApiError('unauthorized'));
    await restartApp(device);

    expect(device.databaseFiles.databases.size).toBe(0);
  });

  it('keeps the database on a 401 once the server has shown that the account still exists', async () => {
    const device = await openDeletionSheet();
    device.api.deleteAccount.mockRejectedValue(new ApiError('timeout'));
    await pressButton('Delete my account');
    await restartApp(device);

    await expireSessionDuringWrite(device);

    expect(device.databaseFiles.containsText(REPLY)).toBe(true);
  });

  it('keeps the database when the session had already expired', async () => {
    const device = await openDeletionSheet();
    device.api.deleteAccount.mockRejectedValue(new ApiError('unauthorized'));

    await pressButton('Delete my account');

    expect(device.databaseFiles.containsText(REPLY)).toBe(true);
  });

  it('erases nothing when the request fails', async () => {
    const device = await openDeletionSheet();
    device.api.deleteAccount.mockRejectedValue(new ApiError('unreachable'));

    await pressButton('Delete my account');

    expect(queryText(/Nothing on this phone was erased/)).toBeVisible();
    expect(device.databaseFiles.containsText(GIST)).toBe(true);
    expect(device.storedSession).not.toBeNull();
  });
});
