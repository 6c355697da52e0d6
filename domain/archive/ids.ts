import { NIL, v5 } from 'uuid';

/** An id's last 15 digits, in parts that fit an integer. Its version and its order lie before them. */
const tailOf = (id: string): number[] =>
  [id.slice(20, 23), id.slice(24, 30), id.slice(30)].map((digits) => parseInt(digits, 16));

/**
 * Ties ids to a baby or a family, since the server's ids are global. Doing it twice undoes it, so an entry moves by
 * losing one owner and gaining another. It then has the same id there by whichever way it came, the way back included.
 */
export function idMaskOf(ownerId: string): (id: string) => string {
  const mask = tailOf(v5(ownerId, NIL));
  return (id) => {
    const [first, ...rest] = tailOf(id).map((part, index) =>
      (part ^ mask[index]!).toString(16).padStart(index === 0 ? 3 : 6, '0'),
    );
    return `${id.slice(0, 20)}${first}-${rest.join('')}`;
  };
}

export const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
