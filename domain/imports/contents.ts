import { idMaskOf } from '../archive/ids';
import { HOUR_MS, MINUTE_MS } from '../calendar';
import { isSameValue } from '../entities';
import type { DateOrder } from '../input/date';
import type { Problem } from '../input/parsed';
import { momentReader, type Moment, type MomentReader } from './dates';
import { entriesOf, type Made } from './entries';
import { rowId } from './ids';
import type { Contents, Destination, Incoming, LeftOut } from './incoming';
import { shortened } from './kinds';
import { Row } from './row';
import { ROWS_PER_STEP, type Steps, type Survey } from './survey';
import type { Line, Table } from './tables';
import type { ChosenUnits } from './tracker';
import { leaveOut, remembering } from './values';
import { phoneZone, zoneNamed, type Zone } from './zones';

export interface Answers extends Destination {
  /** All the family's, placed or not. */
  allBabyIds: string[];
  units: ChosenUnits;
  order?: DateOrder;
  /** Without it, the phone's. */
  zone?: string;
}

export interface TrackerContents extends Contents {
  /** Counts of the rows that are not in `leftOut`. A row that is kept in part is counted and listed. */
  rows: {
    kept: number;
    /** They stand in another of the files too. */
    repeated: number;
    /** They are of a child whom the user left out. */
    unplaced: number;
    profiles: number;
  };
}

interface Reading {
  answers: Answers;
  zone: Zone;
  momentReaderOf(app: string): MomentReader;
  now: number;
}

const QUOTED_ROW = { min: 0, max: 300 } as const;

// A row's id is tied to its baby, and so to one family, in the way that an archive ties it. So a family that has
// moved by archive still knows the row.
const maskOf = remembering(idMaskOf);

function instantsOf({ wall, offset }: Moment, zone: Zone): ReturnType<Zone> {
  return offset === undefined ? zone(wall) : [wall - offset];
}

function startOf(row: Row, { tracker, layout }: Table, moment: Moment, { zone, now }: Reading): number {
  const stated = tracker.instantOf?.(row);
  if (stated !== undefined) return stated;
  const zoneName = tracker.zoneColumn && row.peek(tracker.zoneColumn);
  const [instant] = instantsOf(moment, zoneName ? (zoneNamed(zoneName) ?? leaveOut('zone', zoneName)) : zone);
  if (!layout.dayAlone || moment.wall !== Date.parse(moment.date)) return instant;
  // Noon is on the same day for a relative in another zone.
  const [noon] = zone(moment.wall + 12 * HOUR_MS);
  return noon > now ? instant : noon;
}

/** An entry with all that its id follows from. That is never the zone or the unit that the user chose. */
type Identified = Made & { minute: number; essence: string };

/** A row's long note goes into the diary once, however many records the row gives. */
function isFirstCopy(made: Made, at: number, all: Made[]): boolean {
  return made.kind !== 'diary' || all.findIndex((other) => isSameValue(other, made)) === at;
}

function readRow(row: Row, table: Table, babyId: string | undefined, reading: Reading): Identified[] {
  const { tracker, layout } = table;
  const { answers, zone, momentReaderOf, now } = reading;
  const momentOf = momentReaderOf(tracker.name);
  const moment = momentOf(row.peek(layout.time), layout.dayAlone);
  const instant = startOf(row, table, moment, reading);
  for (const name of tracker.bookkeeping) row.ignore(name);
  row.ignore(layout.time);
  if (layout.unstated) row.chosenUnit = answers.units[layout.unstated[0]] ?? '';

  let endMinute = 0;
  const endText = layout.end && row.peek(layout.end);
  if (layout.end && endText) {
    row.ignore(layout.end);
    row.untilEnd = () => {
      const end = momentOf(endText);
      endMinute = Math.floor(end.wall / MINUTE_MS);
      const ended = instantsOf(end, zone).find((at = -Infinity) => at >= instant) ?? leaveOut('endsFirst');
      return Math.round((ended - instant) / 1000);
    };
  }

  const ownWords = tracker.noteOf(row);
  const found = layout.read(row);
  if (found.length + row.problems.length === 0) leaveOut('noAmount');
  const { familyId } = answers;
  const leftovers = row.leftovers();
  const setting = {
    familyId,
    babyId: babyId ?? leaveOut('noChild'),
    date: moment.date,
    instant,
    ownWords,
    leftovers,
    now,
  };
  // Spreadsheets drop the seconds. A row with a lasting key is the same row even when its time was corrected.
  const key = tracker.keyOf?.(row);
  const minute = key ? 0 : Math.floor(moment.wall / MINUTE_MS);
  const essence = `${tracker.name} ${key || endMinute + row.essence()}`;
  return row
    .each(...found.map((part) => () => entriesOf(part, setting)))
    .filter(isFirstCopy)
    .map(({ kind, entity, payload }) => ({ kind, entity, payload, minute, essence }));
}

