import { coverOnceMoved } from '@/lib/core/device/tap-cover';

// Two taps this close in time and place are one gesture, and the second was not aimed anew.
const WINDOW_MS = 500;
const REACH = 20;

/** What a press on a phone and a click in a browser have in common. */
export interface TapEvent {
  currentTarget: unknown;
  nativeEvent: { pageX: number; pageY: number; timestamp?: number; timeStamp?: number };
}

let last: { x: number; y: number; at: number; control: unknown; name: string } | undefined;

/**
 * Whether a tap is the second of a double tap, and has landed on something that the first one moved under
 * the finger. Taps on one control all count, as long as it keeps its name.
 */
export function isStrayTap(event: TapEvent | undefined, name: string): boolean {
  const { pageX: x = 0, pageY: y = 0, timestamp, timeStamp } = event?.nativeEvent ?? {};
  // The event's own time, since a busy app may handle both taps late.
  const at = timestamp ?? timeStamp;
  // A key or a screen reader names its control, and has no place.
  if (!event || at === undefined || (x === 0 && y === 0)) return false;

  const control = event.currentTarget;
  const isSecond =
    last &&
    Math.abs(at - last.at) < WINDOW_MS &&
    Math.max(Math.abs(x - last.x), Math.abs(y - last.y)) < REACH;
  if (isSecond && (last?.control !== control || last?.name !== name)) return true;
  last = { x, y, at, control, name };
  coverOnceMoved(control, { x, y, reach: REACH, until: at + WINDOW_MS });
  return false;
}
