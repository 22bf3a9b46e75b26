import type { LinePoint } from '../geo/coordinates';
import { metresBetween } from '../geo/distance';

const LEVEL_M_PER_HOUR = 4000;
const ASCENT_M_PER_HOUR = 450;
const DESCENT_M_PER_HOUR = 1200;
const SLOWS_ABOVE_M = 3000;
const SLOWING_PER_M = 0.15 / 1000;

/**
 * Time on the move between two points of a line, for a trekker with a pack. It is a plain sum over
 * the line's steps, so the hours of two stretches add up to the hours of the whole.
 */
export function walkingHours(
  line: readonly LinePoint[],
  startIndex: number,
  endIndex: number,
): number {
  let hours = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const from = line[index];
    const to = line[index + 1];
    if (!from || !to) break;
    const rise = to[2] - from[2];
    const level = metresBetween(from[0], from[1], to[0], to[1]) / LEVEL_M_PER_HOUR;
    const vertical = rise > 0 ? rise / ASCENT_M_PER_HOUR : -rise / DESCENT_M_PER_HOUR;
    const aboveM = Math.max(0, (from[2] + to[2]) / 2 - SLOWS_ABOVE_M);
    hours += (level + vertical) * (1 + aboveM * SLOWING_PER_M);
  }
  return hours;
}
