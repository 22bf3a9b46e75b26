import type { Page } from '@playwright/test';
import type { Point } from 'geojson';
import { openPack, REAL_PACK_DIR } from '../test/packs';
import { hasShared } from '../test/shared';
import { expect, test } from './support/fixtures';
import { cameraOf, lookAt, mapIdle, renderedFeatures, tapMap } from './support/map';
import { downloadPack, enlargeText } from './support/steps';
import { placeSheet } from './support/trail';

const THORONG_LA = [83.9388, 28.7935] as const;
const CHHOMRONG = [83.8185, 28.4195] as const;
const ABOVE_MANANG = [84, 28.7] as const;

/** The names of the stops and passes that the chosen layers draw. */
async function leadingPlaces(page: Page, layers: 'marks' | 'names') {
  const drawn = (await renderedFeatures(page, { sourceLayer: 'poi' })).filter(
    ({ layer }) =>
      /^(stop|pass|side-pass)/.test(layer) && layer.endsWith('-mark') === (layers === 'marks'),
  );
  return [...new Set<string>(drawn.map(({ properties }) => properties.name))].sort();
}

async function hideSymbols(page: Page, ids: RegExp) {
  await page.evaluate((pattern) => {
    const map = window.trekMap!;
    for (const { id, type } of map.getStyle().layers) {
      if (type === 'symbol' && pattern.test(id)) map.setLayoutProperty(id, 'visibility', 'none');
    }
  }, ids);
}

test.describe('the lettering of the real pack', () => {
  test.skip(!hasShared, 'needs ../shared');

  test('marks every stop and pass from the whole region, and names all two zooms in', async ({
    page,
  }) => {
    const { pois } = openPack(REAL_PACK_DIR).content;
    const namesOf = (places: typeof pois) => places.map(({ name }) => name).sort();
    const passes = namesOf(pois.filter(({ type }) => type === 'pass'));
    const stops = namesOf(pois.filter(({ isOvernight }) => isOvernight));
    await downloadPack(page);
    expect(await leadingPlaces(page, 'marks')).toEqual([...stops, ...passes].sort());
    expect(await renderedFeatures(page, { layer: 'peak' })).toContainEqual(
      expect.objectContaining({ label: 'Annapurna I' }),
    );
    const { lon, lat, zoom } = await cameraOf(page);
    const [lonSpan, latSpan] = await page.evaluate(() => {
      const view = window.trekMap!.getBounds();
      return [view.getEast() - view.getWest(), view.getNorth() - view.getSouth()] as const;
    });

    /** Pans over the first view's middle half, which holds every route, so many zooms further in. */
    async function stopsNamed(steps: number) {
      const middles = (count: number) =>
        Array.from({ length: count }, (_, i) => (i + 0.5 - count / 2) / 2 ** steps);
      const named = new Set<string>();
      for (const east of middles(2 ** steps)) {
        for (const north of middles(Math.ceil(2 ** steps / 2))) {
          await lookAt(page, lon + east * lonSpan, lat + north * latSpan, zoom + steps);
          for (const name of await leadingPlaces(page, 'names')) named.add(name);
        }
      }
      expect(passes.filter((name) => !named.has(name))).toEqual([]);
      return stops.filter((name) => named.has(name)).length;
    }

    const fromAfar = await stopsNamed(0);
    expect(fromAfar).toBeGreaterThan(0.8 * stops.length);
    expect(await stopsNamed(1)).toBeGreaterThan(0.9 * stops.length);
    expect(await stopsNamed(2)).toBe(stops.length);

    await hideSymbols(page, /^(?!stop|pass|side-pass)/);
    expect(await stopsNamed(0)).toBe(fromAfar);
  });

  test('keeps badges off each other and contour labels off the routes', async ({ page }) => {
    const pointsIn = (...layers: string[]) =>
      page.evaluate((ids) => {
        const map = window.trekMap!;
        return map.queryRenderedFeatures({ layers: ids }).map(({ geometry }) => {
          const { x, y } = map.project((geometry as Point).coordinates as [number, number]);
          return { x, y };
        });
      }, layers);
    await downloadPack(page);

    await lookAt(page, ...CHHOMRONG, 16);
    const badges = await pointsIn('teahouse', 'service', 'water-point', 'station');
    const gaps = badges.flatMap((a, i) =>
      badges.slice(0, i).map((b) => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y))),
    );
    expect(badges.length).toBeGreaterThan(8);
    expect(Math.min(...gaps)).toBeGreaterThan(21);
    const dots = await pointsIn('teahouse-dot');
    expect(dots.length).toBeGreaterThan((await pointsIn('teahouse')).length);

    const route = openPack(REAL_PACK_DIR).content.routes.flatMap(({ geometry }) => geometry);
    const routePointsUnderLabels = async () => {
      await mapIdle(page);
      return page.evaluate((points) => {
        const map = window.trekMap!;
        const view = map.getBounds();
        return points
          .map(([lon, lat]): [number, number] => [lon, lat])
          .filter((at) => view.contains(at))
          .filter(
            (at) => map.queryRenderedFeatures(map.project(at), { layers: ['contour-label'] })[0],
          ).length;
      }, route);
    };
    await lookAt(page, ...ABOVE_MANANG, 12.3);
    expect(await renderedFeatures(page, { layer: 'contour-label' })).not.toEqual([]);
    expect(await routePointsUnderLabels()).toBe(0);
    await hideSymbols(page, /^trail-room$/);
    expect(await routePointsUnderLabels()).toBeGreaterThan(0);
  });
});

test('the lettering follows the text size, and places can still be tapped', async ({ page }) => {
  const nameSize = async () => {
    await lookAt(page, ...THORONG_LA, 13);
    return page.evaluate(() => {
      const [pass] = window.trekMap!.queryRenderedFeatures({ layers: ['pass'] });
      return Number((pass!.layer.layout as Record<string, unknown>)['text-size']);
    });
  };
  await downloadPack(page);
  const usual = await nameSize();
  await enlargeText(page, 1.25);
  await page.reload();
  expect((await nameSize()) / usual).toBeCloseTo(1.25);
  await tapMap(page, ...THORONG_LA);
  await expect(placeSheet(page)).toContainText('Thorong La');
});
