import { ClimbMeter } from '@core/geo/climb';
import type { LinePoint, Located } from '@core/geo/coordinates';
import { METRES_PER_DEGREE } from '@core/geo/distance';
import type { GpxPoint } from '@core/gpx/readGpx';
import { indexLine, nearestFoot } from '@core/trail/lineIndex';
import { metresApart, pointsTowards } from '../../backend/builder/routes/line/geometry';
import { readRecording } from '../../backend/builder/routes/recordings';

const SAME_END_M = 400;
const SAME_END_DEGREES = SAME_END_M / METRES_PER_DEGREE;
const SAME_WAY = { withinM: 100, share: 0.8 };
const MOVING_M_PER_S = 0.1;

export interface Fix {
  point: GpxPoint;
  /** The step from the last fix was not recorded: a night lies between them. */
  startsDay: boolean;
}

/** A trek's daily recordings, end to end, without the strolls that come back to where they began. */
export async function readTrek(paths: string[]): Promise<Fix[]> {
  const recordings = await Promise.all(
    paths.map((path) => readRecording(path, { withTimes: true })),
  );
  return recordings
    .map(({ segments }) => segments.flat())
    .filter((points) => metresApart(points[0]!, points.at(-1)!) > SAME_END_M)
    .flatMap((points) => points.map((point, index) => ({ point, startsDay: index === 0 })));
}

/** The closest fix of each visit to a place. A night there makes two visits. */
function visitsTo(place: Located, trek: Fix[]): number[] {
  const visits: number[] = [];
  let least = Infinity;
  trek.forEach(({ point, startsDay }, index) => {
    const isFar = Math.abs(point[1] - place[1]) > SAME_END_DEGREES;
    const metres = isFar ? Infinity : metresApart(point, place);
    if (startsDay || metres > SAME_END_M) least = Infinity;
    if (metres > SAME_END_M || metres >= least) return;
    if (least !== Infinity) visits.pop();
    visits.push(index);
    least = metres;
  });
  return visits;
}

function shareNear(line: Located[], other: Located[]): number {
  const index = indexLine(other);
  let near = 0;
  let all = 0;
  line.slice(1).forEach((to, step) => {
    const points = pointsTowards(line[step]!, to, 20);
    const metres = metresApart(line[step]!, to) / points.length;
    for (const point of points) {
      all += metres;
      if (nearestFoot(index, ...point).offM <= SAME_WAY.withinM) near += metres;
    }
  });
  return near / all;
}

export interface Walked {
  distanceKm: number;
  ascentM: number;
  descentM: number;
  movingHours: number;
}

function measure(fixes: Fix[]): Walked {
  const meter = new ClimbMeter();
  let metres = 0;
  let seconds = 0;
  fixes.forEach(({ point, startsDay }, index) => {
    if (startsDay) meter.skipGap();
    meter.add(point[2]!);
    if (index === 0 || startsDay) return;
    const previous = fixes[index - 1]!.point;
    const stepM = metresApart(previous, point);
    const stepS = (point[3]! - previous[3]!) / 1000;
    metres += stepM;
    if (stepM >= stepS * MOVING_M_PER_S) seconds += stepS;
  });
  const { ascentM, descentM } = meter;
  return { distanceKm: metres / 1000, ascentM, descentM, movingHours: seconds / 3600 };
}

/** The raw figures of the part of a trek that shares both ends and its way with a line, if any. */
export function walkedAlong(line: LinePoint[], trek: Fix[]): Walked | undefined {
  const ends = visitsTo(line.at(-1)!, trek);
  const spans = visitsTo(line[0]!, trek)
    .flatMap((start) => ends.filter((end) => end > start).map((end) => trek.slice(start, end + 1)))
    .sort((a, b) => a.length - b.length);
  let best: { fixes: Fix[]; share: number } | undefined;
  for (const fixes of spans) {
    const points = fixes.map(({ point }) => point);
    const share = Math.min(shareNear(line, points), shareNear(points, line));
    // A longer span has to fit clearly better: it may hold a summit that the shorter one skips.
    if (share >= (best ? best.share + 0.01 : SAME_WAY.share)) best = { fixes, share };
  }
  return best && measure(best.fixes);
}
