import { FILE_KINDS, fileName, fileStem } from './file-names';
import type { PdfSource } from './share';

// Browsers do not say when they have finished with either, so each is kept until the next.
let printFrame: HTMLIFrameElement | undefined;
let downloadUrl: string | undefined;

function download(name: string, content: Blob): void {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
}

/** Opens the browser's print view, which can save a PDF. */
export async function sharePdf({ title, margin, html }: PdfSource): Promise<void> {
  const frame = document.createElement('iframe');
  printFrame?.remove();
  printFrame = frame;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html(margin);
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  // The saved file is named after the outer page.
  const appTitle = document.title;
  document.title = fileStem(title);
  frame.contentWindow?.print();
  document.title = appTitle;
}

export async function shareCsv(title: string, text: string): Promise<void> {
  download(fileName(title, 'csv'), new Blob([text], { type: FILE_KINDS.csv.mimeType }));
}

export async function sharePicture(title: string, uri: string): Promise<void> {
  download(fileName(title, 'jpg'), await (await fetch(uri)).blob());
}

export async function eraseSharedFiles(): Promise<void> {
  printFrame?.remove();
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
}
