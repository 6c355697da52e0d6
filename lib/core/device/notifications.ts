import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** What the app hands in, since the device knows none of its words. */
export interface NotificationSetup {
  /** The kinds of notification, by their ids. An urgent one shows over other apps on Android; one that wakes passes Sleep Focus on iOS. */
  channels: Record<string, { name: string; urgent: boolean; wakes?: boolean }>;
  /** For a browser, whose own notifications may be withheld. */
  showInApp(title: string, open: () => void): void;
}

/** Where a tap leads. */
export interface Destination {
  path: string;
  babyId?: string;
}

export interface PlannedNotification {
  /** Scheduling the same id again replaces it. */
  id: string;
  channel: string;
  fireAt: number;
  title: string;
  body: string;
  destination: Destination;
}

export type Permission = 'granted' | 'denied' | 'unasked';

/** Whether reminders reach the user at all while permission is withheld. */
export const SHOWS_WITHOUT_PERMISSION: boolean = false;

// Android would ask a second time, but a refusal should lead to the settings, not to another prompt.
let refused = false;
let channels: NotificationSetup['channels'] = {};

/** Android needs the channels before it shows its permission prompt. */
export async function prepareNotifications(setup: NotificationSetup): Promise<void> {
  channels = setup.channels;
  Notifications.setNotificationHandler({
    // Without a sound, Android shows no banner while the app is open.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const [id, { name, urgent }] of Object.entries(channels)) {
    await Notifications.setNotificationChannelAsync(id, { name, importance: urgent ? HIGH : DEFAULT });
  }
}

export async function readPermission(): Promise<Permission> {
  // Android 13 reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !refused ? 'unasked' : 'denied';
}

export async function promptForPermission(): Promise<void> {
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  refused = status !== Notifications.PermissionStatus.GRANTED;
}

/** Null where an app cannot open them. */
export const openNotificationSettings: (() => Promise<void>) | null = () => Linking.openSettings();

/** The time of each waiting notification, by its id. */
export async function listScheduled(): Promise<Map<string, number>> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  // iOS gives a trigger back as an interval, so the time rides in the data.
  return new Map(requests.map(({ identifier, content }) => [identifier, Number(content.data?.fireAt)]));
}

export async function scheduleNotification(planned: PlannedNotification): Promise<void> {
  const { id, channel, fireAt, title, body, destination } = planned;
  const interruptionLevel = channels[channel]?.wakes ? 'timeSensitive' : 'active';
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, interruptionLevel, data: { fireAt, destination } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: channel },
  });
}

export function cancelNotification(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(id);
}

/** Takes away one that has already been shown. */
export function dismissNotification(id: string): Promise<void> {
  return Notifications.dismissNotificationAsync(id);
}

export async function clearNotifications(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Also tells of the tap that launched the app, once. */
export function onNotificationTap(listener: (destination: Destination) => void): () => void {
  function open(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data?.destination as Destination);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  open(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
