import { expect } from '../support/fixtures';
import { gpxOf, pickGpx } from '../support/gpx';
import { addExpense, addNight, field, NIGHT_ALTITUDE } from '../support/records';
import { button, downloadPack, openTab, shown } from '../support/steps';
import { test } from '../support/tour';

test('the journal and spending', async ({ page, inspect }) => {
  await page.clock.setSystemTime(new Date('2026-10-14T12:00Z'));
  await page.goto('/journal');
  await expect(shown(page, 'No nights yet')).toBeVisible();
  await inspect('journal-empty');
  await button(page, 'Tonight').click();
  await inspect('night');
  await button(page, /^Date, /).click();
  await inspect('night-date');
  await button(page, 'Close').click();
  await field(page, NIGHT_ALTITUDE).fill('7000');
  await button(page, 'Save').click();
  await inspect('night-refused');
  await button(page, 'Back').click();
  await inspect('night-discard');
  await button(page, 'Discard').click();
  await addNight(page, 'Rest day in मनाङ. Walked up to Ice Lake.', '3540', '2026-10-13');
  await addNight(page, 'Cold, and a slight headache.', '4200');
  await inspect('journal-advisory');

  await openTab(page, 'Spend');
  await inspect('spend-empty');
  await button(page, 'Add').click();
  await field(page, 'Amount (NPR)').fill('1,5');
  await button(page, 'Save').click();
  await inspect('expense-refused');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await addExpense(page, '1,500', 'Teahouse', 'Room and a hot shower');
  await addExpense(page, '99,99,999.50', 'Permit');
  await inspect('spend');
});

test('GPX tracks', async ({ page, inspect }) => {
  await downloadPack(page);
  await button(page, 'GPX tracks').click();
  await expect(shown(page, 'No tracks yet')).toBeVisible();
  await inspect('tracks-empty');
  await pickGpx(page, gpxOf('Empty', []));
  await expect(shown(page, 'No track points found')).toBeVisible();
  await inspect('tracks-refused');
  const lukla = [
    [86.73, 27.69, 2860],
    [86.71, 27.8, 3440],
  ];
  await pickGpx(page, gpxOf('Lukla to Namche Bazaar by the high path', lukla));
  await expect(shown(page, 'Outside offline map')).toBeVisible();
  await inspect('tracks-naming');
  await button(page, 'Save').click();
  await inspect('tracks');
  await button(page, /^Delete /).click();
  await inspect('tracks-delete');
});
