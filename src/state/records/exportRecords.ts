import { journalCsv } from '@core/journal/journalCsv';
import { spendingCsv } from '@core/spend/spendingCsv';
import { appDatabase } from '@data/db/open';
import { readNights } from '@data/journal/journalTable';
import { shareCsv } from '@data/records/exportedCopies';
import { readAllExpenses } from '@data/spend/expenseTable';

export type RecordKind = 'journal' | 'spending';

async function csvOf(kind: RecordKind): Promise<string | null> {
  const database = await appDatabase();
  if (kind === 'journal') {
    const nights = await readNights(database);
    return nights.length > 0 ? journalCsv(nights.reverse()) : null;
  }
  const expenses = await readAllExpenses(database);
  return expenses.length > 0 ? spendingCsv(expenses) : null;
}

/** Opens the share sheet with a CSV file, oldest record first. */
export async function exportRecords(kind: RecordKind): Promise<'shared' | 'empty'> {
  const csv = await csvOf(kind);
  if (csv === null) return 'empty';
  await shareCsv(`trek-${kind}.csv`, csv);
  return 'shared';
}