function leftOutOf(file: string, { number, cells }: Line, problem: Problem): LeftOut {
  return { file, line: number, text: shortened(cells.filter(Boolean).join(', '), QUOTED_ROW), problem };
}

/** Turns every row into entries, or says why not. */
export function* contentsOf(
  tables: Table[],
  survey: Survey,
  answers: Answers,
  now: number,
): Steps<TrackerContents> {
  const zone = (answers.zone && zoneNamed(answers.zone)) || phoneZone();
  const momentReaderOf = remembering((app: string) => momentReader(survey.orders, app, answers.order));
  const reading = { answers, zone, momentReaderOf, now };
  const firstBabyId = survey.children.map(({ key }) => answers.babyIds[key]).find(Boolean) ?? null;
  const babyIds = new Map(Object.entries(answers.babyIds));
  const entries: Incoming[] = [];
  const leftOut: LeftOut[] = [];
  const rows = { kept: 0, repeated: 0, unplaced: 0, profiles: 0 };
  // Equal rows in one file are separate entries. In two files they are the same ones, from exports that overlap.
  const equals = new Map<string, { table: Table; inTable: number; added: number }>();

  function add(
    { kind, entity, payload, minute, essence }: Identified,
    table: Table,
    isShared: boolean,
  ): boolean {
    const mask = maskOf(payload.babyId!);
    const bare = rowId(minute, `${kind} ${essence}`);
    const firstId = mask(bare);
    const seen = equals.get(firstId) ?? { table, inTable: 0, added: 0 };
    if (seen.added === 0) equals.set(firstId, seen);
    seen.inTable = seen.table === table ? seen.inTable + 1 : 1;
    seen.table = table;
    if (seen.inTable <= seen.added) return false;
    const own = ++seen.added === 1 ? bare : rowId(minute, `${bare} ${seen.added}`);
    const entry: Incoming = { entity, id: own === bare ? firstId : mask(own), payload };
    if (isShared)
      entry.otherIds = answers.allBabyIds.filter((id) => id !== payload.babyId).map((id) => maskOf(id)(own));
    entries.push(entry);
    return true;
  }

  function take(row: Row, table: Table): keyof typeof rows | undefined {
    if (table.tracker.isProfile?.(row)) return 'profiles';
    const child = table.tracker.childOf(row, table.zip);
    const babyId = child ? babyIds.get(child.key) : firstBabyId;
    if (babyId === null) return 'unplaced';
    const made = row.each(() => readRow(row, table, babyId, reading));
    if (made.length === 0) return undefined;
    return made.filter((entry) => add(entry, table, !child)).length > 0 ? 'kept' : 'repeated';
  }

  for (const table of tables) {
    for (const [index, line] of table.lines.entries()) {
      if (index % ROWS_PER_STEP === 0) yield;
      const row = new Row(table.file, table.header, line.cells);
      const outcome = line.problem ? undefined : take(row, table);
      if (outcome) rows[outcome]++;
      const problem = line.problem ?? row.problems[0];
      if (problem)
        leftOut.push({ ...leftOutOf(table.file, line, problem), ...(outcome && { inPart: true }) });
    }
  }
  return { entries, leftOut, rows };
}
