import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, type CalendarDate } from '@/domain/calendar';
import { useBaby } from '@/lib/family/babies';
import { useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';
import { useLook } from '@/lib/kit/theme/look';
import { readComingDays, type ComingDay } from '@/lib/milestones/coming-days';
import { milestoneHref } from '@/lib/milestones/links';
import { anniversaryName, formatDistance, joinDetails } from '@/lib/milestones/words';
import { Emblem, Icon } from '../kit/Icon';
import { CARD_SURFACE, Column, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { StoredPhoto } from '../photos/StoredPhoto';
import { emblemOf, emblemOfDay } from './icons';

function NextDay({ day, today }: { day: ComingDay; today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { largeText } = useLook();
  const isToday = day.date === today;
  const milestone = day.kind === 'anniversary' ? day.milestone : undefined;
  const memory = isToday ? milestone : undefined;
  const title = milestone?.title ?? day.title;
  const distance = formatDistance(day.date, today);
  const coming = milestone
    ? t('milestones.coming.next', { title: anniversaryName(day.count), distance })
    : joinDetails(distance, formatDate(day.date, 'short'));
  const detail = memory ? t('milestones.coming.yearsAgoToday', { count: day.count }) : coming;
  const href = memory ? milestoneHref(memory.id) : isToday ? day.href : '/milestones/upcoming';
  const picture = memory?.photoId ? (
    <StoredPhoto id={memory.photoId} badge="none" width="emblem" height="emblem" borderRadius="field" />
  ) : (
    <Emblem {...(milestone ? emblemOf(milestone) : emblemOfDay(day.kind))} />
  );
  return (
    <Tappable
      label={joinDetails(title, detail)}
      onPress={() => router.push(href)}
      flexDirection="row"
      alignItems="center"
      gap="snug"
      padding="snug"
      paddingRight="tight"
    >
      {!largeText && picture}
      <Column flex={1}>
        <Text bold numberOfLines={2}>
          {title}
        </Text>
        <Text size="small" bold={isToday} color={isToday ? 'warm' : 'quiet'}>
          {detail}
        </Text>
      </Column>
    </Tappable>
  );
}

/** Home's card: the next coming day or a memory of this day, beside the button that adds a milestone. */
export function HomeMilestones(): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby();
  const today = useToday();
  const days = useStored(['milestone'], ['nextDay', baby.id, baby.birthDate, today], (db) =>
    readComingDays(db, baby, { from: today, until: addMonths(today, 12) }, 1),
  );
  return (
    <Row {...CARD_SURFACE} alignItems="stretch">
      <Column flex={1}>{days?.[0] && <NextDay day={days[0]} today={today} />}</Column>
      <Tappable
        label={t('milestones.add')}
        onPress={() => router.push('/milestones/new')}
        alignItems="center"
        justifyContent="center"
        margin="tight"
        marginLeft={0}
        paddingHorizontal="snug"
        borderRadius="field"
        backgroundColor="accentWash"
      >
        <Icon name="add" />
        <Text size="small" bold color="accent">
          {t('milestones.addShort')}
        </Text>
      </Tappable>
    </Row>
  );
}
