import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBabies, useBaby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import { useToday } from '@/lib/kit/live/clock';
import { stopDoseReminder, type DoseReminder } from '@/lib/reminders/doses';
import { formatMoment } from '@/lib/reminders/wording';
import { Button } from '../kit/Button';
import { Card, Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

function Coming({ dose, dueAt }: DoseReminder): ReactElement {
  const { t } = useTranslation();
  const { name } = useBaby(dose.babyId);
  const moment = formatMoment(dueAt, useToday());
  const medicine = useBabies().length > 1 ? t('care.forBaby', { what: dose.name, name }) : dose.name;
  return (
    <Row flexWrap="wrap" gap="tight">
      <Column flexGrow={1} flexShrink={1} flexBasis="55%">
        <Text bold>{medicine}</Text>
        <Text size="small" color="quiet">
          {t(dose.remind === 'daily' ? 'reminders.doses.daily' : 'reminders.doses.next', { moment })}
        </Text>
      </Column>
      <Button
        kind="soft"
        text={t('reminders.doses.stop')}
        label={t('reminders.doses.stopFor', { medicine })}
        onPress={() => attempt(() => stopDoseReminder(dose))}
      />
    </Row>
  );
}

export function DoseReminderCard({ reminders }: { reminders: DoseReminder[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {reminders.map((reminder) => (
        <Coming key={reminder.dose.id} {...reminder} />
      ))}
      <Text size="small" color="quiet">
        {t('reminders.doses.hint')}
      </Text>
    </Card>
  );
}
