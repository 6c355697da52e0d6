import Constants from 'expo-constants';

/** The address that the app was built with, or else the computer that is serving it in development. */
export function serverAddress(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  return extra?.serverUrl ?? `http://${hostUri?.replace(/:\d+$/, '') ?? 'localhost'}:${extra?.serverPort}`;
}
