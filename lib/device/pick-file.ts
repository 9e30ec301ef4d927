import { File } from 'expo-file-system';

import { type FileChoice, type PickedFile, readPicked } from './picked-file';

/** Resolves with null if the person backs out. */
export async function pickFile({ mimeTypes, maxBytes }: FileChoice): Promise<PickedFile | null> {
  const picked = await File.pickFileAsync({ mimeTypes });
  return picked.canceled ? null : readPicked(picked.result, maxBytes);
}
