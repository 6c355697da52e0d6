import { useState } from 'react';
import { notBeforeBirth } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendar';
import { photosOf } from '@/domain/entities/milestone';
import { isBeforePregnancy, isPlanOn, parseMilestone, type TypedMilestone } from '@/domain/milestones/form';
import { photoIdsOf } from '@/domain/photos';
import { newOrderedId } from '@/lib/core/device/ids';
import { useBaby, type Baby } from '@/lib/family/babies';
import { useTwins } from '@/lib/family/twins';
import { ask } from '@/lib/kit/feedback/dialog';
import { useDraft, type FormDraft } from '@/lib/kit/forms/drafts';
import { useToday } from '@/lib/kit/live/clock';
import { formatAge, formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import type { PickedPhoto } from '@/lib/photos/picking';
import type { Milestone } from './coming-days';
import { changeMilestone, saveMilestone } from './edits';
import { editHref } from './links';

interface MilestoneDraft extends TypedMilestone {
  photoIds: string[];
  /** The cover. It is all that a draft from an earlier release knows of the photos. */
  photoId: string | null;
  /** The days on which the photos that were picked in this form were taken. */
  takenOn: Record<string, CalendarDate | null>;
  sourceKey: string | null;
  babyId: string;
  forTwins: boolean;
}

const BLANK = { title: '', note: '', sourceKey: null };

function typedMilestone(
  entry: Pick<Milestone, 'babyId' | 'sourceKey' | keyof TypedMilestone>,
): MilestoneDraft {
  const { babyId, title, date, note, sourceKey } = entry;
  const photoIds = photoIdsOf(entry);
  const photos = { photoIds, photoId: photoIds[0] ?? null, takenOn: {} };
  return { babyId, title, date, note, sourceKey, forTwins: false, ...photos };
}

function photosIn({ photoId, photoIds }: MilestoneDraft): string[] {
  return photosOf({ photoId, photoIds, listedCoverId: photoIds[0] ?? null });
}

function confirmEarly(birthDate: CalendarDate, date: CalendarDate): Promise<true | undefined> {
  return ask({
    title: t('milestones.form.earlyTitle', { date: formatDate(date) }),
    message: t('milestones.form.earlyBody', { age: formatAge(birthDate, date) }),
    choices: [{ label: t('milestones.form.earlySave'), answer: true }],
  });
}

export interface MilestoneFormState {
  /** Differs for each milestone that the form adds. */
  id: string;
  draft: FormDraft<MilestoneDraft, Milestone>;
  /** The baby that Save files it under. */
  baby: Baby;
  /** Whose stories a new milestone can go into as well. */
  twins: Baby[];
  today: CalendarDate;
  photoIds: string[];
  changePhotos(edit: (photoIds: string[]) => string[], picked?: PickedPhoto): void;
  /** Resolves to what was saved, or to null when a field was refused or the user thought again. */
  save(): Promise<(TypedMilestone & Pick<Milestone, 'id' | 'planned'>) | null>;
  /** Empties the form for the next milestone, which is likely to be near `date`. */
  continueFrom(date: CalendarDate): void;
}

/** The state of the form that adds a milestone, or edits `edited`. */
export function useMilestoneForm(babyId: string, edited?: Milestone): MilestoneFormState {
  const [id, setId] = useState(() => edited?.id ?? newOrderedId());
  const [formBaby, phoneToday] = [useBaby(babyId), useToday()];
  const today = formBaby.born ? notBeforeBirth(formBaby.birthDate, phoneToday) : phoneToday;
  const draft = useDraft<MilestoneDraft, Milestone>({
    key: `milestone.${edited?.id ?? `new.${babyId}`}`,
    href: edited ? editHref(id) : '/milestones/new',
    babyId: edited ? undefined : babyId,
    entry: edited,
    typed: (entry) => typedMilestone(entry ?? { ...BLANK, babyId, date: today }),
    contentFields: ['title', 'note', 'photoIds', 'photoId'],
    dateField: 'date',
  });
  const { values, opened } = draft;
  const baby = useBaby(values.babyId);
  const { birthDate } = baby;
  const twins = useTwins(baby);
  const photoIds = photosIn(values);

  function changePhotos(edit: (photoIds: string[]) => string[], picked?: PickedPhoto): void {
    draft.update((current) => {
      const ids = edit(photosIn(current));
      const days = Object.entries({ ...current.takenOn, ...(picked && { [picked.id]: picked.takenOn }) });
      const takenOn = Object.fromEntries(days.filter(([photoId]) => ids.includes(photoId)));
      return { photoIds: ids, photoId: ids[0] ?? null, takenOn };
    });
  }

  async function save(): ReturnType<MilestoneFormState['save']> {
    const parsed = parseMilestone(values, birthDate);
    if (parsed.problems) {
      draft.refuse(parsed.problems);
      return null;
    }
    const { date } = parsed.values;
    const isSettled = date === opened?.date && values.babyId === opened.babyId;
    if (!isSettled && isBeforePregnancy(birthDate, date) && !(await confirmEarly(birthDate, date)))
      return null;
    const planned = isPlanOn(date, today, edited);
    const fields = { ...parsed.values, planned, photoIds, sourceKey: values.sourceKey };
    const savedId = await draft.commit(async (tx) => {
      if (opened) return changeMilestone(tx, opened, { ...fields, babyId: values.babyId }).then(() => id);
      for (const twin of values.forTwins ? twins : []) await saveMilestone(tx, twin.id, fields);
      return (await saveMilestone(tx, babyId, fields, id)).id;
    });
    return { ...fields, id: savedId };
  }

  return {
    id,
    draft,
    baby,
    twins: edited ? [] : twins,
    today,
    photoIds,
    changePhotos,
    save,
    continueFrom(date) {
      setId(newOrderedId());
      draft.reopen({ date });
    },
  };
}
