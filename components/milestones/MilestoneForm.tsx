import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MILESTONE_NOTE } from '@/domain/entities/milestone';
import { monthsOld } from '@/domain/milestones/firsts';
import { parseDateOrAge } from '@/domain/milestones/form';
import { useBabies, useHasBaby } from '@/lib/family/babies';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useExit } from '@/lib/kit/forms/navigation';
import { formatDate } from '@/lib/kit/text/format';
import type { Milestone } from '@/lib/milestones/coming-days';
import { useMilestoneForm } from '@/lib/milestones/form';
import { milestoneHref } from '@/lib/milestones/links';
import { FormBaby, movedMessage } from '../family/FormBaby';
import { Button } from '../kit/Button';
import { DraftNotice } from '../kit/DraftNotice';
import { OtherVersion } from '../kit/OtherVersion';
import { Page } from '../kit/Page';
import { TextField } from '../kit/TextField';
import { PhotoField } from '../photos/PhotoField';
import { WholePhoto } from '../photos/WholePhoto';
import { SaveButtons, type AfterSaving } from './SaveButtons';
import { TitleField } from './TitleField';
import { WhenField } from './WhenField';

/** Adds a milestone, or edits `edited`. */
export function MilestoneForm({ babyId, edited }: { babyId: string; edited?: Milestone }): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const form = useMilestoneForm(babyId, edited);
  const { id, draft, baby, today } = form;
  const { values, problems, update: change } = draft;
  const { photoTakenOn } = values;
  const [preparingPhoto, setPreparingPhoto] = useState(false);
  const leaving = useRef(false);
  const justAdded = useRef(false);
  const babies = useBabies();
  const hasBaby = useHasBaby(values.babyId);
  const backTo = edited ? milestoneHref(edited.id) : '/milestones';
  const date = parseDateOrAge(values.date, baby.birthDate).value ?? today;

  async function save(then: AfterSaving): Promise<void> {
    // The form stays under the thumb while it slides away.
    if (leaving.current) return;
    // The second half of a double tap lands on the next, empty form, which has done nothing wrong.
    const isEcho =
      justAdded.current && then === 'addAnother' && !values.title && !values.note && !values.photoId;
    justAdded.current = false;
    if (isEcho) return;
    const saved = await form.save();
    if (!saved) return;
    leaving.current = then === 'leave';
    justAdded.current = then === 'addAnother';
    if (then === 'addAnother') form.continueFrom(saved.date);
    else if (edited) exit.back(backTo);
    else exit.to(backTo);
    // A backdated milestone may be far down the story.
    const open = { label: t('milestones.open'), run: () => router.push(milestoneHref(id)) };
    showSnackbar({
      message: movedMessage(babies, babyId, values.babyId) ?? t('milestones.saved', { title: saved.title }),
      action: then === 'leave' && !edited ? open : undefined,
    });
  }

  return (
    <Page
      // The next milestone starts at the top of a fresh page.
      key={id}
      title={t(edited ? 'milestones.form.editTitle' : 'milestones.form.addTitle')}
      backTo={backTo}
      footer={<SaveButtons offersAnother={!edited} disabled={preparingPhoto || !hasBaby} save={save} />}
    >
      <DraftNotice draft={draft} dated={{ date, change: () => change({ date: today }) }} />
      <FormBaby draft={draft} disabled={preparingPhoto} />
      <TitleField
        babyId={baby.id}
        months={monthsOld(baby.birthDate, date)}
        value={values.title}
        problem={problems.title}
        onChange={change}
      />
      <OtherVersion draft={draft} fields={['title', 'sourceKey']} />
      <WhenField
        baby={baby}
        today={today}
        value={values.date}
        problem={problems.date}
        onChange={(typed) => change({ date: typed })}
      />
      <OtherVersion draft={draft} fields={['date']} show={(theirs) => formatDate(theirs.date)} />
      {photoTakenOn && photoTakenOn !== date && photoTakenOn <= today && (
        <Button
          kind="soft"
          icon="image-outline"
          label={t('milestones.form.photoDay', { date: formatDate(photoTakenOn, 'short') })}
          onPress={() => change({ date: photoTakenOn })}
        />
      )}
      <PhotoField
        photoId={values.photoId}
        onPicked={(photo) => change({ photoId: photo.id, photoTakenOn: photo.takenOn })}
        onRemove={() => change({ photoId: null, photoTakenOn: null })}
        onBusy={setPreparingPhoto}
      />
      <OtherVersion
        draft={draft}
        fields={['photoId', 'photoTakenOn']}
        show={({ photoId }) => photoId && <WholePhoto id={photoId} />}
      />
      <TextField
        multiline
        label={t('common.note')}
        placeholder={t('milestones.form.notePlaceholder')}
        countUpTo={MILESTONE_NOTE.max}
        value={values.note}
        problem={problems.note}
        onChangeText={(note) => change({ note })}
      />
      <OtherVersion draft={draft} fields={['note']} joins />
    </Page>
  );
}
