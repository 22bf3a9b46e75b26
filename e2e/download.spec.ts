import type { Page } from '@playwright/test';
import { packOf } from '../test/download/madeUpPack';
import { publishedIn, type StandIn } from '../test/download/standIn';
import { BEST_PACK_DIR, openPack } from '../test/packs';
import { expect } from './support/fixtures';
import { renderedFeatures } from './support/map';
import { test } from './support/standIn';
import { button, downloadPack, expectAccessible, shown } from './support/steps';

const percent = async (page: Page) =>
  Number(await page.getByRole('progressbar').getAttribute('aria-valuenow'));

const expectMapTab = (page: Page) => expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();

/** Starts a download that the server cuts at 40%, and resolves to the byte of the cut. */
async function cutAt40(page: Page, standIn: StandIn) {
  const { sizeBytes, blockBytes } = publishedIn(BEST_PACK_DIR).manifest;
  const at = Math.ceil((sizeBytes * 0.4) / blockBytes) * blockBytes;
  standIn.breakPack({ kind: 'cut', at });
  await page.goto('/');
  await button(page, 'Download').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect.poll(() => percent(page)).toBeGreaterThanOrEqual(40);
  return at;
}

/** Has the app wait ten minutes, so that only a tap on Retry can finish the download. */
async function finishByRetry(page: Page, standIn: StandIn, cutAt: number) {
  standIn.breakPack({ kind: 'status', status: 503, retryAfter: '600' });
  await expect(shown(page, 'Trying again in 10 min')).toBeVisible();
  standIn.mend();
  standIn.asked.length = 0;
  await button(page, 'Retry').click();
  await expectMapTab(page);
  expect(Math.min(...standIn.ranges.map(({ start }) => start))).toBe(cutAt);
}

test('Acceptance 1: Pack download', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, /^[\d.]+\s[kM]B$/).first()).toBeVisible();
  for (const label of ['Pack size', 'Free space', 'Network']) {
    await expect(shown(page, label).first()).toBeVisible();
  }
  await expectAccessible(page);
  const full = page.evaluate(
    () =>
      new Promise((resolve) => {
        const look = () => document.querySelector('[aria-valuenow="100"]') && resolve(true);
        const everything = { subtree: true, childList: true, attributes: true };
        new MutationObserver(look).observe(document.body, everything);
      }),
  );
  await button(page, 'Download').click();
  expect(await full).toBe(true);
  await expectMapTab(page);
  const features = await renderedFeatures(page);
  expect(features.some(({ layer }) => /trail|route/.test(layer))).toBe(true);
  expect(features.some(({ label }) => label.includes('Thorong La'))).toBe(true);
});

test('Acceptance 3: Interrupted download', async ({ page, standIn }) => {
  const at = await cutAt40(page, standIn);
  await expect(shown(page, 'The map server is not answering')).toBeVisible();
  await expectAccessible(page);
  await finishByRetry(page, standIn, at);
});

test('a cut download resumes across a reload, and a pause holds', async ({ page, standIn }) => {
  const at = await cutAt40(page, standIn);
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Resume')).toBeVisible();
  expect(await percent(page)).toBeGreaterThanOrEqual(40);
  await button(page, 'Resume').click();
  await finishByRetry(page, standIn, at);
});

test('Settings checks for, installs and deletes a pack', async ({ page, context, standIn }) => {
  await downloadPack(page);
  await button(page, 'Settings').click();
  await context.setOffline(true);
  await button(page, 'Check for updates').click();
  await expect(shown(page, "Can't check")).toBeVisible();
  await context.setOffline(false);
  await page.waitForFunction(() => navigator.onLine);
  await button(page, 'Check for updates').click();
  await expect(shown(page, 'The map is up to date')).toBeVisible();

  const { content, entries } = openPack(BEST_PACK_DIR);
  const tiles = { map: entries['map.pmtiles']!, terrain: entries['terrain.pmtiles']! };
  const region = { ...content.region, dataDate: '2026-03' };
  standIn.publish(packOf({ ...content, region }, tiles, 99));
  await button(page, 'Check for updates').click();
  await button(page, 'Get the update').click();
  await button(page, 'Download').click();
  await expectMapTab(page);
  await button(page, 'Settings').click();
  await expect(shown(page, /^Mar 2026$/)).toBeVisible();

  await button(page, 'Delete pack').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No map is saved on this phone.')).toBeVisible();
});

test('missing tiles give the Download region card', async ({ page }) => {
  await downloadPack(page);
  await page.goto('/safety');
  await page.evaluate(async () => {
    const packs = await (await navigator.storage.getDirectory()).getDirectoryHandle('packs');
    for await (const folder of packs.values()) await folder.removeEntry('map.pmtiles');
  });
  await page.goto('/');
  await button(page, 'Download region').click();
  await expect(shown(page, 'The saved map is damaged')).toBeVisible();
});
