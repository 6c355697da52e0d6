import type { ArchivedEntry } from '@/domain/archive/format';
import { localDateOf } from '@/domain/calendar';
import { fileStem } from '@/lib/core/device/file-names';

const WORDS_OF_TEXT = 6;

/** Gives paths, less their extension, that differ even where a file system ignores case or how an accent is written. */
export function pathNamer(folder: string): (title: string) => string {
  const taken = new Map<string, number>();
  const folded = (name: string): string => name.normalize('NFKC').toLowerCase().toUpperCase();
  return (title) => {
    const stem = fileStem(title.normalize('NFC'));
    let [name, number] = [stem, taken.get(folded(stem)) ?? 1];
    while (taken.has(folded(name))) name = `${stem}-${++number}`;
    taken.set(folded(name), 1).set(folded(stem), number);
    return `${folder}/${name}`;
  };
}

/** An entry's date, and its title or its first words. */
export function photoTitleOf({ date, time, title, name, text }: ArchivedEntry): string {
  const when = String(date ?? time ?? '');
  const words =
    title ??
    name ??
    String(text ?? '')
      .split(/\s+/, WORDS_OF_TEXT)
      .join(' ');
  return `${when.includes('T') ? localDateOf(when) : when || 'photo'} ${words}`;
}

/** The app makes only JPEGs, but the server takes these too. */
export function extensionOf(picture: Uint8Array | null): string {
  return { 0x89: 'png', 0x52: 'webp' }[picture?.[0] ?? 0] ?? 'jpg';
}
