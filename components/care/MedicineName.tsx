import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import { chosenDose, lastDoseOf, renamedDose, type Dose } from '@/domain/care/doses';
import { describeAuthor, formatAgo, joined } from '@/lib/care/describe';
import { useLatestDoses, useSiblings } from '@/lib/care/hooks';
import { useAccount } from '@/lib/core/session/state';
import { useBaby, type Baby } from '@/lib/family/babies';
import { useNow } from '@/lib/kit/live/clock';
import { formatDay, formatTime } from '@/lib/kit/text/format';
import { Column } from '../kit/Stacks';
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

interface MedicineNameProps extends Omit<ComponentProps<typeof ValueField>, 'onChange'> {
  typed: Dose & { babyId: string; alsoFor: string[] };
  onChange(dose: Dose): void;
}

/** A new dose's name, with the recent medicines, and with when each baby last had the one that is named. */
export function MedicineName({ typed, onChange, ...input }: MedicineNameProps): ReactElement {
  const { babyId, alsoFor, name } = typed;
  const babies = [useBaby(babyId), ...useSiblings(babyId, alsoFor)];
  const latest = useLatestDoses(babyId) ?? [];
  return (
    <>
      <ValueField {...input} onChange={(text) => onChange(renamedDose(latest, typed, String(text)))} />
      <KnownNames
        babyId={babyId}
        type="medicine"
        typed={name}
        onChange={(chosen) => onChange(chosenDose(latest, typed, chosen))}
      />
      {babies.map((baby) => (
        <LastDose key={baby.id} baby={baby} medicine={name} named={babies.length > 1} />
      ))}
    </>
  );
}
