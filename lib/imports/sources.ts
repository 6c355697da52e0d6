import type { ReadableFile } from '@/domain/archive/zip-reader';
import { localDateOf } from '@/domain/calendar';
import { contentsOf, type Answers } from '@/domain/imports/contents';
import { readTables, unpack, type Unpacked } from '@/domain/imports/files';
import type { Contents, LeftOut } from '@/domain/imports/incoming';
import { surveyOf, type Steps, type Survey } from '@/domain/imports/survey';
import { problemOf } from '@/domain/imports/values';
import type { Problem } from '@/domain/input/parsed';
import { openArchive, type OpenedArchive } from '@/lib/archive/reading';
import type { Store } from '@/lib/core/db/store';
import { t } from '@/lib/kit/text/i18n';

/** Awaited between the steps of long work. It throws if the work is no longer wanted. */
export type Pause = () => Promise<void>;

/** Chosen files that can be imported: other trackers' exports, or one archive of this app. */
export interface Source {
  /** The app's. */
  name: string;
  survey: Survey;
  archive?: OpenedArchive;
  /** `repeated` counts the rows that stand in more than one of the files. */
  contents(answers: Answers, pause: Pause): Promise<Contents & { repeated: number }>;
}

export interface Refusal {
  problem: Problem;
  leftOut: LeftOut[];
}

async function inSteps<Result>(steps: Steps<Result>, pause: Pause): Promise<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    await pause();
  }
}

function archiveSource(store: Store, familyId: string, archive: OpenedArchive, unread: LeftOut[]): Source {
  const children = archive.children.map((child) => ({
    ...child,
    ownIds: [child.key, archive.babyIdIn(familyId, child.key)],
  }));
  return {
    name: t('common.appName'),
    survey: { children, orders: { settled: new Map() }, units: {}, needsZone: false },
    archive,
    async contents(answers) {
      const { entries, leftOut } = await archive.contents(store, answers);
      return { entries, leftOut: [...unread, ...leftOut], repeated: 0 };
    },
  };
}

async function trackerSource(
  store: Store,
  files: Unpacked[],
  unopened: LeftOut[],
  pause: Pause,
): Promise<Source | Refusal> {
  const { value: read, problem } = await readTables(files, pause);
  if (problem) return { problem, leftOut: [] };
  const unread = [...unopened, ...read.leftOut];
  const tables = read.tables.filter(({ lines }) => lines.length > 0);
  if (tables.length === 0)
    return { problem: problemOf(read.tables.length > 0 ? 'noRows' : 'noExport'), leftOut: unread };

  const survey = await inSteps(surveyOf(tables, localDateOf(store.now())), pause);
  return {
    name: [...new Set(tables.map(({ tracker }) => tracker.name))].join(', '),
    survey,
    async contents(answers, between) {
      const { entries, leftOut, rows } = await inSteps(
        contentsOf(tables, survey, answers, store.now()),
        between,
      );
      return { entries, leftOut: [...unread, ...leftOut], repeated: rows.repeated };
    },
  };
}

export async function openSource(
  store: Store,
  familyId: string,
  files: ReadableFile[],
  pause: Pause,
): Promise<Source | Refusal> {
  const { unpacked, leftOut } = await unpack(files);
  const exports: Unpacked[] = [];
  for (const [index, file] of unpacked.entries()) {
    const opened = file.zip && (await openArchive(file.name, file.zip));
    if (!opened) exports.push(file);
    else if (opened.problem) leftOut.push({ file: file.name, problem: opened.problem });
    else {
      const problem = problemOf('besideArchive', { file: file.name });
      for (const { name } of [...exports, ...unpacked.slice(index + 1)])
        leftOut.push({ file: name, problem });
      return archiveSource(store, familyId, opened.value, leftOut);
    }
  }
  return trackerSource(store, exports, leftOut, pause);
}
