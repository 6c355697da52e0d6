import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type CalendarDate } from '@/domain/calendar';
import type { Baby } from '@/lib/family/babies';
import { useExport } from '@/lib/kit/documents/exporting';
import { useAction } from '@/lib/kit/feedback/actions';
import { useToday } from '@/lib/kit/live/clock';
import { usePreference } from '@/lib/kit/live/preferences';
import { sharePlan } from '@/lib/milestones/calendar-sharing';
import type { Milestone } from '@/lib/milestones/coming-days';
import { confirmPlan, movePlan } from '@/lib/milestones/day-actions';
import { daySetting } from '@/lib/reminders/days';
import { useNotSent } from '@/lib/sync-status/summary';
import { Button } from '../kit/Button';
import { CalendarButton } from '../kit/CalendarButton';
import { Chip } from '../kit/Chips';
import { LinkRow } from '../kit/LinkRow';
import { Section } from '../kit/Section';
import { Card, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { NotSentMark } from '../sync-status/NotSent';
import { DayHero } from './DayHero';
import { Author } from './MilestoneDetails';

const PUT_OFF = [
  ['tomorrow', 1],
  ['nextWeek', 7],
] as const;

function MoveChoices({ plan, today }: { plan: Milestone; today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const [move] = useAction((date: CalendarDate) => movePlan(plan, date));
  return (
    <Section title={t('milestones.plan.move')}>
      <Row flexWrap="wrap" gap="tight">
        {PUT_OFF.map(([name, days]) => (
          <Chip key={name} label={t(`milestones.plan.${name}`)} onPress={() => move(addDays(today, days))} />
        ))}
        <CalendarButton
          value={plan.date}
          label={t('milestones.plan.moveDay', { title: plan.title })}
          onPick={move}
        />
      </Row>
    </Section>
  );
}

/** A planned day's countdown, and once it has come the ways to move it. */
export function PlanDetails({ plan }: { plan: Milestone }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const notSent = useNotSent(plan.id);
  const reminds = usePreference(daySetting).enabled;
  const hasCome = plan.date <= today;
  return (
    <>
      <DayHero day={{ ...plan, kind: 'plan' }} today={today} />
      <NotSentMark text={notSent} />
      {plan.note ? (
        <Card>
          <Text userSelect="text">{plan.note}</Text>
        </Card>
      ) : null}
      {hasCome && <MoveChoices plan={plan} today={today} />}
      {!hasCome && !reminds && (
        <LinkRow
          icon="notifications-outline"
          title={t('milestones.plan.remind')}
          detail={t('milestones.plan.remindersOff')}
          onPress={() => router.push('/reminders')}
        />
      )}
      {!hasCome && (
        <Text color="quiet" textAlign="center">
          {t('milestones.coming.notYet')}
        </Text>
      )}
      <Author authorId={plan.authorId} />
    </>
  );
}

/** The main button of a plan's page. */
export function PlanAction({ plan, baby }: { plan: Milestone; baby: Baby }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [confirm] = useAction(() => confirmPlan(plan));
  const [share] = useExport(() => sharePlan(baby, plan));
  return plan.date <= today ? (
    <Button icon="star" label={t('milestones.plan.confirm')} onPress={confirm} />
  ) : (
    <Button icon="calendar" label={t('milestones.calendar.share')} onPress={share} />
  );
}
