import { DEFAULT_TILES, FURTHER_TILES, type RecordType } from '@/domain/entities/record';
import { definePreference, usePreference } from '@/lib/kit/live/preferences';

export const ALL_TILES = [...DEFAULT_TILES, ...FURTHER_TILES];

/** By baby, only the tiles that were shown or hidden by hand. */
const tileChoices = definePreference<Record<string, Partial<Record<RecordType, boolean>>>>('tiles', {});

export function useHomeTiles(babyId: string): RecordType[] {
  const chosen = usePreference(tileChoices)[babyId];
  return ALL_TILES.filter((type) => chosen?.[type] ?? DEFAULT_TILES.includes(type));
}

export function showTile(babyId: string, type: RecordType, shown: boolean): Promise<void> {
  const choices = tileChoices.get();
  return tileChoices.set({ ...choices, [babyId]: { ...choices[babyId], [type]: shown } });
}
