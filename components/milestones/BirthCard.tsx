import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notBeforeBirth } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendar';
import type { Baby } from '@/lib/family/babies';
import { formatDate } from '@/lib/kit/text/format';
import { useUnits } from '@/lib/kit/text/units';
import { birthHref, birthTitle, formatBirthFacts, useBirth } from '@/lib/milestones/birth';
import { formatSince, joinDetails } from '@/lib/milestones/words';
import { useNotSent } from '@/lib/sync-status/summary';
import { Column } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { CoverPhoto } from '../photos/WholePhoto';
import { NotSentMark } from '../sync-status/NotSent';
import { Confetti } from './Confetti';

/** The birth in the story. It is there whether or not it has been saved as a milestone. */
export function BirthCard({ baby, today }: { baby: Baby; today: CalendarDate }): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const { birth, milestone } = useBirth(baby) ?? {};
  const notSent = useNotSent(milestone?.id ?? baby.id);
  if (!baby.born) return null;

  const { birthDate } = baby;
  const title = birthTitle(baby);
  const when = joinDetails(formatDate(birthDate), formatSince(birthDate, notBeforeBirth(birthDate, today)));
  const facts = birth && formatBirthFacts(birth, units);
  return (
    <Tappable
      label={joinDetails(title, when, facts, notSent)}
      onPress={() => router.push(birthHref(baby.id))}
      borderRadius="card"
      backgroundColor="warmWash"
    >
      {birth && <CoverPhoto photoIds={birth.photoIds} label={title} />}
      <Column alignItems="center" gap="tight" padding="cozy">
        {!milestone?.photoId && <Confetti name="heart" tone="warm" />}
        <Text size="title" bold textAlign="center">
          {title}
        </Text>
        <Text size="small" color="warm" textAlign="center">
          {when}
        </Text>
        {facts ? (
          <Text bold textAlign="center">
            {facts}
          </Text>
        ) : null}
        {birth?.note ? (
          <Text numberOfLines={2} textAlign="center">
            {birth.note}
          </Text>
        ) : null}
        {milestone === null && (
          <Text bold color="warm" textAlign="center">
            {t('birth.invite')}
          </Text>
        )}
        <NotSentMark text={notSent} />
      </Column>
    </Tappable>
  );
}
