import { nameKey } from '@/domain/care/names';
import type { REACTIONS } from '@/domain/entities/record';
import type { Reader } from '@/lib/core/db/store';

type Reaction = (typeof REACTIONS)[number];

interface Meal {
  id: string;
  time: string;
}

export interface Food {
  /** The same for every spelling. */
  id: string;
  name: string;
  count: number;
  first: Meal;
  last: Meal;
  /** Each reaction with the last meal that had it, the latest first. */
  reactions: (Meal & { reaction: Reaction })[];
}

interface Row {
  name: string;
  reaction: Reaction | null;
  count: number;
  first: string;
  last: string;
}

function mealOf(timeAndId: string): Meal {
  const [time, id] = timeAndId.split(' ') as [string, string];
  return { id, time };
}

/** All that a baby has eaten, the latest first. SQLite does the counting, so years of meals are never loaded. */
export async function foodsOf(db: Reader, babyId: string, before = '~'): Promise<Food[]> {
  const rows = await db.all<Row>(
    `SELECT food.value AS name, payload ->> 'reaction' AS reaction, count(*) AS count,
       min(sort_key || ' ' || entries.id) AS first, max(sort_key || ' ' || entries.id) AS last
     FROM entries INDEXED BY entries_by_kind, json_each(payload, '$.foods') AS food
     WHERE deleted = 0 AND entity = 'record' AND baby_id = ? AND kind = 'solids' AND sort_key < ?
     GROUP BY 1, 2 ORDER BY 5 DESC, 1`,
    babyId,
    before,
  );
  const foods = new Map<string, Food>();
  for (const { name, reaction, count, ...row } of rows) {
    const [id, first, last] = [nameKey(name), mealOf(row.first), mealOf(row.last)];
    const food = foods.get(id) ?? { id, name, count: 0, first, last, reactions: [] };
    foods.set(id, food);
    food.count += count;
    if (first.time < food.first.time) food.first = first;
    if (reaction && !food.reactions.some((had) => had.reaction === reaction))
      food.reactions.push({ ...last, reaction });
  }
  return [...foods.values()];
}

export function allergicMeal({ reactions }: Food): Meal | undefined {
  return reactions.find(({ reaction }) => reaction === 'allergic');
}

/** Possible allergies first, and then by name. */
export function inListOrder(foods: Food[]): Food[] {
  const rank = (food: Food): number => (allergicMeal(food) ? 0 : 1);
  return [...foods].sort((a, b) => rank(a) - rank(b) || a.id.localeCompare(b.id));
}
