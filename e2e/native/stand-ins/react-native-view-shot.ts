import { randomUUID } from 'node:crypto';
import { PixelRatio, Platform } from 'react-native';
import sharp from 'sharp';
import { File, Paths } from './expo-file-system';

// A blank picture. Like the library, on iOS it takes the size in points and answers with a bare path.
export const captureRef = jest.fn(async (_view, { width, height }) => {
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  await sharp({ create: { ...size, channels: 3, background: 'white' } }).toFile(file.path);
  return Platform.OS === 'ios' ? file.path : file.uri;
});
