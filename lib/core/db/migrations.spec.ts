import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '@/e2e/support/sqlite';
import { writeValue, readValue } from './key-values';
import { migrate, NewerDatabaseError } from './migrations';
import { Store } from './store';

test('opening a database again keeps what it holds', async () => {
  const connection = connect();
  await migrate(connection);
  const store = new Store(connection, 'user');
  await store.write((tx) => writeValue(tx, 'kept', 1));
  await migrate(connection);
  expect(await store.read((db) => readValue(db, 'kept'))).toBe(1);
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
