import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { migrate } from './migrations';
import { Store } from './store';

const fileOf = (userId: string): string => `${userId}.db`;

export async function openStore(userId: string): Promise<Store> {
  const connection = await openDatabaseAsync(fileOf(userId));
  try {
    await migrate(connection);
    // The web build has no write-ahead log, and ignores this.
    await connection.execAsync('PRAGMA journal_mode = WAL');
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return new Store(connection, userId);
}

export function deleteStore(userId: string): Promise<void> {
  return deleteDatabaseAsync(fileOf(userId));
}
