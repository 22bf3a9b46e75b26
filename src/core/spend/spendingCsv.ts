import { spreadsheetCsv } from '../format/csv';
import { plainRupees, type Expense } from './expense';

export function spendingCsv(expenses: readonly Expense[]): string {
  return spreadsheetCsv(
    ['date', 'category', 'amount_npr', 'note'],
    expenses.map((row) => [row.date, row.category, plainRupees(row.amountPaisa), row.note ?? '']),
  );
}
