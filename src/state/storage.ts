import { create } from 'zustand';
import { NewerDatabaseError } from '@data/db/migrations';
import { appDatabase } from '@data/db/open';

export type StorageStatus = 'opening' | 'open' | 'newer' | 'unreadable';

export const useStorage = create<{ status: StorageStatus }>(() => ({ status: 'opening' }));

/** Resolves to whether the database opened. */
export async function openStorage(): Promise<boolean> {
  try {
    await appDatabase();
    useStorage.setState({ status: 'open' });
    return true;
  } catch (error) {
    useStorage.setState({ status: error instanceof NewerDatabaseError ? 'newer' : 'unreadable' });
    return false;
  }
}
