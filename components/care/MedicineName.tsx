import { router } from 'expo-router';
import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import { chosenDose, lastDoseOf, namedDose, type TypedDose } from '@/domain/care/doses';
import { describeAuthor, formatAgo, joined } from '@/lib/care/describe';
import { useLatestDoses, useSiblings } from '@/lib/care/hooks';
import { useAccount } from '@/lib/core/session/state';
import { useBaby, type Baby } from '@/lib/family/babies';
import { useNow } from '@/lib/kit/live/clock';
import { formatDay, formatTime } from '@/lib/kit/text/format';
import { Button } from '../kit/Button';
import { Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { KnownNames } from './KnownNames';
import { ValueField } from './ValueField';

interface LastDoseProps {
  baby: Baby;
  medicine: string;
  /** It stands beside a sibling's. */
  named: boolean;
}

function LastDose({ baby, medicine, named }: LastDoseProps): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const now = useNow();
  const last = lastDoseOf(useLatestDoses(baby.id) ?? [], medicine);
  if (!last) return null;
  const what = t('care.form.lastDose');
  const title = named ? t('care.forBaby', { what, name: baby.name }) : what;
  const moment = t('care.dayAndTime', {
    day: formatDay(localDateOf(last.time), localDateOf(now), 'short'),
    time: formatTime(last.time),
  });
  return (
    <Column
      role="group"
      aria-label={title}
      aria-live="polite"
      backgroundColor="accentWash"
      borderRadius="field"
      padding="snug"
    >
      <Text bold>
        {t('care.form.lastDoseAgo', { title, ago: formatAgo((now - Date.parse(last.time)) / 1000) })}
      </Text>
      <Text size="small">
        {joined([last.dose, moment, describeAuthor(last, account) ?? t('care.timeline.byYou')])}
      </Text>
    </Column>
  );
}

interface NameProps extends Omit<ComponentProps<typeof ValueField>, 'onChange'> {
  typed: TypedDose & { babyId: string; alsoFor: string[] };
  onChange(dose: TypedDose): void;
}

function AskedName({ typed, onChange, ...input }: NameProps): ReactElement {
  const latest = useLatestDoses(typed.babyId);
  const isChecked = useRef(false);
  // The draft may have been filled in days ago, or for the baby that the form was switched from.
  useEffect(() => {
    if (!latest || isChecked.current) return;
    isChecked.current = true;
    if (typed.filled) onChange(namedDose(latest, typed, typed.name));
  }, [latest, typed, onChange]);
  return (
    <>
      <ValueField {...input} onChange={(text) => onChange(namedDose(latest ?? [], typed, String(text)))} />
      <KnownNames
        babyId={typed.babyId}
        type="medicine"
        typed={typed.name}
        onChange={(chosen) => onChange(chosenDose(latest ?? [], typed, chosen))}
      />
    </>
  );
}

/** It cannot be changed here, or this medicine's reminder would later open a draft of another. */
function SettledName({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row flexWrap="wrap" justifyContent="space-between" columnGap="tight">
      <Text role="heading" aria-level={2} size="title" bold flexShrink={1}>
        {name}
      </Text>
      <Button
        kind="plain"
        paddingHorizontal={0}
        label={t('care.form.anotherMedicine')}
        onPress={() => router.replace('/record/new/medicine')}
      />
    </Row>
  );
}

/** A new dose's name, with when each baby last had that medicine. */
export function MedicineName({ isAgain, ...props }: NameProps & { isAgain: boolean }): ReactElement {
  const { babyId, alsoFor, name } = props.typed;
  const babies = [useBaby(babyId), ...useSiblings(babyId, alsoFor)];
  return (
    <>
      {isAgain ? <SettledName name={name} /> : <AskedName {...props} />}
      {babies.map((baby) => (
        <LastDose key={baby.id} baby={baby} medicine={name} named={babies.length > 1} />
      ))}
    </>
  );
}
