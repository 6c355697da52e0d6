import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FamilyGate, Gated } from '@/components/family/FamilyGate';
import { CrashedScreen } from '@/components/kit/CrashedScreen';
import { HiddenWhenUnfocused } from '@/components/kit/HiddenWhenUnfocused';
import { SCREEN_PRESENTATION } from '@/lib/core/device/stacking';
import { withdrawOffer } from '@/lib/kit/feedback/snackbar';

const FORM_ROUTE = /(^|\/)(new|edit)(\/|$)/;
const VIEWER_ROUTE = /\/photo\//;
/** The tabs gate their own screens, and a family without a baby still has memos and a ledger to export. */
const UNGATED = ['(tabs)', 'export'];

export default function FamilyLayout(): ReactElement {
  return (
    <FamilyGate>
      <Stack
        screenLayout={({ route, children }) => (
          <HiddenWhenUnfocused>
            {UNGATED.includes(route.name) ? children : <Gated>{children}</Gated>}
          </HiddenWhenUnfocused>
        )}
        screenListeners={({ route }) => (FORM_ROUTE.test(route.name) ? { focus: withdrawOffer } : {})}
        // Forms rise like modals but stay in the stack: on iOS a native modal would cover the dialog and snackbar.
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: SCREEN_PRESENTATION,
          animation: FORM_ROUTE.test(route.name) ? 'slide_from_bottom' : 'default',
          // From iOS 26 a swipe anywhere goes back, which in the viewer means the previous photo.
          ...(VIEWER_ROUTE.test(route.name) && { fullScreenGestureEnabled: false }),
        })}
      />
    </FamilyGate>
  );
}

// A screen opened by a link or a notification has the tabs behind it, for Android's back button.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashedScreen };
