import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRunning } from '@/domain/records/timers';
import { useAction } from '@/lib/actions';
import { openRecordForm, stopFromHome } from '@/lib/records/actions';
import { useOpenTimer } from '@/lib/records/hooks';
import { Button } from '../Button';
import { RecordEmblem } from '../records/Pictogram';
import { Stopwatch } from '../records/TimerCard';
import { CARD_SURFACE, Column, Row } from '../Stacks';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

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
