export const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zpl: { mimeType: 'application/octet-stream', UTI: 'public.data' },
} as const;

export interface SharedFile {
  /** Without its extension. */
  name: string;
  type: keyof typeof FILE_TYPES;
  /** Text is written as UTF-8. */
  content: Uint8Array | string;
}

/** A name that is safe on every file system and in a file URI, whatever was typed into an order number. */
export function fileName({ name, type }: SharedFile): string {
  const stem = name.replace(/[^\w\u00c0-\ud7ff]+/g, '-').slice(0, 80);
  return `${stem.replace(/^-|-$/g, '') || 'file'}.${type}`;
}
