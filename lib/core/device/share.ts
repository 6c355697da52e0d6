import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { FILE_KINDS, fileName, type FileKind } from './file-names';

/** Lengths are in points. */
export interface PdfSource {
  title: string;
  paper: { width: number; height: number };
  margin: number;
  /** The page, with that margin in its own style. */
  html(margin: number): string;
}

/** A file too large for memory, which is written piece by piece. */
export interface StreamedFile {
  append(bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
  /** Only after `finish`. */
  share(): Promise<void>;
  discard(): Promise<void>;
}

const folder = (): Directory => new Directory(Paths.cache, 'exports');
const zipFolder = (): Directory => new Directory(folder(), 'zip');

function openShareSheet(file: File, title: string, kind: FileKind): Promise<void> {
  return shareAsync(file.uri, { ...FILE_KINDS[kind], dialogTitle: title });
}

// The file stays in the cache afterwards, since the app that receives it may read it much later.
async function share(
  title: string,
  kind: FileKind,
  fill: (file: File) => Promise<void> | void,
): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), fileName(title, kind));
  if (file.exists) file.delete();
  await fill(file);
  await openShareSheet(file, title, kind);
}

export async function sharePdf({ title, paper, margin, html }: PdfSource): Promise<void> {
  // iOS takes its margins as an option, and Android from the page's style.
  const { uri } = await printToFileAsync({
    ...paper,
    html: html(Platform.OS === 'ios' ? 0 : margin),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Otherwise Android applies the phone's text size to the paper.
    textZoom: 100,
  });
  await share(title, 'pdf', (file) => new File(uri).move(file));
}

export function shareText(title: string, kind: FileKind, text: string): Promise<void> {
  return share(title, kind, (file) => {
    file.create();
    file.write(text);
  });
}

export function shareCsv(title: string, text: string): Promise<void> {
  return shareText(title, 'csv', text);
}

/** Takes over the temporary JPEG at `uri`. */
export function sharePicture(title: string, uri: string): Promise<void> {
  return share(title, 'jpg', (file) => new File(uri).move(file));
}

/** Leaves the file at `uri` where it is. */
export function shareCopy(title: string, kind: FileKind, uri: string): Promise<void> {
  return share(title, kind, (file) => new File(uri).copy(file));
}

export async function eraseZip(): Promise<void> {
  if (zipFolder().exists) zipFolder().delete();
}

/** It may take gigabytes, so it replaces the one before. */
export async function startZip(title: string): Promise<StreamedFile> {
  await eraseZip();
  zipFolder().create({ intermediates: true });
  const file = new File(zipFolder(), fileName(title, 'zip'));
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  let isOpen = true;
  async function finish(): Promise<void> {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  }
  return {
    append: async (bytes) => handle.writeBytes(bytes),
    finish,
    share: () => openShareSheet(file, title, 'zip'),
    discard: () => finish().finally(eraseZip),
  };
}

export async function eraseSharedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
