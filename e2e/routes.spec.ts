import { rmSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { distanceText, heightText, hoursText } from '@core/format/figures';
import { BEST_PACK_DIR, openPack, SAMPLE_PACK_DIR } from '../test/packs';
import { republishPack } from '../test/republishPack';
import { expect, test } from './support/fixtures';
import { renderedFeatures, setFix } from './support/map';
import {
  button,
  downloadPack,
  enlargeText,
  expectAccessible,
  goOffline,
  openTab,
  shown,
  skipDownload,
} from './support/steps';

const { routes, days } = openPack(BEST_PACK_DIR).content;
const circuit = routes.find(({ id }) => id === 'annapurna-circuit')!;
const longest = routes.reduce((a, b) => (b.distanceKm > a.distanceKm ? b : a));

const card = (page: Page, name: string) =>
  page.getByRole('button').filter({ has: page.getByText(name, { exact: true }), hasText: 'Days' });
const chip = (page: Page, name: string) => page.getByRole('checkbox', { name });
const chart = (page: Page) => page.getByRole('img', { name: /^Elevation profile/ });

async function openRoutes(page: Page) {
  await downloadPack(page);
  await openTab(page, 'Routes');
}

/** A real finger, which the browser may take for a scroll. A mouse never scrolls. */
async function swipe(page: Page, from: { x: number; y: number }, right: number, down: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= 8; step++) {
    const touchPoints = [{ x: from.x + (right * step) / 8, y: from.y + (down * step) / 8 }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('without a pack, Routes leads to the download', async ({ page }) => {
  await skipDownload(page);
  await openTab(page, 'Routes');
  await button(page, 'Download region').last().click();
  await expect(page).toHaveURL(/\/download/);
});

test('Acceptance 4: Route detail', async ({ page }) => {
  await openRoutes(page);
  await goOffline(page);
  await expect(card(page, circuit.name)).toContainText(heightText(5416, 'm'));
  await card(page, circuit.name).click();

  const rows = page.getByTestId('route-day');
  await expect(rows).toHaveCount(circuit.days);
  const plan = days.filter(({ routeId }) => routeId === circuit.id);
  const texts = await rows.allTextContents();
  plan.forEach((day, index) => {
    const km = day.distanceKm > 0 ? distanceText(day.distanceKm * 1000) : '0 km';
    expect(texts[index]).toContain(day.toName);
    expect(texts[index]).toContain(
      `Distance${km}Ascent${heightText(day.ascentM, 'm')}Descent${heightText(day.descentM, 'm')}Walking${hoursText(day.walkHours)}`,
    );
    expect(texts[index]!.includes('Acclimatisation')).toBe(day.isAcclimatisation);
  });
  const acclimatising = plan.filter((day) => day.isAcclimatisation);
  expect(acclimatising.length).toBeGreaterThan(0);
  await expect(page.getByTestId('acclimatisation-band')).toHaveCount(acclimatising.length);
  await expect(page.getByTestId('day-marker')).toHaveCount(circuit.days);
  await expect(shown(page, 'Why it is hard')).toBeVisible();
  await expectAccessible(page);

  await page
    .getByRole('link', { name: /Know the signs of AMS/ })
    .first()
    .click();
  await expect(page).toHaveURL(/\/help\/ams/);
  await button(page, 'Back').click();

  await rows.nth(1).getByRole('button').click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await expect
    .poll(async () => (await renderedFeatures(page, { source: 'highlight' })).length)
    .toBeGreaterThan(0);
  await expect(shown(page, /Day 2/)).toBeVisible();
});

test('filters narrow the list, and two routes are compared', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 2600 });
  await openRoutes(page);
  const cards = page.getByRole('button').filter({ hasText: 'High point' });
  await expect(cards).toHaveCount(routes.length);
  await expectAccessible(page);

  await chip(page, 'Hard').click();
  await expect(cards).toHaveCount(routes.filter((route) => route.difficulty === 'hard').length);
  await chip(page, 'Up to 7 days').click();
  await button(page, 'Clear filters').click();
  await chip(page, '15+ days').click();
  await expect(cards).toHaveCount(routes.filter((route) => route.days >= 15).length);

  await button(page, 'Compare').click();
  await button(page, `Change ${longest.name}`).click();
  await page.getByRole('radio', { name: 'Ghorepani Poon Hill' }).click();
  await expect(page.getByTestId('compared-fact').filter({ hasText: 'High point' })).toHaveText(
    /5,416\sm3,210\sm$/,
  );
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Open Ghorepani Poon Hill').click();
  await expect(shown(page, 'Why it is easy')).toBeVisible();
});

