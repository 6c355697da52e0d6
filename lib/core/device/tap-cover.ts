/** A square around a tap, until a time on the clock of its event. */
export interface TapSpot {
  x: number;
  y: number;
  reach: number;
  until: number;
}

/** Only a browser needs it: there, fields and pickers take a tap without asking the app. */
export function coverOnceMoved(_control: unknown, _spot: TapSpot): void {}
