import { Directory, File, Paths } from 'expo-file-system';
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

const folder = (): Directory => new Directory(Paths.cache, 'exports');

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
  await shareAsync(file.uri, { ...FILE_KINDS[kind], dialogTitle: title });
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

export function shareCsv(title: string, text: string): Promise<void> {
  return share(title, 'csv', (file) => {
    file.create();
    file.write(text);
  });
}

/** Takes over the temporary JPEG at `uri`. */
export function sharePicture(title: string, uri: string): Promise<void> {
  return share(title, 'jpg', (file) => new File(uri).move(file));
}

export async function eraseSharedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
