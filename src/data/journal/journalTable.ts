import type { JournalEntry } from '@core/journal/entry';
import type { Sql } from '../db/database';

/** Newest first. */
export function readNights(sql: Sql): Promise<JournalEntry[]> {
  return sql.all('SELECT id, date, line, sleepAltitudeM FROM journal_entries ORDER BY date DESC');
}

/** Adds the entry, or updates the one with its id. Fails if another entry has its date. */
export async function writeNight(sql: Sql, entry: JournalEntry, now: Date): Promise<void> {
  const stamp = now.toISOString();
  await sql.run(
    `INSERT INTO journal_entries (id, date, line, sleepAltitudeM, createdAt, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET date = excluded.date, line = excluded.line,
       sleepAltitudeM = excluded.sleepAltitudeM, updatedAt = excluded.updatedAt`,
    [entry.id, entry.date, entry.line, entry.sleepAltitudeM, stamp, stamp],
  );
}

export async function removeNight(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM journal_entries WHERE id = ?', [id]);
}
