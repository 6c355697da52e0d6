import { useState } from 'react';
import type { Baby } from '../babies';
import { listEntries } from '../db/entries';
import type { Reader } from '../db/store';
import { useStored } from '../queries';
import { readProgress } from '../sync/progress';
import type { Session } from './state';

interface Household {
  babies: Baby[];
  /** The family's whole history has once reached this phone. */
  restored: boolean;
}

const UNKNOWN: Household = { babies: [], restored: false };

let atStart = UNKNOWN;

// One read, so that a finished restore is never seen without its babies.
async function readHousehold(db: Reader): Promise<Household> {
  const [babies, progress] = await Promise.all([
    listEntries(db, 'baby', { oldestFirst: true }),
    readProgress(db),
  ]);
  return { babies, restored: progress.fetched === 1 };
}

/** Read before the first screen, so that the route that was asked for can show at once. */
export async function preloadHousehold({ store }: Session): Promise<() => void> {
  atStart = await store.read(readHousehold);
  return store.subscribe((topics) => {
    if (topics.has('baby')) atStart = UNKNOWN;
  });
}

export function useHousehold(): Household {
  const [preloaded] = useState(atStart);
  return useStored(['baby', 'cursor'], ['household'], readHousehold) ?? preloaded;
}
