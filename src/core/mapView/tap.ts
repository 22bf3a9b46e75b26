import type { Feature } from 'geojson';
import type { LonLat } from '../geo/coordinates';
import { metresBetween } from '../geo/distance';

export type ScreenBox = [[left: number, top: number], [right: number, bottom: number]];

/** What is under the finger comes first; failing that, whatever a 48 dp fingertip touches. */
const REACHES_DP = [2, 24];

/** The id of the place that a tap means, or null. `drawnIn` lists the places drawn in a box. */
export async function tappedPlaceId(
  [x, y]: [number, number],
  [lon, lat]: LonLat,
  drawnIn: (box: ScreenBox) => Feature[] | Promise<Feature[]>,
): Promise<string | null> {
  for (const reach of REACHES_DP) {
    const drawn = await drawnIn([
      [x - reach, y - reach],
      [x + reach, y + reach],
    ]);
    const places = drawn.flatMap(({ geometry, properties }) => {
      if (geometry.type !== 'Point' || typeof properties?.id !== 'string') return [];
      const metres = metresBetween(lon, lat, ...(geometry.coordinates.slice(0, 2) as LonLat));
      return [{ id: properties.id, metres }];
    });
    const [nearest] = places.sort((a, b) => a.metres - b.metres);
    if (nearest) return nearest.id;
  }
  return null;
}
