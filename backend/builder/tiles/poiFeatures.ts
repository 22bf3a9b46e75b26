// The pack's places are in the tiles too, so the map draws before it has read the database.
import { drawableName } from '@core/map/lettering';
import { TILE_ZOOMS, type HeightLabels, type PoiSymbol } from '@core/map/tileSchema';
import type { PackContent } from '@core/pack/content';
import type { Poi } from '@core/pack/poi';

import { indexByPlace } from '../pois/nearby';
import type { OsmPoint } from '../sources/model';
import { heightLabels, type MapFeature } from './features';
import { clearestAnchor } from './labelSide';
import { pointShape } from './shapes';

/** In order of importance. */
const SYMBOL_ZOOMS: Record<PoiSymbol, number> = {
  pass: TILE_ZOOMS.min,
  village: 11,
  station: 10,
  health: 12,
  checkpoint: 12,
  teahouse: 11,
  tap: 11,
  spring: 11,
  helipad: 12,
  stream: 12,
};
const SYMBOLS = Object.keys(SYMBOL_ZOOMS);
const RANKS_PER_SYMBOL = 100;
const ON_ROUTE_M = 400;
const SAME_PLACE_M = 100;

/** The first zoom and the weight of a settlement, by its `place` tag. */
const SETTLEMENTS = new Map<string | undefined, [zoom: number, weight: number]>([
  ['city', [TILE_ZOOMS.min, 4]],
  ['town', [9, 2]],
  ['village', [10, 1]],
]);

/** A night counts one. A route's ends, its high point and its acclimatisation stops count more. */
function stopWeights({ routes, days }: PackContent): Map<string, number> {
  const weights = new Map<string, number>();
  const add = (name: string, weight: number): unknown =>
    weights.set(name, (weights.get(name) ?? 0) + weight);
  for (const { highPointName } of routes) add(highPointName, 5);
  days.forEach((day, i) => {
    if (day.dayNo === 1) add(day.fromName, 3);
    const isLast = days[i + 1]?.routeId !== day.routeId;
    add(day.toName, isLast || day.isAcclimatisation ? 3 : 1);
  });
  return weights;
}

/** "Lodge near Chame" says nothing that the map does not, and every lodge has a restaurant. */
function shortName({ type, name }: Poi): string | undefined {
  if (type === 'village' || type === 'pass') return drawableName(name);
  return name.includes(' near ')
    ? undefined
    : drawableName(name.replace(/ (and|&) rest\w*nt$/i, ''));
}

function heightOf({ type, elevationM, isElevationEstimated }: Poi): HeightLabels {
  return type === 'pass' || type === 'village'
    ? heightLabels(elevationM, isElevationEstimated)
    : {};
}

export function poiFeatures(content: PackContent, mapped: OsmPoint[]): MapFeature<'poi'>[] {
  const { pois, routes } = content;
  const weights = stopWeights(content);
  const nearRoute = indexByPlace(
    routes.flatMap(({ geometry }) => geometry),
    (point) => point,
  );
  const nearBadge = indexByPlace(
    pois.filter(({ type }) => type !== 'village'),
    ({ lon, lat }) => [lon, lat],
  );
  const nearSettlement = indexByPlace(
    mapped.filter(({ tags }) => SETTLEMENTS.has(tags.place)),
    ({ at }) => at,
  );

  /** When a place first shows, how it ranks among its like, and whether it leads the map. */
  function standingOf(
    poi: Poi,
    symbol: PoiSymbol,
  ): [zoom: number, weight: number, isMajor: boolean] {
    const at = [poi.lon, poi.lat] as const;
    if (poi.isOvernight) return [TILE_ZOOMS.min, weights.get(poi.name) ?? 1, true];
    if (symbol !== 'pass' && symbol !== 'village') return [SYMBOL_ZOOMS[symbol], 0, false];
    const isOnRoute = nearRoute(at, ON_ROUTE_M).length > 0;
    if (symbol === 'pass') return [SYMBOL_ZOOMS.pass, Math.round(poi.elevationM / 100), isOnRoute];
    const place = nearSettlement(at, SAME_PLACE_M)[0]?.item.tags.place;
    const [zoom, weight] = SETTLEMENTS.get(place) ?? [SYMBOL_ZOOMS.village, 0];
    return isOnRoute ? [Math.min(zoom, 9), weight + 3, false] : [zoom, weight, false];
  }

  return pois.map((poi) => {
    const { id, type } = poi;
    const symbol = type === 'water' ? (poi.waterKind ?? 'stream') : type;
    const [minZoom, weight, isMajor] = standingOf(poi, symbol);
    return {
      minZoom,
      shape: pointShape([poi.lon, poi.lat]),
      properties: {
        id,
        type,
        symbol,
        name: shortName(poi),
        isMajor: isMajor || undefined,
        anchor: type === 'village' ? clearestAnchor(poi, nearRoute, nearBadge) : undefined,
        rank: (SYMBOLS.indexOf(symbol) + 1) * RANKS_PER_SYMBOL - weight,
        ...heightOf(poi),
      },
    };
  });
}
