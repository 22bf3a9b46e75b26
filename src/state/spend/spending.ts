import { create } from 'zustand';
import type { Expense } from '@core/spend/expense';
import type { Sql } from '@data/db/database';
import { appDatabase } from '@data/db/open';
import {
  readCategoryTotals,
  readExpensePage,
  removeExpense,
  writeExpense,
  type CategoryTotals,
  type ListedExpense,
} from '@data/spend/expenseTable';

const PAGE_SIZE = 200;

interface Spending {
  status: 'loading' | 'ready' | 'failed';
  /** The newest expenses, as far as the list has been scrolled. */
  listed: ListedExpense[];
  hasMore: boolean;
  /** Of all expenses, listed or not. */
  totals: CategoryTotals;
}

const NOTHING = { listed: [], hasMore: false, totals: {} };

export const useSpending = create<Spending>(() => ({ status: 'loading', ...NOTHING }));

let lastRead = Promise.resolve();

/** Reads take turns, so that a page is never added to a list that has changed since. */
function readInTurn(read: (sql: Sql, now: Spending) => Promise<Partial<Spending>>): Promise<void> {
  lastRead = lastRead
    .then(async () => useSpending.setState(await read(await appDatabase(), useSpending.getState())))
    .catch(() => useSpending.setState({ status: 'failed', ...NOTHING }));
  return lastRead;
}

/** Keeps the list as long as it was, and so its scroll position. A failure shows in `status`. */
export function loadSpending(): Promise<void> {
  return readInTurn(async (sql, before) => {
    const count = Math.max(PAGE_SIZE, before.listed.length);
    const listed = await readExpensePage(sql, 0, count);
    const totals = await readCategoryTotals(sql);
    return { status: 'ready', listed, hasMore: listed.length === count, totals };
  });
}

export function listOlderExpenses(): Promise<void> {
  return readInTurn(async (sql, { listed, hasMore }) => {
    if (!hasMore) return {};
    const page = await readExpensePage(sql, listed.length, PAGE_SIZE);
    return { listed: listed.concat(page), hasMore: page.length === PAGE_SIZE };
  });
}

export async function saveExpense(expense: Expense): Promise<void> {
  await writeExpense(await appDatabase(), expense, new Date());
  await loadSpending();
}

export async function deleteExpense(id: string): Promise<void> {
  await removeExpense(await appDatabase(), id);
  await loadSpending();
}
