import { ENTITY_NAMES } from '@/domain/entities';
import { listEntries } from '@/lib/core/db/entries';
import { readValues } from '@/lib/core/db/key-values';
import { readWaiting } from '@/lib/core/db/outbox';
import { listNotices } from '@/lib/core/db/notices';

import { upgradeFormat } from '@/lib/core/sync/upgrade';

/** All that the app can read from a phone's database once it has started on it, through its own queries. */
export async function contentsOf(store) {
  await upgradeFormat(store);
  return store.read(async (db) => {
    const babies = await listEntries(db, 'baby');
    const entries = {};
    for (const entity of ENTITY_NAMES) {
      entries[entity] = await listEntries(db, entity);
      for (const { id: babyId } of babies)
        entries[entity].push(...(await listEntries(db, entity, { babyId })));
    }
    return {
      entries,
      waiting: await readWaiting(db, 100),
      notSent: await readWaiting(db, 100, { refused: true }),
      notices: await listNotices(db),
      facts: await readValues(db, ''),
    };
  });
}
