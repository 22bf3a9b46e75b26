import { ClimbMeter } from '../geo/climb';
import { metresBetween } from '../geo/distance';
import type { GpxPoint } from './points';
import { readGpx, type GpxFile } from './readGpx';
import { simplifyTo } from './simplify';
import { runSteps, type Progress } from './steps';

const MOST_POINTS = 50_000;
const POINTS_PER_STEP = 2000;

interface Measures {
  distanceKm: number;
  /** Null where no segment has two heights. */
  gainM: number | null;
}

export type ImportedGpx = GpxFile & Measures;

function* measure(segments: GpxPoint[][]): Generator<number, Measures & { count: number }> {
  const climb = new ClimbMeter();
  let metres = 0;
  let count = 0;
  let isGainKnown = false;
  for (const segment of segments) {
    let previous: GpxPoint | undefined;
    let heights = 0;
    climb.skipGap();
    for (const point of segment) {
      if (previous) metres += metresBetween(previous[0], previous[1], point[0], point[1]);
      previous = point;
      if (point[2] !== null) {
        climb.add(point[2]);
        isGainKnown ||= ++heights > 1;
      }
      if (++count % POINTS_PER_STEP === 0) yield 0;
    }
  }
  return {
    distanceKm: metres / 1000,
    gainM: isGainKnown ? Math.round(climb.ascentM) : null,
    count,
  };
}

/** Reads a file, measures it in full, and only then simplifies it. */
export async function digestGpx(bytes: Uint8Array, progress: Progress = {}): Promise<ImportedGpx> {
  const { name, segments } = await readGpx(bytes, progress);
  const { count, ...measures } = await runSteps(measure(segments), progress, 0.9, 0.9);
  if (count <= MOST_POINTS) return { name, segments, ...measures };
  const simplified = await runSteps(simplifyTo(segments, MOST_POINTS), progress, 0.9, 1);
  return { name, segments: simplified, ...measures };
}
