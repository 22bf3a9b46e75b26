import type { Expense, SpendCategory } from '@core/spend/expense';
import type { Sql } from '../db/database';

export type CategoryTotals = Partial<Record<SpendCategory, number>>;

export interface ListedExpense extends Expense {
  /** Set on the first expense of each date: all that was spent that day. */
  dayTotalPaisa: number | null;
}

const COLUMNS = 'id, date, amountPaisa, category, note';

/** Newest date first, and within a date the last one added. The index gives this order for free. */
export function readExpensePage(sql: Sql, offset: number, count: number): Promise<ListedExpense[]> {
  return sql.all(
    `SELECT ${COLUMNS},
       CASE WHEN rowid = (SELECT MAX(rowid) FROM expenses WHERE date = listed.date)
         THEN (SELECT TOTAL(amountPaisa) FROM expenses WHERE date = listed.date)
       END AS dayTotalPaisa
     FROM expenses AS listed ORDER BY date DESC, rowid DESC LIMIT ? OFFSET ?`,
    [count, offset],
  );
}

/** Oldest first. */
export function readAllExpenses(sql: Sql): Promise<Expense[]> {
  return sql.all(`SELECT ${COLUMNS} FROM expenses ORDER BY date, rowid`);
}

export async function readCategoryTotals(sql: Sql): Promise<CategoryTotals> {
  const rows = await sql.all<{ category: SpendCategory; paisa: number }>(
    'SELECT category, TOTAL(amountPaisa) AS paisa FROM expenses GROUP BY category',
  );
  return Object.fromEntries(rows.map(({ category, paisa }) => [category, paisa]));
}

/** Adds the expense, or updates the one with its id. */
export async function writeExpense(sql: Sql, expense: Expense, now: Date): Promise<void> {
  const { id, date, amountPaisa, category, note } = expense;
  await sql.run(
    `INSERT INTO expenses (${COLUMNS}, createdAt) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET date = excluded.date, amountPaisa = excluded.amountPaisa,
       category = excluded.category, note = excluded.note`,
    [id, date, amountPaisa, category, note, now.toISOString()],
  );
}

export async function removeExpense(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM expenses WHERE id = ?', [id]);
}
