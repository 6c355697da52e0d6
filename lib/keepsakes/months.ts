import { addMonths, type CalendarDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entities';
import { ownDay, type OwnDay } from '@/domain/milestones/days';
import { shapeOf, type Dimensions } from '@/domain/photos';
import { listEntries } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';
import { NOT_PLANNED } from '@/lib/milestones/queries';
import { readDimensions } from '@/lib/photos/dimensions';

type Baby = Pick<Entry<'baby'>, 'id' | 'birthDate'>;

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** The SQL for a milestone that has happened and has a photo. */
export const PICTURED = `${NOT_PLANNED} AND payload ->> 'photoId' IS NOT NULL`;

export interface MonthSquare {
  month: number;
  day: OwnDay;
  /** Its cover fills the square: the day's own milestone, or else the first with a photo at that age. */
  milestone: (Entry<'milestone'> & { photoId: string }) | null;
}

export interface MonthGrid {
  squares: MonthSquare[];
  /** Upright when at least half of the photos are, landscape when all are, and otherwise square. */
  shape: number;
}

function monthDay(birthDate: CalendarDate, month: number): OwnDay {
  return month === 12 ? ownDay(birthDate, 'birthday', 1) : ownDay(birthDate, 'months', month);
}

async function readSquare(db: Reader, { id: babyId, birthDate }: Baby, month: number): Promise<MonthSquare> {
  const day = monthDay(birthDate, month);
  const keys = JSON.stringify(MONTHS.map((other) => monthDay(birthDate, other).key));
  const atThatAge = { from: day.date, before: addMonths(birthDate, month + 1) };
  const [[own], [first]] = await Promise.all([
    listEntries(db, 'milestone', { babyId, kind: day.key, where: [PICTURED], limit: 1 }),
    listEntries(db, 'milestone', {
      babyId,
      ...atThatAge,
      // Another month's photo that was taken late has a square already.
      where: [`${PICTURED} AND ifnull(kind, '') NOT IN (SELECT value FROM json_each(?))`, keys],
      oldestFirst: true,
      limit: 1,
    }),
  ]);
  const milestone = own ?? first;
  return { month, day, milestone: milestone?.photoId ? { ...milestone, photoId: milestone.photoId } : null };
}

/** Leans to upright, since a crop at the sides spares a face and one at the top may not. */
function commonShape(shapes: number[]): number {
  if (shapes.length === 0) return 1;
  const tallest = Math.min(...shapes);
  const upright = shapes.filter((shape) => shape < 1);
  return 2 * upright.length >= shapes.length ? tallest : Math.min(Math.max(tallest, 1), 4 / 3);
}

export async function readMonthGrid(db: Reader, baby: Baby): Promise<MonthGrid> {
  const squares = await Promise.all(MONTHS.map((month) => readSquare(db, baby, month)));
  const dimensions = await readDimensions(
    db,
    squares.flatMap(({ milestone }) => milestone?.photoId ?? []),
  );
  const shapes = Object.values(dimensions).map((photo) => shapeOf(photo));
  return { squares, shape: commonShape(shapes) };
}

export interface GridLayout extends Dimensions {
  columns: number;
}

/** The columns, and one frame's size, that show `count` frames the largest. `spacing` is what each takes besides. */
export function gridLayout(count: number, shape: number, room: Dimensions, spacing: Dimensions): GridLayout {
  return MONTHS.slice(0, Math.max(1, count))
    .map((columns) => {
      const height = Math.min(
        (room.width / columns - spacing.width) / shape,
        room.height / Math.ceil(count / columns) - spacing.height,
      );
      return { columns, width: height * shape, height };
    })
    .reduce((best, other) => (other.height > best.height ? other : best));
}
