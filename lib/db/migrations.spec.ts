import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '@/e2e/support/sqlite';
import { deleteOrphans } from '../sync/orphans';
import { readWaiting } from '../sync/outbox';
import { writeFact, readFact } from './facts';
import { migrate, NewerDatabaseError } from './migrations';
import { Store } from './store';

test('opening a database again keeps what it holds', async () => {
  const connection = connect();
  await migrate(connection);
  const store = new Store(connection, 'user');
  await store.write((tx) => writeFact(tx, 'kept', 1));
  await migrate(connection);
  expect(await store.read((db) => readFact(db, 'kept'))).toBe(1);
});

test('a database from a newer release is refused, byte for byte untouched', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'newer-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'phone.db');
  const connection = connect(file);
  await connection.execAsync('CREATE TABLE later (words); PRAGMA user_version = 99');
  const before = readFileSync(file);

  await expect(migrate(connection)).rejects.toThrow(NewerDatabaseError);
  await connection.closeAsync();
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('what runs at every sync neither walks the history nor sorts the queue', async () => {
  const connection = connect();
  await migrate(connection);
  const plans = [];
  const getAllAsync = async (statement, values) => {
    plans.push(...(await connection.getAllAsync(`EXPLAIN QUERY PLAN ${statement}`, values)));
    return connection.getAllAsync(statement, values);
  };
  await new Store({ ...connection, getAllAsync } as never, 'user').write(async (tx) => {
    await readWaiting(tx, 500);
    await deleteOrphans(tx, { tell: true });
  });
  const steps = plans.map(({ detail }) => detail).join('\n');
  expect(steps).toContain('entries_in_order (entity=? AND baby_id=?)');
  expect(steps).not.toMatch(/SCAN entries|TEMP B-TREE/);
});
