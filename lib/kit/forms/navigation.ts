import { router, useNavigation, useRoute, type Href } from 'expo-router';

/** Goes back, or to `fallback` when the screen was opened by a link or a reload. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export interface Exit {
  back(fallback?: Href): void;
  to(href: Href): void;
}

/** Ways out of a screen after a write. They do nothing if the user has left it in the meantime. */
export function useExit(): Exit {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isOpen = (): boolean => navigation.getState()?.routes.some((route) => route.key === key) ?? false;
  return {
    back(fallback) {
      if (isOpen()) goBack(fallback);
    },
    to(href) {
      if (isOpen()) router.dismissTo(href);
    },
  };
}

/** Leads to Home from any screen. `dismissTo` would do nothing on another tab. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
