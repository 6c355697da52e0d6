import { router, type Href } from 'expo-router';

/** Goes back, or to `fallback` when the screen was opened by a link or a reload. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Leads to Home from any screen. `dismissTo` would do nothing on another tab. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
