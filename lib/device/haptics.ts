import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const { AndroidHaptics, NotificationFeedbackType } = Haptics;

const FEELS = {
  touch: { android: AndroidHaptics.Virtual_Key, ios: () => Haptics.selectionAsync() },
  done: {
    android: AndroidHaptics.Confirm,
    ios: () => Haptics.notificationAsync(NotificationFeedbackType.Success),
  },
  refused: {
    android: AndroidHaptics.Reject,
    ios: () => Haptics.notificationAsync(NotificationFeedbackType.Error),
  },
};

export function feel(kind: keyof typeof FEELS): void {
  const { android, ios } = FEELS[kind];
  // Older Android versions lack some effects, and reject.
  (Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(android) : ios()).catch(() => undefined);
}
