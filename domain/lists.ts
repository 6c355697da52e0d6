/** Their list, less what we took out of `base` and plus what we added. Nobody's addition is lost. */
export function mergeLists<Item>(base: Item[], ours: Item[], theirs: Item[]): Item[] {
  const kept = theirs.filter((item) => ours.includes(item) || !base.includes(item));
  const added = ours.filter((item) => !base.includes(item) && !theirs.includes(item));
  return [...kept, ...added];
}
