// The pack's own routes and places, which the map draws before it has read the database.
import { drawableName } from '@core/map/lettering';
import { TILE_ZOOMS, type PoiSymbol } from '@core/map/tileSchema';
import type { PackContent } from '@core/pack/content';
import type { Poi } from '@core/pack/poi';
import { heightLabels, type MapFeature, type MapFeatures } from './features';

/** In order of importance. */
const SYMBOL_ZOOMS: Record<PoiSymbol, number> = {
  pass: TILE_ZOOMS.min,
  village: 10,
  station: 10,
  health: 12,
  checkpoint: 11,
  teahouse: 11,
  tap: 11,
  spring: 11,
  helipad: 12,
  stream: 12,
};
const SYMBOLS = Object.keys(SYMBOL_ZOOMS);
const RANKS_PER_SYMBOL = 100;

/** How much each overnight stop matters: a night counts one, and an end of a route three. */
function stopWeights({ days }: PackContent): Map<string, number> {
  const weights = new Map<string, number>();
  const add = (name: string, weight: number): unknown =>
    weights.set(name, (weights.get(name) ?? 0) + weight);
  days.forEach((day, i) => {
    if (day.dayNo === 1) add(day.fromName, 3);
    add(day.toName, days[i + 1]?.routeId === day.routeId ? 1 : 3);
  });
  return weights;
}

function poiOf(poi: Poi, weights: Map<string, number>): MapFeature<'poi'> {
  const { id, type, isOvernight } = poi;
  const symbol = type === 'water' ? (poi.waterKind ?? 'stream') : type;
  const weight = isOvernight ? 1 + (weights.get(poi.name) ?? 0) : 0;
  return {
    minZoom: isOvernight ? TILE_ZOOMS.min : SYMBOL_ZOOMS[symbol],
    geometry: { type: 'Point', coordinates: [poi.lon, poi.lat] },
    properties: {
      id,
      type,
      symbol,
      name: drawableName(poi.name),
      isOvernight: isOvernight || undefined,
      rank: (SYMBOLS.indexOf(symbol) + 1) * RANKS_PER_SYMBOL - weight,
      ...((type === 'pass' || type === 'village') && heightLabels(poi.elevationM)),
    },
  };
}

export function trekFeatures(content: PackContent): MapFeatures {
  const weights = stopWeights(content);
  return {
    route: content.routes.map(({ geometry }) => ({
      minZoom: TILE_ZOOMS.min,
      geometry: { type: 'LineString', coordinates: geometry },
      properties: {},
    })),
    poi: content.pois.map((poi) => poiOf(poi, weights)),
  };
}
