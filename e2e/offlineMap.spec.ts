import type { Page } from '@playwright/test';
import { heightText } from '@core/format/figures';
import { BEST_PACK_DIR, openPack, REAL_PACK_DIR, SAMPLE_PACK_DIR } from '../test/packs';
import { hasShared } from '../test/shared';
import { expect, test } from './support/fixtures';
import { cameraOf, lookAt, mapIdle, renderedFeatures, tapMap } from './support/map';
import { button, downloadPack, expectAccessible, goOffline, shown } from './support/steps';

const THORONG_LA = [83.9388, 28.7935] as const;

function watchFailures(page: Page) {
  const failed: string[] = [];
  page.on('requestfailed', (request) => failed.push(request.url()));
  page.on('response', (response) => response.ok() || failed.push(response.url()));
  return failed;
}

/** Whether hiding the relief changes the picture. */
async function showsRelief(page: Page) {
  const pictureWith = async (visibility: 'none' | 'visible') => {
    await page.evaluate(
      (value) => void window.trekMap!.setLayoutProperty('relief', 'visibility', value),
      visibility,
    );
    await mapIdle(page);
    return page.screenshot({ clip: { x: 20, y: 480, width: 200, height: 200 } });
  };
  return !(await pictureWith('none')).equals(await pictureWith('visible'));
}

for (const [name, packDir] of [
  ['real', REAL_PACK_DIR],
  ['sample', SAMPLE_PACK_DIR],
] as const) {
  test.describe(`the ${name} pack`, () => {
    const isReal = name === 'real';
    test.skip(isReal && !hasShared, 'needs ../shared');
    test.use({ packDir });

    test('shows Thorong La with the server stopped, also after a reload', async ({
      page,
      server,
    }) => {
      async function expectThePass() {
        const drawn = await renderedFeatures(page);
        const layers = drawn.map(({ layer }) => layer);
        expect(layers).toContain('trail');
        expect(drawn.find(({ layer }) => layer === 'pass')?.label).toMatch(/Thorong La\s5,416\sm/);
        expect(layers.includes('contour-index')).toBe(isReal);
        expect(await showsRelief(page)).toBe(isReal);
        await expect(shown(page, 'Sample map, not for navigation')).toHaveCount(isReal ? 0 : 1);
      }

      await downloadPack(page);
      await goOffline(page);
      await server.stop();
      const failed = watchFailures(page);

      await lookAt(page, ...THORONG_LA, 13);
      await expectThePass();
      await page.reload();
      await expectThePass();

      await tapMap(page, ...THORONG_LA, 22);
      const sheet = page.getByRole('region', { name: 'Place' });
      await expect(sheet).toContainText('Thorong La');
      await expect(sheet).toContainText('5,416 m');
      await tapMap(page, THORONG_LA[0], THORONG_LA[1] + 0.012);
      await expect(sheet).toBeHidden();
      expect(failed).toEqual([]);
    });
  });
}

test('Acceptance 2: Offline POIs', async ({ page }) => {
  const { pois } = openPack(BEST_PACK_DIR).content;
  const water = pois.find(({ type }) => type === 'water')!;
  await downloadPack(page);
  await goOffline(page);
  const failed = watchFailures(page);

  await lookAt(page, water.lon, water.lat, 16);
  await tapMap(page, water.lon, water.lat);

  const sheet = page.getByRole('region', { name: 'Place' });
  await expect(sheet.getByRole('heading')).toHaveText(water.name);
  await expect(sheet).toContainText(heightText(water.elevationM, 'm'));
  await expectAccessible(page);
  expect(failed).toEqual([]);
});

test('toggles hide their own layer without a style reload, and are remembered', async ({
  page,
}) => {
  const LAYERS = { Trail: 'trail', Teahouses: 'teahouse', Water: 'water-point', Passes: 'pass' };
  const isOn = async () => {
    await mapIdle(page);
    return page.evaluate(
      (ids) => ids.filter((id) => window.trekMap!.getLayoutProperty(id, 'visibility') !== 'none'),
      Object.values(LAYERS),
    );
  };
  await downloadPack(page);
  await goOffline(page);
  const failed = watchFailures(page);
  await lookAt(page, ...THORONG_LA, 13);
  const style = await page.evaluateHandle(() => window.trekMap!.style);

  await button(page, 'Layers').click();
  await expect(shown(page, '© OpenStreetMap contributors')).toBeVisible();
  await expectAccessible(page);
  const left = Object.values(LAYERS);
  for (const name of Object.keys(LAYERS)) {
    await page.getByRole('switch', { name }).click();
    left.shift();
    expect(await isOn()).toEqual(left);
  }
  expect(await renderedFeatures(page, { sourceLayer: 'route' })).toEqual([]);
  expect(await renderedFeatures(page, { layer: 'pass' })).toEqual([]);
  await page.getByRole('switch', { name: 'Passes' }).click();
  expect(await renderedFeatures(page, { layer: 'pass' })).toHaveLength(1);
  expect(await page.evaluate((before) => window.trekMap!.style === before, style)).toBe(true);

  const camera = await cameraOf(page);
  await page.reload();
  expect(await isOn()).toEqual(['pass']);
  expect(await cameraOf(page)).toEqual(camera);
  expect(failed).toEqual([]);
});
