import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import { buildServer } from '@/server/app';
import { backUp, restore } from '@/server/commands/backup';
import { readSettings, type Mode } from '@/server/settings';

export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

export async function queryPostgres(databaseUrl, statement, values = []) {
  const client = new Client(databaseUrl);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** A new PostgreSQL database if TEST_DATABASE_URL is set. Otherwise nothing, which selects the embedded one. */
async function freshDatabase() {
  const admin = process.env.TEST_DATABASE_URL;
  if (!admin) return { url: '', drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryPostgres(admin, `CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(admin), { pathname: name }).href;
  return { url, drop: () => queryPostgres(admin, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/** A data folder and a database that outlive a server. `env` points a server or a command at them. */
export async function freshData() {
  const root = mkdtempSync(path.join(tmpdir(), 'baby-growth-log-'));
  const database = await freshDatabase();
  return {
    env: { DATA_DIR: mkdtempSync(path.join(root, 'data-')), DATABASE_URL: database.url },
    /** The name of a folder that does not exist yet, and is removed with the rest. */
    newFolder: () => path.join(root, randomUUID()),
    async remove() {
      await database.drop();
      rmSync(root, { recursive: true, force: true });
    },
  };
}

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
  const env = { ...data.env, ...extraEnv };
  let running = await startServer(env, mode);
  const { url } = running;

  async function pause() {
    const stopping = running;
    running = undefined;
    await stopping?.stop();
  }
  async function resume() {
    running ??= await startServer({ ...env, PORT: new URL(url).port }, mode);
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
      await restore(readSettings(mode, env), folder, true);
      await resume();
    },
    stop: () => pause().then(data.remove),
  };
}
