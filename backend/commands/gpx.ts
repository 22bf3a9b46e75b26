import { readFile, stat } from 'node:fs/promises';
import { checkGpxSize } from '@core/gpx/gpxError';
import { digestGpx } from '@core/gpx/digestGpx';
import { reasonOf } from '../refusal';

async function describe(file: string): Promise<object> {
  checkGpxSize((await stat(file)).size);
  const { name, segments, distanceKm, gainM } = await digestGpx(await readFile(file));
  const points = segments.reduce((count, segment) => count + segment.length, 0);
  const roundedKm = Number(distanceKm.toFixed(6));
  return { file, name, points, segments: segments.length, distanceKm: roundedKm, gainM };
}

export async function gpxCommand(files: string[]): Promise<void> {
  for (const file of files) {
    const result = await describe(file).catch((error: unknown) => {
      process.exitCode = 1;
      return { file, error: reasonOf(error) };
    });
    console.log(JSON.stringify(result));
  }
}
