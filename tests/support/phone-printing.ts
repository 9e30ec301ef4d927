/** Stand-ins for expo-print, expo-sharing and expo-file-system, written from their types and source. */

export const phonePrinting = {
  /** The phone's cache, by URI. A "PDF" here holds the HTML that it was made from. */
  files: new Map<string, Uint8Array>(),
  rendered: [] as { html: string; width: number; height: number }[],
  printed: [] as { html: string; orientation: string }[],
  shared: [] as { uri: string; mimeType: string; text: string }[],
  /** What the next print dialogs reject with. */
  failure: undefined as Error | undefined,
};

export function resetPhonePrinting() {
  Object.assign(phonePrinting, { files: new Map(), rendered: [], printed: [], shared: [], failure: undefined });
}

function read(uri: string) {
  const bytes = phonePrinting.files.get(uri);
  if (!bytes) throw new Error(`No file at ${uri}`);
  return Buffer.from(bytes);
}

export const expoPrint = {
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  async printToFileAsync(options) {
    const uri = `file:///cache/Print/${phonePrinting.rendered.push(options)}.pdf`;
    phonePrinting.files.set(uri, Buffer.from(options.html));
    return { uri };
  },
  async printAsync({ uri, orientation }) {
    if (phonePrinting.failure) throw phonePrinting.failure;
    phonePrinting.printed.push({ html: read(uri).toString(), orientation });
  },
};

export const expoSharing = {
  async shareAsync(uri: string, { mimeType }) {
    phonePrinting.shared.push({ uri, mimeType, text: read(uri).toString() });
  },
};

class File {
  uri: string;
  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }
  create({ overwrite = false } = {}) {
    if (phonePrinting.files.has(this.uri) && !overwrite) throw new Error('The file already exists');
    phonePrinting.files.set(this.uri, new Uint8Array());
  }
  write(content) {
    phonePrinting.files.set(this.uri, Buffer.from(content));
  }
  async bytes() {
    return new Uint8Array(read(this.uri));
  }
  delete() {
    read(this.uri);
    phonePrinting.files.delete(this.uri);
  }
}

export const expoFileSystem = { File, Paths: { cache: 'file:///cache' } };
