import type { Page } from '@playwright/test';
import { button } from './steps';

/** `points` are [lon, lat] or [lon, lat, ele]. */
export function gpxOf(name: string, points: number[][]) {
  const xml = points.map(
    ([lon, lat, ele]) => `<trkpt lat="${lat}" lon="${lon}"><ele>${ele ?? ''}</ele></trkpt>`,
  );
  return `<gpx><trk><name>${name}</name><trkseg>${xml.join('')}</trkseg></trk></gpx>`;
}

/** On the GPX tracks screen. */
export async function pickGpx(page: Page, text: string, name = 'walk.gpx') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import GPX file').click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}
