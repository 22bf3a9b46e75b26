import type { PackContent } from '@core/pack/content';
import type { RouteDay } from '@core/pack/route';
import { walkedAlong, type Fix, type Walked } from './recordedStages';

type Routes = Pick<PackContent, 'routes' | 'days'>;

export interface Comparison {
  day: RouteDay;
  walked: Walked;
  /** Distance within 12%, and ascent and descent within 15% or 100 m. */
  agrees: boolean;
}

const climbAgrees = (ours: number, walked: number): boolean =>
  Math.abs(ours - walked) <= Math.max(100, walked * 0.15);

/** A stage that several routes share counts once. */
export function compareWithTrek({ routes, days }: Routes, trek: Fix[]): Comparison[] {
  const stages = new Map(
    days.map((day) => [[day.fromName, day.toName, day.distanceKm].join(), day]),
  );
  return [...stages.values()].flatMap((day) => {
    const { geometry } = routes.find(({ id }) => id === day.routeId)!;
    const line = geometry.slice(day.startIndex, day.endIndex + 1);
    const walked = line.length > 1 && walkedAlong(line, trek);
    if (!walked) return [];
    const agrees =
      Math.abs(day.distanceKm - walked.distanceKm) <= walked.distanceKm * 0.12 &&
      climbAgrees(day.ascentM, walked.ascentM) &&
      climbAgrees(day.descentM, walked.descentM);
    return [{ day, walked, agrees }];
  });
}

/** Walking times that trekking sites publish: route, from, to, least and most hours. */
const PUBLISHED_HOURS = [
  ['annapurna-circuit', 'Besisahar', 'Bahundanda', 5, 6],
  ['annapurna-circuit', 'Bahundanda', 'Chamje', 5, 6],
  ['annapurna-circuit', 'Chamje', 'Dharapani', 5.5, 6],
  ['annapurna-circuit', 'Dharapani', 'Chame', 5, 6],
  ['annapurna-circuit', 'Chame', 'Upper Pisang', 5, 6],
  ['annapurna-circuit', 'Upper Pisang', 'Manang', 6, 7],
  ['annapurna-circuit', 'Manang', 'Yak Kharka', 3, 5],
  ['annapurna-circuit', 'Yak Kharka', 'Thorong Phedi', 3, 5],
  ['annapurna-circuit', 'Thorong Phedi', 'Muktinath', 7, 10],
  ['annapurna-circuit', 'Muktinath', 'Jomsom', 5, 6],
  ['annapurna-circuit', 'Tatopani', 'Ghorepani', 6, 8],
  ['annapurna-circuit-tilicho', 'Tilicho Base Camp', 'Shree Kharka', 7, 9],
  ['annapurna-base-camp', 'Nayapul', 'Ghandruk', 5, 6],
  ['annapurna-base-camp', 'Ghandruk', 'Chhomrong', 5, 6],
  ['annapurna-base-camp', 'Chhomrong', 'Bamboo', 4, 6],
  ['annapurna-base-camp', 'Bamboo', 'Deurali', 3, 6],
  ['annapurna-base-camp', 'Deurali', 'Annapurna Base Camp', 5, 6],
  ['annapurna-base-camp', 'Annapurna Base Camp', 'Bamboo', 6, 7],
  ['annapurna-base-camp', 'Bamboo', 'Jhinu Danda', 5, 6],
  ['annapurna-base-camp', 'Jhinu Danda', 'Nayapul', 4, 5],
] as const;

export interface Timing {
  from: string;
  to: string;
  least: number;
  most: number;
  hours: number;
  /** Within an hour of the published range. */
  agrees: boolean;
}

export function compareWithPublished({ days }: Routes): Timing[] {
  return PUBLISHED_HOURS.map(([routeId, from, to, least, most]) => {
    const own = days.filter((day) => day.routeId === routeId);
    // A published stage can span two of ours.
    const stage = own
      .flatMap((_, first) => [own.slice(first, first + 1), own.slice(first, first + 2)])
      .sort((a, b) => a.length - b.length)
      .find((span) => span[0]!.fromName === from && span.at(-1)!.toName === to);
    if (!stage) throw new Error(`${routeId} has no stage from ${from} to ${to}.`);
    const hours = stage.reduce((sum, day) => sum + day.walkHours, 0);
    return { from, to, least, most, hours, agrees: hours >= least - 1 && hours <= most + 1 };
  });
}
