import { afterAll, beforeAll, describe, test } from 'vitest';
import { startDurableServer } from '@/e2e/support/server';
import { simulate } from '@/e2e/support/simulation/run';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 10);
// A backup copies the whole server, so a long run moves to a fresh one now and then.
const SEEDS_PER_SERVER = 25;

// Seeds that once found a fault, and so run in the quick set too.
const PROVEN = [144, 261];

const seeds = [...new Set([...Array.from({ length: SEEDS }, (_, index) => index + 1), ...PROVEN])];

for (let first = 0; first < seeds.length; first += SEEDS_PER_SERVER) {
  describe('seven phones on a faulty network end with the same, winning versions', () => {
    let server;
    beforeAll(async () => void (server = await startDurableServer()));
    afterAll(() => server.stop());

    for (const seed of seeds.slice(first, first + SEEDS_PER_SERVER)) {
      test(`seed ${seed}`, () => simulate(server, seed));
    }
  });
}
