import type { Reader, Transaction } from './store';

/** Small named values that stay on this phone. Those named `family.…` go when the family does. */
export async function readValue<Value>(db: Reader, name: string): Promise<Value | undefined> {
  const [row] = await db.all<{ value: string }>('SELECT value FROM facts WHERE name = ?', name);
  return row && (JSON.parse(row.value) as Value);
}

/** All values under a prefix, by the rest of their names. */
export async function readValues<Value>(db: Reader, prefix: string): Promise<Record<string, Value>> {
  const rows = await db.all<{ name: string; value: string }>(
    'SELECT * FROM facts WHERE name GLOB ?',
    `${prefix}*`,
  );
  return Object.fromEntries(
    rows.map(({ name, value }) => [name.slice(prefix.length), JSON.parse(value) as Value]),
  );
}

/** `undefined` removes it. */
export async function writeValue(tx: Transaction, name: string, value: unknown): Promise<void> {
  if (value === undefined) await tx.run('DELETE FROM facts WHERE name = ?', name);
  else await tx.run('INSERT OR REPLACE INTO facts VALUES (?, ?)', name, JSON.stringify(value));
}
