import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';
export type ChosenImage = Pick<ImagePickerAsset, 'uri' | 'fileName' | 'mimeType' | 'exif'>;

// At full quality the library's files are copied, not decoded, and a picture is compressed only when it is resized.
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: true };

/** Gives no images when the user cancels. The system's library picker needs no permission. */
export async function chooseImages(source: PhotoSource, most: number): Promise<ChosenImage[] | 'denied'> {
  if (source === 'camera') {
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    return (await launchCameraAsync(OPTIONS)).assets ?? [];
  }
  const several = { allowsMultipleSelection: true, selectionLimit: most, orderedSelection: true };
  return (await launchImageLibraryAsync({ ...OPTIONS, ...(most > 1 && several) })).assets ?? [];
}

/** Android may end the app while the camera is open. This gives, once, what was chosen then. */
export async function interruptedImages(): Promise<ChosenImage[]> {
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}
