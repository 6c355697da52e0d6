import './build.mjs';

process.env.DATA_DIR = ':memory:';
delete process.env.DATABASE_URL;
await import(new URL('../dist/server/main.mjs', import.meta.url));

const { require } = await import('tsx/cjs/api');
const { addSampleFamily, SAMPLE_YEAR } = require('./sample/family.ts', import.meta.url);
const { email } = await addSampleFamily(`http://127.0.0.1:${process.env.PORT ?? 8080}`, 'demo@example.com', {
  ...SAMPLE_YEAR,
  timer: true,
});
console.log(`For a generated year of data, sign in as ${email}. Nothing is kept when this stops.`);