test('the profile scrubs under a finger, and the page still scrolls over it', async ({ page }) => {
  await downloadPack(page);
  await page.goto(`/route/${longest.id}`);
  const readout = page.getByTestId('profile-readout');
  await expect(readout).toContainText(/Thorong La.*5,416\sm/);
  await chart(page).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const box = (await chart(page).boundingBox())!;
  const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

  await chart(page).evaluate((element) => {
    const watch = { subtree: true, attributes: true, childList: true };
    const svg = element.querySelector('svg')!;
    new MutationObserver(() => (element.dataset.redrawn = 'yes')).observe(svg, watch);
  });
  await swipe(page, middle, -box.width / 2, 12);
  await expect(readout).toContainText(/Besisahar.*Day 1 · 0\sm/);
  await button(page, 'Next place').click();
  await expect(readout).toContainText(longest.landmarks[1]!.name);
  expect(await chart(page).getAttribute('data-redrawn')).toBeNull();
  for (const path of await chart(page).locator('path').all()) {
    expect((await path.getAttribute('d'))!.match(/[ML]/g)!.length).toBeLessThanOrEqual(box.width);
  }
  expect((await chart(page).boundingBox())!.y).toBe(box.y);

  await swipe(page, middle, 4, -200);
  await expect.poll(async () => (await chart(page).boundingBox())!.y).toBeLessThan(box.y - 100);
  await expect(readout).toContainText(longest.landmarks[1]!.name);
});

test('the profile shows the trekker, in feet, and the route can be followed', async ({ page }) => {
  const [lon, lat] = circuit.geometry[circuit.landmarks.find((l) => l.name === 'Chame')!.index]!;
  await setFix(page, { lon, lat });
  await openRoutes(page);
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: /feet/i }).click();
  await button(page, 'Back').click();
  await card(page, circuit.name).click();
  await expect(shown(page, /^You, at \d/)).toBeVisible();
  await expect(page.getByTestId('profile-readout')).toContainText(/Chame.*\sft/);
  await expect(shown(page, /It climbs to 17,769\sft/)).toBeVisible();

  await button(page, 'Follow this route').click();
  await openTab(page, 'Routes');
  await card(page, circuit.name).filter({ hasText: 'Following' }).click();
  await expect(page.getByTestId('route-day').filter({ hasText: 'Today' })).toHaveCount(1);
  await button(page, 'Stop following').click();
  await expect(button(page, 'Follow this route')).toBeVisible();
});

test.describe('on the sample pack, at 320 px and 200% text', () => {
  test.use({ packDir: SAMPLE_PACK_DIR, viewport: { width: 320, height: 640 } });

  test('each screen is marked, claims no check and keeps within the width', async ({ page }) => {
    await enlargeText(page, 2);
    await downloadPack(page);
    for (const path of ['/routes', `/route/${circuit.id}`, '/compare']) {
      await page.goto(path);
      await expect(shown(page, 'Sample map, not for navigation')).toBeVisible();
      await expect(shown(page, 'Not ground-checked').first()).toBeAttached();
      await expect(shown(page, /^Checked /)).toHaveCount(0);
      const cutOff = await page
        .locator('[dir=auto]')
        .evaluateAll((texts) =>
          texts
            .filter((text) => text.getBoundingClientRect().right > 320)
            .map((t) => t.textContent),
        );
      expect(cutOff).toEqual([]);
    }
    await page.goto('/route/gone');
    await expect(shown(page, 'This route is not in your map')).toBeVisible();
  });
});

test.describe('with a route checked in 2024-10', () => {
  test.use({
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    packDir: async ({}, use) => {
      const evidence = { covered: 0.94, missedDays: [1, 9], credits: ['A test walk'] };
      const dir = republishPack(SAMPLE_PACK_DIR, (content) => ({
        ...content,
        routes: content.routes.map((route) =>
          route.id === circuit.id ? { ...route, lastCheckedMonth: '2024-10', evidence } : route,
        ),
      }));
      await use(dir);
      rmSync(dir, { recursive: true });
    },
  });

  test('Acceptance 5: Last checked month', async ({ page }) => {
    await page.clock.setSystemTime(new Date('2026-12-15T12:00Z'));
    await downloadPack(page);
    const session = await page.context().newCDPSession(page);
    for (const timezoneId of ['Pacific/Pago_Pago', 'Asia/Kathmandu', 'Pacific/Kiritimati']) {
      await session.send('Emulation.setTimezoneOverride', { timezoneId });
      await page.goto('/routes');
      await expect(card(page, circuit.name)).toContainText('Checked Oct 2024');
      await card(page, circuit.name).click();
      await expect(shown(page, 'The recordings miss all or part of days 1 and 9.')).toBeVisible();
      await expect(shown(page, 'Checked Oct 2024')).toHaveCount(1);
    }
    await expect(shown(page, 'This check is over two years old')).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByRole('heading', { name: /ground/ })).toHaveText([
      'Walked on the ground',
      'Not ground-checked',
    ]);
  });
});
