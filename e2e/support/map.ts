import type { Page } from '@playwright/test';
import type { Map as GlMap } from 'maplibre-gl';

declare global {
  interface Window {
    /** Set by the web map view once its layers are in place. */
    trekMap?: GlMap;
  }
}

interface TestFix {
  lon: number;
  lat: number;
  altitude?: number;
  accuracy?: number;
}

/** Allows location and moves the browser there. Playwright's own call cannot set an altitude. */
export async function setFix(page: Page, { lon, lat, altitude, accuracy = 8 }: TestFix) {
  await page.context().grantPermissions(['geolocation']);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setGeolocationOverride', {
    longitude: lon,
    latitude: lat,
    accuracy,
    ...(altitude !== undefined && { altitude, altitudeAccuracy: 10 }),
  });
}

/** Waits until the map has stopped moving and has drawn everything. */
export async function mapIdle(page: Page) {
  await page.waitForFunction(() => window.trekMap, null, { timeout: 90_000 });
  await page.evaluate(async () => {
    const idle = window.trekMap!.once('idle');
    window.trekMap!.triggerRepaint();
    await idle;
  });
}

export async function lookAt(page: Page, lon: number, lat: number, zoom: number) {
  await page.waitForFunction(() => window.trekMap, null, { timeout: 90_000 });
  // With an event it counts as the user's own move, after which the app leaves the camera alone.
  await page.evaluate(
    (camera) => void window.trekMap!.jumpTo(camera, { originalEvent: new Event('touchmove') }),
    {
      center: [lon, lat] as [number, number],
      zoom,
    },
  );
  await mapIdle(page);
}

export function cameraOf(page: Page) {
  return page.evaluate(() => {
    const map = window.trekMap!;
    const { lng, lat } = map.getCenter();
    return { lon: lng, lat, zoom: map.getZoom(), bearing: map.getBearing() };
  });
}

/** What is drawn now, narrowed to a source (such as `tracks`), a tile layer or a style layer. */
export async function renderedFeatures(
  page: Page,
  wanted: { source?: string; sourceLayer?: string; layer?: string } = {},
) {
  await mapIdle(page);
  return page.evaluate(
    ({ source, sourceLayer, layer }) =>
      window
        .trekMap!.queryRenderedFeatures()
        .filter((feature) => !source || feature.source === source)
        .filter((feature) => !sourceLayer || feature.sourceLayer === sourceLayer)
        .filter((feature) => !layer || feature.layer.id === layer)
        .map((feature) => ({
          layer: feature.layer.id,
          properties: { ...feature.properties },
          label: String((feature.layer.layout as Record<string, unknown>)?.['text-field'] ?? ''),
        })),
    wanted,
  );
}

/** Taps the map at a position, or that many pixels to the right of it. */
export async function tapMap(page: Page, lon: number, lat: number, missPx = 0) {
  const { x, y } = await page.evaluate(
    (position) => {
      const point = window.trekMap!.project(position);
      const box = window.trekMap!.getContainer().getBoundingClientRect();
      return { x: box.x + point.x, y: box.y + point.y };
    },
    [lon, lat] as [number, number],
  );
  await page.mouse.click(x + missPx, y);
}
