import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { elapsedSeconds, isForgotten, recordOfTimer, type Timer, type TimerType } from '@/domain/care/timers';
import { announceAdded, discardAfterAsking, showNewRecord, stopAndAnnounce } from '@/lib/care/actions';
import { formatDuration, recordName } from '@/lib/care/describe';
import { useOpenTimer } from '@/lib/care/hooks';
import { stopTimerAs } from '@/lib/care/timers';
import type { Baby } from '@/lib/family/babies';
import { useAction } from '@/lib/kit/feedback/actions';
import { useExit, type Exit } from '@/lib/kit/forms/navigation';
import { useNow } from '@/lib/kit/live/clock';
import { NewEntryBaby } from '../family/FormBaby';
import { Button } from '../kit/Button';
import { RemoveButton } from '../kit/FormPage';
import { Page } from '../kit/Page';
import { Column } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';
import { NewRecord } from './NewRecord';
import { RecordForm } from './RecordForm';
import { TimerCard } from './TimerCard';

interface TimerProps {
  timer: Timer;
  baby: Baby;
}

async function discard(exit: Exit, timer: Timer): Promise<void> {
  if (await discardAfterAsking(timer)) exit.back();
}

/** Stops a timer through the form. A forgotten timer's lengths start empty. */
function TypedTimer({ timer, baby }: TimerProps): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const [now] = useState(Date.now);
  const [shown] = useState(() => recordOfTimer(timer, now));
  const forgotten = isForgotten(timer, now);
  return (
    <RecordForm
      type={timer.type}
      babyId={baby.id}
      draftKey={`timer.${timer.id}`}
      starting={forgotten ? { time: shown.time } : shown}
      removal={{ label: t('care.timer.discard'), run: () => discard(exit, timer) }}
      above={
        forgotten && (
          <Column backgroundColor="warmWash" borderRadius="field" padding="cozy">
            <Text bold color="warm">
              {t('care.timer.forgotten', { length: formatDuration(elapsedSeconds(timer, now)) })}
            </Text>
          </Column>
        )
      }
      save={(tx, values) => stopTimerAs(tx, timer.id, shown, values)}
      onSaved={() => {
        showNewRecord(exit, timer.id);
        announceAdded(timer.type, [timer.id]);
      }}
    />
  );
}

function RunningTimer({ timer, baby, onAdjust }: TimerProps & { onAdjust(): void }): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const [stop] = useAction(async () => {
    if ((await stopAndAnnounce(timer)) === 'forgotten') onAdjust();
    else showNewRecord(exit, timer.id);
  });
  return (
    <Page
      title={recordName(timer.type)}
      backTo="/"
      actions={<RemoveButton label={t('care.timer.discard')} run={() => discard(exit, timer)} />}
      footer={<Button icon="checkmark" label={t('common.save')} onPress={stop} />}
    >
      <NewEntryBaby babyId={baby.id} />
      <TimerCard babyId={baby.id} type={timer.type} timer={timer}>
        <Button kind="outlined" icon="stop" label={t('care.timer.stop')} onPress={stop} />
      </TimerCard>
      <Button kind="plain" label={t('care.timer.adjust')} onPress={onAdjust} />
    </Page>
  );
}

/** A new feed or sleep: by timer, or typed in. */
export function NewTimedRecord({ type, baby }: { type: TimerType; baby: Baby }): ReactElement | null {
  const { t } = useTranslation();
  const timer = useOpenTimer(baby.id, type);
  const now = useNow();
  const [adjusted, setAdjusted] = useState<Timer>();
  if (timer === undefined) return null;

  const typed = adjusted ?? (timer && isForgotten(timer, now) ? timer : undefined);
  if (typed) return <TypedTimer key={typed.id} timer={typed} baby={baby} />;
  if (timer) return <RunningTimer timer={timer} baby={baby} onAdjust={() => setAdjusted(timer)} />;
  return (
    <NewRecord
      type={type}
      baby={baby}
      timer={
        <>
          <TimerCard babyId={baby.id} type={type} timer={null} />
          <Overline>{t('care.form.orType')}</Overline>
        </>
      }
    />
  );
}
