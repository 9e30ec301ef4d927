import type { KeyValue } from '@/lib/store/platform';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** A phone runs one copy of the app, so the storage is never taken over. */
export async function openKeyValue(_onTakenOver: () => void): Promise<KeyValue> {
  return {
    keys: async () => [...(await AsyncStorage.getAllKeys())],
    get: async (keys) => (keys.length > 0 ? (await AsyncStorage.multiGet(keys)).map(([, value]) => value) : []),
    set: (pairs) => AsyncStorage.multiSet(pairs),
    remove: (keys) => AsyncStorage.multiRemove(keys),
  };
}
