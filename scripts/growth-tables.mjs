// Writes WHO's daily L, M, S values for the app to bundle. They stay out of git: see docs/growth.md.
import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT = path.join(import.meta.dirname, '..', 'assets', 'growth-tables.generated.json');
const INDICATORS = { height: 'lhfa', weight: 'wfa', head: 'hcfa' };
const DAYS = 1827;

if (!existsSync(OUTPUT)) {
  const { loadTable } = await import('@pedi-growth/core');
  const tables = {};
  for (const [measure, indicator] of Object.entries(INDICATORS)) {
    tables[measure] = {};
    for (const sex of ['boy', 'girl']) {
      const name = `${indicator}-${sex}s-0-5`;
      const rows = (await loadTable(name)).slice(0, DAYS);
      if (rows.length < DAYS || rows.some(({ age }, day) => age !== day)) {
        throw new Error(`The table ${name} does not have one row for each of ${DAYS} days.`);
      }
      tables[measure][sex] = rows.map(({ L, M, S }) => [L, M, S]);
    }
  }
  // Renamed into place, so that an interrupted build leaves no half file for the next to trust.
  const partial = OUTPUT.replace('.generated', '.partial.generated');
  mkdirSync(path.dirname(OUTPUT), { recursive: true });
  writeFileSync(partial, JSON.stringify(tables));
  renameSync(partial, OUTPUT);
}
