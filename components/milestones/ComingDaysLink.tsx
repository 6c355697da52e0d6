import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import type { Baby } from '@/lib/family/babies';
import { ownDaysAhead } from '@/lib/milestones/countdown';
import { dayTitle, formatDistance } from '@/lib/milestones/words';
import { LinkRow } from '../kit/LinkRow';

/** Leads from the story to Coming days, and names the baby's next own day. */
export function ComingDaysLink({ baby, today }: { baby: Baby; today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const [next] = ownDaysAhead(baby, today);
  return (
    <LinkRow
      icon="calendar"
      title={t('milestones.coming.title')}
      detail={
        next &&
        t('milestones.coming.next', { title: dayTitle(next), distance: formatDistance(next.date, today) })
      }
      onPress={() => router.push('/milestones/upcoming')}
    />
  );
}
