import { CONTOUR_STEPS, type ContourStep } from '@core/map/tileSchema';
import { xOfColumn, yOfRow, type SurveyedGrid } from './heightGrid';
import { reversed, type Path } from './shapes';

export interface Contour {
  metres: number;
  path: Path;
  /** Below 1 where the line fades out towards coarser terrain. */
  strength?: number;
  /** The terrain here is known to be far out. */
  isDoubtful?: true;
}

/** A file's heights err by roughly a quarter of its cell, so closer lines would be fiction. */
const CLOSEST_STEP_PER_CELL = 0.4;

export function contourStepFor(cellMetres: number): ContourStep {
  const closest = cellMetres * CLOSEST_STEP_PER_CELL;
  return CONTOUR_STEPS.findLast((step) => step >= closest) ?? CONTOUR_STEPS[0];
}

/** The largest step that a level belongs to. */
export const stepOfLevel = (metres: number): ContourStep =>
  CONTOUR_STEPS.find((step) => metres % step === 0)!;

/** The step of each square between four heights, by its top left corner; 0 around the rim. */
function stepsOf({ width, height, cellMetres }: SurveyedGrid): Uint16Array {
  const steps = new Uint16Array(width * height);
  let cell = -1;
  let step = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let i = y * width + 1; i < (y + 1) * width - 1; i++) {
      if (cellMetres[i] !== cell) step = contourStepFor((cell = cellMetres[i]!));
      steps[i] = step;
    }
  }
  return steps;
}

const [TOP, RIGHT, BOTTOM, LEFT] = [0, 1, 2, 3];
const FINEST_STEP = Math.min(...CONTOUR_STEPS);

/**
 * Marching squares that follows each line from where it is first met, so the work grows with the
 * length of the contours and not with their number. A line ends where the terrain is too coarse.
 */
export function traceContours(grid: SurveyedGrid): Contour[] {
  const { width, metres } = grid;
  const steps = stepsOf(grid);
  const left = xOfColumn(grid, 0);
  const top = yOfRow(grid, 0);
  const pixel = xOfColumn(grid, 1) - left;
  // Side n of a square runs clockwise from corner n. Each point owns the edges right of and below it.
  const cornerOf = [0, 1, width + 1, width];
  const edgeOf = [0, 3, 2 * width, 1];
  const beyond = [-width, 1, width, -1];
  /** For each edge, a bit for each level that has been traced across it. */
  const traced = new Uint32Array(2 * metres.length);
  const bitOf = (level: number): number => 1 << ((level / FINEST_STEP) & 31);

  function cross(path: Path, edge: number, level: number): void {
    const from = edge >> 1;
    const isDownward = edge & 1;
    const share =
      (level - metres[from]!) / (metres[from + (isDownward ? width : 1)]! - metres[from]!);
    const x = from % width;
    const y = (from - x) / width;
    path.push(
      left + (isDownward ? x : x + share) * pixel,
      top + (isDownward ? y + share : y) * pixel,
    );
  }

  function exitOf(square: number, entry: number, level: number): number {
    const behind = metres[square + cornerOf[entry]!]!;
    const near = metres[square + cornerOf[(entry + 1) & 3]!]!;
    const far = metres[square + cornerOf[(entry + 2) & 3]!]!;
    const last = metres[square + cornerOf[(entry + 3) & 3]!]!;
    const isNearHigh = near >= level;
    const isLastLikeNear = last >= level === isNearHigh;
    if (far >= level === isNearHigh) return (entry + (isLastLikeNear ? 3 : 2)) & 3;
    // At a saddle, the middle of the square decides which corners join.
    const isNearJoined = isLastLikeNear && (behind + near + far + last) / 4 >= level === isNearHigh;
    return (entry + (isNearJoined ? 3 : 1)) & 3;
  }

  /** Extends `path` through `square`, entered by `side`. True if it came round to its start. */
  function follow(path: Path, square: number, side: number, level: number): boolean {
    const bit = bitOf(level);
    while (steps[square] && level % steps[square]! === 0) {
      const exit = exitOf(square, side, level);
      const edge = 2 * square + edgeOf[exit]!;
      cross(path, edge, level);
      if (traced[edge]! & bit) return true;
      traced[edge]! |= bit;
      square += beyond[exit]!;
      side = exit ^ 2;
    }
    return false;
  }

  const contours: Contour[] = [];
  function startAcross(square: number, side: number, opposite: number, other: number): void {
    const step = steps[square]!;
    const edge = 2 * square + edgeOf[side]!;
    const low = Math.min(metres[square]!, other);
    const high = Math.max(metres[square]!, other);
    for (let level = (Math.floor(low / step) + 1) * step; level <= high; level += step) {
      if (traced[edge]! & bitOf(level)) continue;
      traced[edge]! |= bitOf(level);
      let path: Path = [];
      cross(path, edge, level);
      if (!follow(path, square, side, level)) {
        path = reversed(path);
        follow(path, square + beyond[side]!, opposite, level);
      }
      contours.push({ metres: level, path });
    }
  }

  for (let square = 0; square < steps.length; square++) {
    if (!steps[square]) continue;
    startAcross(square, TOP, BOTTOM, metres[square + 1]!);
    startAcross(square, LEFT, RIGHT, metres[square + width]!);
  }
  return contours;
}
