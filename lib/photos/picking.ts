import { Mutex } from 'async-mutex';
import { usePathname } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { create } from 'zustand';
import type { CalendarDate } from '@/domain/calendar';
import type { Problem } from '@/domain/input/parsed';
import { dayOfExifTime } from '@/domain/photos';
import { newId } from '@/lib/core/device/ids';
import {
  chooseImages,
  interruptedImages,
  type ChosenImage,
  type PhotoSource,
} from '@/lib/core/device/photo-picker';
import { prepareImage, type PreparedImage } from '@/lib/core/device/photo-resizer';
import { withPickerCache } from '@/lib/core/device/picker-cache';
import { useSession, useSessionState, type Session } from '@/lib/core/session/state';
import { definePreference } from '@/lib/kit/live/preferences';
import { t } from '@/lib/kit/text/i18n';
import { noteOrigin } from './repeats';
import { photosOf } from './worker';

export const CAMERA_DENIED = 'photos.problems.cameraDenied';

const MOST_NAMED = 5;

// So that a photo taken while Android ended the app returns to its own form, and to no other.
const lastPickingForm = definePreference<string | null>('lastPickingForm', null);

/** Pictures that are being resized. */
export interface Batch {
  done: number;
  total: number;
  /** Those that are done stay. */
  stop(): void;
}

export function describeBatch({ done, total }: Batch): string {
  return total > 1
    ? t('photos.preparingOf', { number: Math.min(done + 1, total), total })
    : t('photos.preparing');
}

// By the form's address, since resizing goes on when a form is closed and opened again.
const useBatches = create<Record<string, Batch | undefined>>(() => ({}));
const useLastProblem = create<Record<string, Problem | undefined>>(() => ({}));
const turns = new Map<string, Mutex>();

export interface PickedPhoto {
  id: string;
  /** The day on the camera's clock, if the picture tells it. */
  takenOn: CalendarDate | null;
  /** The photos that were made of the same file before, on this phone. */
  earlierIds: string[];
}

export interface PickingOptions {
  /** Tells apart forms of one address that can be open in turn while pictures are resized. */
  scope?: string;
  /** Called for each photo, once it is safe in the phone's folder. */
  onPicked(photo: PickedPhoto): void | Promise<void>;
  /** Called before the first picture and after each, with how many are still to come. */
  onRemaining?(count: number): void;
  /** Pictures are being copied or resized. A form that saved now would go without them. */
  onBusy?(busy: boolean): void;
  /** More were chosen than there was room for. */
  onLeftOut?(): void;
}

export interface Picking {
  pick(source: PhotoSource, most?: number): void;
  busy: boolean;
  /** The picker is open, or has closed and is still copying or downloading what was chosen. */
  choosing: boolean;
  batch?: Batch;
  problem?: Problem;
}

const decoding = new Mutex();

/** One full picture is in memory at a time, however many forms are at work. */
function resize(image: ChosenImage): Promise<PreparedImage | null | 'noSpace'> {
  return decoding.runExclusive(() => prepareImage(image)).catch(() => 'noSpace' as const);
}

const isHeic = ({ mimeType, fileName }: ChosenImage): boolean =>
  [mimeType, fileName].some((name) => /[/.]hei[cf]$/i.test(name ?? ''));

function nameUnreadable(unreadable: ChosenImage[], chosen: ChosenImage[]): string[] {
  return (['unreadable', 'heic'] as const).flatMap((cause) => {
    const files = unreadable.filter((image) => isHeic(image) === (cause === 'heic'));
    const first = files
      .slice(0, MOST_NAMED)
      .map((image) => image.fileName || t('photos.unnamedFile', { number: chosen.indexOf(image) + 1 }))
      .join(', ');
    const more = files.length - MOST_NAMED;
    const names = more > 0 ? t('photos.andMoreFiles', { names: first, more }) : first;
    return files.length > 0 ? [t(`photos.problems.${cause}`, { names, count: files.length })] : [];
  });
}

function isCurrent(session: Session): boolean {
  const state = useSessionState.getState();
  return state.session === session && state.phase === 'signedIn' && Boolean(state.account?.family);
}

