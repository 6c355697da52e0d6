import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, localDateOf, MINUTE_MS, type CalendarDate } from '@/domain/calendar';
import { parseEnd, parseStart, typedMoment, withTypedTime, type When } from '@/domain/care/moments';
import { sleepSeconds } from '@/domain/care/totals';
import type { Problem, Problems } from '@/domain/input/parsed';
import { formatDuration } from '@/lib/care/describe';
import { useNow, useToday } from '@/lib/kit/live/clock';
import { formatDate, TWELVE_HOUR_CLOCK } from '@/lib/kit/text/format';
import { Button } from '../kit/Button';
import { DateField } from '../kit/DateField';
import { Card, Row } from '../kit/Stacks';
import { TimeField } from '../kit/TimeField';

const MINUTES_AGO = [0, 5, 15, 30];

export function Shortcut(props: { label: string; onPress(): void }): ReactElement {
  return <Button kind="soft" flexGrow={1} minHeight="compact" paddingHorizontal="snug" {...props} />;
}

/** After midnight, 11:50 AM and Yesterday would save last night's feed twelve hours early. */
function onThisClock(problem?: Problem): Problem | undefined {
  const mayBeWrongHalf = TWELVE_HOUR_CLOCK && problem?.code === 'care.problems.future';
  return mayBeWrongHalf ? { code: 'care.problems.futureOnTwelveHours' } : problem;
}

interface WhenFieldsProps extends When {
  /** Its date follows a typed time. A stored record keeps its date. */
  isNew: boolean;
  birthDate: CalendarDate;
  problems: Problems<string>;
  onChange(changes: Partial<When>): void;
  /** The user is about to type a time. */
  onFocus(): void;
  children?: ReactNode;
}

export function WhenFields({
  start,
  end,
  isNew,
  birthDate,
  problems,
  onChange,
  onFocus,
  children,
}: WhenFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const now = useNow();
  const time = end && parseStart(start, birthDate, now).time.value;
  const endTime = time && parseEnd(end, time, now).value;
  const length =
    time && endTime
      ? t('care.form.endsOn', {
          length: formatDuration(sleepSeconds({ time, endTime })),
          day: formatDate(localDateOf(endTime)),
        })
      : undefined;

  function setTime(time: string, halfUnsaid = false): void {
    onChange({ start: isNew ? withTypedTime(start, time, halfUnsaid, Date.now()) : { ...start, time } });
  }
  const setDate = (date: string): void => onChange({ start: { ...start, date, settled: 'date' } });

  return (
    <Card>
      <TimeField
        label={end && t('care.form.startTime')}
        value={start.time}
        problem={onThisClock(problems.time)}
        hint={start.date === addDays(today, -1) ? t('common.yesterday') : undefined}
        onFocus={onFocus}
        onChangeText={setTime}
      />
      <Row role="group" aria-label={t('care.form.when')} flexWrap="wrap" gap="tight">
        {MINUTES_AGO.map((minutes) => (
          <Shortcut
            key={minutes}
            label={minutes === 0 ? t('care.form.now') : t('care.form.minutesAgo', { minutes })}
            onPress={() =>
              onChange({ start: typedMoment(Date.now() - minutes * MINUTE_MS, TWELVE_HOUR_CLOCK) })
            }
          />
        ))}
        <Shortcut label={t('common.yesterday')} onPress={() => setDate(addDays(today, -1))} />
      </Row>
      <DateField value={start.date} latest={today} problem={problems.date} onChangeText={setDate} />
      {end && (
        <TimeField
          label={t('care.form.endTime')}
          value={end.time}
          hint={length}
          onFocus={onFocus}
          problem={problems.endTime}
          onChangeText={(time) => onChange({ end: { ...end, time } })}
        />
      )}
      {children}
    </Card>
  );
}
