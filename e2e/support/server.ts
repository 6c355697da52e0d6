import { setImmediate } from 'node:timers/promises';
import { buildServer } from '@/server/app';
import { backUp, restore } from '@/server/commands/backup';
import { readSettings, type Mode } from '@/server/settings';
import { freshData, freshDatabase } from './fresh-data';
import { steadyPort } from './ports';

/** The real server inside the test's process, on a free loopback port, with a database of its own unless `env` names one. */
export async function startServer(env = {}, mode: Mode = 'local') {
  const database = 'DATABASE_URL' in env ? undefined : await freshDatabase();
  const app = await buildServer(
    readSettings(mode, { DATA_DIR: ':memory:', DATABASE_URL: database?.url, ...env }),
  );
  const url = await app.listen({ host: '127.0.0.1', port: Number(env.PORT ?? 0) });
  return {
    url,
    async stop() {
      await app.close();
      await database?.drop();
    },
  };
}

/** A server that keeps its data and its address through restarts and restores. */
export async function startDurableServer(extraEnv = {}, mode: Mode = 'local') {
  const data = await freshData();
  const emptied = [];
  const env = { ...data.env, ...extraEnv };
  const PORT = await steadyPort();
  let running = await startServer({ ...env, PORT }, mode);
  const { url } = running;

  async function pause() {
    const stopping = running;
    running = undefined;
    await stopping?.stop();
    // Lets `fetch` see its kept connections close, or it may send the next call down one of them.
    for (let turn = 0; turn < 3; turn++) await setImmediate();
  }
  async function resume() {
    running ??= await startServer({ ...env, PORT }, mode);
  }

  return {
    url,
    env,
    pause,
    resume,
    restart: () => pause().then(resume),
    async backUp() {
      const folder = data.newFolder();
      await backUp(readSettings(mode, env), folder);
      return folder;
    },
    async restore(folder) {
      await pause();
      const restored = await restore(readSettings(mode, env), folder, true);
      await resume();
      return restored;
    },
    /** Comes back at the same address with no data at all. */
    async startOver() {
      await pause();
      emptied.push(await freshData());
      Object.assign(env, emptied.at(-1).env);
      await resume();
    },
    async stop() {
      await pause();
      for (const { remove } of [data, ...emptied]) await remove();
    },
  };
}
