import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const { AndroidHaptics, NotificationFeedbackType } = Haptics;

const HAPTICS = {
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

export function playHaptic(kind: keyof typeof HAPTICS): void {
  const { android, ios } = HAPTICS[kind];
  // Older Android versions lack some effects, and reject.
  (Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(android) : ios()).catch(() => undefined);
}
