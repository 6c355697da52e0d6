import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBaby } from '@/lib/family/babies';
import { useNow } from '@/lib/kit/live/clock';
import { usePreference } from '@/lib/kit/live/preferences';
import { daySetting } from '@/lib/reminders/days';
import { useDoseReminders } from '@/lib/reminders/doses';
import { useFeedReminder } from '@/lib/reminders/feeds';
import { describeFeedReminder, isDue } from '@/lib/reminders/wording';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { PermissionBanner } from './DeliveryNotice';

/** Home's line on the shown baby's feeding reminder, which leads to its settings. */
export function NextReminder(): ReactElement {
  const { t } = useTranslation();
  const reminder = useFeedReminder(useBaby().id);
  const days = usePreference(daySetting);
  const doses = useDoseReminders({ paused: !useIsFocused() });
  const now = useNow();
  const due = reminder !== undefined && isDue(reminder, now);
  // The line holds its place until it is read, so that the tiles below never move under a thumb.
  const line = reminder ? describeFeedReminder(reminder, now) : '';

  return (
    <>
      <Tappable
        label={line || t('reminders.title')}
        onPress={() => router.push('/reminders')}
        flexDirection="row"
        alignItems="center"
        gap="tight"
        minHeight="compact"
        paddingHorizontal="snug"
        paddingVertical="tight"
        borderRadius="field"
        backgroundColor={due ? 'warmWash' : undefined}
      >
        <Icon name={due ? 'notifications' : 'notifications-outline'} color={due ? 'warm' : 'accent'} />
        <Text flex={1} bold={due} color={due ? 'warm' : reminder?.dueAt ? 'ink' : 'quiet'}>
          {line}
        </Text>
        <Icon name="chevron-forward" color={due ? 'warm' : 'quiet'} />
      </Tappable>
      {(reminder?.enabled || days.enabled || doses.length > 0) && <PermissionBanner />}
    </>
  );
}
