import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function onNetworkReturn(listener: () => void): () => void {
  // Android reports every change of signal strength as the same state again.
  let known: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const state = [type, isConnected, isInternetReachable].join();
    if (isConnected && state !== known) listener();
    known = state;
  });
  return () => subscription.remove();
}
