import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { setFix } from './support/map';
import { button, expectAccessible, goOffline, openTab, shown, skipDownload } from './support/steps';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

/** Notes each tel: address that the page goes to, and stops it from reaching a dialler. */
async function watchDialler(page: Page) {
  await page.evaluate(`
    window.dialled = [];
    navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      dialled.push(event.destination.url);
      event.preventDefault();
    })`);
  return () => page.evaluate('dialled');
}

test('Acceptance 11: Safety cards', async ({ page }) => {
  await skipDownload(page);
  await goOffline(page);
  await page.reload();
  await openTab(page, 'Safety');
  await expect(page.getByRole('heading', { name: 'Descend now' })).toBeInViewport();
  await expect(button(page, /^Police.*100/)).toBeVisible();
  await expect(button(page, /^CIWEC Hospital, Pokhara.*Not confirmed/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^HACE/).click();
  await expect(shown(page, 'can kill within 24 hours')).toBeInViewport();
  await expect(shown(page, 'heel to toe')).toBeVisible();
  await expectAccessible(page);
});

test('a contact dials, and without a connection offers Copy and a try', async ({ page }) => {
  await page.goto('/help/contacts');
  const dialled = await watchDialler(page);
  await button(page, /^Ambulance/).click();
  await expect.poll(dialled).toEqual(['tel:102']);

  await goOffline(page);
  await button(page, /^CIWEC Hospital, Kathmandu/).click();
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await clipboard(page)).toBe('+977-1-4524111');
  await button(page, 'Try calling anyway').click();
  await expect.poll(dialled).toEqual(['tel:102', 'tel:+97714524111']);
});

test('the rescue card gives the position and its age, until that is too old', async ({ page }) => {
  await page.clock.install();
  await page.goto('/help/rescue');
  await expect(shown(page, 'Location off')).toBeVisible();
  await expect(button(page, 'Allow location')).toBeVisible();
  await expect(shown(page, 'Start down now')).toBeVisible();

  await setFix(page, { lon: 83.93876, lat: 28.79345, altitude: 5416 });
  await expect(shown(page, '28.79345° N')).toBeVisible();
  await expect(shown(page, '83.93876° E')).toBeVisible();
  await page.clock.fastForward('04:10');
  await expect(shown(page, 'GPS fix 4 min ago')).toBeVisible();
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await clipboard(page)).toMatch(
    /28.79345° N, 83.93876° E\nAltitude: 5,416\sm\n.*4 min ago/,
  );

  await page.clock.fastForward('06:00');
  await expect(shown(page, 'Searching for GPS')).toBeVisible();
  await expect(shown(page, '28.79345')).toBeHidden();
});

test('Safety opens when the database will not', async ({ page, context }) => {
  await page.goto('/journal');
  await expect(shown(page, 'No nights yet')).toBeVisible();
  // The first tab holds the database's lock.
  const second = await context.newPage();
  await second.goto('/journal');
  await expect(shown(second, 'Your records could not be opened')).toBeVisible();
  await openTab(second, 'Safety');
  await expect(button(second, /^Tourist police.*1144/)).toBeVisible();
  await button(second, /^HAPE/).click();
  await expect(shown(second, 'Coughing up pink froth')).toBeVisible();
  await button(second, 'Rescue steps').click();
  await expect(shown(second, 'Start down now')).toBeVisible();
});
