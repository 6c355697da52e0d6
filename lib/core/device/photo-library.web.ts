import { shareCopy } from './share';

/** In a browser, saving and sharing are the same download. */
export const HAS_PHOTO_LIBRARY = false;

export async function saveToLibrary(title: string, uri: string): Promise<boolean> {
  await shareCopy(title, 'jpg', uri);
  return true;
}
