import Bugsnag, { type Event } from '@bugsnag/expo';
import { configure as configureNetInfo } from '@react-native-community/netinfo';
import Constants from 'expo-constants';

/** An error's message may quote what a parent wrote, so only its class and its stack are sent. */
function withoutMessages({ errors }: Event): void {
  for (const error of errors) {
    // A line of the message that looks like a stack frame is parsed as one.
    error.stacktrace = error.stacktrace.filter(({ file }) => !error.errorMessage.includes(file));
    error.errorMessage = '';
  }
}

/** Does nothing in a build without a key. */
export function startCrashReports(): void {
  const { apiKey, endpoints } = Constants.expoConfig?.extra?.bugsnag ?? {};
  if (!apiKey || Bugsnag.isStarted()) return;
  // Bugsnag watches the connection with NetInfo, which on iOS would call Google every minute.
  configureNetInfo({ reachabilityShouldRun: () => false });
  Bugsnag.start({
    apiKey,
    endpoints,
    autoTrackSessions: false,
    // Breadcrumbs would hold addresses and console output, and metadata whatever value was thrown.
    enabledBreadcrumbTypes: [],
    redactedKeys: [/./],
    onError: withoutMessages,
    logger: null,
  });
}

export function setCrashReportUser(userId: string | undefined): void {
  if (Bugsnag.isStarted()) Bugsnag.setUser(userId);
}

export function reportCrash(error: Error): void {
  if (!Bugsnag.isStarted()) return;
  Bugsnag.notify(error, (event) => {
    event.severity = 'error';
  });
}
