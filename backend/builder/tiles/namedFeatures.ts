// Peaks, lakes, lesser places and landmarks: whatever is lettered on the map but is no POI.

import { liesWithin, type LonLat } from '@core/geo/coordinates';
import { metresBetween } from '@core/geo/distance';
import { drawableName } from '@core/map/lettering';
import { TILE_ZOOMS, type LandmarkKind } from '@core/map/tileSchema';
import type { PackContent } from '@core/pack/content';
import { centreOf, taggedHeight } from '../pois/mapped';
import { nameSkeleton } from '../pois/names';
import { indexByPlace } from '../pois/nearby';
import type { PublishedPoint } from '../region';
import type { OsmData, OsmPoint, Tags } from '../sources/model';
import { heightLabels, labelOf, zoomToSpan, type MapFeature, type MapFeatures } from './features';
import { coverKindOf, sizeOf } from './groundFeatures';
import { pointShape } from './shapes';

const SAME_PEAK_M = 300;
const SAME_NAME_M = 2000;
/** A peak is lettered once it stands this far, on the screen, from any higher one. */
const PEAK_ROOM_PIXELS = 75;
const LAKE_NAME_PIXELS = 20;
/** An ilaaka is a ward, and in Nepal's data the usual tag for a small settlement. */
const LOCALITIES = /^(ilaa?ka|locality|farm|neighbourhood|suburb)$/;

interface Peak {
  at: LonLat;
  name?: string;
  heightM?: number;
}

const isPeak = (tags: Tags): boolean => tags.natural === 'peak';
const isLocality = (tags: Tags): boolean => LOCALITIES.test(tags.place ?? '');

function peaksOf(points: OsmPoint[], summits: PublishedPoint[]): Peak[] {
  const nearSummit = indexByPlace(summits, ({ at }) => at);
  const mapped = points
    .filter(({ tags, at }) => isPeak(tags) && nearSummit(at, SAME_PEAK_M).length === 0)
    .map(({ tags, at }) => ({ at, name: labelOf(tags), heightM: taggedHeight(tags.ele) }));
  return [...summits, ...mapped].filter(({ name, heightM }) => name || heightM);
}

function peakFeatures(peaks: Peak[]): MapFeature<'peak'>[] {
  const named = peaks.filter(({ name }) => name);
  return peaks.map(({ at, name, heightM = 0 }) => {
    const higher = named.filter((other) => (other.heightM ?? 0) > heightM);
    const roomM = Math.min(...higher.map((other) => metresBetween(...at, ...other.at)));
    // Lone hills would otherwise show as early as the Himalaya.
    const byHeight = heightM > 7000 ? 0 : heightM > 6000 ? 8 : heightM > 3000 ? 9.5 : 11;
    return {
      minZoom: name
        ? Math.max(byHeight, zoomToSpan(roomM, PEAK_ROOM_PIXELS) - 0.5)
        : TILE_ZOOMS.max,
      shape: pointShape(at),
      properties: {
        name: drawableName(name),
        rank: (name ? 10_000 : 20_000) - Math.round(heightM),
        ...(heightM > 0 && heightLabels(heightM)),
      },
    };
  });
}

function placeOf({ tags, at }: OsmPoint): MapFeature<'place'> | [] {
  const name = isLocality(tags) && labelOf(tags);
  if (!name) return [];
  return {
    minZoom: TILE_ZOOMS.max,
    shape: pointShape(at),
    properties: { kind: 'locality', name, rank: 0 },
  };
}

function lakeNames({ areas }: OsmData): MapFeature<'place'>[] {
  return areas.flatMap(({ tags, polygons }) => {
    const cover = coverKindOf(tags);
    const isLake = cover === 'water' && tags.water !== 'river';
    const name = (isLake || cover === 'glacier') && labelOf(tags);
    if (!name) return [];
    const outline = polygons[0]![0]!;
    const minZoom = Math.round(zoomToSpan(sizeOf(outline), LAKE_NAME_PIXELS));
    return {
      minZoom,
      shape: pointShape(centreOf(outline)),
      properties: { kind: isLake ? 'lake' : 'glacier', name, rank: minZoom },
    };
  });
}

function landmarkKindOf(tags: Tags): LandmarkKind | undefined {
  if (tags.aeroway === 'aerodrome') return 'airport';
  if (tags.tourism === 'camp_site') return 'camp';
  if (tags.tourism === 'viewpoint') return 'viewpoint';
  if (tags.amenity === 'shelter') return 'shelter';
  return tags.amenity === 'place_of_worship' ? 'temple' : undefined;
}

function landmarkOf({ tags, at }: OsmPoint): MapFeature<'landmark'> | [] {
  const kind = landmarkKindOf(tags);
  if (!kind) return [];
  return {
    minZoom: kind === 'airport' ? 10 : TILE_ZOOMS.max,
    shape: pointShape(at),
    properties: { kind, name: labelOf(tags) },
  };
}

export function namedFeatures(
  { region, pois }: PackContent,
  osm: OsmData,
  summits: PublishedPoint[],
): MapFeatures {
  const nearVillage = indexByPlace(
    pois.filter(({ type }) => type === 'village' || type === 'pass'),
    ({ lon, lat }) => [lon, lat],
  );
  // The map data has a summit "Thoran Phedi", 800 m above the Thorong Phedi that people descend to.
  const repeatsVillage = ({ tags, at }: OsmPoint): boolean => {
    if (!isPeak(tags) && !isLocality(tags)) return false;
    const skeleton = nameSkeleton(labelOf(tags));
    return nearVillage(at, SAME_NAME_M).some(({ item }) => nameSkeleton(item.name) === skeleton);
  };
  const points = osm.points.filter(({ at }) => liesWithin(region.bounds, ...at));
  const unrepeated = points.filter((point) => !repeatsVillage(point));
  return {
    peak: peakFeatures(peaksOf(unrepeated, summits)),
    place: [...unrepeated.flatMap(placeOf), ...lakeNames(osm)],
    landmark: points.flatMap(landmarkOf),
  };
}
