import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { gestationOn, PREGNANCY_DAYS, pregnancyWeekOn } from '@/domain/age';
import { daysBetween, type CalendarDate } from '@/domain/calendar';
import { stageOf } from '@/domain/milestones/firsts';
import { formatGestation } from '@/lib/family/ages';
import { useBaby } from '@/lib/family/babies';
import { useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { birthHref } from '@/lib/milestones/birth';
import { readUnsavedFirsts } from '@/lib/milestones/suggestions';
import { Button } from '../kit/Button';
import { LinkRow } from '../kit/LinkRow';
import { ProgressBar } from '../kit/ProgressBar';
import { Section } from '../kit/Section';
import { Card, Column } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { FirstTiles } from '../milestones/FirstTiles';
import { HomeMilestones } from '../milestones/HomeMilestones';

function Countdown({ dueDate }: { dueDate: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const daysLeft = daysBetween(today, dueDate);
  const gestation = gestationOn(dueDate, today);
  const left = t(daysLeft < 0 ? 'birth.expecting.overdue' : 'birth.expecting.toGo', {
    count: Math.abs(daysLeft),
  });
  return (
    <Card accessible alignItems="center" gap="tight">
      {gestation > 0 && (
        <Text size="giant" bold textAlign="center">
          {t('birth.expecting.week', { week: pregnancyWeekOn(dueDate, today) })}
        </Text>
      )}
      <Text size="lead" bold color="accent" textAlign="center">
        {left}
      </Text>
      {gestation > 0 && (
        <>
          <Column aria-hidden alignSelf="stretch" marginVertical="tight">
            <ProgressBar label={left} percent={Math.min(100, (100 * gestation) / PREGNANCY_DAYS)} />
          </Column>
          <Text size="small" color="quiet" textAlign="center">
            {t('birth.expecting.along', { gestation: formatGestation(dueDate, today) })}
          </Text>
        </>
      )}
    </Card>
  );
}

/** What Home shows in place of feeds, until the baby is born. */
export function ExpectingHome(): ReactElement {
  const { t } = useTranslation();
  const { id, name, birthDate: dueDate } = useBaby();
  const unsaved = useStored(['milestone'], ['firstsBeforeBirth', id], (db) => readUnsavedFirsts(db, id));
  const firsts = unsaved?.filter((first) => stageOf(first) === 'pregnancy') ?? [];
  return (
    <>
      <Section title={t('birth.expecting.title')}>
        <Countdown dueDate={dueDate} />
        <Button
          icon="heart"
          label={t('birth.expecting.arrived')}
          onPress={() => router.push(birthHref(id, 'new'))}
        />
      </Section>
      <HomeMilestones />
      <LinkRow
        icon="book-outline"
        title={t('diary.title')}
        detail={t('birth.expecting.diary', { name })}
        onPress={() => router.push('/diary')}
      />
      {firsts.length > 0 && (
        <Section title={t('birth.expecting.firsts')}>
          <FirstTiles
            label={t('birth.expecting.firsts')}
            firsts={firsts}
            onPick={(first) => router.push(`/milestones/new?first=${first}`)}
          />
        </Section>
      )}
    </>
  );
}
