import { File } from './expo-file-system';

export const shareAsync = jest.fn(async (uri, _options) => {
  if (!uri.startsWith('file://') || !new File(uri).exists) throw new Error(`There is no file at ${uri}.`);
});
