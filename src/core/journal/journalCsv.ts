import { spreadsheetCsv } from '../format/csv';
import type { JournalEntry } from './entry';

export function journalCsv(entries: readonly JournalEntry[]): string {
  return spreadsheetCsv(
    ['date', 'sleeping_altitude_m', 'line'],
    entries.map(({ date, sleepAltitudeM, line }) => [date, sleepAltitudeM, line]),
  );
}
