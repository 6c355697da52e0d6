import { Platform } from 'react-native';

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const IOS_LIMIT = 64;
const listeners = new Set<(response) => void>();
const fresh = () => ({
  /** 'granted', 'denied' or 'undetermined'. */
  permission: 'undetermined',
  /** What the user answers at the prompt. */
  answer: 'granted',
  channels: new Map(),
  pending: new Map(),
  shown: new Map(),
  handler: null,
  lastResponse: null,
});

/** The operating system's side, for a test to set and to read. */
export const system = {
  ...fresh(),
  reset: () => void Object.assign(system, fresh()),
  /** Shows the notifications whose time has come. */
  deliver() {
    for (const [id, request] of system.pending) {
      if (request.trigger.date > Date.now()) continue;
      system.pending.delete(id);
      system.shown.set(id, request);
    }
  },
  tap(request) {
    system.lastResponse = { notification: { request } };
    listeners.forEach((listener) => listener(system.lastResponse));
  },
};

// Android 13 says "denied" until it has been asked, and after one refusal would ask again.
export const getPermissionsAsync = async () =>
  Platform.OS === 'android'
    ? { status: system.permission === 'granted' ? 'granted' : 'denied', canAskAgain: true }
    : { status: system.permission, canAskAgain: system.permission !== 'denied' };

export const requestPermissionsAsync = jest.fn(async () => {
  if (Platform.OS === 'ios' || system.channels.size > 0) system.permission = system.answer;
  return getPermissionsAsync();
});

export const scheduleNotificationAsync = jest.fn(async (request) => {
  const { identifier, trigger } = request;
  if (trigger.date <= Date.now()) throw new Error('The date of a trigger must lie ahead.');
  if (Platform.OS === 'android' && !system.channels.has(trigger.channelId))
    throw new Error('No such channel.');
  if (Platform.OS === 'ios' && system.pending.size === IOS_LIMIT && !system.pending.has(identifier))
    return identifier;
  system.pending.set(identifier, JSON.parse(JSON.stringify(request)));
  return identifier;
});

export const setNotificationHandler = (handler) => void (system.handler = handler);
export const setNotificationChannelAsync = async (id, channel) => void system.channels.set(id, channel);
export const getAllScheduledNotificationsAsync = async () => [...system.pending.values()];
export const cancelScheduledNotificationAsync = async (id) => void system.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.pending.clear();
export const dismissNotificationAsync = async (id) => void system.shown.delete(id);
export const dismissAllNotificationsAsync = async () => system.shown.clear();
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
