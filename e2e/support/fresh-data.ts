import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';

export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

export async function queryPostgres(databaseUrl, statement, values = []) {
  const client = new Client(databaseUrl);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** A new PostgreSQL database if TEST_DATABASE_URL is set. Otherwise nothing, which selects the embedded one. */
export async function freshDatabase() {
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
