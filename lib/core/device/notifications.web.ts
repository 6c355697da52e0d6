import { MINUTE_MS } from '@/domain/calendar';
import type { Destination, NotificationSetup, Permission, PlannedNotification } from './notifications';

// A hidden tab's timers run once a minute. Anything later than this slept through its time.
const LATEST_MS = 3 * MINUTE_MS;

/** The page shows each reminder in its snackbar too. */
export const SHOWS_WITHOUT_PERMISSION = true;

const waiting = new Map<string, PlannedNotification>();
const shown = new Map<string, Notification>();
const tapListeners = new Set<(destination: Destination) => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function permission(): Permission {
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function show({ id, title, body, destination }: PlannedNotification, setup: NotificationSetup): void {
  const open = (): void => tapListeners.forEach((listener) => listener(destination));
  setup.showInApp(title, open);
  if (permission() !== 'granted') return;
  try {
    shown.get(id)?.close();
    const notification = new Notification(title, { body });
    notification.onclick = () => {
      window.focus();
      notification.close();
      open();
    };
    shown.set(id, notification);
  } catch {
    // Chrome on Android lets only a service worker notify; the snackbar has said it.
  }
}

function showWhatIsDue(setup: NotificationSetup): void {
  for (const planned of waiting.values()) {
    const lateness = Date.now() - planned.fireAt;
    if (lateness < 0) continue;
    waiting.delete(planned.id);
    if (lateness <= LATEST_MS) show(planned, setup);
  }
}

/** The clock is watched, since a long timeout overflows and stands still while the computer sleeps. */
export async function prepareNotifications(setup: NotificationSetup): Promise<void> {
  ticker ??= setInterval(() => showWhatIsDue(setup), 1000);
}

export async function readPermission(): Promise<Permission> {
  return permission();
}

export async function promptForPermission(): Promise<void> {
  await Notification.requestPermission();
}

export const openNotificationSettings = null;

export async function listScheduled(): Promise<Map<string, number>> {
  return new Map([...waiting.values()].map(({ id, fireAt }) => [id, fireAt]));
}

export async function scheduleNotification(planned: PlannedNotification): Promise<void> {
  waiting.set(planned.id, planned);
}

export async function cancelNotification(id: string): Promise<void> {
  waiting.delete(id);
}

export async function dismissNotification(id: string): Promise<void> {
  shown.get(id)?.close();
  shown.delete(id);
}

export async function clearNotifications(): Promise<void> {
  waiting.clear();
  shown.forEach((notification) => notification.close());
  shown.clear();
}

export function onNotificationTap(listener: (destination: Destination) => void): () => void {
  tapListeners.add(listener);
  return () => tapListeners.delete(listener);
}
