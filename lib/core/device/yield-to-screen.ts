import { AppState } from 'react-native';

const DELAY_MS = 250;

/** Lets the screen catch up first. Timers stop in the background, so there it does not wait. */
export function yieldToScreen(ms = DELAY_MS): Promise<void> {
  if (AppState.currentState !== 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const timeout = setTimeout(end, ms);
    const subscription = AppState.addEventListener('change', end);
    function end(): void {
      clearTimeout(timeout);
      subscription.remove();
      resolve();
    }
  });
}
