import Flatbush from 'flatbush';
import type { Located } from '@core/geo/coordinates';
import { METRES_PER_DEGREE, metresBetween, RADIANS_PER_DEGREE } from '@core/geo/distance';

export type FindNear<Item> = (at: Located, reachM: number) => { item: Item; metres: number }[];

/** Indexes items by position. A search returns those within reach, nearest first. */
export function indexByPlace<Item>(
  items: readonly Item[],
  placeOf: (item: Item) => Located,
): FindNear<Item> {
  if (items.length === 0) return () => [];
  const places = items.map(placeOf);
  const index = new Flatbush(items.length);
  for (const [lon, lat] of places) index.add(lon, lat);
  index.finish();
  return ([lon, lat], reachM) => {
    const north = reachM / METRES_PER_DEGREE;
    const east = north / Math.cos(lat * RADIANS_PER_DEGREE);
    return index
      .search(lon - east, lat - north, lon + east, lat + north)
      .map((i) => ({ i, metres: metresBetween(lon, lat, places[i]![0], places[i]![1]) }))
      .filter(({ metres }) => metres <= reachM)
      .sort((a, b) => a.metres - b.metres || a.i - b.i)
      .map(({ i, metres }) => ({ item: items[i]!, metres }));
  };
}
