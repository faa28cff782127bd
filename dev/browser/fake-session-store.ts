import type { Session } from '@/domain/account';
import type { SessionStore } from '@/services/session-store';

const STORAGE_KEY = 'sayso.session';

export const fakeSessionStore: SessionStore = {
  loadSession: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as Session | null,
  saveSession: async (session) => localStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(STORAGE_KEY),
};
