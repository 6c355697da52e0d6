import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  elapsedSeconds,
  isForgotten,
  recordOfTimer,
  type Timer,
  type TimerType,
} from '@/domain/records/timers';
import { useAction } from '@/lib/actions';
import type { Baby } from '@/lib/babies';
import { useNow } from '@/lib/clock';
import { useExit, type Exit } from '@/lib/navigation';
import { announceAdded, discardAfterAsking, showNewRecord, stopAndAnnounce } from '@/lib/records/actions';
import { formatDuration, recordName } from '@/lib/records/describe';
import { useOpenTimer } from '@/lib/records/hooks';
import { stopTimerAs } from '@/lib/records/timers';
import { BabySwitcher } from '../BabySwitcher';
import { Button } from '../Button';
import { RemoveButton } from '../FormPage';
import { Page } from '../Page';
import { Column } from '../Stacks';
import { Overline, Text } from '../Text';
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
      baby={baby}
      draftKey={`timer.${timer.id}`}
      opened={forgotten ? { time: shown.time } : shown}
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
      <BabySwitcher />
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
