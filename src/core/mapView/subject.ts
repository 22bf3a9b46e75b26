import type { FeatureCollection } from 'geojson';
import { countText, distanceText } from '../format/figures';
import { extentOf, type Extent } from '../geo/coordinates';
import type { PackContent } from '../pack/content';
import { overlapOf } from './camera';
import { lineShape } from './shapes';
import type { SavedTrack } from '../tracks/storedTrack';

export interface SubjectView {
  title: string;
  detail: string;
  isOffMap?: boolean;
  extent: Extent;
  shape: FeatureCollection;
}

/** A route, or one day of it. Null if the pack does not have it, as after an update. */
export function routeView(
  { routes, days }: Pick<PackContent, 'routes' | 'days'>,
  routeId: string,
  dayNo?: number,
): SubjectView | null {
  const route = routes.find(({ id }) => id === routeId);
  if (!route) return null;
  const day = days.find((each) => each.routeId === routeId && each.dayNo === dayNo);
  const line = day ? route.geometry.slice(day.startIndex, day.endIndex + 1) : route.geometry;
  const drawn = { shape: lineShape(line), extent: extentOf(line) };
  if (!day) {
    const detail = `${countText(route.days, 'day')}, ${distanceText(route.distanceKm * 1000)}`;
    return { title: route.name, detail, ...drawn };
  }
  const places = day.fromName === day.toName ? day.toName : `${day.fromName} to ${day.toName}`;
  return { title: `Day ${day.dayNo}: ${places}`, detail: route.name, ...drawn };
}

export function trackView(
  { id, name, distanceKm, extent }: SavedTrack,
  lines: FeatureCollection,
  region: Extent,
): SubjectView {
  const isOffMap = !overlapOf(extent, region);
  const detail = isOffMap ? 'Outside offline map' : `GPX track, ${distanceText(distanceKm * 1000)}`;
  const features = lines.features.filter(({ properties }) => properties?.id === id);
  return { title: name, detail, isOffMap, extent, shape: { ...lines, features } };
}
