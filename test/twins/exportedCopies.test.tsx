import { readFileSync } from 'node:fs';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteExportedCopies, shareCsv } from '@data/records/exportedCopies';
import { browserTwin } from './browserTwin';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** `share` resolves to what the user is handed. `isKept` says whether the app still holds it. */
function keepsTheContract({ share, erase, isKept }) {
  test('the user is handed the latest export, as a CSV under its name', async () => {
    await share('trek-journal.csv', 'an earlier and longer export');
    expect(await share('trek-journal.csv', 'मनाङ')).toMatchObject({
      name: 'trek-journal.csv',
      type: expect.stringMatching(/^text\/csv/),
      text: 'मनाङ',
    });
  });

  test('copies last until Erase, which may also find none', async () => {
    await erase();
    const copies = [await share('trek-journal.csv', 'a'), await share('trek-spending.csv', 'b')];
    expect(await Promise.all(copies.map(isKept))).toEqual([true, true]);
    await erase();
    expect(await Promise.all(copies.map(isKept))).toEqual([false, false]);
  });
}

describe('phone', () => {
  keepsTheContract({
    async share(name, csv) {
      await shareCsv(name, csv);
      const [uri, { mimeType }] = shareAsync.mock.lastCall;
      const file = new File(uri);
      return { uri, name: file.name, type: mimeType, text: await file.text() };
    },
    erase: deleteExportedCopies,
    isKept: ({ uri }) => new File(uri).exists,
  });
});

describe('browser', () => {
  const browser = browserTwin('records/exportedCopies.web');
  const typeAt = (uri) =>
    browser.page.evaluate(
      (address) =>
        fetch(address).then(
          (response) => response.headers.get('content-type'),
          () => null,
        ),
      uri,
    );

  keepsTheContract({
    async share(name, csv) {
      const [download] = await Promise.all([
        browser.page.waitForEvent('download'),
        browser.page.evaluate((args) => twin.shareCsv(args.name, args.csv), { name, csv }),
      ]);
      const uri = download.url();
      const text = readFileSync(await download.path(), 'utf8');
      return { uri, name: download.suggestedFilename(), type: await typeAt(uri), text };
    },
    erase: () => browser.page.evaluate(() => twin.deleteExportedCopies()),
    isKept: async ({ uri }) => (await typeAt(uri)) !== null,
  });
});
