import { openDatabaseAsync } from 'expo-sqlite';
import { privateFolder } from '../files/privateFolder';
import type { Database } from './database';
import { prepareDatabase } from './migrations';

let opening: Promise<Database> | null = null;

async function open(): Promise<Database> {
  const sqlite = await openDatabaseAsync('trek.db', {}, await privateFolder());
  return prepareDatabase({
    exec: (statements) => sqlite.execAsync(statements),
    run: async (statement, params = []) => (await sqlite.runAsync(statement, params)).changes,
    all: (query, params = []) => sqlite.getAllAsync(query, params),
  });
}

/** The app's one database. After a failure the next call tries again. */
export function appDatabase(): Promise<Database> {
  opening ??= open().catch((error: unknown) => {
    opening = null;
    throw error;
  });
  return opening;
}
