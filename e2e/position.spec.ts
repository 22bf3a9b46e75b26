import type { Page } from '@playwright/test';
import { SAMPLE_PACK_DIR } from '../test/packs';
import { expect, test } from './support/fixtures';
import { cameraOf, lookAt, mapIdle, renderedFeatures, setFix } from './support/map';
import { button, downloadPack, expectAccessible, goOffline, openTab, shown } from './support/steps';

test.use({ packDir: SAMPLE_PACK_DIR });

const MANANG = { lon: 84.0227, lat: 28.6662, altitude: 3540 };

const dot = (page: Page) => renderedFeatures(page, { layer: 'position' });

async function letTimePass(page: Page, seconds: number) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
}

async function openOffline(page: Page) {
  await downloadPack(page);
  await goOffline(page);
  await lookAt(page, MANANG.lon, MANANG.lat, 11);
}

test('with location off the map works without a dot, until it is allowed', async ({ page }) => {
  await openOffline(page);
  await expect(shown(page, 'Location off')).toBeVisible();
  expect(await dot(page)).toEqual([]);
  expect(await renderedFeatures(page, { layer: 'trail' })).not.toEqual([]);
  await expectAccessible(page);

  await button(page, /Open settings/).click();
  await expect(shown(page, /site settings/)).toBeVisible();
  await button(page, 'Close').click();

  await setFix(page, MANANG);
  await expect(shown(page, '3,540 m')).toBeVisible();
  await expect(shown(page, 'Location off')).toBeHidden();
  await expect.poll(() => dot(page)).toHaveLength(1);
});

test('searches, finds, ages the last fix and drops it at 10 minutes', async ({ page, context }) => {
  await page.clock.install();
  await context.grantPermissions(['geolocation']);
  await downloadPack(page);
  await expect(shown(page, 'Locating…')).toBeVisible();
  await goOffline(page);
  await lookAt(page, MANANG.lon, MANANG.lat, 11);
  await letTimePass(page, 30);
  await expect(shown(page, 'Searching for GPS')).toBeVisible();

  await setFix(page, MANANG);
  await expect(shown(page, 'GPS altitude')).toBeVisible();
  await letTimePass(page, 240);
  await expect(shown(page, 'Last fix 4 min ago, at 3,540 m')).toBeVisible();
  await expect.poll(() => dot(page)).toMatchObject([{ properties: { isStale: true } }]);

  await letTimePass(page, 360);
  await expect(shown(page, 'Last fix')).toBeHidden();
  await expect(shown(page, 'Searching for GPS')).toBeVisible();
  await expect.poll(() => dot(page)).toEqual([]);
});

test('follows the user until the map is dragged, and never out of the region', async ({ page }) => {
  const lonOfView = async () => (await cameraOf(page)).lon;
  await openOffline(page);
  await setFix(page, { ...MANANG, lon: 84.03, accuracy: 120 });
  await expect(shown(page, '3,540 m')).toBeVisible();
  await button(page, 'Locate me').click();
  await expect.poll(async () => (await cameraOf(page)).zoom).toBe(14);
  expect(await renderedFeatures(page, { layer: 'accuracy' })).not.toEqual([]);

  await setFix(page, { ...MANANG, lon: 84.04 });
  await expect.poll(lonOfView).toBeCloseTo(84.04, 5);

  await setFix(page, { lon: 85.32, lat: 27.71, altitude: 1320 });
  await expect(shown(page, 'You are outside the map')).toBeVisible();
  await mapIdle(page);
  expect(await lonOfView()).toBeCloseTo(84.04, 5);

  await page.mouse.move(200, 500);
  await page.mouse.down();
  await page.mouse.move(120, 500, { steps: 4 });
  await page.mouse.up();
  await expect(button(page, 'Locate me')).toBeVisible();
  await mapIdle(page);
  const dragged = await lonOfView();
  await setFix(page, MANANG);
  await expect(shown(page, '3,540 m')).toBeVisible();
  await mapIdle(page);
  expect(await lonOfView()).toBe(dragged);
});

test('GPS runs only while a screen that needs it is in front', async ({ page }) => {
  await page.addInitScript(() => {
    const watches = new Set();
    const { geolocation } = navigator;
    const { watchPosition, clearWatch } = geolocation;
    geolocation.watchPosition = (...args) => {
      const id = watchPosition.apply(geolocation, args);
      watches.add(id);
      return id;
    };
    geolocation.clearWatch = (id) => {
      watches.delete(id);
      clearWatch.call(geolocation, id);
    };
    Object.assign(window, { watches });
  });
  const watchCount = () => page.evaluate('watches.size');
  await setFix(page, MANANG);
  await downloadPack(page);
  await expect.poll(watchCount).toBe(1);
  await openTab(page, 'Spend');
  await expect.poll(watchCount).toBe(0);
  await openTab(page, 'Map');
  await expect.poll(watchCount).toBe(1);
  await button(page, 'Settings').click();
  await expect.poll(watchCount).toBe(0);
});
