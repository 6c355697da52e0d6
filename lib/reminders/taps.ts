import { router } from 'expo-router';
import { useEffect } from 'react';
import { attempt } from '../actions';
import { chosenBaby } from '../babies';
import { onNotificationTap } from '../device/notifications';
import { goHome } from '../navigation';

/** Opens what a tapped notification is about. A tap that launched the app waits for `screensReady`. */
export function useNotificationTaps(screensReady: boolean): void {
  useEffect(() => {
    if (!screensReady) return;
    return onNotificationTap(({ path, babyId }) => {
      if (babyId) void attempt(() => chosenBaby.set(babyId));
      if (path === '/') return goHome();
      // A form left open behind would turn into the other twin's. Its draft is kept.
      if (babyId && router.canDismiss()) router.dismissAll();
      router.navigate(path);
    });
  }, [screensReady]);
}
