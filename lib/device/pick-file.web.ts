import { type FileChoice, type PickedFile, readPicked } from './picked-file';

export async function pickFile({ mimeTypes, maxBytes }: FileChoice): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join(',') });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? readPicked(file, maxBytes) : null;
}
