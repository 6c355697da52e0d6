import Sqlite from 'better-sqlite3';

/** expo-sqlite's async API over a real SQLite database. */
export function connect(file = ':memory:') {
  const database = new Sqlite(file);
  return {
    database,
    execAsync: async (statements) => void database.exec(statements),
    runAsync: async (statement, values) => database.prepare(statement).run(values),
    getAllAsync: async (statement, values) => database.prepare(statement).all(values),
    closeAsync: async () => void database.close(),
  };
}
