import { router } from 'expo-router';

/** Leads to Home from any screen. `dismissTo` would do nothing on another tab. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
