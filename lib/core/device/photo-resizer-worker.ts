import { resizeOnCanvas } from './photo-resizer-canvas';

self.onmessage = ({ data }: MessageEvent<Blob>) =>
  resizeOnCanvas(data).then((versions) => self.postMessage(versions), reportError);
