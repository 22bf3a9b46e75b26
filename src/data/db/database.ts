export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  /** Several statements, with no parameters. */
  exec(statements: string): Promise<void>;
  /** Resolves to the number of rows changed. */
  run(statement: string, params?: SqlValue[]): Promise<number>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends Sql {
  /** Inside, use only `sql`: the database itself waits for the transaction to end. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

/**
 * Takes calls one at a time. On a shared connection, a journal entry saved during someone else's
 * transaction would otherwise be rolled back with it.
 */
export function inTurn(connection: Sql): Database {
  let last: Promise<unknown> = Promise.resolve();
  function queue<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  }
  return {
    exec: (statements) => queue(() => connection.exec(statements)),
    run: (statement, params) => queue(() => connection.run(statement, params)),
    all: (query, params) => queue(() => connection.all(query, params)),
    transaction: (work) =>
      queue(async () => {
        await connection.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.exec('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and the first error is the one to tell.
          await connection.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
