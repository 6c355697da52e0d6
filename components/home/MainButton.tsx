import type { ReactElement } from 'react';
import { lastSideOf, otherSide, type BottleType } from '@/domain/care/feeds';
import { openRecordForm, repeatRecord } from '@/lib/care/actions';
import { describeRecord } from '@/lib/care/describe';
import type { Glance } from '@/lib/care/glance';
import type { CareRecord } from '@/lib/care/queries';
import { startAndAnnounce, stopFromHome } from '@/lib/care/timer-actions';
import { useAction } from '@/lib/kit/feedback/actions';
import { t } from '@/lib/kit/text/i18n';
import { useUnits } from '@/lib/kit/text/units';
import { Button, type ButtonProps } from '../kit/Button';
import type { IconName } from '../kit/Icon';
import { useSecondsSince } from './Fact';

type SameAgainProps = Partial<ButtonProps> & { bottle: CareRecord<BottleType> };

export function SameAgain({ bottle, ...look }: SameAgainProps): ReactElement {
  const values = describeRecord(bottle, useUnits());
  const seconds = useSecondsSince(bottle.time);
  const [repeat] = useAction(() => repeatRecord(bottle));
  return (
    <Button
      {...look}
      icon="repeat"
      text={t('home.main.again')}
      label={t(`home.main.againLabel.${bottle.type}`, { values })}
      // A second tap of a tired thumb is not a second bottle.
      disabled={seconds < 60}
      onPress={repeat}
    />
  );
}

type Step = [icon: IconName, label: string, run: () => Promise<unknown> | void];

function nextStep({ babyId, mainAction, breastfeed, timers: { breast, sleep } }: Glance): Step {
  if (breast) return ['stop', t('care.timer.stop'), () => stopFromHome(breast)];
  if (mainAction === 'meal') return ['add', t('home.main.meal'), () => openRecordForm('solids')];
  if (mainAction === 'sleep') {
    return sleep
      ? ['stop', t('home.main.stopSleep'), () => stopFromHome(sleep)]
      : ['play', t('home.main.startSleep'), () => startAndAnnounce(babyId, 'sleep', null)];
  }
  const side = otherSide(breastfeed && lastSideOf(breastfeed));
  return ['play', t(`home.main.startSide.${side}`), () => startAndAnnounce(babyId, 'breast', side)];
}

const WIDE = { flex: 1, paddingHorizontal: 'snug' } as const;

/** Home's one wide button, which does what this family does next. */
export function MainButton({ glance }: { glance: Glance }): ReactElement {
  const { feed, mainAction, timers } = glance;
  const [icon, label, run] = nextStep(glance);
  const [press] = useAction(async () => run());
  if (!timers.breast && mainAction === 'bottle' && feed && feed.type !== 'breast')
    return <SameAgain bottle={feed} {...WIDE} />;
  return <Button icon={icon} label={label} onPress={press} {...WIDE} />;
}
