import { systemCodeOf } from '../errors';
import type { Database } from './tables';

/** Another transaction got there first, so this one must look again. */
export class LostRace extends Error {}

const MOST_ATTEMPTS = 5;
// A unique value that was just taken, a deadlock, or a write by another process to the embedded file.
const RACE_CODES = ['23505', '40P01', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_BUSY_SNAPSHOT'];

/** Runs `work` as one transaction, and runs it again if it loses a race. */
export async function inTransaction<Result>(
  db: Database,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    let failure: unknown;
    try {
      return await db.transaction().execute((trx) =>
        work(trx).catch((error: unknown) => {
          failure = error;
          throw error;
        }),
      );
    } catch (error) {
      // A full disk or a lost connection makes the rollback fail too, which would hide the cause.
      failure ??= error;
    }
    const raced = failure instanceof LostRace || RACE_CODES.includes(systemCodeOf(failure));
    if (!raced || attempt === MOST_ATTEMPTS) throw failure;
  }
}
