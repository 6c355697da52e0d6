import { existsSync } from 'node:fs';
import path from 'node:path';
import { DATABASE_FILE } from '../db/open';
import { SetupProblem } from '../errors';
import { openStorage, type Storage } from '../services';
import type { Settings } from '../settings';

/** Runs a command on a server's data. A mistyped DATA_DIR is refused, not taken for an empty server. */
export async function withExistingData<Result>(
  settings: Settings,
  work: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  if (!settings.databaseUrl && !existsSync(path.join(settings.dataDir, DATABASE_FILE))) {
    throw new SetupProblem(
      `There is no database in ${settings.dataDir}. Set DATA_DIR and DATABASE_URL as the server has them.`,
    );
  }
  const storage = await openStorage(settings);
  return work(storage).finally(storage.close);
}
