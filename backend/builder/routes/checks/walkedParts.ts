import { nepalDay } from '@core/format/calendar';
import type { GpxPoint } from '@core/gpx/readGpx';
import { Refusal } from '../../../refusal';
import { metresApart } from '../line/geometry';
import type { Recording } from '../recordings';

/** An earlier time is a receiver's unset clock. */
const EARLIEST_MS = Date.UTC(2000, 0);
const CLOCK_SLACK_MS = 86_400_000;
const FASTEST_KM_PER_HOUR = 12;
/** Speed is judged over this distance, so that one stray fix is not taken for a ride. */
const PIECE_M = 1000;

/** Runs of points that have a time. */
function timedRuns(segment: readonly GpxPoint[]): GpxPoint[][] {
  const runs: GpxPoint[][] = [[]];
  for (const point of segment) {
    if ((point[3] ?? 0) >= EARLIEST_MS) runs.at(-1)!.push(point);
    else if (runs.at(-1)!.length > 0) runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

function piecesOnFoot(run: readonly GpxPoint[]): GpxPoint[][] {
  const pieces: GpxPoint[][] = [];
  let start = 0;
  let metres = 0;
  for (let index = 1; index < run.length; index++) {
    metres += metresApart(run[index - 1]!, run[index]!);
    if (metres < PIECE_M && index < run.length - 1) continue;
    const hours = Math.abs(run[index]![3]! - run[start]![3]!) / 3_600_000;
    if (metres / 1000 < hours * FASTEST_KM_PER_HOUR) pieces.push(run.slice(start, index + 1));
    start = index;
    metres = 0;
  }
  return pieces;
}

/** The parts of a recording that show someone on foot at a known time. Refuses one that has none. */
export function walkedParts({ path, segments }: Recording, nowMs: number): GpxPoint[][] {
  const runs = segments.flatMap(timedRuns);
  if (runs.length === 0) {
    throw new Refusal(`${path}: it has no timestamps, so it does not show that anyone walked it.`);
  }
  const future = runs.flat().find((point) => point[3]! > nowMs + CLOCK_SLACK_MS);
  if (future) {
    throw new Refusal(`${path}: its timestamps are in the future (${nepalDay(future[3]!)}).`);
  }
  const pieces = runs.flatMap(piecesOnFoot);
  if (pieces.length === 0) {
    throw new Refusal(
      `${path}: its timestamps show no movement under ${FASTEST_KM_PER_HOUR} km/h, so it is not a walk.`,
    );
  }
  return pieces;
}
