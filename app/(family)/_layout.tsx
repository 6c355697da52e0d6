import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FirstBaby } from '@/components/account/FirstBaby';
import { CrashedScreen } from '@/components/crash/CrashedScreen';
import { BabiesContext } from '@/lib/babies';
import { useEntries } from '@/lib/queries';
import { useNotificationTaps } from '@/lib/reminders/taps';

const FORM_ROUTE = /(^|\/)(new|edit)(\/|$)/;

export default function FamilyLayout(): ReactElement | null {
  const babies = useEntries('baby', { oldestFirst: true });
  useNotificationTaps(Boolean(babies?.length));
  if (!babies) return null;
  if (babies.length === 0) return <FirstBaby />;
  return (
    <BabiesContext value={babies}>
      <Stack
        // Forms rise like modals but stay in the stack: on iOS a native modal would cover the dialog and snackbar.
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: FORM_ROUTE.test(route.name) ? 'slide_from_bottom' : 'default',
        })}
      />
    </BabiesContext>
  );
}

// A screen opened by a link or a notification has the tabs behind it, for Android's back button.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashedScreen };
