import { createPacer } from '../async/pacer';
import type { LinePoint } from '../geo/coordinates';
import { METRES_PER_DEGREE } from '../geo/distance';
import { alongAt } from './lineIndex';
import { SAME_PATH_M } from './placement';
import { Plumb } from './segment';
import { blend, type TrailLine } from './stretch';

/** Short enough that no crossing can fall between two probes. */
const STEP_M = 2 * SAME_PATH_M;
const CELL_DEGREES = 60 / METRES_PER_DEGREE;
/** Twice the reach, which covers narrower degrees of longitude up to 60° of latitude. */
const MARGIN_DEGREES = (2 * SAME_PATH_M) / METRES_PER_DEGREE;
/** A line that comes back to itself sooner than this is rounding a hairpin. */
const HAIRPIN_M = 250;
/** Lines one above the other on a cliff do not meet. */
const SAME_HEIGHT_M = 60;

/** A spot on one of several lines. */
export interface Spot {
  lineNo: number;
  alongM: number;
}

/** Two spots that are the same ground. */
export type Junction = [Spot, Spot];

const cellOf = (degrees: number): number => Math.floor(degrees / CELL_DEGREES);
const keyOf = (column: number, row: number): number => (column & 0x7fff) | ((row & 0x7fff) << 15);

/** Each stretch of ground, held once, under the first line that walked it. */
class Ground {
  /** Pairs of line and segment numbers. Cells far apart may share a key, which only costs a test. */
  private readonly cells = new Map<number, number[]>();

  constructor(private readonly lines: readonly TrailLine[]) {}

  claim(lineNo: number, segment: number, from: LinePoint, to: LinePoint): void {
    const west = cellOf(Math.min(from[0], to[0]) - MARGIN_DEGREES);
    const east = cellOf(Math.max(from[0], to[0]) + MARGIN_DEGREES);
    const south = cellOf(Math.min(from[1], to[1]) - MARGIN_DEGREES);
    const north = cellOf(Math.max(from[1], to[1]) + MARGIN_DEGREES);
    for (let column = west; column <= east; column++) {
      for (let row = south; row <= north; row++) {
        const key = keyOf(column, row);
        const cell = this.cells.get(key);
        if (!cell) this.cells.set(key, [lineNo, segment]);
        else if (cell[cell.length - 1] !== segment || cell[cell.length - 2] !== lineNo) {
          cell.push(lineNo, segment);
        }
      }
    }
  }

  /** The nearest spot that already covers a point, which is itself at `here`. */
  ownerOf(point: LinePoint, here: Spot): Spot | null {
    const cell = this.cells.get(keyOf(cellOf(point[0]), cellOf(point[1])));
    if (!cell) return null;
    const plumb = new Plumb(point[0], point[1]);
    let least = SAME_PATH_M * SAME_PATH_M;
    let owner: Spot | null = null;
    for (let entry = 0; entry < cell.length; entry += 2) {
      const lineNo = cell[entry]!;
      const segment = cell[entry + 1]!;
      const line = this.lines[lineNo]!;
      if (lineNo === here.lineNo && here.alongM - line.running[segment + 1]! < STEP_M) continue;
      const start = line.points[segment]!;
      const end = line.points[segment + 1]!;
      const squared = plumb.drop(start, end);
      if (squared > least) continue;
      const alongM = alongAt(line, segment, plumb.share);
      if (lineNo === here.lineNo && here.alongM - alongM < HAIRPIN_M) continue;
      if (Math.abs(start[2] + plumb.share * (end[2] - start[2]) - point[2]) > SAME_HEIGHT_M)
        continue;
      least = squared;
      owner = { lineNo, alongM };
    }
    return owner;
  }
}

function runsOn(from: Spot | null, to: Spot | null): boolean {
  if (!from || !to) return from === to;
  return from.lineNo === to.lineNo && Math.abs(from.alongM - to.alongM) <= 2 * STEP_M;
}

/**
 * Where lines meet, part or cross, themselves included. They need share no point: each is probed
 * step by step against the ground that earlier ones cover, and a change of owner is a junction.
 */
export async function findJunctions(lines: readonly TrailLine[]): Promise<Junction[]> {
  const pace = createPacer();
  const ground = new Ground(lines);
  const junctions: Junction[] = [];
  const join = (spot: Spot, owner: Spot | null): void => {
    if (owner) junctions.push([spot, owner]);
  };
  for (const [lineNo, line] of lines.entries()) {
    let lastPoint = line.points[0]!;
    let last: Spot = { lineNo, alongM: 0 };
    let lastOwner = ground.ownerOf(lastPoint, last);
    join(last, lastOwner);
    for (let segment = 0; segment < line.points.length - 1; segment++) {
      const steps = Math.ceil((line.running[segment + 1]! - line.running[segment]!) / STEP_M);
      for (let step = 1; step <= steps; step++) {
        const point = blend(line.points[segment]!, line.points[segment + 1]!, step / steps);
        const here = { lineNo, alongM: alongAt(line, segment, step / steps) };
        const owner = ground.ownerOf(point, here);
        if (!owner || !lastOwner) ground.claim(lineNo, segment, lastPoint, point);
        if (!runsOn(lastOwner, owner)) {
          join(last, lastOwner);
          join(here, owner);
        }
        lastPoint = point;
        last = here;
        lastOwner = owner;
      }
      if (segment % 16 === 0 || steps > 16) await pace();
    }
    join(last, lastOwner);
  }
  return junctions;
}
