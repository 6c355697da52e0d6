import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import { lastSideOf } from '@/domain/care/feeds';
import { openRecordForm } from '@/lib/care/actions';
import { describeRecord, formatAgo, recordName } from '@/lib/care/describe';
import type { Glance } from '@/lib/care/glance';
import type { CareRecord } from '@/lib/care/queries';
import { useToday } from '@/lib/kit/live/clock';
import { formatDay, formatTime } from '@/lib/kit/text/format';
import { useUnits } from '@/lib/kit/text/units';
import { formatMoment } from '@/lib/reminders/wording';
import { Figure } from '../care/Figure';
import { StatusPill } from '../care/StatusPill';
import { TimerCard } from '../care/TimerCard';
import { Card, Column, Row } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';
import { NextReminder } from '../reminders/NextReminder';
import { useSecondsSince } from './Fact';
import { SameAgain } from './MainButton';

function LastFeed({ feed, offersAgain }: { feed: CareRecord; offersAgain: boolean }): ReactElement {
  const { t } = useTranslation();
  const values = describeRecord(feed, useUnits());
  const side = feed.type === 'breast' && lastSideOf(feed);
  const day = formatDay(localDateOf(feed.time), useToday(), 'short');
  const seconds = useSecondsSince(feed.time);
  return (
    <Column>
      <Row justifyContent="space-between" flexWrap="wrap" gap="tight">
        <Overline>{t(feed.type === 'solids' ? 'home.feed.lastMeal' : 'home.feed.last')}</Overline>
        <StatusPill text={side ? t(`home.feed.endedOn.${side}`) : recordName(feed.type)} />
      </Row>
      <Figure text={formatAgo(seconds)} />
      <Row gap="tight">
        <Row flex={1} flexWrap="wrap" columnGap="snug" alignItems="baseline" justifyContent="space-between">
          <Text>{values}</Text>
          <Text size="small" color="quiet">
            {t('home.feed.at', { day, time: formatTime(feed.time) })}
          </Text>
        </Row>
        {offersAgain && (feed.type === 'formula' || feed.type === 'bottle') && (
          <SameAgain bottle={feed} kind="soft" minHeight="compact" paddingHorizontal="snug" />
        )}
      </Row>
    </Column>
  );
}

/** Home's one big number: the last feed, or the feed that is being timed. */
export function FeedCard({ glance }: { glance: Glance }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const today = useToday();
  const { babyId, mainAction, timers } = glance;
  const feed = mainAction === 'meal' ? glance.meal : glance.feed;
  const timer = timers.breast;
  if (timer) {
    return (
      <TimerCard babyId={babyId} type="breast" timer={timer} onCorrect={() => openRecordForm('breast')}>
        <Column>
          {timer.note.trim() !== '' && <Text numberOfLines={1}>{timer.note}</Text>}
          {feed && (
            <Text size="small" color="quiet">
              {t('home.feed.before', {
                moment: formatMoment(feed.time, today),
                values: describeRecord(feed, units),
              })}
            </Text>
          )}
          <NextReminder />
        </Column>
      </TimerCard>
    );
  }
  return (
    <Card gap="hair" paddingTop="snug" paddingBottom="tight">
      {feed ? (
        <LastFeed feed={feed} offersAgain={mainAction !== 'bottle'} />
      ) : (
        <Column gap="hair">
          <Overline>{t('home.feed.last')}</Overline>
          <Figure text={t('home.feed.none')} />
          <Text color="quiet">
            {t(mainAction === 'sleep' ? 'home.feed.noneHintForToddler' : 'home.feed.noneHint')}
          </Text>
        </Column>
      )}
      <NextReminder />
    </Card>
  );
}
