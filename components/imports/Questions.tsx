import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Answers } from '@/domain/imports/contents';
import type { OrderQuestion } from '@/domain/imports/dates';
import { NEW_BABY, type Child } from '@/domain/imports/incoming';
import { isNamesake } from '@/domain/imports/placing';
import { UNSTATED_UNITS, type Unstated } from '@/domain/imports/tracker';
import { DATE_ORDERS, type DateOrder } from '@/domain/input/date';
import { useBabies } from '@/lib/family/babies';
import { choose, type Opened } from '@/lib/imports/importing';
import { formatDate } from '@/lib/kit/text/format';
import { passGate } from '@/lib/membership/gate';
import { Button } from '../kit/Button';
import { ChipGroup } from '../kit/Chips';
import { Section } from '../kit/Section';
import { Card } from '../kit/Stacks';
import { ZoneChoice } from './ZoneChoice';

interface QuestionsProps {
  opened: Opened;
  answers: Answers;
}

function WhichBabies({ opened: { source, choices }, answers: { babyIds } }: QuestionsProps): ReactElement {
  const { t } = useTranslation();
  const babies = useBabies();
  const { children } = source.survey;
  const options = [
    ...babies.map(({ id, name }) => ({ value: id, label: name })),
    ...(source.archive ? [{ value: NEW_BABY, label: t('imports.questions.newBaby') }] : []),
    ...(children.length > 1 ? [{ value: '', label: t('imports.questions.leaveOut') }] : []),
  ];

  function questionOf({ name, file }: Child): string {
    if (name) return t('imports.questions.child', { name });
    return file && children.length > 1
      ? t('imports.questions.file', { file })
      : t('imports.questions.unnamed');
  }

  function place({ key }: Child, value: string): void {
    const adding = Object.values({ ...babyIds, [key]: value }).filter((id) => id === NEW_BABY).length;
    if (value === NEW_BABY && !passGate('babies', babies.length, adding)) return;
    choose({ babyIds: { ...choices.babyIds, [key]: value || null } });
  }

  return (
    <Card gap="cozy">
      {children.map((child) => (
        <ChipGroup
          key={child.key}
          label={questionOf(child)}
          options={options}
          value={babyIds[child.key] === null ? '' : (babyIds[child.key] ?? null)}
          onChange={(value) => place(child, value)}
        />
      ))}
      {!source.archive && !children.every((child) => babies.some((baby) => isNamesake(child, baby))) && (
        <Button
          kind="soft"
          icon="add"
          label={t('family.baby.add')}
          onPress={() => passGate('babies', babies.length) && router.push('/settings/babies/new')}
        />
      )}
    </Card>
  );
}

function WhichDay({ text, readings, order }: OrderQuestion & { order?: DateOrder }): ReactElement {
  const { t } = useTranslation();
  const days = [...new Set(Object.values(readings))];
  return (
    <Card>
      <ChipGroup
        label={t('imports.questions.order', { text })}
        options={days.map((day) => ({ value: day, label: formatDate(day) }))}
        value={(order && readings[order]) ?? null}
        onChange={(day) => choose({ order: DATE_ORDERS.findLast((one) => readings[one] === day) })}
      />
    </Card>
  );
}

/** Only what the files cannot settle. */
export function Questions({ opened, answers }: QuestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const babies = useBabies();
  const { children, orders, units, needsZone } = opened.source.survey;
  const isStranger = (child: Child): boolean =>
    child.name !== '' && !babies.some((baby) => isNamesake(child, baby));
  const asksBaby = children.length > 1 || babies.length > 1 || children.some(isStranger);
  const unstated = Object.keys(units) as Unstated[];
  if (!asksBaby && !orders.question && unstated.length === 0 && !needsZone) return null;

  return (
    <Section title={t('imports.questions.label')}>
      {asksBaby && <WhichBabies opened={opened} answers={answers} />}
      {orders.question && <WhichDay {...orders.question} order={answers.order} />}
      {unstated.length > 0 && (
        <Card gap="cozy">
          {unstated.map((what) => (
            <ChipGroup<string>
              key={what}
              label={t(`imports.questions.units.${what}`)}
              options={UNSTATED_UNITS[what].map((unit) => ({ value: unit, label: unit }))}
              value={answers.units[what] ?? null}
              onChange={(unit) => choose({ units: { ...answers.units, [what]: unit } })}
            />
          ))}
        </Card>
      )}
      {needsZone && <ZoneChoice zone={answers.zone} onChange={(zone) => choose({ zone })} />}
    </Section>
  );
}
