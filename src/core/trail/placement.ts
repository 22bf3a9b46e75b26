import type { Fix } from '../location/fix';
import { AT_STOP_M, type Stage } from './course';
import { feetWithin, type Foot } from './lineIndex';
import { pointAlong, type TrailLine } from './stretch';

/** Farther than this from a line is off it. Mapped paths are often some tens of metres out. */
export const ON_TRAIL_M = 150;
/** Two lines drawn along one path lie within this of each other. */
export const SAME_PATH_M = 10;
/** Farther than this from the night's village is no longer a stroll. */
export const STROLL_M = 1500;

const TURN_M = 200;
const WALK_M_PER_MS = 3000 / 3_600_000;
const JEEP_M_PER_MS = 40_000 / 3_600_000;
/** How many metres off the line a fix may be before a far likelier leg loses to a nearer one. */
const STICKINESS_M = 15;

/** Where on a route a trekker is, and enough of how they came there to tell its legs apart. */
export interface Place {
  alongM: number;
  atMs: number;
  furthestM: number;
  furthestAtMs: number;
  /** While walking against the route, how far back they have come. */
  backToM: number | null;
}

/** An approximate position could be on any leg, or in the next valley. */
export function isPrecise(fix: Fix): boolean {
  return (fix.accuracyM ?? 0) <= ON_TRAIL_M;
}

export function placeAt(alongM: number, atMs: number): Place {
  return { alongM, atMs, furthestM: alongM, furthestAtMs: atMs, backToM: null };
}

/** Weighs how near each leg is against how far along the line the trekker would have had to move. */
export function likeliest(feet: readonly Foot[], fromM: number, elapsedMs: number): Foot {
  const evenM = Math.min(...feet.map((foot) => foot.offM)) + SAME_PATH_M;
  const usualM = Math.min(300, 20 + elapsedMs * WALK_M_PER_MS);
  const cost = ({ alongM, offM }: Foot): number => {
    const movedM = alongM >= fromM ? alongM - fromM : 2 * (fromM - alongM);
    return Math.max(offM, evenM) + STICKINESS_M * Math.log1p(movedM / usualM) + offM / 100;
  };
  return feet.reduce((best, foot) => (cost(foot) < cost(best) ? foot : best));
}

function movedOn(last: Place, alongM: number, atMs: number): Place {
  const hasResumed = last.backToM !== null && alongM > last.backToM + TURN_M / 2;
  if (hasResumed || alongM > last.furthestM) return placeAt(alongM, atMs);
  const isBack = last.backToM !== null || alongM < last.furthestM - TURN_M;
  const backToM = isBack ? Math.min(alongM, last.backToM ?? alongM) : null;
  return { ...last, alongM, atMs, backToM };
}

/** Where the route covers the same ground in the other direction, nearest first. */
export function oppositeLegs(line: TrailLine, alongM: number): number[] {
  const heading = (atM: number): [number, number] => {
    const [before, after] = [pointAlong(line, atM - 25), pointAlong(line, atM + 25)];
    return [after[0] - before[0], after[1] - before[1]];
  };
  const [lon, lat] = pointAlong(line, alongM);
  const [east, north] = heading(alongM);
  return feetWithin(line, lon, lat, SAME_PATH_M)
    .map((foot) => foot.alongM)
    .filter((otherM) => {
      const [otherEast, otherNorth] = heading(otherM);
      return Math.abs(otherM - alongM) > TURN_M && east * otherEast + north * otherNorth < 0;
    })
    .sort((a, b) => Math.abs(a - alongM) - Math.abs(b - alongM));
}

/**
 * Walking back along an out-and-back is walking its other leg, if that leg is part of today's stage
 * or there was time to reach the far end unseen. Otherwise it is a retreat, and stays on its leg.
 */
function ontoOppositeLeg(line: TrailLine, stage: Stage, place: Place): Place {
  const { alongM, atMs, furthestM, furthestAtMs } = place;
  const otherM = oppositeLegs(line, alongM).find((legM) => {
    if (legM >= stage.startM && legM <= stage.endM + AT_STOP_M) return true;
    const wasTime = legM - furthestM <= (atMs - furthestAtMs) * WALK_M_PER_MS;
    return legM > furthestM && wasTime && furthestM - alongM > STROLL_M;
  });
  return otherM === undefined ? place : placeAt(otherM, atMs);
}

/** The trekker's place after a fix, or null if the fix is off the route. */
export function placeFix(
  line: TrailLine,
  stage: Stage,
  last: Place | null,
  fix: Fix,
): Place | null {
  const elapsedMs = last && fix.atMs >= last.atMs ? fix.atMs - last.atMs : Infinity;
  // Measured from the furthest point, sliding back from a hairpin soon costs more than rounding it.
  const fromM = last ? (last.backToM === null ? last.furthestM : last.alongM) : stage.startM;
  // Straying towards another leg is not being on it, unless even a jeep could have got there.
  const feet = feetWithin(line, fix.lon, fix.lat, ON_TRAIL_M).filter(
    ({ alongM, offM }) =>
      offM < ON_TRAIL_M / 3 || Math.abs(alongM - fromM) < STROLL_M + elapsedMs * JEEP_M_PER_MS,
  );
  if (feet.length === 0) return null;
  const { alongM } = likeliest(feet, fromM, elapsedMs);
  if (!last) return placeAt(alongM, fix.atMs);
  const place = movedOn(last, alongM, fix.atMs);
  return place.backToM === null ? place : ontoOppositeLeg(line, stage, place);
}
