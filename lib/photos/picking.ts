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
import { prepareImage } from '@/lib/core/device/photo-resizer';
import { withPickerCache } from '@/lib/core/device/picker-cache';
import { useSession } from '@/lib/core/session/state';
import { definePreference } from '@/lib/kit/live/preferences';
import type { PhotoService } from './service';
import { photosOf } from './worker';

export const CAMERA_DENIED = 'photos.problems.cameraDenied';

// So that a photo taken while Android ended the app returns to its own form, and to no other.
const lastPickingForm = definePreference<string | null>('lastPickingForm', null);

// By the form's address, since resizing goes on when a form is closed and opened again.
const useBatches = create<Record<string, number>>(() => ({}));
const useLastProblem = create<Record<string, Problem | undefined>>(() => ({}));

function countBatch(form: string, step: 1 | -1): void {
  useBatches.setState((batches) => ({ [form]: (batches[form] ?? 0) + step }));
}

export interface PickedPhoto {
  id: string;
  /** The day on the camera's clock, if the picture tells it. */
  takenOn: CalendarDate | null;
}

export interface PickingOptions {
  /** Called for each photo, once it is safe in the phone's folder. */
  onPicked(photo: PickedPhoto): void;
  /** Pictures are being resized. A form that saved now would go without them. */
  onBusy?(busy: boolean): void;
  /** More were chosen than there was room for. */
  onLeftOut?(): void;
}

export interface Picking {
  pick(source: PhotoSource, most?: number): void;
  busy: boolean;
  problem?: Problem;
}

const isHeic = ({ mimeType, fileName }: ChosenImage): boolean =>
  [mimeType, fileName].some((name) => /[/.]hei[cf]$/i.test(name ?? ''));

async function keepImage(photos: PhotoService, image: ChosenImage): Promise<PickedPhoto | Problem> {
  const prepared = await prepareImage(image).catch(() => null);
  if (!prepared) return { code: isHeic(image) ? 'photos.problems.heic' : 'photos.problems.unreadable' };
  const id = newId();
  return photos.keep(id, prepared.versions).then(
    () => ({ id, takenOn: dayOfExifTime(prepared.exifTime) }),
    () => ({ code: 'photos.problems.noSpace' }),
  );
}

export function usePicking(options: PickingOptions): Picking {
  const photos = photosOf(useSession());
  const [form] = useState(usePathname());
  const busy = useBatches((batches) => Boolean(batches[form]));
  const problem = useLastProblem((problems) => problems[form]);
  const setProblem = useCallback((found?: Problem) => useLastProblem.setState({ [form]: found }), [form]);
  // The form goes on changing while pictures are resized.
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });
  useLayoutEffect(() => {
    latest.current.onBusy?.(busy);
  }, [busy]);
  useEffect(() => () => setProblem(undefined), [setProblem]);

  const keepAll = useCallback(
    async (images: ChosenImage[]) => {
      if (images.length === 0) return;
      countBatch(form, 1);
      for (const image of images) {
        const kept = await keepImage(photos, image);
        if ('id' in kept) latest.current.onPicked(kept);
        else setProblem(kept);
      }
      countBatch(form, -1);
    },
    [photos, form, setProblem],
  );

  useEffect(() => {
    if (lastPickingForm.get() !== form) return;
    withPickerCache(() => interruptedImages().then(keepAll)).catch(console.error);
  }, [form, keepAll]);

  async function pick(source: PhotoSource, most = 1): Promise<void> {
    setProblem(undefined);
    lastPickingForm.set(form).catch(console.error);
    const images = await chooseImages(source, most).catch(() => null);
    if (!images) return setProblem({ code: `photos.problems.${source}Failed` });
    if (images === 'denied') return setProblem({ code: CAMERA_DENIED });
    await keepAll(images.slice(0, most));
    // A browser, and some Android galleries, cannot be told how many may be chosen.
    if (images.length <= most) return;
    setProblem({ code: 'photos.problems.leftOut', values: { count: images.length - most } });
    latest.current.onLeftOut?.();
  }

  return { pick: (source, most) => void withPickerCache(() => pick(source, most)), busy, problem };
}
