import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dayNumberOn } from '@/domain/age';
import { nextAnniversary, parseDayKey } from '@/domain/milestones/days';
import { isMotor } from '@/domain/milestones/motor';
import { isComputedDay } from '@/domain/milestones/source-keys';
import { editEntry } from '@/lib/core/db/edits';
import { useAccount, useFamily, useSession } from '@/lib/core/session/state';
import { formatBabyAge } from '@/lib/family/ages';
import type { Baby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import { useToday } from '@/lib/kit/live/clock';
import { formatDate } from '@/lib/kit/text/format';
import type { Milestone } from '@/lib/milestones/coming-days';
import { firstOf } from '@/lib/milestones/suggestions';
import { anniversaryName, formatDistance, formatSince, titleSaysAge } from '@/lib/milestones/words';
import { Card, Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { Toggle } from '../kit/Toggle';
import { MotorWindow } from './MotorWindow';

function Detail({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible flexGrow={1} flexShrink={1}>
      <Text size="small" color="quiet">
        {label}
      </Text>
      <Text bold>{value}</Text>
    </Column>
  );
}

function AnniversarySwitch({ milestone }: { milestone: Milestone }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const today = useToday();
  const { count, date } = nextAnniversary(milestone, today);
  const next = t('milestones.one.nextAnniversary', {
    anniversary: anniversaryName(count),
    distance: formatDistance(date, today),
    date: formatDate(date),
  });
  return (
    <Card>
      <Toggle
        label={t('milestones.one.anniversary')}
        hint={milestone.anniversary ? next : t('milestones.one.anniversaryOff')}
        value={milestone.anniversary}
        onChange={(anniversary) =>
          attempt(() => store.write((tx) => editEntry(tx, 'milestone', milestone, { anniversary })))
        }
      />
    </Card>
  );
}

/** Someone who has left the family goes unnamed. */
export function Author({ authorId }: Pick<Milestone, 'authorId'>): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const author = useFamily().members.find(({ userId }) => userId === authorId);
  if (!author) return null;
  return (
    <Text size="small" color="quiet" textAlign="center">
      {author.userId === user.id
        ? t('milestones.one.addedByYou')
        : t('milestones.one.addedBy', { email: author.email })}
    </Text>
  );
}

export function MilestoneDetails({ milestone, baby }: { milestone: Milestone; baby: Baby }): ReactElement {
  const { t } = useTranslation();
  const { title, date, note, sourceKey } = milestone;
  const today = useToday();
  const first = firstOf(milestone);
  const isBorn = baby.born && date >= baby.birthDate;
  const isDayNumber = parseDayKey(sourceKey ?? '')?.kind === 'dayNumber';
  const saidInTitle = isBorn && titleSaysAge(baby.birthDate, milestone) && (isDayNumber ? 'day' : 'age');
  return (
    <>
      <Column gap="tight" alignItems="center">
        <Text role="heading" aria-level={2} size="page" bold textAlign="center">
          {title}
        </Text>
        <Text color="quiet" textAlign="center">
          {formatDate(date, 'full')}
        </Text>
      </Column>
      <Card>
        <Row flexWrap="wrap" alignItems="flex-start" gap="snug">
          {saidInTitle !== 'age' && (
            <Detail label={t('milestones.one.age')} value={formatBabyAge(baby, date)} />
          )}
          {isBorn && saidInTitle !== 'day' && (
            <Detail
              label={t('milestones.one.dayOfLife')}
              value={t('milestones.days.dayNumber', { day: dayNumberOn(baby.birthDate, date) })}
            />
          )}
          <Detail label={t('milestones.one.since')} value={formatSince(date, today)} />
        </Row>
        {note ? (
          <Column paddingTop="snug" borderTopWidth={1} borderColor="rule">
            <Text userSelect="text">{note}</Text>
          </Column>
        ) : null}
      </Card>
      {isBorn && isMotor(first) && <MotorWindow first={first} baby={baby} date={date} />}
      {!isComputedDay(sourceKey) && <AnniversarySwitch milestone={milestone} />}
      <Author authorId={milestone.authorId} />
    </>
  );
}
