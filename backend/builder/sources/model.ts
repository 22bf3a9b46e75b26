import type { LonLat } from '@core/geo/coordinates';

export type Tags = Readonly<Record<string, string | undefined>>;

export interface OsmPoint {
  id: number;
  tags: Tags;
  at: LonLat;
}

export interface OsmLine {
  id: number;
  tags: Tags;
  /** One per point of `line`; ways that share an id meet there. */
  nodeIds: number[];
  line: LonLat[];
}

export interface OsmArea {
  id: number;
  tags: Tags;
  /** GeoJSON MultiPolygon coordinates. */
  polygons: LonLat[][][];
}

/** The tagged features of an extract that touch the region. */
export interface OsmData {
  points: OsmPoint[];
  lines: OsmLine[];
  areas: OsmArea[];
}

export interface Relief {
  /** Interpolated metres above sea level, blended where two files meet. */
  heightAt(lon: number, lat: number): number;
  /** The cell size, in metres, of the finest file at that spot. */
  cellMetresAt(lon: number, lat: number): number;
}

export interface MapSources {
  osm: OsmData;
  relief: Relief;
  /** Paths of the recordings in the sources' walks folder. */
  walkFiles: string[];
  /** The month of the oldest extract, or null if one does not say. */
  dataDate: string | null;
}
