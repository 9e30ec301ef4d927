import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES, fileName, type SharedFile } from './share-types';

/** Opens the share sheet, which can also save to the phone's files. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName(shared));
  file.create({ overwrite: true });
  file.write(shared.content);
  await shareAsync(file.uri, { ...FILE_TYPES[shared.type], dialogTitle: shared.name });
}
