import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { setFix } from './support/map';
import {
  addNight,
  field,
  NIGHT_ALTITUDE,
  NIGHT_LINE,
  pickDay,
  saveForm,
  seedDatabase,
} from './support/records';
import { button, expectAccessible, shown } from './support/steps';

// West of Greenwich, where a day that is parsed as an instant slips to the day before.
test.use({ timezoneId: 'America/Los_Angeles' });
test.beforeEach(({ page }) => page.clock.setSystemTime(new Date('2026-10-14T20:00:00-07:00')));

const line = (page: Page) => field(page, NIGHT_LINE);
const altitude = (page: Page) => field(page, NIGHT_ALTITUDE);
const rows = (page: Page) => button(page, /^\d+ Oct 2026/);

async function openTonight(page: Page) {
  await page.goto('/journal');
  await button(page, 'Tonight').click();
}

test('Acceptance 8: Journal altitude', async ({ page }) => {
  await openTonight(page);
  await expect(altitude(page)).toHaveValue('');
  await line(page).fill('Cold night at Letdar');
  await altitude(page).fill('7,000');
  await button(page, 'Save').click();
  await expect(shown(page, 'Sleeping altitude must be 0 to 6,000 m.')).toBeVisible();
  await expectAccessible(page);
  await altitude(page).fill('4,200');
  await saveForm(page);
  await expect(rows(page)).toHaveText([/14 Oct 2026.*4,200\sm.*Cold night at Letdar/]);
  await expectAccessible(page);

  await page.reload();
  await rows(page).click();
  await line(page).fill('Warm night at Letdar');
  await saveForm(page);
  await expect(rows(page)).toHaveText([/Warm night/]);

  await rows(page).click();
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'No nights yet')).toBeVisible();
});

test('a fast rise is saved, with an advisory that leads to the AMS card', async ({ page }) => {
  await page.goto('/journal');
  await addNight(page, 'Manang', '3540', '2026-10-12');
  await addNight(page, 'Yak Kharka', '4040');
  await expect(rows(page)).toHaveCount(2);
  await expect(button(page, 'Read the AMS card')).toBeHidden();

  await rows(page).first().click();
  await altitude(page).fill('4041');
  await saveForm(page);
  await expect(shown(page, /Sleeping 501\sm higher than on 12 Oct 2026/)).toBeVisible();
  await button(page, 'Read the AMS card').click();
  await expect(shown(page, 'Signs of acute mountain sickness')).toBeVisible();
});

test('a second entry for a date opens the first, and neither text is lost', async ({ page }) => {
  await page.goto('/journal');
  await addNight(page, 'Saved earlier', '3540', '2026-10-12');
  await button(page, 'Tonight').click();
  await line(page).fill('Just typed');
  await pickDay(page, '2026-10-12');
  await expect(shown(page, 'This date already has an entry')).toBeVisible();
  await expect(line(page)).toHaveValue('Saved earlier\nJust typed');
  await expect(altitude(page)).toHaveValue('3540');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  // A slip of the finger can be taken back.
  await pickDay(page, '2026-10-13');
  await expect(line(page)).toHaveValue('Just typed');
  await pickDay(page, '2026-10-12');
  await saveForm(page);
  await expect(rows(page)).toHaveText([/12 Oct 2026.*Saved earlier\sJust typed/]);

  await addNight(page, 'Tonight', '3600');
  await rows(page).first().click();
  await pickDay(page, '2026-10-12');
  await button(page, 'Save').click();
  await expect(shown(page, '12 Oct 2026 already has an entry')).toBeVisible();
  await pickDay(page, '2026-10-11');
  await saveForm(page);
  await expect(rows(page)).toHaveText([/^12 Oct.*Saved earlier/, /^11 Oct.*Tonight/]);
});

test('today in Nepal can be picked, and no later day', async ({ page }) => {
  await openTonight(page);
  await pickDay(page, '2026-10-15');
  await button(page, 'Date, 15 Oct 2026').click();
  await expect(button(page, '16')).toBeDisabled();
  await expectAccessible(page);
});

test('GPS fills the altitude, but never over what was typed', async ({ page }) => {
  await setFix(page, { lon: 84.02, lat: 28.67, altitude: 3540 });
  await openTonight(page);
  await expect(altitude(page)).toHaveValue('3540');
  await button(page, 'Back').click();
  await button(page, 'Tonight').click();
  await altitude(page).fill('3600');
  await line(page).focus();
  await setFix(page, { lon: 84.021, lat: 28.67, altitude: 3555 });
  await expect(shown(page, /GPS says 3,555\sm/)).toBeVisible();
  await expect(altitude(page)).toHaveValue('3600');
});

test('typed text outlasts Back, Safety and a failed save', async ({ page }) => {
  await seedDatabase(
    page,
    `CREATE TABLE refusals AS SELECT 1;
     CREATE TRIGGER refuse_once BEFORE INSERT ON journal_entries WHEN EXISTS (SELECT * FROM refusals)
     BEGIN DELETE FROM refusals; SELECT RAISE(FAIL, 'database or disk is full'); END`,
  );
  await openTonight(page);
  await line(page).fill('Worth keeping');
  await altitude(page).fill('2670');

  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await button(page, 'Safety').click();
  await expect(shown(page, 'Breathless at rest')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Save').click();
  await expect(shown(page, 'Could not save')).toBeVisible();
  await expect(line(page)).toHaveValue('Worth keeping');
  await saveForm(page);
  await expect(rows(page)).toHaveText([/Worth keeping/]);

  await rows(page).click();
  await line(page).fill('Not worth keeping');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/\/journal$/);
  await expect(rows(page)).toHaveText([/Worth keeping/]);
});

test('the field being typed in stays in view when a keyboard shrinks the page', async ({
  page,
}) => {
  await openTonight(page);
  await altitude(page).focus();
  await page.setViewportSize({ width: 390, height: 300 });
  await expect(altitude(page)).toBeInViewport({ ratio: 1 });
  await expect(shown(page, 'In metres, 0 to 6,000')).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Save')).toBeInViewport();
});
