import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FEED_INTERVAL_MINUTES } from '@/domain/entities/reminder';
import { steppedInterval, type FeedSetting } from '@/domain/reminders/feeds';
import { useSession } from '@/lib/core/session/state';
import { useBabies, type Baby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import { useNow } from '@/lib/kit/live/clock';
import { changeFeedSetting, useFeedReminder } from '@/lib/reminders/feeds';
import { askForPermission } from '@/lib/reminders/permission';
import { describeFeedReminder, formatInterval, isDue } from '@/lib/reminders/wording';
import { Chip } from '../kit/Chips';
import { Card, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { Toggle } from '../kit/Toggle';
import { Stepper } from './Stepper';

const USUAL_INTERVALS = [120, 180, 240];

export function FeedReminderCard({ baby }: { baby: Baby }): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useSession();
  const reminder = useFeedReminder(baby.id);
  const named = useBabies().length > 1;
  const now = useNow();
  if (!reminder) return null;
  const { enabled, intervalMin } = reminder;

  const change = (edit: (setting: FeedSetting) => Partial<FeedSetting>): Promise<void> =>
    attempt(() => store.write((tx) => changeFeedSetting(tx, baby.id, edit)));

  function switchTo(on: boolean): void {
    void change(() => ({ enabled: on }));
    if (on) void askForPermission();
  }

  return (
    <Card>
      <Toggle
        label={named ? t('reminders.feed.switchFor', { name: baby.name }) : t('reminders.feed.switch')}
        hint={t('reminders.feed.hint')}
        value={enabled}
        onChange={switchTo}
      />
      {enabled && (
        <>
          <Stepper
            label={t('reminders.feed.interval')}
            value={formatInterval(intervalMin)}
            less={{ label: t('reminders.feed.shorter'), disabled: intervalMin <= FEED_INTERVAL_MINUTES.min }}
            more={{ label: t('reminders.feed.longer'), disabled: intervalMin >= FEED_INTERVAL_MINUTES.max }}
            onStep={(direction) =>
              change((stored) => ({ intervalMin: steppedInterval(stored.intervalMin, direction) }))
            }
          />
          <Row
            role="radiogroup"
            aria-label={t('reminders.feed.usual')}
            justifyContent="center"
            flexWrap="wrap"
            gap="tight"
          >
            {USUAL_INTERVALS.map((usual) => (
              <Chip
                key={usual}
                role="radio"
                label={formatInterval(usual)}
                checked={usual === intervalMin}
                onPress={() => change(() => ({ intervalMin: usual }))}
              />
            ))}
          </Row>
          <Text size="small" color={isDue(reminder, now) ? 'warm' : 'quiet'}>
            {describeFeedReminder(reminder, now)}
          </Text>
        </>
      )}
    </Card>
  );
}
