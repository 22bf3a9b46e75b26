import Sqlite from 'better-sqlite3';
import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { UsageBatch } from '@core/analytics/batch';
import type { UsageCount } from '@core/analytics/report';
import { reasonOf, Refusal } from '../refusal';

const FILE_NAME = 'usage.db';

// Row ids would keep the order of arrival, and a write-ahead log would keep each batch.
const SETUP = `
PRAGMA journal_mode = TRUNCATE;
PRAGMA synchronous = FULL;
PRAGMA secure_delete = ON;
PRAGMA cache_size = -4000;
CREATE TABLE IF NOT EXISTS counts (
  month TEXT NOT NULL,
  event TEXT NOT NULL,
  phones INTEGER NOT NULL,
  PRIMARY KEY (month, event)
) WITHOUT ROWID;
CREATE TABLE IF NOT EXISTS tokens (token BLOB PRIMARY KEY, month TEXT NOT NULL) WITHOUT ROWID;
`;

interface UsageCounts {
  /** One transaction, on disk when it returns. A batch whose token is known adds nothing. */
  add(batches: readonly UsageBatch[]): void;
  purgeTokensBefore(month: string): void;
  close(): void;
}

function openWith<Result>(path: string, work: (sqlite: Sqlite.Database) => Result): Result {
  let sqlite: Sqlite.Database | undefined;
  try {
    sqlite = new Sqlite(path);
    return work(sqlite);
  } catch (error) {
    sqlite?.close();
    throw new Refusal(`Cannot use ${path}: ${reasonOf(error)}.`);
  }
}

export function openUsageCounts(dataDir: string): UsageCounts {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openWith(join(dataDir, FILE_NAME), (sqlite) => {
    sqlite.exec(SETUP);
    const addToken = sqlite.prepare('INSERT OR IGNORE INTO tokens VALUES (unhex(?), ?)');
    const addPhones = sqlite.prepare(
      'INSERT INTO counts VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET phones = phones + excluded.phones',
    );
    const purge = sqlite.prepare('DELETE FROM tokens WHERE month < ?');
    const add = sqlite.transaction((batches: readonly UsageBatch[]) => {
      const months = new Map<string, Map<string, number>>();
      for (const { token, month, events } of batches) {
        if (addToken.run(token, month).changes === 0) continue;
        const sums = months.get(month) ?? new Map<string, number>();
        months.set(month, sums);
        for (const event of events) sums.set(event, (sums.get(event) ?? 0) + 1);
      }
      for (const [month, sums] of months) {
        for (const [event, phones] of sums) addPhones.run(month, event, phones);
      }
    });
    return {
      add: (batches) => add.immediate(batches),
      purgeTokensBefore: (month) => void purge.run(month),
      close: () => void sqlite.close(),
    };
  });
}

export function readUsageCounts(dataDir: string): UsageCount[] {
  const path = join(dataDir, FILE_NAME);
  if (!existsSync(path)) {
    throw new Refusal(`${dataDir} has no ${FILE_NAME}. Give the --data folder of trek serve.`);
  }
  // Not read-only: after a crash, the first to open the file has to roll its journal back.
  return openWith(path, (sqlite) => {
    const counts = sqlite.prepare<[], UsageCount>('SELECT month, event, phones FROM counts').all();
    sqlite.close();
    return counts;
  });
}
