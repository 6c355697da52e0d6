import { randomUUID } from 'node:crypto';
import { parse } from 'papaparse';
import { expect } from 'vitest';
import { METRIC, type Units } from '@/domain/units';
import { createEntry, deleteEntry } from '@/lib/core/db/edits';
import { migrate } from '@/lib/core/db/migrations';
import { Store } from '@/lib/core/db/store';
import { spreadsheetOf } from '@/lib/doctor/spreadsheet';
import { summaryOf } from '@/lib/doctor/summary';
import { connect } from './sqlite';

export const IMPERIAL: Units = {
  weight: 'lb',
  length: 'in',
  volume: 'floz',
  temperature: 'fahrenheit',
  bilirubin: 'umol',
};
export const MARCH = { first: '2024-03-01', last: '2024-03-06' };
export const baby = {
  id: randomUUID(),
  familyId: randomUUID(),
  name: 'Mia',
  sex: 'girl',
  birthDate: '2024-01-01',
  born: true,
  authorId: null,
} as const;

/** Times without a zone are on the phone's clock. */
export async function phoneWith(records) {
  const connection = connect();
  await migrate(connection);
  const store = new Store(connection, randomUUID());
  await store.write(async (tx) => {
    for (const { deleted, time, ...fields } of records) {
      const id = randomUUID();
      await createEntry(tx, 'record', id, { babyId: baby.id, time: new Date(time).toISOString(), ...fields });
      if (deleted) await deleteEntry(tx, 'record', id);
    }
  });
  return store;
}

export const formula = (time, ml, more = {}) => ({ type: 'formula', time, ml, ...more });

export async function sheetOf(records, { units = METRIC, days = MARCH, decimalComma = false } = {}) {
  const csv = await spreadsheetOf(await phoneWith(records), baby.id, days, units, decimalComma);
  const { data, errors } = parse<Record<string, string>>(csv, {
    header: true,
    delimiter: decimalComma ? ';' : ',',
  });
  expect(errors).toEqual([]);
  return { csv, rows: data.map((row) => Object.fromEntries(Object.entries(row).filter(([, cell]) => cell))) };
}

/** The summary's source, and each of its tables as lines of cells. */
export async function summaryWith(records, units = METRIC, { days = MARCH } = {}) {
  const printed = { today: days.last, zone: 'Europe/London' };
  const { source } = (await summaryOf(await phoneWith(records), baby, days, units, printed)).body;
  const tables = [...source.matchAll(/<table aria-label="(.*?)">(.*?)<\/table>/gs)].map(([, name, rows]) => [
    name,
    rows
      .match(/<tr>.*?<\/tr>/gs)
      .map((row) => row.replace(/<\/t[dh]><t[dh].*?>/g, ' | ').replace(/<.*?>/g, '')),
  ]);
  return { source, tables: Object.fromEntries(tables) };
}
