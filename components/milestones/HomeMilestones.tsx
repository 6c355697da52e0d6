import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import { useBaby } from '@/lib/family/babies';
import { useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';
import { useLook } from '@/lib/kit/theme/look';
import type { ComingDay } from '@/lib/milestones/coming-days';
import { readNextDays } from '@/lib/milestones/countdown';
import { milestoneHref, NEW_PLAN_HREF } from '@/lib/milestones/links';
import { anniversaryName, formatDistance, joinDetails } from '@/lib/milestones/words';
import { Emblem, Icon } from '../kit/Icon';
import { CARD_SURFACE, Column, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { StoredPhoto } from '../photos/StoredPhoto';
import { emblemOf, emblemOfDay } from './icons';

interface DayLineProps {
  title: string;
  detail: string;
  href: string;
  picture: ReactElement;
  hasCome?: boolean;
}

function DayLine({ title, detail, href, picture, hasCome }: DayLineProps): ReactElement {
  const { largeText } = useLook();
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
        <Text size="small" bold={hasCome} color={hasCome ? 'warm' : 'quiet'}>
          {detail}
        </Text>
      </Column>
    </Tappable>
  );
}

function NextDay({ day, today }: { day: ComingDay; today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const hasCome = day.date <= today;
  const distance = formatDistance(day.date, today);
  const line = { hasCome, href: hasCome ? day.href : '/milestones/upcoming' };
  if (day.kind !== 'anniversary') {
    const more =
      hasCome && day.kind === 'plan' ? t('milestones.plan.question') : formatDate(day.date, 'short');
    const picture = <Emblem {...emblemOfDay(day.kind)} />;
    return <DayLine {...line} title={day.title} detail={joinDetails(distance, more)} picture={picture} />;
  }

  const { id, title, photoId } = day.milestone;
  const emblem = <Emblem {...emblemOf(day.milestone)} />;
  if (!hasCome) {
    const detail = t('milestones.coming.next', { title: anniversaryName(day.count), distance });
    return <DayLine {...line} title={title} detail={detail} picture={emblem} />;
  }
  return (
    <DayLine
      hasCome
      href={milestoneHref(id)}
      title={title}
      detail={t('milestones.coming.yearsAgoToday', { count: day.count })}
      picture={
        photoId ? (
          <StoredPhoto id={photoId} badge="none" width="emblem" height="emblem" borderRadius="field" />
        ) : (
          emblem
        )
      }
    />
  );
}

/** Home's card: the next coming day or a memory of this day, the next plan, and the button that adds a milestone. */
export function HomeMilestones(): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby();
  const today = useToday();
  const days = useStored(['milestone'], ['nextDays', baby, today], (db) => readNextDays(db, baby, today));
  return (
    <Row {...CARD_SURFACE} alignItems="stretch">
      <Column flex={1}>
        {days?.map((day) => (
          <NextDay key={day.id} day={day} today={today} />
        ))}
        {days?.length === 0 && (
          <DayLine
            href={NEW_PLAN_HREF}
            title={t('milestones.plan.add')}
            detail={t('milestones.plan.hint')}
            picture={<Emblem {...emblemOfDay('plan')} />}
          />
        )}
      </Column>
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
