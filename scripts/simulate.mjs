import { installIfMissing, run } from './prepare.mjs';

installIfMissing();
run('npx', ['vitest', 'run', 'simulation'], { SIMULATION_SEEDS: process.env.SIMULATION_SEEDS ?? '1000' });
