import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connect } from '../../support/sqlite';

export const folder = mkdtempSync(path.join(tmpdir(), 'phone-'));

/** The SQLite databases that the app has opened, the newest last. */
export const opened = [];

export async function openDatabaseAsync(name) {
  const connection = connect(path.join(folder, name));
  opened.push(connection.database);
  return {
    ...connection,
    async prepareAsync(source) {
      const statement = connection.database.prepare(source);
      return {
        async executeAsync(values) {
          const rows = statement.reader ? statement.all(values) : [];
          const changes = statement.reader ? 0 : statement.run(values).changes;
          return { changes, getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {},
      };
    },
  };
}

export const deleteDatabaseAsync = async (name) => rmSync(path.join(folder, name));
