import type { PackContent } from '@core/pack/content';
import type { PackTiles } from '../packFile';
import { readRegion } from '../region';
import type { MapSources, OsmData } from '../sources/model';
import { traceContours } from './contours';
import { markedWhereDoubtful } from './doubtfulGround';
import { groundFeatures } from './groundFeatures';
import { sampleRelief } from './heightGrid';
import { namedFeatures } from './namedFeatures';
import { poiFeatures } from './poiFeatures';
import { fadedAtSeams, seamsOf, softenedAtSeams } from './seams';
import { withStopNamesArranged } from './stopNames';
import { terrainArchive } from './terrainTiles';
import { trailFeatures } from './trailFeatures';
import { vectorArchive } from './vectorTiles';

const NO_MAP_DATA: OsmData = { points: [], lines: [], areas: [] };

/** Without sources the map holds only routes and places, on blank ground. */
export async function buildTiles(
  content: PackContent,
  sources: Pick<MapSources, 'osm' | 'relief'> | null,
): Promise<PackTiles> {
  const { bounds } = content.region;
  const osm = sources?.osm ?? NO_MAP_DATA;
  const grid = sources && sampleRelief(sources.relief, bounds);
  const seams = grid ? seamsOf(grid) : [];
  // Started first, so that it is compressed in the background while the vector tiles are cut.
  const terrain = terrainArchive(grid && softenedAtSeams(grid, seams), bounds);
  const contours = grid
    ? markedWhereDoubtful(fadedAtSeams(traceContours(grid), grid, seams), grid, content.routes)
    : [];
  const summits = readRegion().points.filter(({ kind }) => kind === 'summit');
  const route = trailFeatures(content.routes, osm.lines);
  const features = {
    ...groundFeatures(osm, contours),
    ...namedFeatures(content, osm, summits),
    route,
    poi: withStopNamesArranged(
      poiFeatures(content, osm.points),
      route.flatMap(({ shape }) => shape.paths),
    ),
  };
  return { map: await vectorArchive(features, bounds), terrain: await terrain };
}
