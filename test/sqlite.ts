import Sqlite from 'better-sqlite3';
import type { Sql } from '@data/db/database';
import { prepareDatabase } from '@data/db/migrations';

export function connect(file = ':memory:'): Sql & { close(): void } {
  const sqlite = new Sqlite(file);
  return {
    exec: async (statements) => void sqlite.exec(statements),
    run: async (statement, params = []) => sqlite.prepare(statement).run(params).changes,
    all: async (query, params = []) => sqlite.prepare(query).all(params) as never,
    close: () => void sqlite.close(),
  };
}

/** Real SQLite with the app's migrations applied. */
export const testDatabase = (file?: string) => prepareDatabase(connect(file));
