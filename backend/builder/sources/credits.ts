import { createHash } from 'node:crypto';
import { createReadStream, existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { RegionDefinition } from '../region';
import { listSourceFiles } from './sourceFiles';

/** The sample pack owes this too: its places' positions come from OpenStreetMap. */
export const OSM_CREDIT = '© OpenStreetMap contributors (ODbL)';

async function sha256Of(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/**
 * The region's credits for the files that it knows, then the lines of the folder's credits.txt.
 * Without that file, an elevation file of unknown origin is credited by its name alone.
 */
export async function creditsFor(
  dir: string,
  known: RegionDefinition['knownSources'],
): Promise<string[]> {
  const { extracts, elevation } = listSourceFiles(dir);
  const credits = [OSM_CREDIT];
  const unknown: string[] = [];
  for (const path of [...extracts, ...elevation]) {
    const sha256 = await sha256Of(path);
    const credit = known.find((source) => source.sha256 === sha256)?.credit;
    if (credit) credits.push(credit);
    else if (elevation.includes(path)) unknown.push(basename(path));
  }
  const declaredPath = join(dir, 'credits.txt');
  const declared = existsSync(declaredPath) ? readFileSync(declaredPath, 'utf8').split('\n') : [];
  const lines = declared.map((line) => line.trim()).filter(Boolean);
  if (lines.length === 0 && unknown.length > 0) lines.push(`Elevation: ${unknown.join(', ')}`);
  return [...new Set([...credits, ...lines])];
}
