import { readdirSync, readFileSync } from 'node:fs';
import { readGpx } from '@core/gpx/readGpx';
import type { Fix } from '@core/location/fix';
import { sharedPath } from './shared';

/** The recorded trek as GPS fixes, one list for each recording. */
export async function recordedWalks(): Promise<Fix[][]> {
  const folder = sharedPath('annapurna', 'walks');
  const walks: Fix[][] = [];
  for (const file of readdirSync(folder).sort()) {
    const { segments } = await readGpx(readFileSync(`${folder}/${file}`), { withTimes: true });
    walks.push(
      segments.flat().map(([lon, lat, altitudeM, atMs]) => ({
        lon,
        lat,
        altitudeM,
        accuracyM: 10,
        atMs: atMs!,
      })),
    );
  }
  return walks;
}
