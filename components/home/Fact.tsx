import type { ReactElement, ReactNode } from 'react';
import { countedUntil, elapsedSeconds, isRunning, type Timer } from '@/domain/care/timers';
import type { RecordType } from '@/domain/entities/record';
import { formatAgo, formatDuration } from '@/lib/care/describe';
import { stopFromHome } from '@/lib/care/timer-actions';
import { useAction } from '@/lib/kit/feedback/actions';
import { useNow } from '@/lib/kit/live/clock';
import { tintOf } from '@/lib/kit/theme/tints';
import { withUnitsAttached } from '../care/FigureTable';
import { IconButton } from '../kit/Button';
import { Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

const CLOCK_STEP_MS = 10_000;

export function useSecondsSince(instant: string): number {
  return Math.max(0, useNow(CLOCK_STEP_MS) - Date.parse(instant)) / 1000;
}

export interface FactProps {
  /** Gives the tint. */
  type: RecordType;
  title: string;
  /** What a screen reader hears in place of the title. */
  spoken?: string;
  value: string;
  detail?: string;
  onPress(): void;
  /** A second control, at the end. */
  children?: ReactNode;
}

/** One thing that a caregiver who takes over must know. In a row that wraps, two share a line. */
export function Fact({ type, title, spoken, value, detail, onPress, children }: FactProps): ReactElement {
  const { ink, wash } = tintOf(type);
  return (
    <Row flexGrow={1} flexBasis="48%" alignItems="stretch" borderRadius="field" backgroundColor={wash}>
      <Tappable
        springs
        label={[spoken ?? title, value, detail].filter(Boolean).join(', ')}
        onPress={onPress}
        flex={1}
        paddingVertical="tight"
        paddingLeft="cozy"
        paddingRight={children ? 0 : 'tight'}
        borderRadius="field"
      >
        <Text size="small" color={ink} numberOfLines={3}>
          {title}
        </Text>
        <Row flexWrap="wrap" alignItems="baseline" columnGap="snug">
          <Text bold>{withUnitsAttached(value)}</Text>
          {detail && (
            <Text size="small" color="quiet">
              {detail}
            </Text>
          )}
        </Row>
      </Tappable>
      {children}
    </Row>
  );
}

/** A fact that tells how long ago something was. */
export function PastFact({ time, ...fact }: Omit<FactProps, 'value'> & { time: string }): ReactElement {
  return <Fact {...fact} value={formatAgo(useSecondsSince(time))} />;
}

interface TimerFactProps {
  timer: Timer;
  words: Record<'running' | 'paused' | 'stop', string>;
  onPress(): void;
}

/** How long a timer has run, or since when it is paused, with its Stop. */
export function TimerFact({ timer, words, onPress }: TimerFactProps): ReactElement {
  const now = useNow(CLOCK_STEP_MS);
  const [stop] = useAction(() => stopFromHome(timer));
  const [title, value] = isRunning(timer)
    ? [words.running, formatDuration(elapsedSeconds(timer, now))]
    : [words.paused, formatAgo((now - countedUntil(timer, now)) / 1000)];
  return (
    <Fact type={timer.type} title={title} value={value} onPress={onPress}>
      <IconButton
        icon="stop-circle"
        color={tintOf(timer.type).ink}
        width="compact"
        label={words.stop}
        onPress={stop}
      />
    </Fact>
  );
}
