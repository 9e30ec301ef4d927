import type { User } from '@/lib/warehouse/records';
import type { KeyValue } from './platform';

const KEY = 'profile';

/** Raise it with any change to what is stored, and go on reading the older ones. */
export const STORE_FORMAT = 1;

/** Who this device is, and whom it works for. All else that is stored is brought into line with it. */
export interface Profile {
  format: number;
  deviceId: string;
  serverUrl: string | null;
  /** The `warehouseId.epoch` that the server last named itself by. */
  warehouse: string | null;
  user: User | null;
  /** The people whose unsent work the signed-in admin has chosen to send. */
  sendingFor: string[];
}

export async function readProfile(storage: KeyValue, drawId: () => string): Promise<Profile> {
  const [text] = await storage.get([KEY]);
  if (!text) {
    return { format: STORE_FORMAT, deviceId: drawId(), serverUrl: null, warehouse: null, user: null, sendingFor: [] };
  }
  const profile = JSON.parse(text) as Profile;
  if (profile.format > STORE_FORMAT) {
    throw new Error('A newer version of the app saved the data on this device. Update the app. Nothing was changed.');
  }
  return profile;
}

export function profileEntry(profile: Profile): [key: string, value: string] {
  return [KEY, JSON.stringify(profile)];
}

/** Empty when nobody is signed in. A restore leaves it as it is; any change of warehouse, user or role does not. */
export function viewerOf({ warehouse, user }: Profile): string {
  return user && warehouse ? [warehouse.split('.')[0], user.id, user.role].join('/') : '';
}
