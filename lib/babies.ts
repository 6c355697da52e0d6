import { createContext, useContext } from 'react';
import type { Entry } from '@/domain/entities';
import { definePreference, usePreference } from './preferences';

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
