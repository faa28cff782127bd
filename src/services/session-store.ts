import { File, Paths } from 'expo-file-system';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { Session } from '@/domain/account';

export interface SessionStore {
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}

const SESSION_KEY = 'session';

export const sessionStore: SessionStore = {
  async loadSession() {
    if (!getInstallationMarker().exists) return null;
    const sessionJson = await getItemAsync(SESSION_KEY);
    return sessionJson === null ? null : (JSON.parse(sessionJson) as Session);
  },
  async saveSession(session) {
    await setItemAsync(SESSION_KEY, JSON.stringify(session), {
      keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
    getInstallationMarker().create({ overwrite: true });
  },
  clearSession: () => deleteItemAsync(SESSION_KEY),
};

/** Uninstalling removes this file but not the iOS Keychain item, so a session without it is stale. */
function getInstallationMarker(): File {
  return new File(Paths.document, 'installation-marker');
}
