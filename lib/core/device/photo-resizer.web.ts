import { parse } from 'exifr';
import type { ChosenImage } from './photo-picker';
import type { PreparedImage } from './photo-resizer';
import { resizeOnCanvas, type Versions } from './photo-resizer-canvas';

const idleWorkers: Worker[] = [];

/** On the page's own thread, drawing 12 megapixels would hold the screen for a tenth of a second and more. */
function resizeInWorker(file: Blob): Promise<Versions | null> {
  return new Promise((resolve, reject) => {
    const worker = idleWorkers.pop() ?? new Worker(new URL('./photo-resizer-worker', window.location.href));
    worker.onmessage = ({ data }: MessageEvent<Versions | null>) => {
      idleWorkers.push(worker);
      resolve(data);
    };
    worker.onerror = (event) => {
      event.preventDefault();
      worker.terminate();
      reject(new Error(event.message));
    };
    worker.postMessage(file);
  });
}

export async function prepareImage({ uri }: ChosenImage): Promise<PreparedImage | null> {
  const file = await fetch(uri)
    .then((answer) => answer.blob())
    .catch(() => null);
  URL.revokeObjectURL(uri);
  if (!file) return null;
  const [versions, tags] = await Promise.all([
    // The worker's script comes from the server, which may be out of reach.
    resizeInWorker(file).catch(() => resizeOnCanvas(file)),
    // exifr rejects formats that carry no tags, such as GIF.
    parse(file, { pick: ['DateTimeOriginal'], reviveValues: false }).catch(() => null),
  ]);
  return versions && { versions, exifTime: tags?.DateTimeOriginal };
}
