import {
  BIRTH_MEASURES,
  birthField,
  birthTimeText,
  type Birth,
  type BirthValues,
} from '@/domain/family/birth';
import { BIRTH_KEY } from '@/domain/milestones/source-keys';
import type { Units } from '@/domain/units';
import { findEntry } from '@/lib/core/db/entries';
import type { Reader, Transaction } from '@/lib/core/db/store';
import type { Baby } from '@/lib/family/babies';
import { changeBaby, findBirthRecord, setBirthMeasure } from '@/lib/family/birth-records';
import { useStored } from '@/lib/kit/live/queries';
import { TWELVE_HOUR_CLOCK } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { formatMeasure } from '@/lib/kit/text/units';
import type { Milestone } from './coming-days';
import { changeMilestone, saveMilestone } from './edits';
import { findSavedDay } from './queries';
import { joinDetails } from './words';

export interface StoredBirth {
  birth: Birth;
  /** Null until the birth has once been saved. */
  milestone: Milestone | null;
}

export async function readBirth(db: Reader, baby: Baby): Promise<StoredBirth> {
  const [milestone, weight, length] = await Promise.all([
    findSavedDay(db, baby.id, BIRTH_KEY),
    findBirthRecord(db, baby, 'kg'),
    findBirthRecord(db, baby, 'cm'),
  ]);
  const { note = '', photoIds = [] } = milestone ?? {};
  return { milestone, birth: { ...baby, note, photoIds, kg: weight?.kg ?? null, cm: length?.cm ?? null } };
}

/** Undefined until it is read, and never a sibling's. */
export function useBirth(baby: Baby): StoredBirth | undefined {
  const stored = useStored(['milestone', 'record'], ['birth', baby], (db) => readBirth(db, baby));
  return stored?.birth.id === baby.id ? stored : undefined;
}

/** Saves what differs from `opened`, the birth as the user saw it. */
export async function saveBirth(tx: Transaction, opened: Birth, values: BirthValues): Promise<void> {
  const { kg, cm, note, photoIds, ...seenBaby } = opened;
  const baby = async (): Promise<Baby> => (await findEntry(tx, 'baby', opened.id)) ?? seenBaby;
  // First, so that a measurement which was logged on the day of birth moves with that day.
  for (const name of BIRTH_MEASURES) await setBirthMeasure(tx, await baby(), name);
  await changeBaby(tx, seenBaby, { birthDate: values.birthDate, birthTime: values.birthTime });
  if (values.kg !== kg) await setBirthMeasure(tx, await baby(), 'kg', values.kg);
  if (values.cm !== cm) await setBirthMeasure(tx, await baby(), 'cm', values.cm);

  const told = { note: values.note, photoIds: values.photoIds, date: (await baby()).birthDate };
  const milestone = await findSavedDay(tx, opened.id, BIRTH_KEY);
  if (milestone) await changeMilestone(tx, { ...milestone, note, photoIds }, told);
  else await saveMilestone(tx, opened.id, { ...told, title: birthTitle(opened), sourceKey: BIRTH_KEY });
}

/** The birth's page, its form (`edit`), or the form that announces it (`new`). */
export function birthHref(babyId: string, form?: 'new' | 'edit'): string {
  return `/milestones/birth${form ? `/${form}` : ''}?baby=${babyId}`;
}

export function birthTitle({ name }: Pick<Baby, 'name'>): string {
  return t('milestones.story.born', { name });
}

/** The time, the weight and the length, as far as they are known. */
export function birthFacts(birth: BirthValues, units: Units): { label: string; value: string }[] {
  const { birthTime } = birth;
  const measures = BIRTH_MEASURES.flatMap((name) =>
    birth[name] === null
      ? []
      : {
          label: t(`birth.facts.${name}`),
          value: formatMeasure(birthField(name).measure, birth[name], units),
        },
  );
  if (!birthTime) return measures;
  return [{ label: t('common.time'), value: birthTimeText(birthTime, TWELVE_HOUR_CLOCK) }, ...measures];
}

/** "04:12 · 3.45 kg · 51 cm". */
export function formatBirthFacts(birth: BirthValues, units: Units): string {
  return joinDetails(...birthFacts(birth, units).map(({ value }) => value));
}

export async function readBirthFacts(db: Reader, baby: Baby, units: Units): Promise<string> {
  return formatBirthFacts((await readBirth(db, baby)).birth, units);
}

/** The photo that the family picked, for as long as this baby's story holds it, or else the birth's cover. */
export async function readPortrait(db: Reader, { id, portrait }: Baby): Promise<string | null> {
  const holder = portrait && (await findEntry(db, 'milestone', portrait.milestoneId));
  if (portrait && holder?.babyId === id && holder.photoIds.includes(portrait.photoId))
    return portrait.photoId;
  return (await findSavedDay(db, id, BIRTH_KEY))?.photoId ?? null;
}

/** Undefined until it is read, and never a sibling's. */
export function usePortrait(baby: Baby): string | null | undefined {
  return useStored(['milestone'], ['portrait', baby.id, baby.portrait], async (db) => ({
    [baby.id]: await readPortrait(db, baby),
  }))?.[baby.id];
}
