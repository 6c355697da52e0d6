import { useState } from 'react';
import { notBeforeBirth } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendar';
import { isBeforePregnancy, parseMilestone, type TypedMilestone } from '@/domain/milestones/form';
import { photoIdsOf } from '@/domain/photos';
import { newOrderedId } from '@/lib/core/device/ids';
import { useBaby, type Baby } from '@/lib/family/babies';
import { ask } from '@/lib/kit/feedback/dialog';
import { useDraft, type FormDraft } from '@/lib/kit/forms/drafts';
import { useToday } from '@/lib/kit/live/clock';
import { formatAge, formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import type { Milestone } from './coming-days';
import { changeMilestone, saveMilestone } from './edits';
import { editHref } from './links';

interface MilestoneDraft extends TypedMilestone {
  photoId: string | null;
  sourceKey: string | null;
  babyId: string;
  photoTakenOn: CalendarDate | null;
}

const BLANK = { title: '', note: '', photoId: null, sourceKey: null };

function typedMilestone({
  babyId,
  title,
  date,
  note,
  photoId,
  sourceKey,
}: Omit<MilestoneDraft, 'photoTakenOn'>): MilestoneDraft {
  return { babyId, title, date, note, photoId, photoTakenOn: null, sourceKey };
}

function confirmEarly(birthDate: CalendarDate, date: CalendarDate): Promise<true | undefined> {
  return ask({
    title: t('milestones.form.earlyTitle', { date: formatDate(date) }),
    message: t('milestones.form.earlyBody', { age: formatAge(birthDate, date) }),
    choices: [{ label: t('milestones.form.earlySave'), answer: true }],
  });
}

export interface MilestoneFormState {
  /** The milestone's, also before it is saved. */
  id: string;
  draft: FormDraft<MilestoneDraft, Milestone>;
  /** The baby that Save files it under. */
  baby: Baby;
  /** The last day that can be chosen. */
  today: CalendarDate;
  /** Resolves to what was saved, or to null when a field was refused or the user thought again. */
  save(): Promise<TypedMilestone | null>;
  /** Empties the form for the next milestone, which is likely to be near `date`. */
  continueFrom(date: CalendarDate): void;
}

/** The state of the form that adds a milestone, or edits `edited`. */
export function useMilestoneForm(babyId: string, edited?: Milestone): MilestoneFormState {
  const [id, setId] = useState(() => edited?.id ?? newOrderedId());
  const today = notBeforeBirth(useBaby(babyId).birthDate, useToday());
  const draft = useDraft<MilestoneDraft, Milestone>({
    key: `milestone.${edited?.id ?? `new.${babyId}`}`,
    href: edited ? editHref(id) : '/milestones/new',
    babyId: edited ? undefined : babyId,
    entry: edited,
    typed: (entry) => typedMilestone(entry ?? { ...BLANK, babyId, date: today }),
    contentFields: ['title', 'note', 'photoId'],
    dateField: 'date',
  });
  const { values, opened } = draft;
  const baby = useBaby(values.babyId);
  const { birthDate } = baby;

  async function save(): Promise<TypedMilestone | null> {
    const parsed = parseMilestone(values, { birthDate, today, savedDate: opened?.date });
    if (parsed.problems) {
      draft.refuse(parsed.problems);
      return null;
    }
    const { date } = parsed.values;
    const isSettled = date === opened?.date && values.babyId === opened.babyId;
    if (!isSettled && isBeforePregnancy(birthDate, date) && !(await confirmEarly(birthDate, date)))
      return null;
    const fields = { ...parsed.values, photoId: values.photoId, sourceKey: values.sourceKey };
    await draft.commit<unknown>((tx) =>
      opened
        ? changeMilestone(tx, opened, { ...fields, babyId: values.babyId })
        : saveMilestone(tx, babyId, { ...fields, photoIds: photoIdsOf(fields) }, id),
    );
    return parsed.values;
  }

  return {
    id,
    draft,
    baby,
    today,
    save,
    continueFrom(date) {
      setId(newOrderedId());
      draft.reopen({ date });
    },
  };
}
