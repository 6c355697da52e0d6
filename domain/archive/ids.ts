import { NIL, v5 } from 'uuid';

/**
 * Ties ids to a baby or a family, since the server's ids are global. Doing it twice undoes it, so an entry moves by
 * losing one owner and gaining another. It then has the same id there by whichever way it came, the way back included.
 */
export function idMaskOf(ownerId: string): (id: string) => string {
  const mask = v5(ownerId, NIL);
  function maskDigits(from: number, to: number): (id: string) => string {
    const bits = parseInt(mask.slice(from, to), 16);
    return (id) => (parseInt(id.slice(from, to), 16) ^ bits).toString(16).padStart(to - from, '0');
  }
  // The last 15 digits, in parts that fit an integer. An id's version and its order lie before them.
  const [first, second, third] = [maskDigits(20, 23), maskDigits(24, 30), maskDigits(30, 36)];
  return (id) => `${id.slice(0, 20)}${first(id)}-${second(id)}${third(id)}`;
}

export const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** An id, or a key that ends in one. An id amid other words is somebody's text. */
const POINTER = new RegExp(`^((?:\\w+:)*)(${ANY_ID.source})$`);

export type Move = (id: string) => string;

/** A copy in which every id has moved, in whatever field, since a later release may add more. */
export function withIdsMoved<Value>(value: Value, move: Move): Value {
  if (typeof value === 'string')
    return (value.length < 36 ? value : value.replace(POINTER, (_, key, id) => key + move(id))) as Value;
  if (Array.isArray(value)) return value.map((item) => withIdsMoved(item, move)) as Value;
  if (typeof value !== 'object' || value === null) return value;
  const parts = Object.entries(value).map(([name, part]) => [name, withIdsMoved(part, move)]);
  return Object.fromEntries(parts);
}
