import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '../../refusal';

export interface SourceFiles {
  extracts: string[];
  elevation: string[];
  walks: string[];
}

/** Sorted, so that a build does not depend on the disk. Dot files are macOS's resource forks. */
function filesLike(dir: string, pattern: RegExp): string[] {
  return readdirSync(dir)
    .filter((name) => pattern.test(name) && !name.startsWith('.'))
    .sort()
    .map((name) => join(dir, name));
}

export function listSourceFiles(dir: string): SourceFiles {
  if (!existsSync(dir)) throw new Refusal(`${dir}: there is no such sources folder.`);
  if (!statSync(dir).isDirectory()) {
    throw new Refusal(`${dir}: this is a file. Give the folder that holds the sources.`);
  }
  const extracts = filesLike(dir, /\.pbf$/i);
  const elevation = filesLike(dir, /\.(tiff?|hgt)$/i);
  if (extracts.length === 0) {
    throw new Refusal(`${dir}: the OpenStreetMap extract (*.osm.pbf) is missing.`);
  }
  if (elevation.length === 0) {
    throw new Refusal(`${dir}: the elevation files (*.tif or *.hgt, unzipped) are missing.`);
  }
  const walksDir = join(dir, 'walks');
  const walks = existsSync(walksDir) ? filesLike(walksDir, /\.gpx$/i) : [];
  return { extracts, elevation, walks };
}
