import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf, MINUTE_MS } from '@/domain/calendar';
import { feedHorizon, isBottle, lastSideOf, otherSide, type FeedType } from '@/domain/care/feeds';
import { openRecordForm, repeatRecord } from '@/lib/care/actions';
import { describeRecord, formatAgo } from '@/lib/care/describe';
import { latestFeed, latestRecord, openTimer, type CareRecord } from '@/lib/care/queries';
import { startAndAnnounce, stopFromHome } from '@/lib/care/timer-actions';
import { useAction } from '@/lib/kit/feedback/actions';
import { useNow, useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { formatDay, formatTime } from '@/lib/kit/text/format';
import { useUnits } from '@/lib/kit/text/units';
import { Figure } from '../care/Figure';
import { StatusPill } from '../care/StatusPill';
import { TimerCard } from '../care/TimerCard';
import { Button } from '../kit/Button';
import { Card, Column, Row } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';
import { NextReminder } from '../reminders/NextReminder';

function LastFeed({ feed }: { feed: CareRecord<FeedType> }): ReactElement {
  const { t } = useTranslation();
  const values = describeRecord(feed, useUnits());
  const side = feed.type === 'breast' && lastSideOf(feed);
  const day = formatDay(localDateOf(feed.time), useToday(), 'short');
  const sinceMs = useNow(10_000) - Date.parse(feed.time);
  const [repeat] = useAction(() => repeatRecord(feed));
  return (
    <Column>
      <Row justifyContent="space-between" flexWrap="wrap" gap="tight">
        <Text size="small" color="quiet">
          {t('care.home.feedAt', { day, time: formatTime(feed.time) })}
        </Text>
        <StatusPill text={side ? t(`care.home.endedOn.${side}`) : t(`care.types.${feed.type}`)} />
      </Row>
      <Figure text={formatAgo(sinceMs / 1000)} />
      <Row justifyContent="space-between" gap="tight">
        <Text>{values}</Text>
        {isBottle(feed.type) && (
          <Button
            kind="soft"
            icon="repeat"
            minHeight="compact"
            text={t('care.home.again')}
            label={t('care.home.againLabel', { amount: values })}
            // A second tap of a tired thumb is not a second bottle.
            disabled={sinceMs < MINUTE_MS}
            onPress={repeat}
          />
        )}
      </Row>
    </Column>
  );
}

/** Home's one big number and one wide button: the last feed and the next, or the feed that is being timed. */
export function FeedSection({ babyId }: { babyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const state = useStored(['record', 'timer'], ['feeding', babyId, useNow()], async (db) => {
    const now = Date.now();
    const [feed, timer, breastfeed] = await Promise.all([
      latestFeed(db, babyId, now),
      openTimer(db, babyId, 'breast'),
      latestRecord(db, babyId, 'breast', { before: feedHorizon(now) }),
    ]);
    return { feed: feed?.record, timer, nextSide: otherSide(breastfeed && lastSideOf(breastfeed)) };
  });
  const [startOrStop] = useAction(async () => {
    if (state?.timer) await stopFromHome(state.timer);
    else if (state) await startAndAnnounce(babyId, 'breast', state.nextSide);
  });
  if (!state) return null;

  const { feed, timer, nextSide } = state;
  return (
    <Column gap="snug">
      <Overline>{t(timer ? 'care.home.feedingNow' : 'care.home.lastFeed')}</Overline>
      {timer ? (
        <TimerCard babyId={babyId} type="breast" timer={timer} onCorrect={() => openRecordForm('breast')}>
          {timer.note.trim() !== '' && <Text numberOfLines={1}>{timer.note}</Text>}
          <NextReminder />
        </TimerCard>
      ) : (
        <Card gap="tight">
          {feed ? (
            <LastFeed feed={feed} />
          ) : (
            <Column gap="tight">
              <Figure text={t('care.home.noFeed')} />
              <Text color="quiet">{t('care.home.noFeedHint')}</Text>
            </Column>
          )}
          <NextReminder />
        </Card>
      )}
      <Button
        icon={timer ? 'stop' : 'play'}
        label={timer ? t('care.timer.stop') : t(`care.home.startSide.${nextSide}`)}
        onPress={startOrStop}
      />
    </Column>
  );
}
