// The ground as OpenStreetMap and the elevation files describe it.
import { extentOf, type LonLat } from '@core/geo/coordinates';
import { METRES_PER_DEGREE } from '@core/geo/distance';
import { TILE_ZOOMS, type ContourStep, type CoverKind, type WayKind } from '@core/map/tileSchema';
import type { OsmArea, OsmData, OsmLine, Tags } from '../sources/model';
import { stepOfLevel, type Contour } from './contours';
import { contourLabels, labelOf, zoomToSpan, type MapFeature, type MapFeatures } from './features';
import { areaShape, lineShape } from './shapes';

function lookup<Kind extends string>(groups: Record<Kind, string>): Map<string | undefined, Kind> {
  const entries = Object.entries(groups) as [Kind, string][];
  return new Map(entries.flatMap(([kind, values]) => values.split(' ').map((v) => [v, kind])));
}

/** Values of `natural` and `landuse`. */
const COVERS = lookup<CoverKind>({
  forest: 'forest wood',
  grass: 'grass grassland meadow heath scrub',
  farm: 'farmland orchard',
  rock: 'sand beach shingle scree bare_rock',
  settlement: 'residential commercial retail industrial',
  glacier: 'glacier',
  water: 'water reservoir',
});

/** Values of `highway` and `aeroway`. */
const WAYS = lookup<WayKind>({
  highway: 'motorway motorway_link trunk trunk_link primary primary_link secondary secondary_link',
  road: 'tertiary tertiary_link unclassified road',
  street: 'residential living_street service pedestrian',
  track: 'track',
  path: 'path footway steps bridleway cycleway',
  runway: 'runway',
});

const WAY_ZOOMS: Record<WayKind, number> = {
  highway: 6,
  road: 10,
  street: 12,
  track: 11,
  path: 11,
  runway: 11,
};
const CONTOUR_ZOOMS: Record<ContourStep, number> = { 1000: 10, 200: 11, 100: 12, 50: 12, 25: 12 };
const SMALLEST_COVER_PIXELS = 5;

const isSet = (value: string | undefined): true | undefined =>
  value !== undefined && value !== 'no' ? true : undefined;

export const coverKindOf = (tags: Tags): CoverKind | undefined =>
  COVERS.get(tags.natural) ?? COVERS.get(tags.landuse);

export const wayKindOf = (tags: Tags): WayKind | undefined =>
  WAYS.get(tags.highway ?? tags.aeroway);

/** Roughly how many metres an outline is across. */
export function sizeOf(outline: LonLat[]): number {
  const [west, south, east, north] = extentOf(outline);
  return Math.sqrt((east - west) * (north - south)) * METRES_PER_DEGREE;
}

function coverOf({ tags, polygons }: OsmArea): MapFeature<'cover'>[] {
  const kind = coverKindOf(tags);
  if (!kind) return [];
  const firstZoom = kind === 'glacier' || kind === 'water' ? 0 : kind === 'forest' ? 9 : 11;
  return polygons.map((rings) => ({
    minZoom: Math.max(firstZoom, zoomToSpan(sizeOf(rings[0]!), SMALLEST_COVER_PIXELS)),
    shape: areaShape(rings),
    properties: { kind },
  }));
}

function wayOf({ tags, line }: OsmLine): MapFeature<'way'> | [] {
  const kind = wayKindOf(tags);
  if (!kind) return [];
  return {
    minZoom: WAY_ZOOMS[kind],
    shape: lineShape(line),
    properties: { kind, isBridge: isSet(tags.bridge) },
  };
}

function waterwayOf({ tags, line }: OsmLine): MapFeature<'waterway'> | [] {
  const kind = tags.waterway;
  if (kind !== 'river' && kind !== 'stream') return [];
  const name = labelOf(tags);
  return {
    minZoom: kind === 'river' ? TILE_ZOOMS.min : name ? 10 : 11,
    shape: lineShape(line),
    properties: { kind, name, isSeasonal: isSet(tags.intermittent) },
  };
}

function buildingOf({ tags, polygons }: OsmArea): MapFeature<'building'>[] {
  if (!isSet(tags.building)) return [];
  return polygons.map((rings) => ({
    minZoom: TILE_ZOOMS.max,
    shape: areaShape(rings),
    properties: {},
  }));
}

function contourOf({ metres, path, strength, isDoubtful }: Contour): MapFeature<'contour'> {
  const step = stepOfLevel(metres);
  return {
    minZoom: CONTOUR_ZOOMS[step],
    shape: { kind: 'line', paths: [path] },
    properties: {
      step,
      strength,
      isDoubtful,
      ...(step >= 200 && !isDoubtful && contourLabels(metres)),
    },
  };
}

export function groundFeatures({ lines, areas }: OsmData, contours: Contour[]): MapFeatures {
  return {
    cover: areas.flatMap(coverOf),
    contour: contours.map(contourOf),
    waterway: lines.flatMap(waterwayOf),
    way: lines.flatMap(wayOf),
    building: areas.flatMap(buildingOf),
  };
}
