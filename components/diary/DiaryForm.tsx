import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { blankDiary, parseDiary, typedDiary, type DiaryEntry, type TypedDiary } from '@/domain/diary/form';
import { DIARY_TEXT, MOODS, SUBJECTS } from '@/domain/entities/diary';
import { parseText } from '@/domain/input/text';
import { newOrderedId } from '@/lib/core/device/ids';
import { addDiaryEntry, changeDiaryEntry } from '@/lib/diary/entries';
import { formatBabyAge } from '@/lib/family/ages';
import { useBabies, useBaby, useHasBaby } from '@/lib/family/babies';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { deleteWithUndo } from '@/lib/kit/forms/deleting';
import { useDraft } from '@/lib/kit/forms/drafts';
import { useExit } from '@/lib/kit/forms/navigation';
import { useToday } from '@/lib/kit/live/clock';
import { formatDate } from '@/lib/kit/text/format';
import { FormBaby, movedMessage } from '../family/FormBaby';
import { ChipGroup } from '../kit/Chips';
import { DateField } from '../kit/DateField';
import { FormPage } from '../kit/FormPage';
import { Icon } from '../kit/Icon';
import { OtherVersion } from '../kit/OtherVersion';
import { TextField } from '../kit/TextField';
import { DiaryPhotosField } from './DiaryPhotosField';
import { MOOD_ICONS } from './moods';
import { PlaceField } from './PlaceField';

/** Edits `entry`, or writes a new one. */
export function DiaryForm({ babyId, entry }: { babyId: string; entry?: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const today = useToday();
  const [id] = useState(newOrderedId);
  const draft = useDraft<TypedDiary & { babyId: string }, DiaryEntry>({
    key: `diary.${entry?.id ?? babyId}`,
    href: entry ? `/diary/edit/${entry.id}` : '/diary/new',
    babyId: entry ? undefined : babyId,
    entry,
    typed: (saved) => ({
      ...(saved ? typedDiary(saved) : blankDiary(today)),
      babyId: saved?.babyId ?? babyId,
    }),
    contentFields: ['text', 'placeName', 'photoIds'],
    dateField: 'date',
  });
  const { values, opened, problems } = draft;
  const babies = useBabies();
  const baby = useBaby(values.babyId);
  const hasBaby = useHasBaby(values.babyId);
  const [preparing, setPreparing] = useState(false);
  const tooLong = parseText(values.text, DIARY_TEXT).problem;

  // A mood or a photo also answers the complaint about an empty entry, which stands under the text.
  const update: typeof draft.update = (changes) => draft.update(changes, ['text']);

  async function save(): Promise<void> {
    const parsed = parseDiary(values, Date.now(), opened?.date);
    if (parsed.problems) return draft.refuse(parsed.problems);
    await draft.commit((tx) =>
      opened
        ? changeDiaryEntry(tx, opened, { ...parsed.values, babyId: baby.id })
        : addDiaryEntry(tx, id, baby, parsed.values),
    );
    showSnackbar({ message: movedMessage(babies, babyId, baby.id) ?? t('diary.saved') });
    exit.to('/diary');
  }

  async function remove(deleted: DiaryEntry): Promise<void> {
    await deleteWithUndo('diary', [deleted.id], t('diary.deleted'));
    exit.to('/diary');
  }

  return (
    <FormPage
      title={t(entry ? 'diary.editEntry' : 'diary.newEntry')}
      backTo="/diary"
      draft={draft}
      dated={{ date: values.date, change: (date) => update({ date }) }}
      save={save}
      saveDisabled={preparing || tooLong !== undefined || !hasBaby}
      removal={entry && { label: t('diary.deleteEntry'), run: () => remove(entry) }}
    >
      <FormBaby draft={draft} disabled={preparing} />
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
      <OtherVersion draft={draft} fields={['text']} joins />
      <DiaryPhotosField
        photoIds={values.photoIds}
        onChange={(edit) => update(({ photoIds }) => ({ photoIds: edit(photoIds) }))}
        onBusy={setPreparing}
      />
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
      <OtherVersion
        draft={draft}
        fields={['mood']}
        show={({ mood }) => mood && t(`diary.moods.${mood}`, mood)}
      />
      <ChipGroup
        label={t('diary.subject')}
        options={SUBJECTS.map((subject) => ({ value: subject, label: t(`diary.subjects.${subject}`) }))}
        value={values.subject}
        onChange={(subject) => update({ subject })}
      />
      <OtherVersion
        draft={draft}
        fields={['subject']}
        show={({ subject }) => t(`diary.subjects.${subject}`, subject)}
      />
      <DateField
        value={values.date}
        latest={today}
        problem={problems.date}
        describe={(day) =>
          t('diary.dateAndAge', { date: formatDate(day, 'full'), age: formatBabyAge(baby, day) })
        }
        onChangeText={(date) => update({ date })}
      />
      <OtherVersion draft={draft} fields={['date']} show={({ date }) => formatDate(date)} />
      <PlaceField placeName={values.placeName} problem={problems.placeName} onChange={update} />
      <OtherVersion draft={draft} fields={['placeName', 'lat', 'lng']} />
    </FormPage>
  );
}
