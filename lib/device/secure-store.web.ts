import type { TokenStore } from '@/lib/sync/platform';

const KEY = 'sign-in-token';

/** A browser has no keychain. Its storage is private to the server's origin. */
export const tokens: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
