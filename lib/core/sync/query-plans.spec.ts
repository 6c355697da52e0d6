import { expect, test } from 'vitest';
import { connect } from '@/e2e/support/sqlite';
import { migrate } from '@/lib/core/db/migrations';
import { readWaiting } from '@/lib/core/db/outbox';
import { Store } from '@/lib/core/db/store';
import { deleteOrphans } from './orphans';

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
    await deleteOrphans(tx);
  });
  const steps = plans.map(({ detail }) => detail).join('\n');
  expect(steps).toContain('(entity=? AND id=?)');
  expect(steps).not.toMatch(/SCAN entries|TEMP B-TREE/);
});
