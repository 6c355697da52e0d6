import type { ReactElement, ReactNode } from 'react';
import { countedUntil, elapsedSeconds, isRunning, type Timer } from '@/domain/care/timers';
import type { RecordType } from '@/domain/entities/record';
import { formatAgo, formatDuration } from '@/lib/care/describe';
import { stopFromHome } from '@/lib/care/timer-actions';
import { useAction } from '@/lib/kit/feedback/actions';
import { useNow } from '@/lib/kit/live/clock';
import { tintOf } from '@/lib/kit/theme/tints';
import { Figure } from '../care/Figure';
import { withUnitsAttached } from '../care/FigureTable';
import { Pictogram } from '../care/Pictogram';
import { IconButton } from '../kit/Button';
import { Column, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Overline, Text } from '../kit/Text';

const CLOCK_STEP_MS = 10_000;

export function useSecondsSince(instant: string): number {
  return Math.max(0, useNow(CLOCK_STEP_MS) - Date.parse(instant)) / 1000;
}

export interface FactProps {
  /** Gives the picture and its tint. */
  type: RecordType;
  /** The card's big number, half of a line, or a line of its own. */
  shape?: 'big' | 'half' | 'line';
  title: string;
  /** What a screen reader hears in place of the title. */
  spoken?: string;
  value: string;
  detail?: string;
  onPress(): void;
  /** A second control, at the end. */
  children?: ReactNode;
}

function Words({ shape, title, value, detail }: FactProps): ReactElement {
  if (shape === 'big') {
    return (
      <Column flex={1}>
        <Overline>{title}</Overline>
        <Figure text={value} />
      </Column>
    );
  }
  return (
    <Row flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="tight">
      <Column flexShrink={1} flexBasis={shape === 'half' ? '100%' : 'auto'}>
        <Text size="small" color={shape === 'half' ? 'quiet' : 'ink'} numberOfLines={3}>
          {title}
        </Text>
        {detail && (
          <Text size="small" color="quiet">
            {detail}
          </Text>
        )}
      </Column>
      <Text bold>{withUnitsAttached(value)}</Text>
    </Row>
  );
}

/** One thing that a caregiver who takes over must know. It stands in a row that wraps. */
export function Fact(fact: FactProps): ReactElement {
  const { type, shape = 'line', title, spoken, value, detail, onPress, children } = fact;
  // "2 h 30 min ago" is longer than the time awake beside it.
  const half = type === 'diaper' ? '53%' : '47%';
  const hasRoomForPicture = shape === 'line' || (shape === 'half' && !children);
  return (
    <Row flexGrow={1} flexBasis={shape === 'half' ? half : '100%'}>
      <Tappable
        label={[spoken ?? title, value, detail].filter(Boolean).join(', ')}
        onPress={onPress}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="tight"
        minHeight="compact"
        paddingVertical={shape === 'line' ? 'tight' : 'hair'}
      >
        {hasRoomForPicture && <Pictogram type={type} />}
        <Words {...fact} />
      </Tappable>
      {children}
    </Row>
  );
}

/** A fact that tells how long ago something was. */
export function PastFact({ time, ...fact }: Omit<FactProps, 'value'> & { time: string }): ReactElement {
  return <Fact {...fact} value={formatAgo(useSecondsSince(time))} />;
}

interface TimerFactProps extends Pick<FactProps, 'shape' | 'onPress'> {
  timer: Timer;
  words: Record<'running' | 'paused' | 'stop', string>;
}

/** How long a timer has run, or since when it is paused, with its Stop. */
export function TimerFact({ timer, words, ...fact }: TimerFactProps): ReactElement {
  const now = useNow(CLOCK_STEP_MS);
  const [stop] = useAction(() => stopFromHome(timer));
  const { ink, wash } = tintOf(timer.type);
  const [title, value] = isRunning(timer)
    ? [words.running, formatDuration(elapsedSeconds(timer, now))]
    : [words.paused, formatAgo((now - countedUntil(timer, now)) / 1000)];
  return (
    <Fact {...fact} type={timer.type} title={title} value={value}>
      <IconButton
        icon="stop"
        color={ink}
        backgroundColor={wash}
        width="compact"
        minHeight="compact"
        label={words.stop}
        onPress={stop}
      />
    </Fact>
  );
}
