import type { Page } from '@playwright/test';
import { openPack, SAMPLE_PACK_DIR } from '../test/packs';
import { expect, test } from './support/fixtures';
import { cameraOf, lookAt, mapIdle, renderedFeatures } from './support/map';
import { button, downloadPack, enlargeText, openTab, shown, skipDownload } from './support/steps';

test.use({ packDir: SAMPLE_PACK_DIR });

const isInView = (page: Page, line: number[][]) =>
  page.evaluate(
    (points) => points.every(([lon, lat]) => window.trekMap!.getBounds().contains([lon!, lat!])),
    line,
  );

test('without the pack the map offers to download it', async ({ page }) => {
  await skipDownload(page);
  await button(page, 'Download region').click();
  await button(page, 'Download').click();
  expect(await renderedFeatures(page, { layer: 'trail' })).not.toEqual([]);
});

test('the camera stays near the region, turns back north and survives a new theme', async ({
  page,
}) => {
  await downloadPack(page);
  await lookAt(page, 2, 48, 3);
  expect(await cameraOf(page)).toMatchObject({ lon: 83.3, lat: 29, zoom: 6.5 });

  await lookAt(page, 83.9388, 28.7935, 12);
  await expect(page.getByRole('img', { name: 'Scale bar, 1 km' })).toBeVisible();
  await page.evaluate(() => void window.trekMap!.setBearing(70));
  await button(page, 'Turn north up').click();
  await expect(button(page, 'Turn north up')).toBeHidden();
  await mapIdle(page);
  const camera = await cameraOf(page);
  expect(camera.bearing).toBeCloseTo(0);

  const paper = () =>
    page.evaluate(() => window.trekMap?.getPaintProperty('paper', 'background-color'));
  const daylight = await paper();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(async () => (await paper()) ?? daylight).not.toBe(daylight);
  expect(await cameraOf(page)).toEqual(camera);
});

test('a route is framed with a chip that opens and clears it; Follow frames the stage', async ({
  page,
}) => {
  const { routes, days } = openPack(SAMPLE_PACK_DIR).content;
  const route = routes.find(({ id }) => id === 'poon-hill')!;
  await downloadPack(page);
  await lookAt(page, 84.4, 28.3, 14);
  await openTab(page, 'Routes');
  await shown(page, route.name).first().click();
  await button(page, 'Show on map').click();

  await expect.poll(() => isInView(page, route.geometry)).toBe(true);
  expect(await renderedFeatures(page, { layer: 'highlight' })).not.toEqual([]);
  expect((await cameraOf(page)).zoom).toBeGreaterThan(9);

  await button(page, new RegExp(`^${route.name}`)).click();
  await expect(page).toHaveURL(/route\/poon-hill/);
  await button(page, 'Back').click();
  await button(page, `Clear ${route.name}`).click();
  await expect.poll(() => renderedFeatures(page, { layer: 'highlight' })).toEqual([]);

  await lookAt(page, 84.4, 28.3, 14);
  await openTab(page, 'Routes');
  await shown(page, route.name).first().click();
  await button(page, 'Follow this route').click();
  const firstDay = days.find(({ routeId }) => routeId === route.id)!;
  await expect.poll(() => isInView(page, route.geometry.slice(0, firstDay.endIndex))).toBe(true);
  expect(await renderedFeatures(page, { layer: 'highlight' })).not.toEqual([]);
});

test('every control is whole and thumb-sized at 320 px and 200% text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await enlargeText(page, 2);
  await downloadPack(page);
  await button(page, 'Layers').click();
  const buttons = ['Locate me', 'Layers', 'GPX tracks', 'Settings', 'Close'];
  const controls = [
    ...buttons.map((name) => button(page, name)),
    ...(await page.getByRole('switch').all()),
  ];
  expect(controls).toHaveLength(9);
  for (const control of controls) {
    await control.scrollIntoViewIfNeeded();
    await expect(control).toBeInViewport({ ratio: 0.95 });
    const { width, height } = (await control.boundingBox())!;
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
  }
});

test('a map that cannot be drawn says so, and can be tried again', async ({ page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = () => null;
    Object.assign(window, {
      mendGraphics: () => (HTMLCanvasElement.prototype.getContext = getContext),
    });
  });
  await downloadPack(page);
  await expect(shown(page, 'The map could not be drawn')).toBeVisible();
  await page.evaluate('void mendGraphics()');
  await button(page, /Try again/).click();
  expect(await renderedFeatures(page, { layer: 'trail' })).not.toEqual([]);
});

test('a tap before the style has loaded is ignored', async ({ page }) => {
  await page.addInitScript(() => {
    // MapLibre loads its style in a frame, so this taps just ahead of the canvas's first.
    const { requestAnimationFrame } = window;
    window.requestAnimationFrame = (draw) =>
      requestAnimationFrame((time) => {
        const canvas = document.querySelector('.maplibregl-canvas');
        if (canvas && !('wasTapEarly' in window)) {
          Object.assign(window, { wasTapEarly: !window.trekMap });
          canvas.dispatchEvent(new MouseEvent('click', { bubbles: true }));
        }
        draw(time);
      });
  });
  await downloadPack(page);
  await mapIdle(page);
  expect(await page.evaluate('wasTapEarly')).toBe(true);
});
