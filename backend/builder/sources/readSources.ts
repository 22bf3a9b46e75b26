import type { Extent } from '@core/geo/coordinates';
import type { MapSources } from './model';
import { readOsm } from './osm/readOsm';
import { readRelief } from './relief/readRelief';
import { listSourceFiles } from './sourceFiles';

export async function readSources(dir: string, bounds: Extent): Promise<MapSources> {
  const files = listSourceFiles(dir);
  // Elevation goes first: it is quick, so a fault in it is not found after minutes of reading.
  const relief = await readRelief(files.elevation, bounds);
  const { osm, dataDate } = await readOsm(files.extracts, bounds);
  return { osm, relief, walkFiles: files.walks, dataDate };
}
