import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/kit/Page';
import { Column } from '@/components/kit/Stacks';
import { Overline } from '@/components/kit/Text';
import { DayReminderCard } from '@/components/reminders/DayReminderCard';
import { DeliveryNotice } from '@/components/reminders/DeliveryNotice';
import { FeedReminderCard } from '@/components/reminders/FeedReminderCard';
import { useBabies } from '@/lib/family/babies';
import { usePreference } from '@/lib/kit/live/preferences';
import { daySetting } from '@/lib/reminders/days';
import { useAnyFeedReminder } from '@/lib/reminders/feeds';
import { usePermission } from '@/lib/reminders/permission';

export default function Reminders(): ReactElement {
  const { t } = useTranslation();
  const babies = useBabies();
  const feedsOn = useAnyFeedReminder();
  const days = usePreference(daySetting);
  const { permission } = usePermission();

  return (
    <Page title={t('reminders.title')} backTo="/more">
      {(feedsOn || days.enabled || permission === 'denied') && <DeliveryNotice />}
      <Column gap="snug">
        <Overline>{t('reminders.feed.heading')}</Overline>
        {babies.map((baby) => (
          <FeedReminderCard key={baby.id} baby={baby} />
        ))}
      </Column>
      <Column gap="snug">
        <Overline>{t('reminders.days.heading')}</Overline>
        <DayReminderCard />
      </Column>
    </Page>
  );
}
