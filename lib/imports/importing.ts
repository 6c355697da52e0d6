import { create } from 'zustand';
import type { Answers } from '@/domain/imports/contents';
import type { Contents, LeftOut } from '@/domain/imports/incoming';
import { problemOf } from '@/domain/imports/values';
import { chooseFiles, eraseChosenFiles } from '@/lib/core/device/chosen-files';
import { pauseUnless } from '@/lib/core/device/yield-to-screen';
import type { Session, SessionWorker } from '@/lib/core/session/state';
import { photosOf } from '@/lib/photos/worker';
import { openSource, type Refusal, type Source } from './sources';
import { writeImport } from './writer';

/** What the user has answered so far, over what the files suggest. */
export type Choices = Pick<Answers, 'babyIds' | 'units' | 'order' | 'zone'>;

export interface Opened {
  source: Source;
  choices: Choices;
  /** Why writing ended early. What it wrote stays, and the rest is on offer. */
  stopped?: 'cancelled' | 'failed';
}

export interface Finished {
  added: number;
  leftOut: LeftOut[];
  /** Whose Timeline shows some of it. */
  babyId?: string | null;
}

export type ImportState =
  | { phase: 'idle' }
  | { phase: 'reading' }
  | ({ phase: 'refused' } & Refusal)
  | ({ phase: 'preview' } & Opened)
  | { phase: 'writing' }
  | ({ phase: 'done' } & Finished);

/** It outlives the screen, so that a feed can be logged at any point of an import. */
export const useImportState = create<ImportState>(() => ({ phase: 'idle' }));

/** From 0 to 1. */
export const useImportProgress = create(() => 0);

const show = (state: ImportState): void => useImportState.setState(state, true);

let running: AbortController | undefined;

function endWith(state: ImportState): void {
  running?.abort();
  running = undefined;
  show(state);
  eraseChosenFiles().catch(console.error);
}

export function closeImport(): void {
  endWith({ phase: 'idle' });
}

export function failReading(error: unknown): void {
  console.error(error);
  endWith({ phase: 'refused', problem: problemOf('unreadable'), leftOut: [] });
}

export async function openFiles({ store }: Session, familyId: string): Promise<void> {
  const files = await chooseFiles().catch(failReading);
  if (!files?.length) return;
  running?.abort();
  const { signal } = (running = new AbortController());
  show({ phase: 'reading' });
  try {
    const source = await openSource(store, familyId, files, pauseUnless(signal));
    if (signal.aborted) return;
    if ('problem' in source) return endWith({ phase: 'refused', ...source });
    const { units, order } = source.survey;
    show({ phase: 'preview', source, choices: { babyIds: {}, units, order } });
  } catch (error) {
    if (!signal.aborted) failReading(error);
  }
}

export function choose(changes: Partial<Choices>): void {
  const state = useImportState.getState();
  if (state.phase === 'preview') show({ ...state, choices: { ...state.choices, ...changes } });
}

async function write(
  session: Session,
  { name, archive }: Source,
  { answers, entries, leftOut }: Contents & { answers: Answers },
  signal: AbortSignal,
): Promise<Finished> {
  const storage = { ...session, folder: photosOf(session).folder };
  const lostPhotos = (await archive?.prepare(storage, answers, signal)) ?? [];
  const added = await writeImport(
    session.store,
    { source: name, entries },
    {
      signal,
      onProgress: (share) => useImportProgress.setState(share),
      first: archive?.completeOwn,
      before:
        archive &&
        (async (entry) => lostPhotos.push(...(await archive.bringPhotos(storage, answers, [entry])))),
    },
  );
  const babyId = entries.find(({ entity }) => entity === 'record')?.payload.babyId;
  return { added, leftOut: [...lostPhotos, ...leftOut], babyId };
}

export async function startImport(session: Session, preview: Contents & { answers: Answers }): Promise<void> {
  const opened = useImportState.getState();
  if (opened.phase !== 'preview') return;
  const own = (running = new AbortController());
  useImportProgress.setState(0);
  show({ phase: 'writing' });
  const finished = await write(session, opened.source, preview, own.signal).catch(console.error);
  if (running !== own) return;
  if (finished && !own.signal.aborted) endWith({ phase: 'done', ...finished });
  else show({ ...opened, choices: preview.answers, stopped: finished ? 'cancelled' : 'failed' });
}

/** Ends the writing after the batch that is under way. */
export function stopImport(): void {
  running?.abort();
}

export const importWorker: SessionWorker = {
  start() {
    // An import that was cut off leaves the picker's copies behind.
    closeImport();
    return closeImport;
  },
  erase: async () => closeImport(),
};
