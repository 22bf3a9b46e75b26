import { create } from 'zustand';
import type { JournalEntry } from '@core/journal/entry';
import { appDatabase } from '@data/db/open';
import { readNights, removeNight, writeNight } from '@data/journal/journalTable';

interface Journal {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  nights: JournalEntry[];
  justSavedId: string | null;
}

export const useJournal = create<Journal>(() => ({
  status: 'loading',
  nights: [],
  justSavedId: null,
}));

/** Never rejects: a failure shows in `status`. */
export async function loadJournal(): Promise<void> {
  try {
    useJournal.setState({ status: 'ready', nights: await readNights(await appDatabase()) });
  } catch {
    useJournal.setState({ status: 'failed', nights: [] });
  }
}

export function nightOn(date: string): JournalEntry | undefined {
  return useJournal.getState().nights.find((night) => night.date === date);
}

export async function saveNight(entry: JournalEntry): Promise<void> {
  await writeNight(await appDatabase(), entry, new Date());
  await loadJournal();
  useJournal.setState({ justSavedId: entry.id });
}

export async function deleteNight(id: string): Promise<void> {
  await removeNight(await appDatabase(), id);
  await loadJournal();
}
