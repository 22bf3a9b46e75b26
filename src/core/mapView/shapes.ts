import type { Feature, FeatureCollection, Geometry, GeoJsonProperties } from 'geojson';
import type { LonLat, Located } from '../geo/coordinates';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance';
import type { Fix } from '../location/fix';

const CIRCLE_SIDES = 48;

export const NO_SHAPES: FeatureCollection = { type: 'FeatureCollection', features: [] };

function only(geometry: Geometry, properties: GeoJsonProperties = {}): FeatureCollection {
  const feature: Feature = { type: 'Feature', geometry, properties };
  return { type: 'FeatureCollection', features: [feature] };
}

export function pointShape(
  place: { lon: number; lat: number } | null | undefined,
  properties?: GeoJsonProperties,
): FeatureCollection {
  if (!place) return NO_SHAPES;
  return only({ type: 'Point', coordinates: [place.lon, place.lat] }, properties);
}

export function lineShape(line: readonly Located[]): FeatureCollection {
  if (line.length < 2) return NO_SHAPES;
  return only({ type: 'LineString', coordinates: line.map(([lon, lat]) => [lon, lat]) });
}

/** A polygon, so that it keeps its size on the ground at every zoom. */
export function accuracyShape(fix: Fix | null): FeatureCollection {
  if (!fix?.accuracyM) return NO_SHAPES;
  const northward = fix.accuracyM / METRES_PER_DEGREE;
  const eastward = northward / Math.cos(fix.lat * RADIANS_PER_DEGREE);
  const ring = Array.from({ length: CIRCLE_SIDES + 1 }, (_, corner): LonLat => {
    const angle = ((corner % CIRCLE_SIDES) / CIRCLE_SIDES) * 2 * Math.PI;
    return [fix.lon + eastward * Math.cos(angle), fix.lat + northward * Math.sin(angle)];
  });
  return only({ type: 'Polygon', coordinates: [ring] });
}
