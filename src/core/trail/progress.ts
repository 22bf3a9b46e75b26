import { daysApart, nepalDay } from '../format/calendar';
import type { Fix } from '../location/fix';
import {
  AT_STOP_M,
  metresFrom,
  stageAlong,
  stageOn,
  type Course,
  type Position,
  type Stage,
} from './course';
import { isPrecise, placeAt, placeFix, STROLL_M, type Place } from './placement';

const MORNING_MS = 10 * 3_600_000;
/** Last seen this near the stop, a trekker who is there on the next date has slept there. */
const LAST_HOURS_M = 4000;

/** A trekker's progress on a route. Plain values, so that it can be saved. */
export interface Progress {
  dayNo: number;
  /** The date in Nepal to which `dayNo`, `isChosen` and `reachedDayNo` belong. */
  date: string | null;
  /** The user picked the day, and no fix has yet agreed with it. */
  isChosen: boolean;
  /** The last day whose stop was reached on that date. */
  reachedDayNo: number | null;
  /** The last place on the route. */
  place: Place | null;
  /** The last precise fix, on the route or off it. */
  seen: (Position & { atMs: number; isOff: boolean }) | null;
}

export const NOT_STARTED: Progress = {
  dayNo: 1,
  date: null,
  isChosen: false,
  reachedDayNo: null,
  place: null,
  seen: null,
};

export function withChosenDay(progress: Progress, dayNo: number, nowMs: number): Progress {
  const date = nepalDay(nowMs);
  return { ...progress, dayNo, date, isChosen: true, reachedDayNo: null, place: null };
}

function isAround({ seen, place }: Progress, stage: Stage): boolean {
  if (!seen || metresFrom(seen, stage.stop) > STROLL_M) return false;
  return stage.isStay || seen.isOff || (place !== null && stage.endM - place.alongM < STROLL_M);
}

export function isAtStop({ seen, place, reachedDayNo }: Progress, stage: Stage): boolean {
  if (!seen) return false;
  const awayM = metresFrom(seen, stage.stop);
  if (seen.isOff) return !stage.isStay && awayM < 2 * AT_STOP_M;
  // Wider once reached, so that the edge of a village does not flicker.
  const radiusM = reachedDayNo === stage.day.dayNo ? 1.5 * AT_STOP_M : AT_STOP_M;
  return place !== null && place.alongM > stage.endM - radiusM && awayM < radiusM;
}

/** A night at a stage's stop starts the next stage. So does each further night of a stay. */
function withDate(course: Course, progress: Progress, nowMs: number): Progress {
  const date = nepalDay(nowMs);
  if (date === progress.date) return progress;
  // Yesterday's way back to the lodge says nothing of today's direction.
  const place = progress.place && placeAt(progress.place.alongM, progress.place.atMs);
  let next: Progress = { ...progress, date, isChosen: false, reachedDayNo: null, place };
  for (let nights = daysApart(progress.date ?? date, date); nights > 0; nights--) {
    if (next.dayNo >= course.stages.length || !isAround(next, stageOn(course, next.dayNo))) break;
    next = { ...next, dayNo: next.dayNo + 1, place: null };
  }
  return next;
}

/** Whether a place belongs to a stage, counting a stroll from either of its ends. */
function isWithin(stage: Stage, alongM: number, fix: Fix): boolean {
  if (alongM < stage.startM) return metresFrom(fix, stage.start) <= STROLL_M;
  return alongM <= stage.endM || metresFrom(fix, stage.stop) <= STROLL_M;
}

function withDayOf(course: Course, progress: Progress, alongM: number, fix: Fix): Progress {
  const { dayNo, isChosen, reachedDayNo } = progress;
  if (reachedDayNo !== null && reachedDayNo < dayNo) {
    const isBackAtStop = metresFrom(fix, stageOn(course, reachedDayNo).stop) < AT_STOP_M;
    if (isBackAtStop) return { ...progress, dayNo: reachedDayNo };
  }
  const stage = stageOn(course, dayNo);
  if (isWithin(stage, alongM, fix)) return { ...progress, isChosen: false };
  if (isChosen) return progress;
  const later = alongM > stage.endM ? course.stages.slice(dayNo) : [];
  const found = later.find((other) => isWithin(other, alongM, fix)) ?? stageAlong(course, alongM);
  return { ...progress, dayNo: found.day.dayNo };
}

/** A day walk starts and ends in one village, and crossing the village is not walking it. */
function skipsDayWalk(stage: Stage, last: Place | null, place: Place, fix: Fix): boolean {
  return (
    stage.isStay &&
    stage.endM - stage.startM > 2 * AT_STOP_M &&
    (last?.alongM ?? stage.startM) < stage.startM + AT_STOP_M &&
    place.alongM > Math.max(stage.endM - STROLL_M, (stage.startM + stage.endM) / 2) &&
    metresFrom(fix, stage.stop) < STROLL_M
  );
}

function withFix(course: Course, progress: Progress, fix: Fix): Progress {
  const stage = stageOn(course, progress.dayNo);
  let place = placeFix(course.line, stage, progress.place, fix);
  const seen = { lon: fix.lon, lat: fix.lat, atMs: fix.atMs, isOff: place === null };
  if (!place) return { ...progress, seen };
  if (skipsDayWalk(stage, progress.place, place, fix)) place = placeAt(stage.startM, fix.atMs);
  return withDayOf(course, { ...progress, seen, place }, place.alongM, fix);
}

/** The map was closed before yesterday's arrival, and is first opened today at the same stop. */
function hasSleptUnseen(stage: Stage, before: Progress, after: Progress, nowMs: number): boolean {
  const today = nepalDay(nowMs);
  const isFirstLook = !before.seen || nepalDay(before.seen.atMs) < today;
  if (!isFirstLook || before.isChosen || stage.isStay || !isAround(after, stage)) return false;
  const wasClose = before.place !== null && stage.endM - before.place.alongM < LAST_HOURS_M;
  return wasClose || nepalDay(nowMs - MORNING_MS) < today;
}

/** Brings progress up to date with the clock and, if there is one, a new fix. */
export function advance(course: Course, last: Progress, fix: Fix | null, nowMs: number): Progress {
  const before = withDate(course, last, nowMs);
  if (!fix || !isPrecise(fix)) return before;
  const after = withFix(course, before, fix);
  const stage = stageOn(course, after.dayNo);
  if (after.dayNo < course.stages.length && hasSleptUnseen(stage, before, after, nowMs)) {
    return withFix(course, { ...after, dayNo: after.dayNo + 1, place: null }, fix);
  }
  return isAtStop(after, stage) ? { ...after, reachedDayNo: after.dayNo } : after;
}
