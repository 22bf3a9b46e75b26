import { daysApart, nepalDay, phoneDay } from '../format/calendar';
import { risesTooFast } from '../routes/nightRise';

export interface JournalEntry {
  id: string;
  date: string;
  line: string;
  sleepAltitudeM: number;
}

export interface FastRise {
  night: JournalEntry;
  previous: JournalEntry;
}

/** A phone left on home time is still on yesterday when it is today in Nepal. */
export function latestJournalDay(now: Date): string {
  const [onPhone, inNepal] = [phoneDay(now), nepalDay(now.getTime())];
  return onPhone > inNepal ? onPhone : inNepal;
}

/** The rise to warn of: to the night just saved or else, while it is recent, to the latest night. */
export function riseToWarnOf(
  newestFirst: readonly JournalEntry[],
  justSavedId: string | null,
  today: string,
): FastRise | null {
  function riseTo(index: number): FastRise | null {
    const [night, previous] = [newestFirst[index], newestFirst[index + 1]];
    if (!night || !previous) return null;
    return risesTooFast(previous.sleepAltitudeM, night.sleepAltitudeM) ? { night, previous } : null;
  }
  const latest = riseTo(0);
  return (
    riseTo(newestFirst.findIndex(({ id }) => id === justSavedId)) ??
    (latest && daysApart(latest.night.date, today) <= 1 ? latest : null)
  );
}
