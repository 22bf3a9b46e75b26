import type { Feature } from 'geojson';
import type { LonLat } from '../geo/coordinates';
import { metresBetween } from '../geo/distance';
import { metresPerDp } from './camera';

type ScreenBox = [[left: number, top: number], [right: number, bottom: number]];

/** What is under the finger comes first; failing that, whatever a 48 dp fingertip touches. */
const REACHES_DP = [2, 24];

/** Where symbols overlap, the one that is drawn on top counts as this much nearer. */
const HEAD_START_DP: Record<string, number> = { pass: 8, water: 4 };

interface MapTap {
  point: [x: number, y: number];
  place: LonLat;
  zoom: number;
}

/** The ids of the places that a tap may mean, likeliest first. */
export async function tappedPlaces(
  { point: [x, y], place: [lon, lat], zoom }: MapTap,
  drawnIn: (box: ScreenBox) => Feature[] | Promise<Feature[]>,
): Promise<string[]> {
  for (const reach of REACHES_DP) {
    const drawn = await drawnIn([
      [x - reach, y - reach],
      [x + reach, y + reach],
    ]);
    const places = drawn.flatMap(({ geometry, properties }) => {
      if (geometry.type !== 'Point' || typeof properties?.id !== 'string') return [];
      const metres = metresBetween(lon, lat, ...(geometry.coordinates.slice(0, 2) as LonLat));
      const dp = metres / metresPerDp(lat, zoom) - (HEAD_START_DP[properties.type] ?? 0);
      return [{ id: properties.id, dp }];
    });
    if (places.length > 0)
      return [...new Set(places.sort((a, b) => a.dp - b.dp).map(({ id }) => id))];
  }
  return [];
}

/** Tapping the same heap of places again steps through them, so that none is out of reach. */
export function chosenPlace(
  tapped: string[],
  tappedBefore: string[],
  openId: string | undefined,
): string | undefined {
  const isRepeat = openId !== undefined && tapped.join() === tappedBefore.join();
  return tapped[isRepeat ? (tapped.indexOf(openId) + 1) % tapped.length : 0];
}
