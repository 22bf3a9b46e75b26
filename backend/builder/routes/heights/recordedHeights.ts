import type { LonLat } from '@core/geo/coordinates';
import { metresApart } from '../line/geometry';
import type { Footprint, FootprintIndex } from '../recordings';
import { smoothHeights } from './smooth';

/** Across a shorter gap, the two sides are taken to be one walk. */
const SHORT_GAP_M = 400;
/** What it costs, in metres of distance, to leave the part of a recording being followed. */
const JUMP_COST_M = 20;
/** Enough to iron out a fix matched to the wrong leg of a switchback, and no more. */
const MATCH_ERROR_M = 1;
/** Farther aside than GPS and the map can explain, a recording is on another part of the slope. */
const ASIDE = { freeM: 15, errorPerMetre: 0.15 };
const WANDER_M = 10;

export interface Station {
  at: LonLat;
  alongM: number;
  /** How far away a recording may be and still know this spot better than the terrain does. */
  reachM: number;
}

/** For each station, the footprint beside it, keeping to one pass of one recording where it can. */
function follow(stations: readonly Station[], prints: FootprintIndex): (Footprint | undefined)[] {
  let last: Footprint | undefined;
  return stations.map(({ at, reachM }) => {
    const costOf = (print: Footprint): number => {
      const strideM = last?.segment === print.segment ? print.alongM - last.alongM : Infinity;
      return metresApart(print.at, at) + Math.min(JUMP_COST_M, Math.abs(strideM) / 10);
    };
    let best: Footprint | undefined;
    let least = Infinity;
    for (const print of prints.within(at, reachM)) {
      const cost = print.heightM === null ? Infinity : costOf(print);
      if (cost < least) [best, least] = [print, cost];
    }
    last = best ?? last;
    return best;
  });
}

interface Lift {
  index: number;
  alongM: number;
  /** The recorded height less the terrain's. */
  metres: number;
  asideM?: number;
}

/** Altimeters disagree by tens of metres, so a change of recording must not count as a climb. */
function liftsOf(
  stations: readonly Station[],
  terrainM: readonly number[],
  prints: FootprintIndex,
): Lift[] {
  const lifts: Lift[] = [];
  let previous: Footprint | undefined;
  let offsetM = 0;
  follow(stations, prints).forEach((print, index) => {
    if (!print) return;
    const { at, alongM } = stations[index]!;
    const rawM = print.heightM! - terrainM[index]!;
    const last = lifts.at(-1);
    if (last && previous?.segment !== print.segment) {
      offsetM = alongM - last.alongM < SHORT_GAP_M ? last.metres - rawM : 0;
    }
    lifts.push({ index, alongM, metres: rawM + offsetM, asideM: metresApart(at, print.at) });
    previous = print;
  });
  return lifts;
}

/**
 * Gives a terrain profile the shape of the recordings wherever one runs close by. Both ends keep
 * their heights: an altimeter drifts with the weather, and that error is spread over the stretch.
 */
export function reshapeByRecordings(
  stations: readonly Station[],
  terrainM: readonly number[],
  prints: FootprintIndex,
): readonly number[] {
  const lifts = liftsOf(stations, terrainM, prints);
  const [first, last] = [lifts[0], lifts.at(-1)];
  if (!first || !last) return terrainM;

  const end = stations.length - 1;
  const [startM, endM] = [stations[0]!.alongM, stations[end]!.alongM];
  // An end that no recording comes near takes the other end's drift, or none.
  const startLift = first.alongM - startM < SHORT_GAP_M ? first.metres : undefined;
  const endLift = endM - last.alongM < SHORT_GAP_M ? last.metres : undefined;
  const knots: Lift[] = [
    { index: 0, alongM: startM, metres: startLift ?? endLift ?? 0 },
    ...lifts.filter(({ index }) => index > 0 && index < end),
    { index: end, alongM: endM, metres: endLift ?? startLift ?? 0 },
  ];
  const between = (from: Lift, to: Lift, alongM: number): number =>
    from.metres +
    ((to.metres - from.metres) * (alongM - from.alongM)) / (to.alongM - from.alongM || 1);

  let next = 1;
  const readings = stations.map(({ alongM }, index) => {
    if (index > knots[next]!.index) next++;
    const liftM = between(knots[next - 1]!, knots[next]!, alongM);
    const driftM = between(knots[0]!, knots.at(-1)!, alongM);
    const asideM = Math.max(0, (knots[next]!.asideM ?? 0) - ASIDE.freeM);
    const errorM = index === 0 || index === end ? 0 : MATCH_ERROR_M + asideM * ASIDE.errorPerMetre;
    return { alongM, heightM: terrainM[index]! + liftM - driftM, errorM };
  });
  return smoothHeights(readings, WANDER_M);
}
