import type { Poi } from '../pack/poi';
import { metresFrom, stageAlong, stageOn, type Course, type Position, type Stage } from './course';
import { feetWithin, nearestFoot } from './lineIndex';
import { likeliest, ON_TRAIL_M, oppositeLegs, STROLL_M } from './placement';
import { isAtStop, type Progress } from './progress';
import { effortBetween, type Effort } from './stretch';
import { nextWaypoint, WAYPOINT_TYPES, type Waypoints, type WaypointType } from './waypoints';

export type Standing =
  /** No place on the route is known, so the figures are those of the whole day. */
  | { kind: 'unplaced' }
  | { kind: 'walking' }
  | { kind: 'resting' }
  | { kind: 'arrived' }
  | { kind: 'past'; awayM: number }
  /** Off the route but alongside today's stage, as on the road across the river. */
  | { kind: 'beside'; offM: number; alongM: number }
  | { kind: 'off'; offM: number; stopAwayM: number }
  /** `otherDayNo` is the day on which the plan itself walks this way. */
  | { kind: 'back'; toName: string; toM: number; otherDayNo: number | null };

/** All that the stage card says about the day. */
export interface Outlook {
  stage: Stage;
  standing: Standing;
  /** Where the figures are measured from. */
  alongM: number;
  /** False where that is only the day's start, or a nearby part of the route. */
  isOnRoute: boolean;
  left: Effort;
}

export interface Upcoming {
  type: WaypointType;
  poi: Poi;
  distanceM: number;
  /** The day on which the plan gets there, if that is not today. */
  laterDayNo: number | null;
}

function turnedBack(course: Course, alongM: number): Standing {
  const { day, startM } = stageAlong(course, alongM);
  const otherM = oppositeLegs(course.line, alongM)[0];
  const otherDayNo = otherM === undefined ? null : stageAlong(course, otherM).day.dayNo;
  return { kind: 'back', toName: day.fromName, toM: alongM - startM, otherDayNo };
}

function offRoute({ line }: Course, stage: Stage, seen: Position, lastM: number): Standing {
  const { offM } = nearestFoot(line, seen.lon, seen.lat);
  const feet = feetWithin(line, seen.lon, seen.lat, Math.min(STROLL_M, offM + ON_TRAIL_M)).filter(
    ({ alongM }) => alongM >= stage.startM && alongM <= stage.endM,
  );
  if (feet.length === 0) return { kind: 'off', offM, stopAwayM: metresFrom(seen, stage.stop) };
  return { kind: 'beside', offM, alongM: likeliest(feet, lastM, Infinity).alongM };
}

function standingOf(course: Course, stage: Stage, progress: Progress): Standing {
  const { seen, place } = progress;
  const isRestDay = stage.endM === stage.startM;
  if (isAtStop(progress, stage)) return { kind: isRestDay ? 'resting' : 'arrived' };
  if (isRestDay && seen && metresFrom(seen, stage.stop) < STROLL_M) return { kind: 'resting' };
  if (seen?.isOff) return offRoute(course, stage, seen, place?.alongM ?? stage.startM);
  if (!seen || !place) return { kind: isRestDay ? 'resting' : 'unplaced' };
  if (place.alongM > stage.endM) return { kind: 'past', awayM: metresFrom(seen, stage.stop) };
  return place.backToM === null ? { kind: 'walking' } : turnedBack(course, place.alongM);
}

export function outlookOf(course: Course, progress: Progress): Outlook {
  const stage = stageOn(course, progress.dayNo);
  const standing = standingOf(course, stage, progress);
  const isAtOffRouteLodge = standing.kind === 'arrived' && progress.seen?.isOff;
  const lastM = isAtOffRouteLodge ? stage.endM : (progress.place?.alongM ?? stage.startM);
  const alongM = standing.kind === 'beside' ? standing.alongM : lastM;
  const left = effortBetween(course.line, Math.min(alongM, stage.endM), stage.endM);
  const isOnRoute =
    !['unplaced', 'beside', 'off'].includes(standing.kind) && progress.seen !== null;
  return { stage, standing, alongM, isOnRoute, left };
}

/** The next water, teahouse and pass in the direction being walked, today or later. */
export function upcomingOf(course: Course, waypoints: Waypoints, outlook: Outlook): Upcoming[] {
  const { alongM, stage, standing } = outlook;
  if (!outlook.isOnRoute) return [];
  return WAYPOINT_TYPES.flatMap((type) => {
    const next = nextWaypoint(waypoints[type], alongM, standing.kind === 'back');
    if (!next) return [];
    const distanceM = Math.abs(next.alongM - alongM);
    const isLater = next.alongM > Math.max(stage.endM, alongM) + STROLL_M;
    const laterDayNo = isLater ? stageAlong(course, next.alongM).day.dayNo : null;
    return [{ type, poi: next.poi, distanceM, laterDayNo }];
  });
}
