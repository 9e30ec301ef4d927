import type { TokenStore } from '@/lib/sync/platform';
import * as SecureStore from 'expo-secure-store';

const KEY = 'sign-in-token';
/** A phone that is restored from this one's backup must sign in for itself. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokens: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
