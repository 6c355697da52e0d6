import type { Child, Destination } from './incoming';
import { keywordOf } from './values';

export const isNamesake = (child: Child, { name }: { name: string }): boolean =>
  child.name !== '' && keywordOf(child.name) === keywordOf(name);

/** The baby that each child is taken for until the user says otherwise. A child who is missing has to be asked about. */
export function likelyBabies(
  children: Child[],
  babies: { id: string; name: string }[],
  chosenId: string,
): Destination['babyIds'] {
  function likelyFor(child: Child): string | undefined {
    const own = babies.find(({ id }) => child.ownIds?.includes(id));
    const namesakes = babies.filter((baby) => isNamesake(child, baby));
    const isClear =
      namesakes.length === 1 && children.filter((other) => isNamesake(child, other)).length === 1;
    return own?.id ?? (isClear ? namesakes[0]?.id : children.length === 1 ? chosenId : undefined);
  }
  return Object.fromEntries(children.map((child) => [child.key, likelyFor(child)]).filter(([, id]) => id));
}
