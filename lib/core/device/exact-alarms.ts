import Constants from 'expo-constants';
import { ActivityAction, ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

const ANDROID_14 = 34;

/** From Android 14 on, alarms are inexact until the user allows otherwise. */
export function exactAlarmsAreWithheld(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_14;
}

/** Opens the system's switch for this app, and tells whether the user left it on. */
export async function askForExactAlarms(): Promise<boolean> {
  const { resultCode } = await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
  return resultCode === ResultCode.Success;
}
