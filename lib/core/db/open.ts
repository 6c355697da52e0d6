import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_SETUP } from '@/lib/core/device/database';
import { migrate } from './migrations';
import { reusingStatements } from './statements';
import { Store } from './store';

const fileOf = (userId: string): string => `${userId}.db`;

export async function openStore(userId: string): Promise<Store> {
  const connection = reusingStatements(await openDatabaseAsync(fileOf(userId)));
  try {
    await connection.execAsync(DATABASE_SETUP);
    await migrate(connection);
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
