import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';
import type { ChosenImage, PhotoSource } from './photo-picker';

export async function chooseImages(source: PhotoSource, most: number): Promise<ChosenImage[]> {
  if (source === 'camera') return (await launchCameraAsync({ mediaTypes: ['images'] })).assets ?? [];
  // expo-image-picker's web build loads every chosen picture at once, and refuses them all over one that is none.
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: most > 1, base64: false });
  return assets?.map(({ uri, name, mimeType }) => ({ uri, fileName: name, mimeType })) ?? [];
}

export async function interruptedImages(): Promise<ChosenImage[]> {
  return [];
}
