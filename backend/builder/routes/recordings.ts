import { readFile, stat } from 'node:fs/promises';
import Flatbush from 'flatbush';
import type { Located, LonLat } from '@core/geo/coordinates';
import { checkGpxSize } from '@core/gpx/gpxError';
import { GpxError, readGpx, type GpxPoint } from '@core/gpx/readGpx';
import { Refusal } from '../../refusal';
import { boxAround, metresApart, pointsTowards } from './line/geometry';

const SPACING_M = 10;
/** Between fixes farther apart than this, nobody knows which way was taken. */
const LONGEST_STEP_M = 500;

export interface Recording {
  path: string;
  segments: GpxPoint[][];
}

export async function readRecording(path: string, { withTimes = false } = {}): Promise<Recording> {
  try {
    const file = await stat(path);
    if (!file.isFile()) throw new Refusal(`${path}: this is not a file. Name the GPX files.`);
    checkGpxSize(file.size);
    return { path, segments: (await readGpx(await readFile(path), { withTimes })).segments };
  } catch (error) {
    throw error instanceof GpxError ? new Refusal(`${path}: ${error.message}`) : error;
  }
}

/** A spot on a recording. */
export interface Footprint {
  at: LonLat;
  heightM: number | null;
  timeMs: number | null;
  /** Which of the indexed segments it lies on, and how far along. */
  segment: number;
  alongM: number;
}

/** Drops fixes taken while standing still, and fills in between sparse ones. */
function footprintsOf(points: readonly GpxPoint[], segment: number): Footprint[] {
  const prints: Footprint[] = [];
  for (const [lon, lat, heightM, timeMs = null] of points) {
    const at: LonLat = [lon, lat];
    const last = prints.at(-1);
    const stepM = last ? metresApart(last.at, at) : 0;
    if (last && stepM < SPACING_M / 2) continue;
    const steps = last && stepM <= LONGEST_STEP_M ? pointsTowards(last.at, at, SPACING_M) : [at];
    steps.forEach((step, index) => {
      const left = 1 - (index + 1) / steps.length;
      const hasHeights = heightM !== null && typeof last?.heightM === 'number';
      prints.push({
        at: step,
        heightM: hasHeights ? heightM + (last.heightM! - heightM) * left : heightM,
        timeMs,
        segment,
        alongM: (last?.alongM ?? 0) + stepM * (1 - left),
      });
    });
  }
  return prints;
}

/** Finds where recordings passed near a position. */
export class FootprintIndex {
  private readonly prints: Footprint[];
  private readonly boxes: Flatbush | null;

  constructor(segments: readonly (readonly GpxPoint[])[]) {
    this.prints = segments.flatMap(footprintsOf);
    this.boxes = this.prints.length > 0 ? new Flatbush(this.prints.length) : null;
    for (const { at } of this.prints) this.boxes?.add(at[0], at[1]);
    this.boxes?.finish();
  }

  within(at: Located, reachM: number): Footprint[] {
    return (this.boxes?.search(...boxAround(at, reachM)) ?? [])
      .map((index) => this.prints[index]!)
      .filter((print) => metresApart(print.at, at) <= reachM);
  }
}
