import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import { bySoonest } from '@/domain/milestones/days';
import type { Baby } from '@/lib/family/babies';
import { useStored } from '@/lib/kit/live/queries';
import { ownDaysAhead } from '@/lib/milestones/countdown';
import { readPlans } from '@/lib/milestones/queries';
import { dayTitle, formatDistance } from '@/lib/milestones/words';
import { LinkRow } from '../kit/LinkRow';

/** Leads from the story to Coming days, and names the baby's next own day or plan. */
export function ComingDaysLink({ baby, today }: { baby: Baby; today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const plans = useStored(['milestone'], ['nextPlan', baby.id, today], (db) =>
    readPlans(db, baby.id, { from: today, limit: 1 }),
  );
  const [next] = [...(plans ?? []), ...ownDaysAhead(baby, today)].sort(bySoonest);
  return (
    <LinkRow
      icon="calendar"
      title={t('milestones.coming.title')}
      detail={
        next
          ? t('milestones.coming.next', { title: dayTitle(next), distance: formatDistance(next.date, today) })
          : t('milestones.plan.add')
      }
      onPress={() => router.push('/milestones/upcoming')}
    />
  );
}
