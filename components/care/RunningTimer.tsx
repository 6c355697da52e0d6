import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS, type CalendarDate } from '@/domain/calendar';
import type { TypedAmount } from '@/domain/care/amounts';
import { parseStart, typedMoment, withTypedTime, type TypedMoment } from '@/domain/care/moments';
import { parseSide, withSides, withStart } from '@/domain/care/timer-corrections';
import { elapsedSeconds, instantOf, startOf, type Timer } from '@/domain/care/timers';
import { RECORD_NOTE, type Side } from '@/domain/entities/record';
import { parseText } from '@/domain/input/text';
import { showNewRecord } from '@/lib/care/actions';
import { recordName } from '@/lib/care/describe';
import { stopAndAnnounce } from '@/lib/care/timer-actions';
import {
  useCorrectedField,
  useTimerNote,
  type CorrectedField,
  type FieldRules,
} from '@/lib/care/timer-fields';
import type { Baby } from '@/lib/family/babies';
import { useAction } from '@/lib/kit/feedback/actions';
import { useExit } from '@/lib/kit/forms/navigation';
import { useNow } from '@/lib/kit/live/clock';
import { TWELVE_HOUR_CLOCK } from '@/lib/kit/text/format';
import { NewEntryBaby } from '../family/FormBaby';
import { Button } from '../kit/Button';
import { RemoveButton, type Removal } from '../kit/FormPage';
import { Page } from '../kit/Page';
import { Card, Column, Row } from '../kit/Stacks';
import { TextField } from '../kit/TextField';
import { TimeField } from '../kit/TimeField';
import { TimerCard } from './TimerCard';
import { Shortcut } from './WhenFields';

const MINUTES_EARLIER = [5, 15];

function startRules(birthDate: CalendarDate): FieldRules<TypedMoment> {
  return {
    correction: (typed) => (timer, now) => {
      const { date, time } = parseStart(typed, birthDate, now);
      const problem = date.problem ?? time.problem;
      return problem ? { problem } : withStart(timer, time.value!, now);
    },
    putBack: (before) => (timer, now) => withStart(timer, startOf(before), now),
  };
}

function sideRules(side: Side): FieldRules<TypedAmount> {
  return {
    correction: (typed, before) => (timer, now) => {
      const { value, problem } = parseSide(side, typed);
      return problem ? { problem } : withSides(timer, { [side]: value }, now, startOf(before));
    },
    putBack: (before) => (timer, now) =>
      withSides(timer, { [side]: elapsedSeconds(before, now, side) }, now, startOf(before)),
  };
}

function StartField({ timer, field }: { timer: Timer; field: CorrectedField<TypedMoment> }): ReactElement {
  const { t } = useTranslation();
  const start = field.held ?? typedMoment(startOf(timer), TWELVE_HOUR_CLOCK);
  const moveBack = (minutes: number): void =>
    field.apply((latest, now) =>
      withStart(latest, instantOf(Date.parse(startOf(latest)) - minutes * MINUTE_MS), now),
    );
  return (
    <>
      <TimeField
        label={t('care.form.startTime')}
        value={start.time}
        problem={field.problem}
        onFocus={() => field.focus(start)}
        onBlur={field.finish}
        onChangeText={(time, halfUnsaid = false) =>
          field.change(withTypedTime(start, time, halfUnsaid, Date.now()))
        }
      />
      <Row flexWrap="wrap" gap="tight">
        {MINUTES_EARLIER.map((minutes) => (
          <Shortcut
            key={minutes}
            label={t('care.timer.earlier', { minutes })}
            onPress={() => moveBack(minutes)}
          />
        ))}
      </Row>
    </>
  );
}

function SideField(props: { timer: Timer; side: Side; field: CorrectedField<TypedAmount> }): ReactElement {
  const { timer, side, field } = props;
  const { t } = useTranslation();
  const minutes = Math.floor(elapsedSeconds(timer, useNow(1000), side) / 60);
  const amount = field.held ?? { text: String(minutes) };
  return (
    <Column flex={1}>
      <TextField
        label={t(`care.fields.${side}`)}
        unit={t('care.duration.minuteSymbol')}
        inputMode="decimal"
        selectTextOnFocus
        value={amount.text}
        problem={field.problem}
        onFocus={() => field.focus(amount)}
        onBlur={field.finish}
        onChangeText={(text) => field.change({ text })}
      />
    </Column>
  );
}

interface RunningTimerProps {
  timer: Timer;
  baby: Baby;
  removal: Removal;
}

/** A timer and all that can be corrected on it. There is nothing to save but by stopping it. */
export function RunningTimer({ timer, baby, removal }: RunningTimerProps): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const start = useCorrectedField(timer, startRules(baby.birthDate));
  const left = useCorrectedField(timer, sideRules('left'));
  const right = useCorrectedField(timer, sideRules('right'));
  const [note, setNote] = useTimerNote(timer);
  const { problem: noteProblem } = parseText(note, RECORD_NOTE);

  const [stop] = useAction(async () => {
    if (![start, left, right].map((field) => field.finish()).every(Boolean)) return;
    const outcome = await stopAndAnnounce(timer);
    if (outcome === 'saved' || outcome === 'gone') showNewRecord(exit, timer.id);
  });

  return (
    <Page
      title={recordName(timer.type)}
      backTo="/"
      actions={<RemoveButton {...removal} />}
      footer={<Button icon="stop" label={t('care.timer.stopAndSave')} onPress={stop} />}
    >
      <NewEntryBaby babyId={baby.id} />
      <TimerCard babyId={baby.id} type={timer.type} timer={timer} />
      <Card>
        <TextField
          label={t('common.note')}
          multiline
          countUpTo={RECORD_NOTE.max}
          value={note}
          problem={noteProblem}
          onChangeText={setNote}
        />
      </Card>
      <Card>
        {timer.type === 'breast' && (
          <Row gap="snug" alignItems="flex-start">
            <SideField timer={timer} side="left" field={left} />
            <SideField timer={timer} side="right" field={right} />
          </Row>
        )}
        <StartField timer={timer} field={start} />
      </Card>
    </Page>
  );
}
