export const CHANNELS = ['feeds', 'days', 'memos'] as const;

/** Where a tap leads. */
export interface Destination {
  path: string;
  babyId?: string;
}

export interface PlannedNotification {
  /** Scheduling the same id again replaces it. */
  id: string;
  channel: (typeof CHANNELS)[number];
  fireAt: number;
  title: string;
  body: string;
  destination: Destination;
}

export type Permission = 'granted' | 'denied' | 'unasked';
