import type { ArchivedEntry } from '@/domain/archive/format';
import { localDateOf } from '@/domain/calendar';
import { timeText } from '@/domain/input/time';
import type { Units } from '@/domain/units';
import { listEntries } from '@/lib/core/db/entries';
import type { Store } from '@/lib/core/db/store';
import { csvOf, spreadsheetOf, type Cell } from '@/lib/doctor/spreadsheet';
import { t } from '@/lib/kit/text/i18n';

export interface SheetStyle {
  units: Units;
  decimalComma: boolean;
}

/** What only the app can use. The JSON has it. */
const BOOKKEEPING = /^(id|sourceKey|computedDate|portrait|removedAt|removedBy)$|Ids?$/;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:]{8}\.\d{3}Z$/;

/** One baby's records, as the doctor gets them. Null without any. */
export async function careSheetOf(store: Store, babyId: string, style: SheetStyle): Promise<string | null> {
  const [first, last] = await Promise.all(
    [true, false].map(async (oldestFirst) => {
      const [record] = await store.read((db) => listEntries(db, 'record', { babyId, oldestFirst, limit: 1 }));
      return record && localDateOf(record.time);
    }),
  );
  if (!first || !last) return null;
  return spreadsheetOf(store, babyId, { first, last }, style.units, style.decimalComma);
}

/** A column for each field that the entries have, so a new one needs nothing here. `names` says what ids read as. */
export function sheetOf(entries: ArchivedEntry[], names: Map<unknown, string>, style: SheetStyle): string {
  const headings = new Map<string, string>(Object.entries(t('archive.columns', { returnObjects: true })));
  const present = new Set(entries.flatMap(Object.keys));
  const fields = [
    ...[...headings.keys()].filter((field) => present.has(field)),
    ...[...present].filter((field) => !headings.has(field) && !BOOKKEEPING.test(field)),
  ];

  function cellOf(value: unknown, field: string): Cell {
    if (value === null || value === undefined || value === '') return null;
    if (typeof value === 'number') return value;
    if (typeof value === 'boolean') return t(value ? 'doctor.yes' : 'doctor.no');
    if (Array.isArray(value)) return value.map((item) => cellOf(item, field)).join(' ') || null;
    if (typeof value !== 'string') return JSON.stringify(value);
    if (/Ids?$/.test(field)) return names.get(value) ?? null;
    const isInstant = /^date$|At$|time$/i.test(field) && INSTANT.test(value);
    return isInstant ? `${localDateOf(value)} ${timeText(value, false)}` : value;
  }

  const rows = entries.map((entry) => fields.map((field) => cellOf(entry[field], field)));
  return csvOf([fields.map((field) => headings.get(field) ?? field), ...rows], style.decimalComma);
}
