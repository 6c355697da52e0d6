import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseTimerStart } from '@/domain/care/timer-corrections';
import {
  elapsedSeconds,
  isForgotten,
  splitForgotten,
  type Timer,
  type TimerType,
} from '@/domain/care/timers';
import type { Side } from '@/domain/entities/record';
import { showNewRecord } from '@/lib/care/actions';
import { formatDuration } from '@/lib/care/describe';
import { useOpenTimer, useSiblings } from '@/lib/care/hooks';
import {
  announceStop,
  describeStretches,
  discardAfterAsking,
  startAndAnnounce,
} from '@/lib/care/timer-actions';
import { beginTimer, stopTimerAs } from '@/lib/care/timers';
import { useSession } from '@/lib/core/session/state';
import type { Baby } from '@/lib/family/babies';
import type { FormDraft } from '@/lib/kit/forms/drafts';
import { useExit } from '@/lib/kit/forms/navigation';
import { useNow } from '@/lib/kit/live/clock';
import { useEntry } from '@/lib/kit/live/queries';
import type { Removal } from '../kit/FormPage';
import { Column } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';
import { NewRecord } from './NewRecord';
import type { RecordDraft } from './RecordFields';
import { RecordForm } from './RecordForm';
import { RunningTimer } from './RunningTimer';
import { TimerCard } from './TimerCard';

interface TimedProps {
  type: TimerType;
  baby: Baby;
}

/** Ends a timer through the record's form, with its length left empty. */
function ForgottenTimer({ timer, removal }: { timer: Timer; removal: Removal }): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const [now] = useState(Date.now);
  const forgotten = splitForgotten(timer, now);
  return (
    <RecordForm
      type={timer.type}
      babyId={timer.babyId}
      draftKey={`timer.${timer.id}`}
      starting={{ time: forgotten.asked.time, note: timer.note }}
      removal={removal}
      above={
        <Column backgroundColor="warmWash" borderRadius="field" padding="cozy" gap="tight">
          <Text bold color="warm">
            {t('care.timer.forgotten', { length: formatDuration(elapsedSeconds(timer, now)) })}
          </Text>
          {forgotten.others.length > 0 && (
            <Text size="small" color="warm">
              {t('care.timer.othersKept', { stretches: describeStretches(forgotten.others) })}
            </Text>
          )}
        </Column>
      }
      save={(tx, values) => stopTimerAs(tx, timer, forgotten, values)}
      onSaved={(stop) => {
        showNewRecord(exit, timer.id);
        if (stop.outcome === 'saved') announceStop(stop);
      }}
    />
  );
}

/** Starts a timer from what the form below it holds. */
function TimerOffer({ type, baby, draft }: TimedProps & { draft: FormDraft<RecordDraft> }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const babies = [baby, ...useSiblings(baby.id, draft.values.alsoFor)];

  async function start(side: Side | null): Promise<void> {
    // A sleep with a typed end is over, so it stays a draft of its own.
    if (draft.touched.end?.time) {
      for (const { id } of babies) await startAndAnnounce(id, type, side);
      return;
    }
    const parsed = parseTimerStart(draft.touched, { type, side, birthDate: baby.birthDate }, store.now());
    if (parsed.problems) return draft.refuse(parsed.problems);
    const { note } = draft.values;
    await draft.commit(async (tx) => {
      for (const { id } of babies)
        await beginTimer(tx, { babyId: id, type, stretches: parsed.stretches, note });
    });
  }

  return (
    <>
      <TimerCard babyId={baby.id} type={type} timer={null} start={start} />
      <Overline>{t('care.form.orType')}</Overline>
    </>
  );
}

/** When another phone stops the timer that is on screen, leads to its record, as this phone's Stop does. */
function useFollowToRecord(timer: Timer | null | undefined, enabled: boolean): void {
  const exit = useExit();
  const [shownId, setShownId] = useState('');
  if (timer && timer.id !== shownId) setShownId(timer.id);
  const record = useEntry('record', shownId);
  const isSaved = enabled && timer === null && record?.id === shownId;
  useEffect(() => {
    if (isSaved) showNewRecord(exit, shownId);
  }, [isSaved, exit, shownId]);
}

/** A new feed or sleep: by timer, or typed in. */
export function NewTimedRecord({ type, baby }: TimedProps): ReactElement | null {
  const { t } = useTranslation();
  const exit = useExit();
  const timer = useOpenTimer(baby.id, type);
  const now = useNow(1000);
  // Its form stays open with what was typed, even if another phone stops it.
  const [forgotten, setForgotten] = useState<Timer>();
  if (timer && !forgotten && isForgotten(timer, now)) setForgotten(timer);
  useFollowToRecord(timer, !forgotten);
  if (timer === undefined) return null;

  const removalOf = (doomed: Timer): Removal => ({
    label: t('care.timer.discard'),
    async run() {
      if (await discardAfterAsking(doomed)) exit.back();
    },
  });
  if (forgotten) return <ForgottenTimer timer={forgotten} removal={removalOf(forgotten)} />;
  if (timer) return <RunningTimer key={timer.id} timer={timer} baby={baby} removal={removalOf(timer)} />;
  return (
    <NewRecord
      type={type}
      baby={baby}
      timer={(draft) => <TimerOffer type={type} baby={baby} draft={draft} />}
    />
  );
}
