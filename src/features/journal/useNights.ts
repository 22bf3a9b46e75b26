import { useEffect } from 'react';
import { loadJournal, useJournal } from '@state/journal/journal';

/** The journal, read when a screen first needs it. */
export function useNights(): ReturnType<typeof useJournal.getState> {
  useEffect(() => {
    if (useJournal.getState().status !== 'ready') void loadJournal();
  }, []);
  return useJournal();
}
