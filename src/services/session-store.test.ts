import { File } from 'expo-file-system';

import { sessionStore } from './session-store';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const SESSION = { token: 'token-1', userId: 'user-1' };

describe('sessionStore', () => {
  let marker;

  beforeEach(async () => {
    marker = { exists: false, create: () => (marker.exists = true) };
    File.mockReturnValue(marker);
    await sessionStore.saveSession(SESSION);
  });

  it('loads the saved session', async () => {
    expect(await sessionStore.loadSession()).toEqual(SESSION);
  });

  it('loads null after clearSession', async () => {
    await sessionStore.clearSession();

    expect(await sessionStore.loadSession()).toBeNull();
  });

  it('ignores a Keychain item from an earlier installation', async () => {
    marker.exists = false;

    expect(await sessionStore.loadSession()).toBeNull();
  });
});
