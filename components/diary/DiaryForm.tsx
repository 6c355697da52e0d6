import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { blankDiary, parseDiary, typedDiary, type DiaryEntry, type TypedDiary } from '@/domain/diary/form';
import { DIARY_TEXT, MOODS, SUBJECTS } from '@/domain/entities/diary';
import { parseText } from '@/domain/input/text';
import { deleteEntry, editEntry } from '@/lib/core/db/edits';
import { newOrderedId } from '@/lib/core/device/ids';
import { addDiaryEntry, changeDiaryEntry } from '@/lib/diary/entries';
import { useBaby } from '@/lib/family/babies';
import { showSnackbar, offerUndo } from '@/lib/kit/feedback/snackbar';
import { useDraft } from '@/lib/kit/forms/drafts';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { useExit } from '@/lib/kit/forms/navigation';
import { useToday } from '@/lib/kit/live/clock';
import { formatAge, formatDate } from '@/lib/kit/text/format';
import { ChipGroup } from '../kit/Chips';
import { DateField } from '../kit/DateField';
import { FormPage } from '../kit/FormPage';
import { Icon } from '../kit/Icon';
import { TextField } from '../kit/TextField';
import { DiaryPhotosField } from './DiaryPhotosField';
import { MOOD_ICONS } from './moods';
import { PlaceField } from './PlaceField';

interface DiaryDraft extends TypedDiary {
  id: string;
  /** The entry as it was when editing began, so that only what was changed is saved. */
  opened: DiaryEntry | null;
}

/** Edits `entry`, or writes a new one. */
export function DiaryForm({ entry }: { entry?: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const today = useToday();
  const baby = useBaby(entry?.babyId);
  const fresh = (): DiaryDraft =>
    entry
      ? { ...typedDiary(entry), id: entry.id, opened: entry }
      : { ...blankDiary(today), id: newOrderedId(), opened: null };
  const draft = useDraft(`diary.${entry?.id ?? baby.id}`, fresh);
  const { values } = draft;
  const { problems, show, clear } = useProblems<keyof TypedDiary>();
  const [preparing, setPreparing] = useState(false);
  const tooLong = parseText(values.text, DIARY_TEXT).problem;

  function update(changes: Partial<TypedDiary>): void {
    draft.update(changes);
    // A mood or a photo also answers the complaint about an empty entry, which stands under the text.
    clear({ ...changes, text: '' });
  }

  function changePhotos(edit: (photoIds: string[]) => string[]): void {
    draft.update(({ photoIds }) => ({ photoIds: edit(photoIds) }));
    clear({ text: '' });
  }

  function startOver(): void {
    draft.reset(fresh());
    clear(values);
  }

  async function save(): Promise<void> {
    const { id, opened } = values;
    const parsed = parseDiary(values, Date.now(), opened?.date);
    if (parsed.problems) return show(parsed.problems);
    await draft.commit((tx) =>
      opened ? changeDiaryEntry(tx, opened, parsed.values) : addDiaryEntry(tx, id, baby, parsed.values),
    );
    showSnackbar({ message: t('diary.saved') });
    exit.to('/diary');
  }

  async function remove(deleted: DiaryEntry): Promise<void> {
    await draft.commit((tx) => deleteEntry(tx, 'diary', deleted.id));
    offerUndo(t('diary.deleted'), (tx) => editEntry(tx, 'diary', deleted));
    exit.to('/diary');
  }

  return (
    <FormPage
      title={t(entry ? 'diary.editEntry' : 'diary.newEntry')}
      backTo="/diary"
      restored={draft.restored}
      startOver={startOver}
      save={save}
      saveDisabled={preparing || tooLong !== undefined}
      removal={entry && { label: t('diary.deleteEntry'), run: () => remove(entry) }}
    >
      <TextField
        label={t('diary.text')}
        placeholder={t('diary.textPlaceholder')}
        multiline
        numberOfLines={6}
        countUpTo={DIARY_TEXT.max}
        value={values.text}
        problem={tooLong ?? problems.text}
        onChangeText={(text) => update({ text })}
      />
      <DiaryPhotosField photoIds={values.photoIds} onChange={changePhotos} onBusy={setPreparing} />
      <ChipGroup
        label={t('diary.mood')}
        options={MOODS.map((mood) => ({
          value: mood,
          label: t(`diary.moods.${mood}`),
          leading: mood !== values.mood && <Icon name={MOOD_ICONS[mood]} />,
        }))}
        value={values.mood}
        onChange={(mood) => update({ mood: mood === values.mood ? null : mood })}
      />
      <ChipGroup
        label={t('diary.subject')}
        options={SUBJECTS.map((subject) => ({ value: subject, label: t(`diary.subjects.${subject}`) }))}
        value={values.subject}
        onChange={(subject) => update({ subject })}
      />
      <DateField
        value={values.date}
        latest={today}
        problem={problems.date}
        describe={(day) =>
          t('diary.dateAndAge', { date: formatDate(day, 'full'), age: formatAge(baby.birthDate, day) })
        }
        onChangeText={(date) => update({ date })}
      />
      <PlaceField placeName={values.placeName} problem={problems.placeName} onChange={update} />
    </FormPage>
  );
}
