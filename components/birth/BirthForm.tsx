import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MILESTONE_NOTE, MOST_MILESTONE_PHOTOS } from '@/domain/entities/milestone';
import {
  BIRTH_MEASURES,
  birthField,
  parseBirth,
  retyped,
  typedBirth,
  type Birth,
  type BirthMeasure,
  type TypedBirth,
} from '@/domain/family/birth';
import { useSession } from '@/lib/core/session/state';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useDraft } from '@/lib/kit/forms/drafts';
import { useExit } from '@/lib/kit/forms/navigation';
import { useToday } from '@/lib/kit/live/clock';
import { formatDate, TWELVE_HOUR_CLOCK } from '@/lib/kit/text/format';
import { formatMeasure, useUnits } from '@/lib/kit/text/units';
import { birthHref, saveBirth } from '@/lib/milestones/birth';
import { ValueField } from '../care/ValueField';
import { DateField } from '../kit/DateField';
import { FormPage } from '../kit/FormPage';
import { OtherVersion } from '../kit/OtherVersion';
import { Column } from '../kit/Stacks';
import { TextField } from '../kit/TextField';
import { TimeField } from '../kit/TimeField';
import { PhotosField } from '../photos/PhotosField';

export function BirthForm({ birth }: { birth: Birth }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const exit = useExit();
  const units = useUnits();
  const [preparingPhotos, setPreparingPhotos] = useState(false);
  const draft = useDraft<TypedBirth, Birth>({
    key: `baby.birth.${birth.id}`,
    href: birthHref(birth.id, 'edit'),
    babyId: birth.id,
    entry: birth,
    typed: (entry = birth) => typedBirth(entry, units, TWELVE_HOUR_CLOCK),
    contentFields: ['birthDate', 'birthTime', ...BIRTH_MEASURES, 'note', 'photoIds'],
  });
  const { values: typed, opened = birth, problems, update } = draft;
  const backTo = birthHref(birth.id);

  async function save(): Promise<void> {
    const parsed = parseBirth(draft.touched, opened, store.now());
    if (parsed.problems) return draft.refuse(parsed.problems);
    await draft.commit((tx) => saveBirth(tx, opened, parsed.values));
    showSnackbar({ message: t('birth.saved') });
    exit.back(backTo);
  }

  function measureField(name: BirthMeasure): ReactElement {
    const field = birthField(name);
    const [unit, stored] = [units[field.measure], birth[name]];
    return (
      <Column key={name} gap="snug">
        <ValueField
          field={field}
          label={t(`birth.facts.${name}`)}
          value={retyped(name, typed[name], unit)}
          problem={problems[name]}
          onChange={(amount) => update({ [name]: { ...(amount as object), unit } })}
        />
        <OtherVersion
          draft={draft}
          fields={[name]}
          show={() => stored && formatMeasure(field.measure, stored, units)}
        />
      </Column>
    );
  }

  return (
    <FormPage
      title={t('birth.titleOf', { name: birth.name })}
      backTo={backTo}
      draft={draft}
      save={save}
      saveDisabled={preparingPhotos}
    >
      <PhotosField
        photoIds={typed.photoIds}
        most={MOST_MILESTONE_PHOTOS}
        onChange={(edit) => update(({ photoIds }) => ({ photoIds: edit(photoIds) }))}
        onBusy={setPreparingPhotos}
      />
      <DateField
        label={t('family.baby.birthDate')}
        value={typed.birthDate}
        problem={problems.birthDate}
        latest={useToday()}
        onChangeText={(birthDate) => update({ birthDate }, ['birthTime'])}
      />
      <OtherVersion draft={draft} fields={['birthDate']} show={({ birthDate }) => formatDate(birthDate)} />
      <TimeField
        value={typed.birthTime}
        problem={problems.birthTime}
        onChangeText={(birthTime) => update({ birthTime })}
      />
      <OtherVersion draft={draft} fields={['birthTime']} />
      {BIRTH_MEASURES.map(measureField)}
      <TextField
        multiline
        label={t('common.note')}
        placeholder={t('birth.notePlaceholder')}
        countUpTo={MILESTONE_NOTE.max}
        value={typed.note}
        problem={problems.note}
        onChangeText={(note) => update({ note })}
      />
      <OtherVersion draft={draft} fields={['note']} joins />
    </FormPage>
  );
}