/** Resizes pictures into the phone's folder, and returns a sentence for each thing that went wrong. */
async function keepImages(
  session: Session,
  form: string,
  images: ChosenImage[],
  options: () => PickingOptions,
): Promise<string[]> {
  const unreadable: ChosenImage[] = [];
  const total = images.length;
  let stopped = false;
  const stop = (): void => void (stopped = true);

  function report(done: number): void {
    useBatches.setState({ [form]: { done, total, stop } });
    options().onRemaining?.(total - done);
  }

  async function keep(image: ChosenImage, prepared: PreparedImage): Promise<boolean> {
    try {
      const id = newId();
      await photosOf(session).keep(id, prepared.versions);
      const earlierIds = await session.store.write((tx) => noteOrigin(tx, id, image, prepared));
      await options().onPicked({ id, takenOn: dayOfExifTime(prepared.exifTime), earlierIds });
      return true;
    } catch {
      return false;
    }
  }

  report(0);
  let ahead: ReturnType<typeof resize> | undefined;
  for (const [index, image] of images.entries()) {
    const resized = await (ahead ?? resize(image));
    // After signing out or leaving the family, nothing may land in the erased folder.
    if (stopped || !isCurrent(session)) break;
    // The next is resized while this one is written.
    const next = images[index + 1];
    ahead = next && resize(next);
    if (!resized) unreadable.push(image);
    else if (resized === 'noSpace' || !(await keep(image, resized)))
      return [t('photos.problems.noSpace', { count: total - index }), ...nameUnreadable(unreadable, images)];
    report(index + 1);
  }
  return nameUnreadable(unreadable, images);
}

/** A phone's picker can be opened again while it is still copying, so a form may get a second batch. */
function inTurn<Result>(form: string, batch: () => Promise<Result>): Promise<Result> {
  const turn = turns.get(form) ?? new Mutex();
  turns.set(form, turn);
  return turn.runExclusive(() => batch().finally(() => useBatches.setState({ [form]: undefined })));
}

export function usePicking(options: PickingOptions): Picking {
  const session = useSession();
  const [form] = useState(usePathname() + (options.scope ?? ''));
  const batch = useBatches((batches) => batches[form]);
  const busy = batch !== undefined;
  const [choosing, setChoosing] = useState(false);
  const problem = useLastProblem((problems) => problems[form]);
  const setProblem = useCallback((found?: Problem) => useLastProblem.setState({ [form]: found }), [form]);
  // The form goes on changing while pictures are resized.
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });
  useLayoutEffect(() => {
    latest.current.onBusy?.(busy || choosing);
  }, [busy, choosing]);
  useEffect(() => () => setProblem(undefined), [setProblem]);

  const keepAll = useCallback(
    async (images: ChosenImage[], most = Infinity) => {
      if (images.length === 0) return;
      const troubles = await inTurn(form, () =>
        keepImages(session, form, images.slice(0, most), () => latest.current),
      );
      // A browser, and some Android galleries, cannot be told how many may be chosen.
      if (images.length > most) {
        troubles.push(t('photos.problems.leftOut', { count: images.length - most }));
        latest.current.onLeftOut?.();
      }
      if (troubles.length > 0)
        setProblem({ code: 'photos.problems.together', values: { sentences: troubles.join('\n') } });
    },
    [session, form, setProblem],
  );

  useEffect(() => {
    if (lastPickingForm.get() !== form) return;
    withPickerCache(() => interruptedImages().then(keepAll)).catch(console.error);
  }, [form, keepAll]);

  async function pick(source: PhotoSource, most = 1): Promise<void> {
    setProblem(undefined);
    lastPickingForm.set(form).catch(console.error);
    setChoosing(true);
    const images = await chooseImages(source, most).catch(() => null);
    setChoosing(false);
    if (!images) return setProblem({ code: `photos.problems.${source}Failed` });
    if (images === 'denied') return setProblem({ code: CAMERA_DENIED });
    await keepAll(images, most);
  }

  return {
    pick: (source, most) => void withPickerCache(() => pick(source, most)),
    busy,
    choosing,
    batch,
    problem,
  };
}
