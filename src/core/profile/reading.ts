import type { Landmark, RouteDay } from '../pack/route';
import { heightAlong, type Profile } from './profile';

const AT_PLACE_M = 150;

/** A named spot on the profile. */
export interface Place {
  name: string;
  alongM: number;
}

/** What the scrubber shows for one spot. */
export interface Reading {
  alongM: number;
  heightM: number;
  dayNo: number;
  place: string;
}

/** The landmarks and the high point, in walking order. */
export function placesOf(
  profile: Profile,
  landmarks: readonly Landmark[],
  highPointName: string,
): Place[] {
  const places = landmarks.map(({ name, index }) => ({ name, alongM: profile.running[index]! }));
  const top = { name: highPointName, alongM: profile.running[profile.highIndex]! };
  const isNamed = places.some(({ alongM }) => Math.abs(alongM - top.alongM) <= AT_PLACE_M);
  return (isNamed ? places : [...places, top]).sort((a, b) => a.alongM - b.alongM);
}

function nearestPlace(places: readonly Place[], alongM: number): Place | undefined {
  let nearest: Place | undefined;
  let least = Infinity;
  for (const place of places) {
    const gap = Math.abs(place.alongM - alongM);
    if (gap >= least) continue;
    least = gap;
    nearest = place;
  }
  return nearest;
}

/** A pixel can be most of a kilometre, so a finger could not otherwise land on a pass. */
export function snapToPlace(places: readonly Place[], alongM: number, reachM: number): number {
  const placeM = nearestPlace(places, alongM)?.alongM ?? alongM;
  return Math.abs(placeM - alongM) <= reachM ? placeM : alongM;
}

/** The next place on from a spot, or back from it. */
export function placeBeyond(
  places: readonly Place[],
  alongM: number,
  way: 'on' | 'back',
): Place | undefined {
  return way === 'on'
    ? places.find((place) => place.alongM > alongM)
    : places.filter((place) => place.alongM < alongM).at(-1);
}

export function readingAt(
  profile: Profile,
  places: readonly Place[],
  days: readonly RouteDay[],
  alongM: number,
): Reading {
  const day = days.find(({ endIndex }) => profile.running[endIndex]! >= alongM) ?? days.at(-1);
  const nearest = nearestPlace(places, alongM)!;
  const gapM = alongM - nearest.alongM;
  const relation = Math.abs(gapM) <= AT_PLACE_M ? '' : gapM < 0 ? 'Before ' : 'After ';
  return {
    alongM,
    heightM: heightAlong(profile, alongM),
    dayNo: day?.dayNo ?? 1,
    place: relation + nearest.name,
  };
}
