import { act, waitFor } from '@testing-library/react-native';
import { File } from '../stand-ins/expo-file-system';
import { shareAsync } from '../stand-ins/expo-sharing';
import { press } from './phone';

/** Presses a button, and gives what then reaches the share sheet. */
export async function sharedBy(name) {
  shareAsync.mockClear();
  await press(name);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  await act(() => shareAsync.mock.results[0].value);
  const [uri, options] = shareAsync.mock.calls[0];
  return { file: new File(uri), options };
}
