import { afterAll, beforeAll, describe, test } from 'vitest';
import { startDurableServer } from '@/e2e/support/server';
import { simulate } from '@/e2e/support/simulation/run';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 10);
// A backup copies the whole server, so a long run moves to a fresh one now and then.
const SEEDS_PER_SERVER = 25;

for (let first = 1; first <= SEEDS; first += SEEDS_PER_SERVER) {
  describe('seven phones on a faulty network end with the same, winning versions', () => {
    let server;
    beforeAll(async () => void (server = await startDurableServer()));
    afterAll(() => server.stop());

    for (let seed = first; seed <= Math.min(first + SEEDS_PER_SERVER - 1, SEEDS); seed++) {
      test(`seed ${seed}`, () => simulate(server, seed));
    }
  });
}
