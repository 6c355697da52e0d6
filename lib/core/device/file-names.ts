export const FILE_KINDS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
} as const;

export type FileKind = keyof typeof FILE_KINDS;

// File systems allow 255 bytes, and a letter takes up to 4.
const LONGEST_NAME = 60;
const UNNAMED = 'export';

/** The title's words in any script, joined by hyphens: nothing that a path, a URI or a mail program reads as a sign. */
export function fileStem(title: string): string {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [UNNAMED];
  return Array.from(words.join('-')).slice(0, LONGEST_NAME).join('').replace(/-$/, '');
}

export function fileName(title: string, kind: FileKind): string {
  return `${fileStem(title)}.${kind}`;
}
