import { appDatabase } from '@data/db/open';
import { eraseRecordTables } from '@data/records/eraseTables';
import { deleteExportedCopies } from '@data/records/exportedCopies';
import { eraseUsage } from '../analytics/analytics';
import { loadJournal } from '../journal/journal';
import { loadSpending } from '../spend/spending';

/** Rejects unless all is gone. The records go last, so that a failure never looks like success. */
export async function eraseRecords(): Promise<void> {
  await deleteExportedCopies();
  await eraseUsage();
  await eraseRecordTables(await appDatabase());
  await Promise.all([loadJournal(), loadSpending()]);
}
