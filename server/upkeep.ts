import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { HOUR_MS } from '@/domain/calendar';
import { vacuumIfDue } from './db/erasure';
import { instantIn } from './db/tables';
import { loggable } from './errors';
import { forgetOldDepartures } from './family/departures';
import { removeLongDeletedPhotos } from './photos/rows';
import { eraseRemovedBabies } from './removed-babies';
import type { Storage } from './services';

/** Finishes deletions on disk. It also runs with the upkeep, in case a process died halfway. */
export async function eraseDeleted({ db, photos, settings }: Storage): Promise<void> {
  for (const { id } of await db.selectFrom('departed_families').select('id').execute()) {
    await photos.remove(id);
    await db.deleteFrom('departed_families').where('id', '=', id).execute();
  }
  await vacuumIfDue(db, settings);
}

/** The deletion itself already stands, so a failure here is left for the upkeep to make good. */
export function finishDeletion(storage: Storage, log: FastifyBaseLogger): Promise<void> {
  return eraseDeleted(storage).catch((error: unknown) => log.error(loggable(error), 'erasure failed'));
}

async function tidy(storage: Storage): Promise<void> {
  const { db, photos } = storage;
  await photos.sweep();
  await eraseRemovedBabies(storage);
  await removeLongDeletedPhotos(db, photos);
  for (const table of ['codes', 'sign_ins', 'deleted_sign_ins', 'tallies'] as const) {
    await db.deleteFrom(table).where('expires_at', '<', instantIn(0)).execute();
  }
  await forgetOldDepartures(db);
  await eraseDeleted(storage);
}

/** Tidies at start and every hour. A failure is logged, and the next round tries again. */
export function scheduleUpkeep(app: FastifyInstance, storage: Storage): void {
  let timer: NodeJS.Timeout | undefined;
  let round: Promise<void> | undefined;
  const run = (): Promise<void> =>
    (round = tidy(storage).catch((error: unknown) => app.log.error(loggable(error), 'upkeep failed')));

  app.addHook('onReady', async () => {
    await run();
    timer = setInterval(run, HOUR_MS);
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await round;
  });
}
