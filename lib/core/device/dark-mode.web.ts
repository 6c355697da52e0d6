import { useSyncExternalStore } from 'react';

// Chromium sends no event to a query that was read just after the change, and libraries read the shared one as they draw.
const query = matchMedia('(prefers-color-scheme: dark)');

function onChange(listener: () => void): () => void {
  query.addEventListener('change', listener);
  return () => query.removeEventListener('change', listener);
}

export function useIsDarkMode(): boolean {
  return useSyncExternalStore(onChange, () => query.matches);
}
