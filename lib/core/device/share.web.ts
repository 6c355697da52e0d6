import { FILE_KINDS, fileName, fileStem, type FileKind } from './file-names';
import type { PdfSource, StreamedFile } from './share';

/** In the browser's private file system. */
const ZIP_FILE = 'export.zip';
// Each write goes to another process and back.
const BYTES_PER_WRITE = 2 * 1024 * 1024;

// Browsers do not say when they have finished with either, so each is kept until the next.
let printFrame: HTMLIFrameElement | undefined;
let downloadUrl: string | undefined;

let zipStream: WritableStreamDefaultWriter | undefined;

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

export async function shareText(title: string, kind: FileKind, text: string): Promise<void> {
  download(fileName(title, kind), new Blob([text], { type: FILE_KINDS[kind].mimeType }));
}

export function shareCsv(title: string, text: string): Promise<void> {
  return shareText(title, 'csv', text);
}

export function sharePicture(title: string, uri: string): Promise<void> {
  return shareCopy(title, 'jpg', uri);
}

export async function shareCopy(title: string, kind: FileKind, uri: string): Promise<void> {
  download(fileName(title, kind), await (await fetch(uri)).blob());
}

export async function eraseZip(): Promise<void> {
  // A file that is open for writing cannot be removed.
  await zipStream?.abort().catch(() => undefined);
  zipStream = undefined;
  await (await navigator.storage.getDirectory()).removeEntry(ZIP_FILE).catch((error: DOMException) => {
    if (error.name !== 'NotFoundError') throw error;
  });
}

/** For Safari before 26, which cannot write to a file from a page. */
function gatherZip(name: string): StreamedFile {
  let parts: Blob[] = [];
  return {
    append: async (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
    finish: async () => undefined,
    share: async () => download(name, new Blob(parts, { type: FILE_KINDS.zip.mimeType })),
    discard: async () => void (parts = []),
  };
}

export async function startZip(title: string): Promise<StreamedFile> {
  const name = fileName(title, 'zip');
  if (!('createWritable' in FileSystemFileHandle.prototype)) return gatherZip(name);
  await eraseZip();
  const file = await (await navigator.storage.getDirectory()).getFileHandle(ZIP_FILE, { create: true });
  const stream = (await file.createWritable()).getWriter();
  zipStream = stream;
  const gathered = new Uint8Array(BYTES_PER_WRITE);
  let filled = 0;
  async function flush(): Promise<void> {
    await stream.write(gathered.slice(0, filled));
    filled = 0;
  }
  return {
    async append(bytes) {
      if (filled + bytes.length > gathered.length) await flush();
      if (bytes.length > gathered.length) return stream.write(bytes);
      gathered.set(bytes, filled);
      filled += bytes.length;
    },
    finish: () => flush().then(() => stream.close()),
    share: async () => download(name, await file.getFile()),
    discard: eraseZip,
  };
}

export async function eraseSharedFiles(): Promise<void> {
  printFrame?.remove();
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  await eraseZip();
}
