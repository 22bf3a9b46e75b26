import type { PackContent } from '@core/pack/content';
import type { PackTiles } from '../packFile';
import { readRegion } from '../region';
import type { MapSources, OsmData } from '../sources/model';
import { traceContours } from './contours';
import { groundFeatures } from './groundFeatures';
import { sampleRelief } from './heightGrid';
import { namedFeatures } from './namedFeatures';
import { terrainArchive } from './terrainTiles';
import { trekFeatures } from './trekFeatures';
import { vectorArchive } from './vectorTiles';

const NO_MAP_DATA: OsmData = { points: [], lines: [], areas: [] };

/** Without sources the map holds only routes and places, on blank ground. */
export async function buildTiles(
  content: PackContent,
  sources: MapSources | null,
): Promise<PackTiles> {
  const { bounds } = content.region;
  const grid = sources && sampleRelief(sources.relief, bounds);
  // Started first, so that it is compressed in the background while the vector tiles are cut.
  const terrain = terrainArchive(grid, bounds);
  const ground = sources && grid && groundFeatures(sources.osm, traceContours(grid));
  const summits = readRegion().points.filter(({ kind }) => kind === 'summit');
  const names = namedFeatures(content, sources?.osm ?? NO_MAP_DATA, summits);
  const map = vectorArchive({ ...ground, ...names, ...trekFeatures(content) }, bounds);
  return { map: await map, terrain: await terrain };
}
