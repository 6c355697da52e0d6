import { createContext, useContext, useEffect, useState } from 'react';
import type { Entry } from '@/domain/entities';
import type { Reader } from '@/lib/core/db/store';
import type { Session } from '@/lib/core/session/state';
import { readProgress } from '@/lib/core/sync/progress';
import { definePreference, usePreference } from '@/lib/kit/live/preferences';
import { useStored } from '@/lib/kit/live/queries';
import { listBabies } from './removal';

export type Baby = Entry<'baby'>;

export const chosenBaby = definePreference<string | null>('babyId', null);

/** Filled by the family's layout, which shows its screens only once there is a baby. */
export const BabiesContext = createContext<Baby[]>([]);

export function useBabies(): Baby[] {
  return useContext(BabiesContext);
}

/** The baby with that id; without one, the baby that the switcher shows. */
export function useBaby(id?: string): Baby {
  const babies = useBabies();
  const chosenId = usePreference(chosenBaby);
  const baby = babies.find((candidate) => candidate.id === (id ?? chosenId)) ?? babies[0];
  if (!baby) throw new Error('This screen needs a baby.');
  return baby;
}

/** Whether the baby is still among the family's. Another caregiver may delete it while its form is open. */
export function useHasBaby(id: string): boolean {
  return useBabies().some((baby) => baby.id === id);
}

interface StoredBabies {
  babies: Baby[];
  /** The family's whole history has once reached this phone. */
  restored: boolean;
}

const UNKNOWN: StoredBabies = { babies: [], restored: false };

let atStart = UNKNOWN;

// One read, so that a finished restore is never seen without its babies.
async function readBabies(db: Reader): Promise<StoredBabies> {
  const [babies, progress] = await Promise.all([listBabies(db), readProgress(db)]);
  return { babies, restored: progress.fetched === 1 };
}

/** Read before the first screen, so that the route that was asked for can show at once. */
export async function preloadBabies({ store }: Session): Promise<() => void> {
  atStart = await store.read(readBabies);
  return store.subscribe((topics) => {
    if (topics.has('baby')) atStart = UNKNOWN;
  });
}

export function useStoredBabies(): StoredBabies {
  const [preloaded] = useState(atStart);
  const stored = useStored(['baby', 'cursor'], ['babies'], readBabies) ?? preloaded;
  // The baby that shows counts as chosen, so that the phone keeps it when an older child or a twin is added.
  useEffect(() => {
    const [first] = stored.babies;
    if (first && stored.restored && !stored.babies.some(({ id }) => id === chosenBaby.get()))
      chosenBaby.set(first.id).catch(console.error);
  }, [stored]);
  return stored;
}
