import { Share } from 'react-native';

/** Hands text to the app that the user picks. */
export async function shareMessage(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}
