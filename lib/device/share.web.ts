import { FILE_TYPES, fileName, type SharedFile } from './share-types';

const KEEP_URL_MS = 60_000;

/** Saves the file to the browser's downloads. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([shared.content.slice()], { type: FILE_TYPES[shared.type].mimeType }));
  link.download = fileName(shared);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
}
