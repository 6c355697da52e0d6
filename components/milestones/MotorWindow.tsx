import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { correctedFrom } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendar';
import { monthsOld } from '@/domain/milestones/firsts';
import { motorBar, type MotorFirst } from '@/domain/milestones/motor';
import { formatCorrectedAge } from '@/lib/family/ages';
import type { Baby } from '@/lib/family/babies';
import { formatAge } from '@/lib/kit/text/format';
import { SIZE } from '@/lib/kit/theme/tokens';
import { Card, Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

interface MotorWindowProps {
  first: MotorFirst;
  baby: Baby;
  date: CalendarDate;
}

/** The baby's age on WHO's window. It looks and reads the same inside the window and outside it. */
export function MotorWindow({ first, baby, date }: MotorWindowProps): ReactElement {
  const { t } = useTranslation();
  const dueDate = correctedFrom(baby, date);
  const months = Math.max(0, monthsOld(dueDate ?? baby.birthDate, date));
  const age = formatCorrectedAge(baby, date) ?? formatAge(baby.birthDate, date);
  const { from, until, length } = motorBar(first, months);
  const share = (span: number): `${number}%` => `${(span / length) * 100}%`;
  return (
    <Card>
      <Text role="heading" aria-level={2} bold>
        {t('milestones.motor.title')}
      </Text>
      <Row>
        <Column flexGrow={months} />
        <Text size="small" bold color="warm">
          {t('milestones.motor.marker', { name: baby.name, age })}
        </Text>
        <Column flexGrow={length - months} />
      </Row>
      <Column aria-hidden gap="snug">
        <Row height="dot" borderRadius="pill" backgroundColor="rule">
          <Column
            position="absolute"
            left={share(from)}
            width={share(until - from)}
            height="dot"
            borderRadius="pill"
            backgroundColor="accent"
          />
          <Column
            position="absolute"
            left={share(months)}
            marginLeft={-SIZE.icon / 2}
            width="icon"
            height="icon"
            borderRadius="pill"
            borderWidth={4}
            borderColor="card"
            backgroundColor="warm"
          />
        </Row>
        <Row justifyContent="space-between">
          <Text size="small" color="quiet">
            {t(dueDate ? 'birth.motor.start' : 'milestones.motor.birth')}
          </Text>
          <Text size="small" color="quiet">
            {t('milestones.motor.months', { months: length })}
          </Text>
        </Row>
      </Column>
      <Text size="small" color="quiet">
        {t(first === 'crawling' ? 'milestones.motor.crawlingWindow' : 'milestones.motor.window', {
          did: t(`milestones.motor.did.${first}`),
          from,
          until,
        })}
      </Text>
      {dueDate && (
        <Text size="small" color="quiet">
          {t('birth.motor.corrected', { name: baby.name })}
        </Text>
      )}
    </Card>
  );
}
