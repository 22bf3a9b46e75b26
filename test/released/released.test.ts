import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { readNights } from '@data/journal/journalTable';
import { readAllExpenses } from '@data/spend/expenseTable';
import { selectTrackLines, selectTracks } from '@data/tracks/trackTable';
import { testDatabase } from '../sqlite';
import { scratchDir } from '../trek';

// The file is never written again: it stands for what is on users' phones.
test('a database written by release 1.0.0 opens whole', async () => {
  const file = join(scratchDir(), 'trek.db');
  copyFileSync(join(__dirname, 'database-1.db'), file);
  const database = await testDatabase(file);
  const date = '2026-10-14';
  expect(await readNights(database)).toMatchObject([
    { date, line: 'मनाङ, at last 🏔', sleepAltitudeM: 3540 },
  ]);
  expect(await readAllExpenses(database)).toMatchObject([
    { date, amountPaisa: 150050, category: 'teahouse', note: '=Room' },
  ]);
  expect(await selectTracks(database)).toMatchObject([
    { name: 'Walk', distanceKm: 1.1, gainM: null },
  ]);
  expect((await selectTrackLines(database, 'track')).flat(2)).toEqual([84, 28.6, 84, 28.61]);
});
