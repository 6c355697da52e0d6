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
import { SPACE } from '@/lib/kit/theme/tokens';
import { formatMoment } from '@/lib/reminders/wording';
import { Figure } from '../care/Figure';
import { StatusPill } from '../care/StatusPill';
import { TimerCard } from '../care/TimerCard';
import { Card, Column, Row } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';
import { NextReminder } from '../reminders/NextReminder';
import { AwakeOrAsleep, CareFacts } from './CareFacts';
import { useSecondsSince } from './Fact';
import { SameAgain } from './MainButton';

function LastFeed({ feed, offersAgain }: { feed: CareRecord; offersAgain: boolean }): ReactElement {
  const { t } = useTranslation();
  const values = describeRecord(feed, useUnits());
  const side = feed.type === 'breast' && lastSideOf(feed);
  const day = formatDay(localDateOf(feed.time), useToday(), 'short');
  const again = offersAgain && (feed.type === 'formula' || feed.type === 'bottle') && feed;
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
          <Text flexBasis={again ? '100%' : 'auto'}>{values}</Text>
          <Text size="small" color="quiet">
            {t('home.feed.at', { day, time: formatTime(feed.time) })}
          </Text>
        </Row>
        {again && <SameAgain bottle={again} kind="soft" minHeight="compact" paddingHorizontal="snug" />}
      </Row>
    </Column>
  );
}

function Headline({ glance }: { glance: Glance }): ReactElement {
  const { t } = useTranslation();
  const { mainAction } = glance;
  const feed = mainAction === 'meal' ? glance.meal : glance.feed;
  if (mainAction === 'sleep') {
    return (
      <Row>
        <AwakeOrAsleep glance={glance} shape="big" />
      </Row>
    );
  }
  if (feed) return <LastFeed feed={feed} offersAgain={mainAction !== 'bottle'} />;
  return (
    <Column gap="hair">
      <Overline>{t('home.feed.last')}</Overline>
      <Figure text={t('home.feed.none')} />
      <Text color="quiet">{t('home.feed.noneHint')}</Text>
    </Column>
  );
}

/** Home's one card. Its big number is the feed that is being timed, or else belongs to the wide button. */
export function GlanceCard({ glance }: { glance: Glance }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const today = useToday();
  const { babyId, feed, timers } = glance;
  const timer = timers.breast;
  const rest = (
    <Column gap="hair">
      {/* The line's own padding would set its bell off from the pictures below. */}
      <Column marginHorizontal={-SPACE.snug}>
        <NextReminder />
      </Column>
      <CareFacts glance={glance} />
    </Column>
  );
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
          {rest}
        </Column>
      </TimerCard>
    );
  }
  return (
    <Card gap={0} paddingTop="snug" paddingBottom="tight">
      <Headline glance={glance} />
      {rest}
    </Card>
  );
}
