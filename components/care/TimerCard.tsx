import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  elapsedSeconds,
  isRunning,
  latestSide,
  startOf,
  type Timer,
  type TimerType,
} from '@/domain/care/timers';
import { SIDES, type Side } from '@/domain/entities/record';
import { formatStopwatch } from '@/lib/care/describe';
import { startAndAnnounce } from '@/lib/care/timer-actions';
import { pauseTimer } from '@/lib/care/timers';
import { useSession } from '@/lib/core/session/state';
import { useAction } from '@/lib/kit/feedback/actions';
import { useNow, useToday } from '@/lib/kit/live/clock';
import { formatMoment } from '@/lib/reminders/wording';
import { IconButton } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Card, Column, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text, type TextProps } from '../kit/Text';
import { StatusPill } from './StatusPill';

/** Only this text is drawn again each second. */
export function Stopwatch({
  timer,
  side,
  ...text
}: { timer: Timer | null; side?: Side } & TextProps): ReactElement {
  const now = useNow(1000);
  return (
    <Text role="timer" fontVariant={['tabular-nums']} {...text}>
      {formatStopwatch(timer ? elapsedSeconds(timer, now, side) : 0)}
    </Text>
  );
}

interface TimerCardProps {
  babyId: string;
  type: TimerType;
  timer: Timer | null;
  /** Takes the place of a plain Start. */
  start?(side: Side | null): Promise<void>;
  /** Shows a pencil, which leads to the timer's own screen. */
  onCorrect?(): void;
  children?: ReactNode;
}

function StartOrPause({
  babyId,
  type,
  timer,
  start,
  side,
}: TimerCardProps & { side: Side | null }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const running = timer !== null && isRunning(timer) && latestSide(timer) === side;
  const label =
    timer && !running && !side
      ? t('care.timer.resume')
      : t(`care.timer.${running ? 'pause' : 'start'}.${side ?? 'whole'}`);
  const [press] = useAction(() => {
    if (running) return store.write((tx) => pauseTimer(tx, babyId, type));
    return start ? start(side) : startAndAnnounce(babyId, type, side);
  });
  return (
    <Tappable
      label={label}
      onPress={press}
      flex={1}
      alignItems="center"
      justifyContent="center"
      padding="tight"
      borderRadius="field"
      borderWidth={1.5}
      borderColor={running ? 'accent' : 'accentWash'}
      backgroundColor="accentWash"
    >
      <Row gap="tight">
        <Icon name={running ? 'pause' : 'play'} />
        {side && timer && <Stopwatch timer={timer} side={side} />}
      </Row>
      <Text bold color="accent" textAlign="center">
        {label}
      </Text>
    </Tappable>
  );
}

const ON_HOME = { gap: 'tight', paddingTop: 'snug', paddingBottom: 'tight' } as const;

export function TimerCard({ children, onCorrect, ...props }: TimerCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { type, timer } = props;
  const running = type === 'breast' ? 'home.feed.now' : 'care.timer.running';
  return (
    <Card {...(children ? ON_HOME : null)}>
      {timer && (
        <Column>
          <Row justifyContent="space-between" flexWrap="wrap" gap="tight">
            <Text size="small" color="quiet">
              {t('care.timer.since', { time: formatMoment(startOf(timer), today) })}
            </Text>
            <StatusPill
              waiting={!isRunning(timer)}
              text={t(isRunning(timer) ? running : 'care.timer.paused')}
            />
          </Row>
          <Row justifyContent="space-between" flexWrap="wrap">
            {/* It is large enough as it is, and any larger would leave an hour's digits no room. */}
            <Stopwatch timer={timer} size="giant" fontFamily="bold" maxFontSizeMultiplier={1} />
            {onCorrect && (
              <IconButton icon="create-outline" label={t('care.timer.adjust')} onPress={onCorrect} />
            )}
          </Row>
        </Column>
      )}
      <Row gap="snug" alignItems="stretch">
        {(type === 'breast' ? SIDES : [null]).map((side) => (
          <StartOrPause key={side} {...props} side={side} />
        ))}
      </Row>
      {!timer && (
        <Text size="small" color="quiet">
          {t('care.timer.idle')}
        </Text>
      )}
      {children}
    </Card>
  );
}
