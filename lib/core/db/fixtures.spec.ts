import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { definitionOf } from '@/domain/entities';
import { DATA_FORMAT } from '@/domain/entities/formats';
import { contentsOf } from '@/e2e/support/phone-contents';
import { connect } from '@/e2e/support/sqlite';
import { readValue, writeValue } from './key-values';
import { migrate } from './migrations';
import { Store } from './store';

const FIXTURES = path.join(import.meta.dirname, 'fixtures');

test.each(readdirSync(FIXTURES))('a database written by release %s opens whole', async (release) => {
  const read = (file) => readFileSync(path.join(FIXTURES, release, file));
  // Opened from its bytes, so that migrating leaves the fixture as it is.
  const connection = connect(read('phone.db') as never);
  await migrate(connection);

  const contents = await contentsOf(new Store(connection, 'user'));
  const expected = JSON.parse(read('expected.json').toString());
  expect(contents).toMatchObject({ ...expected, facts: { ...expected.facts, format: DATA_FORMAT } });
  for (const entity of Object.keys(expected.entries)) {
    expect(contents.entries[entity].length, entity).toBeGreaterThan(0);
    for (const entry of contents.entries[entity])
      expect(entry).toMatchObject(definitionOf(entity).schema.parse(entry));
  }
});

test('a family that was kept out of sight after a restore opens as a detached one', async () => {
  const connection = connect(readFileSync(path.join(FIXTURES, '0.1.0', 'phone.db')) as never);
  const store = new Store(connection, 'user');
  const { user, family } = await store.read((db) => readValue(db, 'account'));
  const [since, otherFamily] = ['2024-03-06T09:00:00.000Z', { ...family, id: 'other' }];
  const waiting = { user, family: null, waitingFor: { family, since, otherFamily } };
  await store.write((tx) => writeValue(tx, 'account', waiting));

  await migrate(connection);
  expect(await store.read((db) => readValue(db, 'account'))).toEqual({
    user,
    family,
    joinedAt: since,
    detached: { serverFamily: otherFamily },
  });
});
