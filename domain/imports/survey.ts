import type { CalendarDate } from '../calendar';
import type { DateOrder } from '../input/date';
import { datePartOf, settleOrders, type DateOrders } from './dates';
import type { Child } from './incoming';
import { Row } from './row';
import type { Table } from './tables';
import type { ChosenUnits, Unstated } from './tracker';
import { numberIn } from './values';

/** Long work, which yields wherever its caller may let the screen have a turn. */
export type Steps<Result> = Generator<void, Result>;

export const ROWS_PER_STEP = 250;

/** What some files settle by themselves, and what is left to ask. */
export interface Survey {
  children: Child[];
  orders: DateOrders;
  /** The likely answer to the question in `orders`. */
  order?: DateOrder;
  /** The likely unit of each thing that the files give without one. */
  units: ChosenUnits;
  needsZone: boolean;
}

function suggestUnits(values: Map<Unstated, number[]>): ChosenUnits {
  const medians = new Map(
    [...values].map(([what, all]) => [what, all.sort((a, b) => a - b)[all.length >> 1] ?? 0]),
  );
  const units: ChosenUnits = {};
  for (const [what, median] of medians) {
    if (what === 'milk') units.milk = median < 15 ? 'oz' : 'ml';
    if (what === 'height') units.height = median < 42 ? 'in' : 'cm';
    if (what === 'head') units.head = median < 25 ? 'in' : 'cm';
    if (what === 'temp') units.temp = median > 60 ? '°F' : '°C';
  }
  const weight = medians.get('weight');
  if (weight === undefined) return units;
  // A baby may weigh 9 kg or 9 lb, and then the other units tell.
  const isPounds = weight > 14 || Object.values(units).some((unit) => ['oz', 'in', '°F'].includes(unit));
  return { ...units, weight: weight > 700 ? 'g' : weight > 60 ? 'oz' : isPounds ? 'lb' : 'kg' };
}

export function* surveyOf(tables: Table[], today: CalendarDate): Steps<Survey> {
  const children = new Map<string, Child>();
  const dates = new Map<string, { app: string; text: string }>();
  const ownOrders = new Map<string, DateOrder>();
  const values = new Map<Unstated, number[]>();
  let needsZone = false;

  for (const { file, zip, tracker, layout, header, lines } of tables) {
    const { name: app, ownDates, zoneColumn } = tracker;
    for (const [index, { cells, problem }] of lines.entries()) {
      if (index % ROWS_PER_STEP === 0) yield;
      const row = new Row(file, header, cells);
      const time = row.peek(layout.time);
      // A row of totals, or a second header, names no child.
      if (problem || !/\d/.test(time) || tracker.isProfile?.(row)) continue;

      for (const cell of layout.end ? [time, row.peek(layout.end)] : [time]) {
        const text = datePartOf(cell);
        if (dates.has(app + text)) continue;
        dates.set(app + text, { app, text });
        if (ownDates?.spelling.test(cell)) ownOrders.set(text, ownDates.order);
      }
      const child = tracker.childOf(row, zip);
      // An older file may give a number where a newer one has the name.
      if (child && (children.get(child.key)?.name ?? child.key) === child.key) children.set(child.key, child);
      needsZone ||= !zoneColumn || !row.peek(zoneColumn);

      if (!layout.unstated) continue;
      const [what, column] = layout.unstated;
      const value = numberIn(row.peek(column));
      if (value > 0 && !values.get(what)?.push(value)) values.set(what, [value]);
    }
  }

  const orders = settleOrders(dates.values(), today);
  return {
    children: children.size > 0 ? [...children.values()] : [{ key: '', name: '' }],
    orders,
    order: orders.question && ownOrders.get(orders.question.text),
    units: suggestUnits(values),
    needsZone,
  };
}
