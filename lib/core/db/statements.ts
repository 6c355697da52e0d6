import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { Connection, SqlValue } from './store';

const MOST_KEPT = 100;

/** Keeps prepared statements. Preparing one and ending it are each a round trip to SQLite's thread. */
export function reusingStatements(database: SQLiteDatabase): Connection {
  // Least recently used first. One that is in use is not here, since reads of the same text may overlap.
  const idle: { source: string; statement: SQLiteStatement }[] = [];

  async function execute<Row>(source: string, values: SqlValue[]): Promise<{ rows: Row[]; changes: number }> {
    const index = idle.findIndex((kept) => kept.source === source);
    const [kept] = index < 0 ? [] : idle.splice(index, 1);
    const statement = kept?.statement ?? (await database.prepareAsync(source));
    try {
      const result = await statement.executeAsync<Row>(values);
      // A statement with rows left to give would hold up the next commit.
      const rows = await result.getAllAsync();
      idle.push({ source, statement });
      if (idle.length > MOST_KEPT) void idle.shift()?.statement.finalizeAsync();
      return { rows, changes: result.changes };
    } catch (error) {
      // Ending a failed statement reports its failure again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    execAsync: (statements) => database.execAsync(statements),
    runAsync: execute,
    getAllAsync: async <Row>(source: string, values: SqlValue[]) => (await execute<Row>(source, values)).rows,
    async closeAsync() {
      await Promise.all(idle.splice(0).map(({ statement }) => statement.finalizeAsync()));
      await database.closeAsync();
    },
  };
}
