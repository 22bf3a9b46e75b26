import type { LonLat } from '@core/geo/coordinates';
import type { Relief } from '../../sources/model';
import { moved } from '../line/geometry';
import type { RiverHumps } from './riverHumps';
import { smoothHeights, type Reading } from './smooth';

// docs/routes.md says how these were fitted.
/** A cell is an average, which lowers ridges and fills valleys. This share of that is undone. */
const SHARPENING = 0.5;
const FLAT_ERROR_M = 3;
/** On a slope, a small error of position is a large one of height. */
const ERROR_PER_METRE_OF_FALL = 0.1;
const HUMP_REACH_CELLS = 2.5;
/** A path beside a river shares about this much of the river's hump. */
const HUMP_SHARE = 0.5;
/** How much a path's height is expected to change over 100 m, in outline and in detail. */
const WANDER_M = { outline: 10, detail: 30 };
const TIE_FADES_OVER_M = 1000;

const COMPASS = Array.from({ length: 8 }, (_, point) => (point * Math.PI) / 4);

/** The terrain's height at a spot, corrected for its known faults, and how far it may still be off. */
export function terrainReading(
  relief: Relief,
  humps: RiverHumps,
  at: LonLat,
): Omit<Reading, 'alongM'> {
  const cellM = relief.cellMetresAt(...at);
  const centreM = relief.heightAt(...at);
  const ring = COMPASS.map((angle) =>
    relief.heightAt(...moved(at, cellM * Math.cos(angle), cellM * Math.sin(angle))),
  );
  const aroundM = ring.reduce((sum, heightM) => sum + heightM) / ring.length;
  const fallPerCellM = Math.hypot(ring[0]! - ring[4]!, ring[2]! - ring[6]!) / 2;
  const humpM = humps.near(at, cellM * HUMP_REACH_CELLS);
  return {
    heightM: centreM + SHARPENING * (centreM - aroundM) - HUMP_SHARE * humpM,
    errorM: FLAT_ERROR_M + ERROR_PER_METRE_OF_FALL * fallPerCellM + humpM,
  };
}

/** Pins both ends. The terrain's error there is shared by the ground nearby, or a spike would show. */
export function tieEnds(readings: readonly Reading[], startM: number, endM: number): Reading[] {
  const [first, last] = [readings[0]!, readings.at(-1)!];
  const fadeM = Math.min(TIE_FADES_OVER_M, last.alongM - first.alongM) || 1;
  const shift = (end: Reading, heightM: number, alongM: number): number =>
    (heightM - end.heightM) * Math.max(0, 1 - Math.abs(alongM - end.alongM) / fadeM);
  return readings.map((reading) => ({
    alongM: reading.alongM,
    heightM:
      reading.heightM + shift(first, startM, reading.alongM) + shift(last, endM, reading.alongM),
    errorM: reading === first || reading === last ? 0 : reading.errorM,
  }));
}

/**
 * A path under a cliff reads as the cliff's top, while nothing makes one read as low. So a reading
 * that stands above the profile's outline is doubted by as much.
 */
export function terrainProfile(readings: readonly Reading[]): number[] {
  const outline = smoothHeights(readings, WANDER_M.outline);
  const doubted = readings.map((reading, index) => ({
    ...reading,
    errorM: reading.errorM + Math.max(0, reading.heightM - outline[index]!),
  }));
  return smoothHeights(doubted, WANDER_M.detail);
}
