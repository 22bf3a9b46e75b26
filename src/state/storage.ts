import { create } from 'zustand';
import { NewerDatabaseError } from '@data/db/migrations';
import { appDatabase } from '@data/db/open';

export type StorageStatus = 'opening' | 'open' | 'newer' | 'unreadable';

export const useStorage = create<{ status: StorageStatus }>(() => ({ status: 'opening' }));

/** Opens the database and runs the first reads, since damage may show only in those. */
export async function openStorage(firstReads: () => Promise<void>): Promise<void> {
  try {
    await appDatabase();
    useStorage.setState({ status: 'open' });
    await firstReads();
  } catch (error) {
    useStorage.setState({ status: error instanceof NewerDatabaseError ? 'newer' : 'unreadable' });
  }
}
