import { router } from 'expo-router';
import { useEffect } from 'react';
import { onNotificationTap } from '@/lib/core/device/notifications';
import { chosenBaby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import { goHome } from '@/lib/kit/forms/navigation';

/** Opens what a tapped notification is about. A tap that launched the app waits for `screensReady`. */
export function useNotificationTaps(screensReady: boolean): void {
  useEffect(() => {
    if (!screensReady) return;
    return onNotificationTap(({ path, babyId }) => {
      if (babyId) void attempt(() => chosenBaby.set(babyId));
      if (path === '/') return goHome();
      // A form left open behind would save for a baby that the phone no longer shows. Its draft is kept.
      if (babyId && router.canDismiss()) router.dismissAll();
      router.navigate(path);
    });
  }, [screensReady]);
}
