import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRunning } from '@/domain/care/timers';
import { openRecordForm } from '@/lib/care/actions';
import { useOpenTimer } from '@/lib/care/hooks';
import { stopFromHome } from '@/lib/care/timer-actions';
import { useAction } from '@/lib/kit/feedback/actions';
import { RecordEmblem } from '../care/Pictogram';
import { Stopwatch } from '../care/TimerCard';
import { Button } from '../kit/Button';
import { CARD_SURFACE, Column, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

/** A sleep lasts hours, so its timer takes one row and leaves the grid in reach. */
export function SleepTimer({ babyId }: { babyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const timer = useOpenTimer(babyId, 'sleep');
  const [stop] = useAction(stopFromHome);
  if (!timer) return null;
  const state = t(isRunning(timer) ? 'care.timer.asleep' : 'care.timer.sleepPaused');
  return (
    <Row {...CARD_SURFACE} borderRadius="field" paddingHorizontal="snug" paddingVertical="tight" gap="tight">
      <Tappable
        label={state}
        onPress={() => openRecordForm('sleep')}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="snug"
      >
        <RecordEmblem type="sleep" />
        <Column flex={1}>
          <Text size="small" color="quiet">
            {state}
          </Text>
          <Stopwatch timer={timer} size="lead" bold />
        </Column>
      </Tappable>
      <Button
        kind="soft"
        icon="stop"
        text={t('care.timer.stop')}
        label={t('care.timer.stopSleep')}
        onPress={() => stop(timer)}
      />
    </Row>
  );
}
