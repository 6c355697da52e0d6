import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_HOURS, DAYS_AHEAD_CHOICES, type DaySetting } from '@/domain/reminders/days';
import { attempt } from '@/lib/kit/feedback/actions';
import { useToday } from '@/lib/kit/live/clock';
import { usePreference } from '@/lib/kit/live/preferences';
import { formatTime } from '@/lib/kit/text/format';
import { daySetting, useNextDayReminder } from '@/lib/reminders/days';
import { askForPermission } from '@/lib/reminders/permission';
import { formatMoment } from '@/lib/reminders/wording';
import { Chip } from '../kit/Chips';
import { FieldFrame } from '../kit/FieldFrame';
import { Card, Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { Toggle } from '../kit/Toggle';
import { Stepper } from './Stepper';

function change(changes: Partial<DaySetting>): void {
  void attempt(() => daySetting.set({ ...daySetting.get(), ...changes }));
  if (changes.enabled) void askForPermission();
}

export function DayReminderCard(): ReactElement {
  const { t } = useTranslation();
  const { enabled, hour, daysAhead } = usePreference(daySetting);
  const next = useNextDayReminder();
  const today = useToday();

  function toggleAhead(days: number): void {
    const others = daysAhead.filter((chosen) => chosen !== days);
    change({ daysAhead: daysAhead.includes(days) ? others : [...others, days] });
  }

  return (
    <Card>
      <Toggle
        label={t('reminders.days.switch')}
        hint={t('reminders.days.hint')}
        value={enabled}
        onChange={(on) => change({ enabled: on })}
      />
      {enabled && (
        <>
          <Stepper
            label={t('reminders.days.hour')}
            value={formatTime(new Date(2000, 0, 1, hour))}
            less={{ label: t('reminders.days.earlier'), disabled: hour <= DAY_HOURS.min }}
            more={{ label: t('reminders.days.later'), disabled: hour >= DAY_HOURS.max }}
            onStep={(direction) => change({ hour: hour + direction })}
          />
          <FieldFrame label={t('reminders.days.ahead')}>
            <Row role="group" aria-label={t('reminders.days.ahead')} flexWrap="wrap" gap="tight">
              {DAYS_AHEAD_CHOICES.map((days) => (
                <Chip
                  key={days}
                  role="checkbox"
                  label={t('reminders.days.before', { count: days })}
                  checked={daysAhead.includes(days)}
                  onPress={() => toggleAhead(days)}
                />
              ))}
            </Row>
          </FieldFrame>
          {next && (
            <Column>
              <Text size="small" color="quiet">
                {t('reminders.days.next', { moment: formatMoment(next.fireAt, today) })}
              </Text>
              <Text size="small" color="quiet">
                {next.title}
              </Text>
            </Column>
          )}
        </>
      )}
    </Card>
  );
}
