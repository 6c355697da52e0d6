import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isAwakeSince, type RecentFever, type RecentMedicine } from '@/domain/care/glance';
import type { RecordType } from '@/domain/entities/record';
import { doseAgainLink, openRecordForm } from '@/lib/care/actions';
import { describeRecord, formatDuration } from '@/lib/care/describe';
import type { Glance } from '@/lib/care/glance';
import { useNow } from '@/lib/kit/live/clock';
import { useUnits } from '@/lib/kit/text/units';
import { useIsRoomy } from '@/lib/kit/theme/look';
import { Row } from '../kit/Stacks';
import { Fact, PastFact, TimerFact, useSecondsSince, type FactProps } from './Fact';

type Shaped = Pick<FactProps, 'shape'>;

/** A tap on a fact logs the next of its kind. */
function leadingTo(type: RecordType): Pick<FactProps, 'type' | 'onPress'> {
  return { type, onPress: () => openRecordForm(type) };
}

function LastDiaper({ diaper, shape }: Shaped & Pick<Glance, 'diaper'>): ReactElement {
  const { t } = useTranslation();
  const fact = { ...leadingTo('diaper'), shape };
  if (!diaper) return <Fact {...fact} title={t('home.glance.diaper')} value={t('home.glance.none')} />;
  const { wet, dirty, time } = diaper;
  const what = t(`home.glance.diapers.${dirty ? (wet ? 'both' : 'dirty') : wet ? 'wet' : 'dry'}`);
  return <PastFact {...fact} title={what} spoken={t('home.glance.lastDiaper', { what })} time={time} />;
}

function Awake({ wokeAt, shape }: Shaped & { wokeAt: string }): ReactElement {
  const { t } = useTranslation();
  const seconds = useSecondsSince(wokeAt);
  const fact = { ...leadingTo('sleep'), shape };
  if (!isAwakeSince(wokeAt, useNow()))
    return <PastFact {...fact} title={t('home.glance.lastSleep')} time={wokeAt} />;
  return <Fact {...fact} title={t('home.glance.awake')} value={formatDuration(seconds)} />;
}

export function AwakeOrAsleep({
  glance: { timers, wokeAt },
  shape,
}: Shaped & { glance: Glance }): ReactElement {
  const { t } = useTranslation();
  const fact = { ...leadingTo('sleep'), shape };
  if (timers.sleep) {
    const words = {
      running: t('care.timer.asleep'),
      paused: t('care.timer.sleepPaused'),
      stop: t('care.timer.stopSleep'),
    };
    return <TimerFact {...fact} timer={timers.sleep} words={words} />;
  }
  if (wokeAt) return <Awake wokeAt={wokeAt} shape={shape} />;
  return <Fact {...fact} title={t('home.glance.lastSleep')} value={t('home.glance.none')} />;
}

function LastDose({ dose, count }: RecentMedicine): ReactElement {
  const { t } = useTranslation();
  const what = describeRecord(dose, useUnits());
  return (
    <PastFact
      type="medicine"
      title={what}
      spoken={t('home.glance.lastDose', { what })}
      time={dose.time}
      detail={count > 1 ? t('home.glance.doses', { count }) : undefined}
      onPress={() => router.navigate(doseAgainLink(dose.id))}
    />
  );
}

function Fever({ reading, since }: RecentFever): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <PastFact
      {...leadingTo('temp')}
      title={t('home.glance.fever', { reading: describeRecord(reading, units) })}
      time={reading.time}
      detail={since ? t('home.glance.feverSince', { reading: describeRecord(since, units) }) : undefined}
    />
  );
}

/** The last diaper and the sleep always, and doses and a fever while they are recent. */
export function CareFacts({ glance }: { glance: Glance }): ReactElement {
  const { diaper, feed, mainAction, medicines, fever, timers } = glance;
  const { t } = useTranslation();
  const shape = useIsRoomy() ? 'half' : 'line';
  return (
    <Row flexWrap="wrap" paddingTop="tight" borderTopWidth={1} borderColor="rule">
      <LastDiaper diaper={diaper} shape={shape} />
      {mainAction === 'sleep' && !timers.breast ? (
        feed && (
          <PastFact {...leadingTo(feed.type)} shape={shape} title={t('home.feed.last')} time={feed.time} />
        )
      ) : (
        <AwakeOrAsleep glance={glance} shape={shape} />
      )}
      {medicines.map((medicine) => (
        <LastDose key={medicine.dose.id} {...medicine} />
      ))}
      {fever && <Fever {...fever} />}
    </Row>
  );
}
