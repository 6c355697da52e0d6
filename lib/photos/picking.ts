import { useEffect, useRef, useState } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import type { Problem } from '@/domain/input/parsed';
import { dayOfExifTime } from '@/domain/photos';
import { newId } from '../device/ids';
import { chooseImages, type ChosenImage, type PhotoSource } from '../device/photo-picker';
import { prepareImage } from '../device/photo-resizer';
import { useSession } from '../session/state';
import type { PhotoService } from './service';
import { photosOf } from './worker';

export const CAMERA_DENIED = 'photos.problems.cameraDenied';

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
}

export interface Picking {
  pick(source: PhotoSource, most?: number): void;
  busy: boolean;
  problem?: Problem;
}

async function keepImage(photos: PhotoService, image: ChosenImage): Promise<PickedPhoto | Problem> {
  const prepared = await prepareImage(image).catch(() => null);
  if (!prepared) return { code: 'photos.problems.unreadable' };
  const id = newId();
  return photos.keep(id, prepared.versions).then(
    () => ({ id, takenOn: dayOfExifTime(prepared.exifTime) }),
    () => ({ code: 'photos.problems.noSpace' }),
  );
}

export function usePicking(options: PickingOptions): Picking {
  const photos = photosOf(useSession());
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();
  // The form goes on changing while pictures are resized.
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });

  function showBusy(now: boolean): void {
    setBusy(now);
    latest.current.onBusy?.(now);
  }

  async function pick(source: PhotoSource, most = 1): Promise<void> {
    setProblem(undefined);
    const images = await chooseImages(source, most).catch(() => null);
    if (!images) return setProblem({ code: `photos.problems.${source}Failed` });
    if (images === 'denied') return setProblem({ code: CAMERA_DENIED });
    // A browser, and some Android galleries, cannot be told how many may be chosen.
    if (images.length > most)
      setProblem({ code: 'photos.problems.leftOut', values: { count: images.length - most } });

    showBusy(true);
    for (const image of images.slice(0, most)) {
      const kept = await keepImage(photos, image);
      if ('id' in kept) latest.current.onPicked(kept);
      else setProblem(kept);
    }
    showBusy(false);
  }

  return { pick: (source, most) => void pick(source, most), busy, problem };
}
