import { notBeforeBirth } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendar';
import type { Problems } from '@/domain/input/parsed';
import { isBeforePregnancy, parseMilestone, type TypedMilestone } from '@/domain/milestones/form';
import { newOrderedId } from '@/lib/core/device/ids';
import type { Baby } from '@/lib/family/babies';
import { ask } from '@/lib/kit/feedback/dialog';
import { useDraft } from '@/lib/kit/forms/drafts';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { useToday } from '@/lib/kit/live/clock';
import { formatAge, formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import type { Milestone } from './coming-days';
import { addMilestone, changeMilestone, type MilestoneFields } from './edits';

interface MilestoneDraft extends MilestoneFields {
  id: string;
  /** The milestone as it was when editing began, so that only what the user changed is laid over a relative's edits. */
  opened: Milestone | null;
  photoTakenOn: CalendarDate | null;
}

function blankOn(date: CalendarDate): MilestoneDraft {
  return {
    id: newOrderedId(),
    opened: null,
    title: '',
    date,
    note: '',
    photoId: null,
    photoTakenOn: null,
    sourceKey: null,
  };
}

function draftOf(opened: Milestone): MilestoneDraft {
  const { id, title, date, note, photoId, sourceKey } = opened;
  return { id, opened, title, date, note, photoId, photoTakenOn: null, sourceKey };
}

function confirmEarly(birthDate: CalendarDate, date: CalendarDate): Promise<true | undefined> {
  return ask({
    title: t('milestones.form.earlyTitle', { date: formatDate(date) }),
    message: t('milestones.form.earlyBody', { age: formatAge(birthDate, date) }),
    choices: [{ label: t('milestones.form.earlySave'), answer: true }],
  });
}

export interface MilestoneFormState {
  values: MilestoneDraft;
  problems: Problems<keyof TypedMilestone>;
  /** The last day that can be chosen. */
  today: CalendarDate;
  restored: boolean;
  change(changes: Partial<MilestoneDraft>): void;
  startOver(): void;
  /** Resolves to what was saved, or to null when a field was refused or the user thought again. */
  save(): Promise<TypedMilestone | null>;
  /** Empties the form for the next milestone, which is likely to be near `date`. */
  continueFrom(date: CalendarDate): void;
}

/** The state of the form that adds a milestone, or edits `edited`. */
export function useMilestoneForm({ id: babyId, birthDate }: Baby, edited?: Milestone): MilestoneFormState {
  const today = notBeforeBirth(birthDate, useToday());
  const initial = (): MilestoneDraft => (edited ? draftOf(edited) : blankOn(today));
  const draft = useDraft(`milestone.${edited?.id ?? `new.${babyId}`}`, initial);
  const { problems, show, clear } = useProblems<keyof TypedMilestone>();
  const { values } = draft;

  function change(changes: Partial<MilestoneDraft>): void {
    clear(changes);
    const next = { ...values, ...changes };
    // An emptied form keeps no draft, or it would bring today's date back next week.
    const isEmpty = !edited && !next.title && !next.note && !next.photoId && next.date === today;
    if (isEmpty) draft.reset(next);
    else draft.update(changes);
  }

  async function save(): Promise<TypedMilestone | null> {
    const { id, opened, photoId, sourceKey } = values;
    const parsed = parseMilestone(values, { birthDate, today, savedDate: opened?.date });
    if (parsed.problems) {
      show(parsed.problems);
      return null;
    }
    const { date } = parsed.values;
    const isDoubtful = date !== opened?.date && isBeforePregnancy(birthDate, date);
    if (isDoubtful && !(await confirmEarly(birthDate, date))) return null;
    const fields = { ...parsed.values, photoId, sourceKey };
    await draft.commit((tx) =>
      opened ? changeMilestone(tx, opened, fields) : addMilestone(tx, babyId, id, fields),
    );
    return parsed.values;
  }

  return {
    values,
    problems,
    today,
    restored: draft.restored,
    change,
    save,
    startOver() {
      clear(values);
      draft.reset(initial());
    },
    continueFrom: (date) => draft.reset(blankOn(date)),
  };
}
