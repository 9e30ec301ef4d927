export type PickedFile = { name: string; bytes: Uint8Array };

export type FileChoice = { mimeTypes: string[]; maxBytes: number };

/** Refuses an oversized file before reading any of it. */
export async function readPicked(
  file: { name: string; size: number; arrayBuffer(): Promise<ArrayBuffer> },
  maxBytes: number,
): Promise<PickedFile> {
  if (file.size > maxBytes) throw new Error(`${file.name} is larger than ${Math.round(maxBytes / 2 ** 20)} MB.`);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
