import { AppState } from 'react-native';

const DELAY_MS = 250;
/** How long work may keep the screen waiting. */
const LONGEST_TURN_MS = 50;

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

/** Gives what long work awaits between its steps. It throws once the work is no longer wanted. */
export function pauseUnless(signal: AbortSignal, beforeDrawing?: () => void): () => Promise<void> {
  let turnStart = performance.now();
  return async () => {
    if (!signal.aborted && performance.now() - turnStart > LONGEST_TURN_MS) {
      beforeDrawing?.();
      await yieldToScreen(0);
      turnStart = performance.now();
    }
    if (signal.aborted) throw new Error('The work is no longer wanted.');
  };
}
