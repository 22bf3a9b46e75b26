import type { LinePoint, LonLat } from '@core/geo/coordinates';
import type { HeightSurvey } from './heights/survey';
import type { Place, PlannedDay } from './itinerary';
import { metresApart } from './line/geometry';
import type { TrailNetwork } from './line/network';
import { pointsToKeep } from './line/thinLine';
import { traceDay } from './line/traceDay';

/** One day's line as it ships. */
export interface DayLine {
  points: LinePoint[];
  /** The named places passed, both ends included. */
  places: { place: Place; index: number }[];
  /** Null where roads are not known. */
  roadM: number | null;
}

function shipped([lon, lat]: LonLat | LinePoint, heightM: number): LinePoint {
  return [Number(lon.toFixed(5)), Number(lat.toFixed(5)), Math.round(heightM)];
}

/** The sample pack's line: the named places, joined straight. */
export function sketchDay({ pins }: PlannedDay): DayLine {
  const places = pins.filter((pin) => pin.name !== undefined);
  return {
    points: places.map((place) => shipped(place.at, place.aboutM)),
    places: places.map((place, index) => ({ place, index })),
    roadM: null,
  };
}

export function measureDay(
  { pins }: PlannedDay,
  network: TrailNetwork,
  survey: HeightSurvey,
  where: string,
): DayLine {
  const trace = traceDay(network, pins, where);
  const heights = survey.heightsAlong(trace);
  const dense = trace.map(({ at }, index): LinePoint => [...at, heights[index]!]);
  const named = trace.flatMap(({ place }, index) => (place ? [index] : []));
  const kept = [...pointsToKeep(dense, named)].sort((a, b) => a - b);
  return {
    points: kept.map((index) => shipped(dense[index]!, heights[index]!)),
    places: named.map((index) => ({ place: trace[index]!.place!, index: kept.indexOf(index) })),
    roadM: trace.reduce(
      (sum, { at, isRoad }, index) => sum + (isRoad ? metresApart(trace[index - 1]!.at, at) : 0),
      0,
    ),
  };
}
