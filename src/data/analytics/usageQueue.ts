import type { UsageQueue } from '@core/analytics/reporter';
import { KEEP_DAYS, monthOfDay } from '@core/analytics/timing';
import { planBatches, type QueuedEvent, type WaitingBatch } from '@core/analytics/waiting';
import type { Database, Sql } from '../db/database';

/** In `usage_counted`, stands for every event of a month whose details have been forgotten. */
const WHOLE_MONTH = '*';

/** `checked` is kept only while something waits; `frozen` is the day of the last new batch. */
type DayName = 'checked' | 'frozen';

const DROP_WAITING = `DELETE FROM usage_queue; DELETE FROM usage_frozen;
  DELETE FROM usage_days WHERE name = 'checked'`;

async function readDay(sql: Sql, name: DayName): Promise<string | undefined> {
  const rows = await sql.all<{ day: string }>('SELECT day FROM usage_days WHERE name = ?', [name]);
  return rows[0]?.day;
}

function writeDay(sql: Sql, name: DayName, day: string): Promise<number> {
  return sql.run('INSERT OR REPLACE INTO usage_days VALUES (?, ?)', [name, day]);
}

/** Forgets which events a month has counted. None is counted again, since it might be a repeat. */
async function closeMonths(sql: Sql, { except = '' } = {}): Promise<void> {
  const params = [WHOLE_MONTH, except];
  await sql.run(
    'INSERT OR IGNORE INTO usage_counted SELECT month, ? FROM usage_counted WHERE month <> ?',
    params,
  );
  await sql.run('DELETE FROM usage_counted WHERE json <> ? AND month <> ?', params);
}

async function dropExpired(sql: Sql, today: string): Promise<void> {
  // After the clock has gone back, the age of what waits is unknown.
  if (((await readDay(sql, 'checked')) ?? today) > today) await sql.exec(DROP_WAITING);
  await sql.run(`DELETE FROM usage_queue WHERE date(day, '+${KEEP_DAYS} days') <= ?`, [today]);
  await sql.run('DELETE FROM usage_frozen WHERE expiresOn <= ?', [today]);
  // Another month is closed, not just forgotten: the clock may yet return to it.
  await closeMonths(sql, { except: monthOfDay(today) });
}

async function noteClock(sql: Sql, today: string): Promise<void> {
  const waiting = await sql.all('SELECT 1 FROM usage_queue UNION SELECT 1 FROM usage_frozen');
  if (waiting.length === 0) await sql.exec(DROP_WAITING);
  else if ((await readDay(sql, 'checked')) !== today) await writeDay(sql, 'checked', today);
}

const readQueue = (sql: Sql): Promise<QueuedEvent[]> =>
  sql.all('SELECT json, day, token FROM usage_queue');

const readFrozen = (sql: Sql): Promise<WaitingBatch[]> =>
  sql.all("SELECT token, body, expiresOn, 'frozen' AS stage FROM usage_frozen");

async function freezeIfDue(sql: Sql, today: string): Promise<void> {
  if ((await readFrozen(sql)).length > 0 || (await readDay(sql, 'frozen')) === today) return;
  const [batch] = planBatches(await readQueue(sql), today);
  if (batch?.stage !== 'ready') return;
  const { token, body, expiresOn, month } = batch;
  await sql.run('INSERT INTO usage_frozen VALUES (?, ?, ?)', [token, body, expiresOn]);
  // From here on the server may have counted them, whatever reply does or does not come.
  for (const json of batch.events) {
    await sql.run('INSERT INTO usage_counted VALUES (?, ?)', [month, json]);
    await sql.run('DELETE FROM usage_queue WHERE month = ? AND json = ?', [month, json]);
  }
  await writeDay(sql, 'frozen', today);
}

export function createUsageQueue(
  database: () => Promise<Database>,
  drawToken: () => string,
): UsageQueue {
  const atomically = async <Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> =>
    (await database()).transaction(work);

  const onDay = <Result>(today: string, work: (sql: Sql) => Promise<Result>): Promise<Result> =>
    atomically(async (sql) => {
      await dropExpired(sql, today);
      const result = await work(sql);
      await noteClock(sql, today);
      return result;
    });

  return {
    add: (json, today) =>
      onDay(today, async (sql) => {
        const month = monthOfDay(today);
        await sql.run(
          `INSERT OR IGNORE INTO usage_queue SELECT ?, ?, ?, ?
           WHERE NOT EXISTS (SELECT 1 FROM usage_counted WHERE month = ? AND json IN (?, ?))`,
          [month, json, today, drawToken(), month, json, WHOLE_MONTH],
        );
      }),
    freeze: (today) =>
      onDay(today, async (sql) => {
        await freezeIfDue(sql, today);
        return (await readFrozen(sql))[0] ?? null;
      }),
    acknowledge: (token) =>
      atomically(async (sql) => {
        await sql.run('DELETE FROM usage_frozen WHERE token = ?', [token]);
      }),
    waiting: (today) =>
      onDay(today, async (sql) => [
        ...(await readFrozen(sql)),
        ...planBatches(await readQueue(sql), today),
      ]),
    // What was counted stays, or switching off and on again would count it twice.
    clear: () => atomically((sql) => sql.exec(DROP_WAITING)),
    forgetCounted: () => atomically((sql) => closeMonths(sql)),
  };
}
