import { manyRecordsSql } from '../../test/manyRecords';
import { expect } from '../support/fixtures';
import { seedDatabase } from '../support/records';
import { button, downloadPack, openTab, shown } from '../support/steps';
import { test } from '../support/tour';
import { storedRows } from '../support/usage';

test('while the database is opening', async ({ page, inspect }) => {
  await page.addInitScript(() => (Worker.prototype.postMessage = () => undefined));
  for (const path of ['routes', 'journal', 'spend']) {
    await page.goto(`/${path}`);
    await expect(page.getByLabel(/^Loading/)).toBeVisible();
    await inspect(`${path}-loading`);
  }
});

test('records that cannot be read', async ({ page, inspect }) => {
  await seedDatabase(page, 'DROP TABLE journal_entries');
  await page.goto('/journal');
  await expect(shown(page, 'Your records could not be read')).toBeVisible();
  await inspect('journal-unreadable');
});

test('a newer release’s database is left alone, and Safety works', async ({ page, inspect }) => {
  await seedDatabase(page, `${manyRecordsSql(3, 1)}; PRAGMA user_version = 99`);
  await page.goto('/journal');
  await expect(shown(page, /^Night 3\./)).toBeAttached();
  await page.reload();
  await expect(shown(page, 'Update the app')).toBeVisible();
  await inspect('storage-newer');
  await openTab(page, 'Safety');
  await expect(shown(page, 'Breathless at rest').first()).toBeAttached();
  expect(await storedRows(page, /journal_entries/)).toHaveLength(3);
});

test.describe('with saved values that the map cannot use', () => {
  test.use({ expectedErrors: /TypeError/ });

  test('only the map fails, and an unknown link leads to it', async ({ page, inspect }) => {
    await downloadPack(page);
    await page.addInitScript(() =>
      localStorage.setItem('map-view', JSON.stringify({ version: 1, state: { camera: {} } })),
    );
    await page.goto('/no-such-screen');
    await expect(shown(page, 'This screen could not be shown')).toBeVisible();
    await inspect('screen-crashed');
    await openTab(page, 'Safety');
    await button(page, /^HAPE/).click();
    await expect(shown(page, 'Coughing up pink froth')).toBeVisible();
  });
});
