import { createStore } from 'zustand';
import type { Dimensions } from '@/domain/photos';
import type { Reader, Store } from '@/lib/core/db/store';
import { PICKED } from './entries';

/** By id, for saved photos and for those in a draft. Null for one whose entry has not arrived. */
export async function readDimensions(db: Reader, ids: string[]): Promise<Record<string, Dimensions | null>> {
  const rows = await db.all<{ id: string; found: string | null }>(
    `SELECT asked.value AS id, coalesce(
       (SELECT payload FROM entries WHERE entity = 'photo' AND entries.id = asked.value),
       (SELECT facts.value FROM facts WHERE name = ? || asked.value)
     ) AS found FROM json_each(?) AS asked`,
    PICKED,
    JSON.stringify(ids),
  );
  return Object.fromEntries(
    rows.map(({ id, found }) => {
      const photo = JSON.parse(found ?? 'null') as Dimensions | null;
      return [id, photo && { width: photo.width, height: photo.height }];
    }),
  );
}

/** Remembers the sizes that screens have asked for, so that a frame has its shape when it is first drawn. */
export class PhotoDimensions {
  readonly known = createStore<Record<string, Dimensions | null>>(() => ({}));
  private readonly asked = new Set<string>();

  constructor(private readonly store: Store) {}

  lookUp(ids: string[]): void {
    const fresh = ids.filter((id) => !this.asked.has(id));
    fresh.forEach((id) => this.asked.add(id));
    void this.read(fresh);
  }

  /** For when photo entries have arrived. */
  lookAgain(): void {
    const known = this.known.getState();
    void this.read([...this.asked].filter((id) => !known[id]));
  }

  private async read(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    // A list waits for this, so a failure must give an answer too.
    const found = await this.store
      .read((db) => readDimensions(db, ids))
      .catch(() => Object.fromEntries(ids.map((id) => [id, null])));
    this.known.setState(found);
  }
}
