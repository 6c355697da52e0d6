import { router } from 'expo-router';
import { useState } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import type { PhotoDay } from '@/domain/milestones/from-photos/days';
import {
  EMPTY_ROLL,
  joinRolls,
  MOST_AT_ONCE,
  placePhotos,
  type Roll,
} from '@/domain/milestones/from-photos/roll';
import { photoIdsOf } from '@/domain/photos';
import { useSession } from '@/lib/core/session/state';
import { chosenBaby, type Baby } from '@/lib/family/babies';
import { useTwins } from '@/lib/family/twins';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { readDraft } from '@/lib/kit/forms/draft-store';
import { useDraft, type FormDraft } from '@/lib/kit/forms/drafts';
import { useExit } from '@/lib/kit/forms/navigation';
import { useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { t } from '@/lib/kit/text/i18n';
import { usePicking, type PickedPhoto, type Picking } from '@/lib/photos/picking';
import { photosOf } from '@/lib/photos/worker';
import { readUnsavedFirsts } from '../suggestions';
import { datesIn, daysOfRoll, isInStory, readJoinable, saveRoll, unsaveRoll, type SavedRoll } from './story';

const HREF = '/milestones/from-photos';

export interface RollDraft extends Roll {
  babyId: string;
  /** How many of the photos last chosen have yet to be resized. */
  remaining: number;
  /** How many of them were there already. */
  repeats: number;
  forTwins: boolean;
}

export interface RollForm {
  draft: FormDraft<RollDraft>;
  /** Undefined until the story has been read, and while photos arrive, which would move the list under the thumb. */
  days: PhotoDay[] | undefined;
  twins: Baby[];
  today: CalendarDate;
  picking: Picking;
  choose(): void;
  /** Leaves the screen, unless some photos are still waiting. */
  save(): Promise<void>;
}

export function useRollForm(baby: Baby): RollForm {
  const session = useSession();
  const today = useToday();
  const exit = useExit();
  const twins = useTwins(baby);
  const key = `milestone.fromPhotos.${baby.id}`;
  const draft = useDraft<RollDraft, unknown>({
    key,
    href: HREF,
    babyId: baby.id,
    typed: () => ({ ...EMPTY_ROLL, babyId: baby.id, remaining: 0, repeats: 0, forTwins: false }),
    contentFields: ['photoIds', 'remaining'],
  });
  const roll = draft.values;
  const dates = datesIn(roll);
  // In a story that was read before the last Save, a milestone that it filled would seem to have room.
  const [saves, setSaves] = useState(0);
  const story = useStored(['milestone'], ['joinable', baby, dates, today, saves], async (db) => ({
    saves,
    joinable: await readJoinable(db, baby, dates, today),
  }));
  const firsts = useStored(['milestone'], ['unsavedFirsts', baby.id], (db) => readUnsavedFirsts(db, baby.id));
  // Otherwise the days would find themselves in the story while the screen slides away.
  const [beingSaved, setBeingSaved] = useState<PhotoDay[]>();

  async function isRepeat({ earlierIds }: PickedPhoto): Promise<boolean> {
    if (earlierIds.length === 0) return false;
    // The screen may have been left, so its own values may be old.
    const here = photoIdsOf(readDraft(key)?.touched ?? {});
    return (
      earlierIds.some((id) => here.includes(id)) ||
      session.store.read((db) => isInStory(db, baby.id, earlierIds))
    );
  }

  const picking = usePicking({
    scope: baby.id,
    onRemaining: (remaining) => draft.update({ remaining }),
    async onPicked(photo) {
      if (await isRepeat(photo)) {
        draft.update(({ repeats }) => ({ repeats: repeats + 1 }));
        await photosOf(session).drop(photo.id);
      } else draft.update((current) => placePhotos(current, [photo.id], photo.takenOn));
    },
  });

  const isReady = !picking.busy && (dates.length === 0 || (story?.saves === saves && firsts));
  const days = isReady ? daysOfRoll(roll, baby, story?.joinable ?? [], today, firsts) : undefined;

  async function undo(saved: SavedRoll): Promise<void> {
    await session.store.write((tx) => unsaveRoll(tx, saved));
    draft.reopen({ forTwins: roll.forTwins });
    draft.update((current) => joinRolls(roll, current));
    // The phone may have been switched to the twin, whose list is empty.
    await chosenBaby.set(baby.id);
    router.navigate(HREF);
  }

  async function save(): Promise<void> {
    if (beingSaved) return;
    setBeingSaved(days);
    const saved = await draft
      .commit((tx) => saveRoll(tx, roll, [baby, ...(roll.forTwins ? twins : [])], today))
      .catch((error: unknown) => {
        setBeingSaved(undefined);
        throw error;
      });
    if (saved.waiting.photoIds.length > 0) {
      draft.reopen({ ...saved.waiting, forTwins: roll.forTwins });
      setSaves(saves + 1);
      setBeingSaved(undefined);
    } else exit.to('/milestones');
    const message = t('fromPhotos.saved', { count: saved.count });
    showSnackbar({
      message: saved.notForTwins
        ? t('fromPhotos.twinFull', { saved: message, count: saved.notForTwins })
        : message,
      action: { label: t('common.undo'), run: () => undo(saved) },
    });
  }

  function choose(): void {
    draft.update({ repeats: 0 });
    picking.pick('library', MOST_AT_ONCE);
  }

  return { draft, days: beingSaved ?? days, twins, today, picking, choose, save };
}
