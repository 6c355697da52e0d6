import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { connect } from '@/e2e/support/sqlite';
import { Store } from './store';

const piece = fc.record({ alone: fc.boolean(), fails: fc.boolean(), steps: fc.nat(20) });

test('a write follows all before it and precedes all after it, whatever fails', () =>
  fc.assert(
    fc.asyncProperty(fc.array(piece), async (pieces) => {
      const store = new Store(connect(), 'user');
      const events = [];
      const results = await Promise.allSettled(
        pieces.map(({ alone, fails, steps }, index) =>
          store[alone ? 'write' : 'read'](async () => {
            events.push(`start ${index}`);
            for (let step = 0; step < steps; step++) await Promise.resolve();
            events.push(`end ${index}`);
            if (fails) throw new Error('failed');
          }),
        ),
      );
      expect(results.map(({ status }) => status === 'rejected')).toEqual(pieces.map(({ fails }) => fails));
      for (const [later, { alone }] of pieces.entries()) {
        for (let earlier = 0; earlier < later; earlier++) {
          if (alone || pieces[earlier].alone)
            expect(events.indexOf(`end ${earlier}`)).toBeLessThan(events.indexOf(`start ${later}`));
        }
      }
    }),
    { seed: 1 },
  ));

test('a read does not wait for the one before it', async () => {
  const store = new Store(connect(), 'user');
  void store.read(() => new Promise(() => {}));
  expect(await store.read(async () => 'done')).toBe('done');
});
