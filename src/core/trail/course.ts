import type { LinePoint } from '../geo/coordinates';
import { metresBetween } from '../geo/distance';
import type { RouteDay, TrekRoute } from '../pack/route';
import { indexLine } from './lineIndex';
import { oncePer } from './oncePer';
import type { TrailLine } from './stretch';

/** This close to a stop is at it: a village's lodges are spread along the trail. */
export const AT_STOP_M = 200;

export interface Position {
  lon: number;
  lat: number;
}

/** A day of the plan, measured along its route's line. */
export interface Stage {
  day: RouteDay;
  startM: number;
  endM: number;
  start: LinePoint;
  stop: LinePoint;
  /** A rest day or a day walk: it ends where it began. */
  isStay: boolean;
}

/** A route made ready to follow. */
export interface Course {
  route: TrekRoute;
  line: TrailLine;
  stages: Stage[];
}

export const lineOf = oncePer((route: TrekRoute): TrailLine => indexLine(route.geometry));

export function metresFrom({ lon, lat }: Position, point: LinePoint): number {
  return metresBetween(lon, lat, point[0], point[1]);
}

export function courseOf(route: TrekRoute, days: readonly RouteDay[]): Course {
  const line = lineOf(route);
  const stages = days
    .filter((day) => day.routeId === route.id)
    .sort((a, b) => a.dayNo - b.dayNo)
    .map((day) => {
      const start = line.points[day.startIndex]!;
      const stop = line.points[day.endIndex]!;
      const isStay = metresFrom({ lon: start[0], lat: start[1] }, stop) < AT_STOP_M;
      const [startM, endM] = [line.running[day.startIndex]!, line.running[day.endIndex]!];
      return { day, startM, endM, start, stop, isStay };
    });
  return { route, line, stages };
}

/** The last stage stands in for any later day, which a pack update may have removed. */
export function stageOn({ stages }: Course, dayNo: number): Stage {
  return stages[Math.min(dayNo, stages.length) - 1]!;
}

/** The walking day that covers a distance along the line. */
export function stageAlong({ stages }: Course, alongM: number): Stage {
  return stages.find(({ startM, endM }) => endM > startM && endM >= alongM) ?? stages.at(-1)!;
}
