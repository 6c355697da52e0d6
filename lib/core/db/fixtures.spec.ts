import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { definitionOf } from '@/domain/entities';
import { contentsOf } from '@/e2e/support/phone-contents';
import { connect } from '@/e2e/support/sqlite';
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
  expect(contents).toMatchObject(expected);
  for (const entity of Object.keys(expected.entries)) {
    expect(contents.entries[entity].length, entity).toBeGreaterThan(0);
    for (const entry of contents.entries[entity]) definitionOf(entity).schema.parse(entry);
  }
});
