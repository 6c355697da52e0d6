import { randomUUID } from 'node:crypto';
import { createReadStream, type Stats } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@/domain/calendar';
import { systemCodeOf } from '../errors';
import type { PhotoStore } from './store';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

function statIfAny(file: string): Promise<Stats | undefined> {
  return stat(file).catch((error: unknown) => {
    if (systemCodeOf(error) === 'ENOENT') return undefined;
    throw error;
  });
}

/** A new name survives a power cut only once its folder is flushed. Windows has no such call. */
async function flushFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Photos under `<dataDir>/photos`, which several processes may share. */
export function folderStore(dataDir: string): PhotoStore {
  const root = path.join(dataDir, 'photos');
  const incoming = path.join(root, 'incoming');

  return {
    async stage(bytes) {
      const staged = path.join(incoming, randomUUID());
      const discard = (): Promise<void> => rm(staged, { force: true });
      await mkdir(incoming, PRIVATE_FOLDER);
      try {
        await writeFile(staged, bytes, { flush: true, mode: 0o600 });
      } catch (error) {
        await discard();
        throw error;
      }
      return {
        discard,
        async keepAs(key) {
          const file = path.join(root, key);
          if (await mkdir(path.dirname(file), PRIVATE_FOLDER)) await flushFolder(root);
          await rename(staged, file);
          await flushFolder(path.dirname(file));
        },
      };
    },

    async find(key) {
      const file = path.join(root, key);
      const stats = await statIfAny(file);
      return stats && { size: stats.size, read: () => createReadStream(file) };
    },

    remove: (key) => rm(path.join(root, key), { recursive: true, force: true, maxRetries: 3 }),

    async sweep() {
      if (!(await statIfAny(incoming))) return;
      for (const name of await readdir(incoming)) {
        const file = path.join(incoming, name);
        const stats = await statIfAny(file);
        // A newer one may be another process's upload.
        if (stats && stats.mtimeMs < Date.now() - HOUR_MS) await rm(file, { force: true });
      }
    },
  };
}
