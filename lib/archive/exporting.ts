import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { DAY_MS } from '@/domain/calendar';
import { eraseZip, startZip, type StreamedFile } from '@/lib/core/device/share';
import { pauseUnless } from '@/lib/core/device/yield-to-screen';
import type { Session, SessionWorker } from '@/lib/core/session/state';
import { readAttachedFamily } from '@/lib/core/sync/account';
import { today } from '@/lib/kit/live/clock';
import { definePreference } from '@/lib/kit/live/preferences';
import { t } from '@/lib/kit/text/i18n';
import { unitsChoice } from '@/lib/kit/text/units';
import { photosOf } from '@/lib/photos/worker';
import { packArchive, type Packed, type Progress } from './packing';
import { PhotoSource } from './photo-source';

const LONGEST_CATCH_UP_MS = 8000;

export interface Made extends Packed {
  bytes: number;
  startedAt: number;
  /** Other phones may have entries that this one could not fetch. */
  isBehind: boolean;
  share(): Promise<void>;
}

export type ExportState =
  | { phase: 'idle' }
  | { phase: 'packing'; progress: Progress }
  | { phase: 'ready'; made: Made }
  | { phase: 'failed'; cause: 'noRoom' | 'unknown' };

/** It outlives the screen, so that a feed can be logged while two thousand photos are packed. */
export const useExportState = create<ExportState>(() => ({ phase: 'idle' }));

export const lastExportAt = definePreference<number | null>('lastExportAt', null);

class NoRoom extends Error {}

function noRoom(cause: unknown): never {
  throw new NoRoom('The ZIP cannot be written.', { cause });
}

const show = (state: ExportState): void => useExportState.setState(state, true);

let running: AbortController | undefined;
/** A cancelled export must have let go of the file before the next takes it. */
let previous: Promise<unknown> = Promise.resolve();

async function catchUp({ store, exchange }: Session): Promise<boolean> {
  if (!(await store.read(readAttachedFamily))) return false;
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, LONGEST_CATCH_UP_MS, false);
    void exchange
      .catchUp()
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timeout));
  });
}

async function fill(
  file: StreamedFile,
  session: Session,
  familyId: string,
  signal: AbortSignal,
): Promise<Made> {
  const isBehind = !(await catchUp(session));
  const startedAt = Date.now();
  let progress: Progress = { share: 0 };
  let bytes = 0;
  const pause = pauseUnless(signal, () => show({ phase: 'packing', progress }));
  const packed = await packArchive({
    store: session.store,
    familyId,
    photos: new PhotoSource(session.api, photosOf(session).folder, signal),
    style: { units: unitsChoice.get(), decimalComma: getLocales()[0].decimalSeparator === ',' },
    onProgress: (latest) => (progress = latest),
    async append(piece) {
      await pause();
      await file.append(piece).catch(noRoom);
      bytes += piece.length;
    },
  });
  await file.finish().catch(noRoom);
  return { ...packed, bytes, startedAt, isBehind, share: file.share };
}

async function run(session: Session, familyId: string, controller: AbortController): Promise<Made | null> {
  const { signal } = controller;
  let file: StreamedFile | undefined;
  try {
    file = await startZip(t('archive.fileTitle', { app: t('common.appName'), date: today() })).catch(noRoom);
    const made = await fill(file, session, familyId, signal);
    if (!signal.aborted) {
      show({ phase: 'ready', made });
      lastExportAt.set(Date.now()).catch(console.error);
      return made;
    }
  } catch (error) {
    if (!signal.aborted) {
      console.error(error);
      show({ phase: 'failed', cause: error instanceof NoRoom ? 'noRoom' : 'unknown' });
      controller.abort();
    }
  }
  await file?.discard().catch(console.error);
  return null;
}

/** Null if it fails or is cancelled. */
export async function exportEverything(session: Session, familyId: string): Promise<Made | null> {
  if (useExportState.getState().phase === 'packing') return null;
  const controller = (running = new AbortController());
  show({ phase: 'packing', progress: { share: 0 } });
  const made = previous.then(() => run(session, familyId, controller));
  previous = made;
  return made;
}

export function cancelExport(): void {
  running?.abort();
  show({ phase: 'idle' });
}

export const exportWorker: SessionWorker = {
  start() {
    // The app that received the ZIP has had its time to read it, and it is as large as all the photos.
    if (Date.now() - (lastExportAt.get() ?? 0) > DAY_MS)
      previous = previous.then(eraseZip).catch(console.error);
    return cancelExport;
  },
  erase: async () => cancelExport(),
};
