import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/kit/Page';
import { Column } from '@/components/kit/Stacks';
import { Overline } from '@/components/kit/Text';
import { DayReminderCard } from '@/components/reminders/DayReminderCard';
import { DeliveryNotice } from '@/components/reminders/DeliveryNotice';
import { DoseReminderCard } from '@/components/reminders/DoseReminderCard';
import { FeedReminderCard } from '@/components/reminders/FeedReminderCard';
import { useBabies } from '@/lib/family/babies';
import { usePreference } from '@/lib/kit/live/preferences';
import { daySetting } from '@/lib/reminders/days';
import { useDoseReminders } from '@/lib/reminders/doses';
import { useAnyFeedReminder } from '@/lib/reminders/feeds';
import { usePermission } from '@/lib/reminders/permission';

export default function Reminders(): ReactElement {
  const { t } = useTranslation();
  const babies = useBabies().filter(({ born }) => born);
  const doses = useDoseReminders();
  const feedsOn = useAnyFeedReminder();
  const days = usePreference(daySetting);
  const { permission } = usePermission();

  return (
    <Page title={t('reminders.title')} backTo="/more">
      {(feedsOn || doses.length > 0 || days.enabled || permission === 'denied') && <DeliveryNotice />}
      {babies.length > 0 && (
        <>
          <Column gap="snug">
            <Overline>{t('reminders.feed.heading')}</Overline>
            {babies.map((baby) => (
              <FeedReminderCard key={baby.id} baby={baby} />
            ))}
          </Column>
          <Column gap="snug">
            <Overline>{t('reminders.doses.heading')}</Overline>
            <DoseReminderCard reminders={doses} />
          </Column>
        </>
      )}
      <Column gap="snug">
        <Overline>{t('reminders.days.heading')}</Overline>
        <DayReminderCard />
      </Column>
    </Page>
  );
}
