import { ANALYTICS_TABLES } from './v1/analytics';
import { PACK_TABLES } from './v1/pack';
import { PERSONAL_TABLES } from './v1/personal';
import { TRACK_TABLES } from './v1/tracks';
import { inTurn, type Database, type Sql } from './database';

/** Entry n takes a database from version n to n + 1. A released entry is never edited. */
const MIGRATIONS: readonly string[] = [
  PACK_TABLES + PERSONAL_TABLES + TRACK_TABLES + ANALYTICS_TABLES,
];

export class NewerDatabaseError extends Error {
  constructor() {
    super('The database was written by a newer version of the app.');
  }
}

/** Brings a database up to date. One that it cannot read or does not know is left as it is. */
export async function prepareDatabase(connection: Sql): Promise<Database> {
  const database = inTurn(connection);
  const [row] = await database.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  // Deleted rows are overwritten, and the rollback journal, unlike a write-ahead log, is removed
  // after each transaction: what the user deletes leaves the file.
  await database.exec('PRAGMA secure_delete = ON; PRAGMA foreign_keys = ON');
  for (const [step, statements] of MIGRATIONS.slice(version).entries()) {
    await database.transaction((sql) =>
      sql.exec(`${statements}; PRAGMA user_version = ${version + step + 1}`),
    );
  }
  return database;
}
