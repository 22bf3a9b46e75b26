import { publishedIn } from '../../test/download/standIn';
import { BEST_PACK_DIR } from '../../test/packs';
import { expect } from '../support/fixtures';
import { button, openTab, shown } from '../support/steps';
import { test } from '../support/tour';

const { sizeBytes } = publishedIn(BEST_PACK_DIR).manifest;

test('first run, a download that stops, and the app without a pack', async ({
  page,
  standIn,
  inspect,
}) => {
  await page.goto('/');
  await expect(shown(page, /^[\d.]+\s[kM]B$/).first()).toBeVisible();
  await inspect('download');

  standIn.breakPack({ kind: 'stall', at: sizeBytes >> 1 });
  await button(page, 'Download').click();
  await expect(shown(page, /^[45]\d%$/)).toBeVisible();
  await inspect('download-progress');
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await inspect('download-paused');
  standIn.breakPack({ kind: 'login' });
  await button(page, 'Resume').click();
  await expect(shown(page, 'This Wi-Fi wants you to sign in')).toBeVisible();
  await inspect('download-failed');

  await button(page, 'Pause').click();
  await button(page, 'Not now').click();
  await inspect('map-no-pack');
  await openTab(page, 'Routes');
  await inspect('routes-no-pack');
  await button(page, 'Settings').last().click();
  await expect(shown(page, /Download paused/).last()).toBeVisible();
  await inspect('settings-paused-download');
});

test('too little space', async ({ page, inspect, standIn }) => {
  await page.addInitScript((quota) => {
    navigator.storage.estimate = async () => ({ quota, usage: 0 });
  }, sizeBytes);
  await page.goto('/');
  await button(page, 'Download').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(shown(page, /The map needs .+ and this phone has .+ free/)).toBeVisible();
  await expect(shown(page, 'Not enough space')).toBeInViewport();
  await inspect('download-no-space');
  expect(standIn.ranges).toEqual([]);
});

test('on mobile data', async ({ page, inspect, standIn }) => {
  await page.addInitScript(() =>
    Object.defineProperty(Reflect.get(navigator, 'connection'), 'type', { value: 'cellular' }),
  );
  await page.goto('/');
  await button(page, 'Download').click();
  await expect(shown(page, 'Use mobile data?')).toBeVisible();
  await inspect('download-mobile-data');
  expect(standIn.ranges).toEqual([]);
  await button(page, 'Use mobile data').click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});
