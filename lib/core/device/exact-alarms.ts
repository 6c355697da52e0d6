import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

const ANDROID_14 = 34;

/** From Android 14 on, alarms are inexact until the user allows otherwise. */
export function exactAlarmsAreWithheld(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_14;
}

/** Resolves when the user comes back from the system's switch for this app. Its result does not say how they left it. */
export async function openExactAlarmSwitch(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}
