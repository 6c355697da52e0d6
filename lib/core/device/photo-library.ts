import { Asset, requestPermissionsAsync } from 'expo-media-library';

export const HAS_PHOTO_LIBRARY = true;

const ADD_ONLY = true;

/** False when the user has not allowed it. The title names a browser's download. */
export async function saveToLibrary(_title: string, uri: string): Promise<boolean> {
  const { granted } = await requestPermissionsAsync(ADD_ONLY, []);
  if (granted) await Asset.create(uri);
  return granted;
}
