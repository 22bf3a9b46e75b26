import type { Database } from '../db/database';

/** Both or neither. The connection's `secure_delete` overwrites every page that they used. */
export function eraseRecordTables(database: Database): Promise<void> {
  return database.transaction((sql) =>
    sql.exec('DELETE FROM journal_entries; DELETE FROM expenses'),
  );
}
