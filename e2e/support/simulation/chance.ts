import { createHash } from 'node:crypto';

/** Choices that the seed alone decides. */
export function chanceOf(seed: number) {
  let drawn = 0;
  const next = () => createHash('sha1').update(`${seed}/${drawn++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(next() * limit);
  return {
    below,
    odds: (share: number) => next() < share,
    pick: <Item>(items: Item[]) => items[below(items.length)],
    weighted<Item>(choices: [weight: number, Item][]) {
      let left = next() * choices.reduce((sum, [weight]) => sum + weight, 0);
      return choices.find(([weight]) => (left -= weight) < 0)[1];
    },
  };
}
