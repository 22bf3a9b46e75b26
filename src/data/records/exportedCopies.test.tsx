import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteExportedCopies, shareCsv } from './exportedCopies';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('on a phone the share sheet gets the latest export, and Erase deletes the copy', async () => {
  await deleteExportedCopies();
  await shareCsv('trek-journal.csv', 'an earlier and longer export');
  await shareCsv('trek-journal.csv', 'मनाङ');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toBe('मनाङ');

  await deleteExportedCopies();
  expect(new File(uri).exists).toBe(false);
});
