import { DATA_FORMAT, withDefaults } from '@/domain/entities/formats';
import type { Version } from '@/domain/protocol';
import { putVersions } from '@/lib/core/db/entries';
import { readValue, writeValue } from '@/lib/core/db/key-values';
import { forEachBatch, type EntryKey, type LocalEntry } from '@/lib/core/db/outbox';
import type { Store, Transaction } from '@/lib/core/db/store';
import { rememberWords, wordsOnlyIn } from '@/lib/core/db/words';
import { readProgress, updateProgress } from './progress';

const BATCH_SIZE = 2000;

function upgraded<Kind extends Version>({ entity }: EntryKey, version: Kind): Kind {
  return { ...version, payload: version.payload && withDefaults(entity, version.payload) };
}

async function upgradeEntries(tx: Transaction, locals: LocalEntry[]): Promise<void> {
  await putVersions(
    tx,
    locals.map(({ version }) => upgraded(version, version)),
  );
  for (const { version, queued } of locals) {
    if (!queued?.base) continue;
    const base = JSON.stringify(upgraded(version, queued.base));
    await tx.run('UPDATE outbox SET base = ? WHERE entity = ? AND id = ?', base, version.entity, version.id);
  }
}

/** Release 0.1.1 did not note who typed what, so the words of the user's own entries count as theirs. */
function rememberOwnWords(tx: Transaction, locals: LocalEntry[]): Promise<void> {
  const own = locals.filter(({ version, queued }) => queued || version.payload?.authorId === tx.userId);
  return rememberWords(tx, { typed: own.flatMap(({ version }) => wordsOnlyIn(version, undefined)) });
}

/** After an update of the app, gives every stored entry this release's defaults, and its place in the lists. */
export async function upgradeFormat(store: Store): Promise<void> {
  const stored = await store.read((db) => readValue<number>(db, 'format'));
  if (stored === DATA_FORMAT) return;
  await store.write(async (tx) => {
    await forEachBatch(tx, BATCH_SIZE, async (locals) => {
      await upgradeEntries(tx, locals);
      if (!stored) await rememberOwnWords(tx, locals);
    });
    // It also skipped the entities that it did not know.
    if (!stored && (await readProgress(tx)).cursor !== '') await updateProgress(tx, { refetch: true });
    await writeValue(tx, 'format', DATA_FORMAT);
  });
}
