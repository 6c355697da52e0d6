import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '@/domain/calendar';
import { MILESTONE_NOTE, MOST_MILESTONE_PHOTOS } from '@/domain/entities/milestone';
import { keyOfFirst, type First } from '@/domain/milestones/firsts';
import { isPlanOn, parseDateOrAge } from '@/domain/milestones/form';
import { useBabies, useHasBaby } from '@/lib/family/babies';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useExit } from '@/lib/kit/forms/navigation';
import { formatDate } from '@/lib/kit/text/format';
import type { Milestone } from '@/lib/milestones/coming-days';
import { useMilestoneForm } from '@/lib/milestones/form';
import { milestoneHref } from '@/lib/milestones/links';
import { firstTitle, firstTitled, sourceFor } from '@/lib/milestones/suggestions';
import { formatDistance } from '@/lib/milestones/words';
import { movedMessage } from '../family/FormBaby';
import { Button } from '../kit/Button';
import { DraftNotice } from '../kit/DraftNotice';
import { OtherVersion } from '../kit/OtherVersion';
import { Page } from '../kit/Page';
import { Column } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { TextField } from '../kit/TextField';
import { PhotosField } from '../photos/PhotosField';
import { BabyAndTwins } from './BabyAndTwins';
import { SaveButtons, type AfterSaving } from './SaveButtons';
import { TitleField } from './TitleField';
import { WhenField } from './WhenField';

interface MilestoneFormProps {
  babyId: string;
  edited?: Milestone;
  /** The suggestion that a new one starts from. */
  first?: First;
  /** A new one starts dated tomorrow. */
  plans?: boolean;
}

/** Adds a milestone or a plan, or edits `edited`. */
export function MilestoneForm({ babyId, edited, first, plans }: MilestoneFormProps): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const form = useMilestoneForm(babyId, edited);
  const { id, draft, baby, twins, today, photoIds } = form;
  const { values, problems, update: change } = draft;
  const photoTakenOn = photoIds.map((photoId) => values.takenOn[photoId]).find(Boolean);
  const twinNames = twins.map(({ name }) => name).join(', ');
  const [preparingPhoto, setPreparingPhoto] = useState(false);
  const leaving = useRef(false);
  const hasAdded = useRef(false);
  const justAdded = useRef(false);
  const babies = useBabies();
  const hasBaby = useHasBaby(values.babyId);
  const backTo = edited ? milestoneHref(edited.id) : '/milestones';
  const date = parseDateOrAge(values.date, baby.birthDate).value ?? today;
  const hasDetails = Boolean(values.note.trim()) || photoIds.length > 0;
  const isEmpty = !values.title.trim() && !hasDetails;

  const start = useEffectEvent(() => {
    // A draft that holds more than a tap on a suggestion stays as it is.
    if (hasDetails || (!isEmpty && !firstTitled(values.title))) return;
    if (first) change({ title: firstTitle(first), sourceKey: keyOfFirst(first) });
    if (plans && date <= today) change({ date: addDays(today, 1) });
  });
  useEffect(() => start(), []);

  async function save(then: AfterSaving): Promise<void> {
    // The form stays under the thumb while it slides away.
    if (leaving.current) return;
    if (hasAdded.current && isEmpty && then === 'leave') return exit.to(backTo);
    // The second half of a double tap lands on the next, empty form, which has done nothing wrong.
    const isEcho = justAdded.current && isEmpty;
    justAdded.current = false;
    if (isEcho) return;
    const saved = await form.save();
    if (!saved) return;
    leaving.current = then === 'leave';
    hasAdded.current = true;
    justAdded.current = true;
    if (then === 'addAnother') form.continueFrom(saved.date);
    else if (edited) exit.back(backTo);
    else exit.to(saved.planned ? '/milestones/upcoming' : backTo);

    const done = t(saved.planned ? 'milestones.plan.saved' : 'milestones.saved', { title: saved.title });
    const forAll =
      values.forTwins &&
      twinNames &&
      t('milestones.savedFor', { saved: done, name: baby.name, twins: twinNames });
    // A backdated milestone may be far down the story.
    const open = { label: t('milestones.open'), run: () => router.push(milestoneHref(saved.id)) };
    showSnackbar({
      message: movedMessage(babies, babyId, values.babyId) ?? (forAll || done),
      action: then === 'leave' && !edited ? open : undefined,
    });
  }

  return (
    <Page
      // The next milestone starts at the top of a fresh page.
      key={id}
      title={t(
        `milestones.${(edited?.planned ?? plans) ? 'plan' : 'form'}.${edited ? 'editTitle' : 'addTitle'}`,
      )}
      backTo={backTo}
      footer={<SaveButtons offersAnother={!edited} disabled={preparingPhoto || !hasBaby} save={save} />}
    >
      <DraftNotice draft={draft} dated={{ date, change: () => change({ date: today }) }} />
      <BabyAndTwins draft={draft} twins={twins} disabled={preparingPhoto} />
      <TitleField
        baby={baby}
        date={date}
        value={values.title}
        problem={problems.title}
        // A title that has once left its suggestion does not find back to it by chance.
        onChange={({ title, sourceKey }) =>
          change({ title, sourceKey: sourceFor(title, sourceKey ?? values.sourceKey) })
        }
      />
      <OtherVersion draft={draft} fields={['title', 'sourceKey']} />
      <WhenField
        takesPlans
        baby={baby}
        today={today}
        value={values.date}
        problem={problems.date}
        onChange={(typed) => change({ date: typed })}
      />
      {isPlanOn(date, today, edited) && (
        <Column role="status" padding="snug" borderRadius="field" backgroundColor="warmWash">
          <Text size="small" bold color="warm">
            {t('milestones.form.planned', { distance: formatDistance(date, today) })}
          </Text>
        </Column>
      )}
      <OtherVersion draft={draft} fields={['date']} show={(theirs) => formatDate(theirs.date)} />
      {photoTakenOn && photoTakenOn !== date && photoTakenOn <= today && (
        <Button
          kind="soft"
          icon="image-outline"
          label={t('milestones.form.photoDay', { date: formatDate(photoTakenOn, 'short') })}
          onPress={() => change({ date: photoTakenOn })}
        />
      )}
      <PhotosField
        photoIds={photoIds}
        most={MOST_MILESTONE_PHOTOS}
        onChange={form.changePhotos}
        onBusy={setPreparingPhoto}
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
