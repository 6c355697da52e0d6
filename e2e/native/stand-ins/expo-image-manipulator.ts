import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { File, Paths } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** Called with the size and options of each picture that is saved. */
export const saved = jest.fn();
/** Pictures that are decoded and not yet released. */
export const decoded = new Set();

function imageRef({ data, info: { width, height, channels } }) {
  const image = {
    width,
    height,
    pixels: () => sharp(data, { raw: { width, height, channels } }),
    release: () => decoded.delete(image),
    async saveAsync({ format = SaveFormat.JPEG, compress = 1, base64 = false } = {}) {
      saved({ width, height, format, compress });
      const file = new File(Paths.cache, `${randomUUID()}.${format}`);
      await image
        .pixels()
        .toFormat(format, { quality: Math.round(compress * 100) })
        .toFile(file.path);
      return { uri: file.uri, width, height, base64: base64 ? await file.base64() : undefined };
    },
  };
  decoded.add(image);
  return image;
}

const open = (uri) =>
  sharp(uri.startsWith('data:') ? Buffer.from(uri.split(',')[1], 'base64') : new File(uri).path);

// Like the library, it turns a picture upright as it loads it, drops its tags and enlarges when asked to.
export const ImageManipulator = {
  manipulate: jest.fn((source) => {
    const pixels = typeof source === 'string' ? open(source).autoOrient() : source.pixels();
    const context = {
      resize({ width, height }) {
        pixels.resize(width, height, { fit: width && height ? 'fill' : 'inside' });
        return context;
      },
      renderAsync: async () => imageRef(await pixels.raw().toBuffer({ resolveWithObject: true })),
      release() {},
    };
    return context;
  }),
};
