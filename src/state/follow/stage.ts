import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import type { Fix } from '@core/location/fix';
import type { Course } from '@core/trail/course';
import { oncePer } from '@core/trail/oncePer';
import { outlookOf, upcomingOf, type Outlook, type Upcoming } from '@core/trail/outlook';
import { findWaypoints } from '@core/trail/waypoints';
import { useInstalledPack } from '../pack/installed';
import { keepUp, useCourse, useFollowing } from './follow';
import { useWorkedOut } from './useWorkedOut';

const waypointsOn = oncePer(findWaypoints);

export interface StageReport extends Outlook {
  upcoming: Upcoming[];
  /** The age of the position that the figures rest on. */
  ageMs: number | null;
}

/** Null when no route is followed, or the installed pack does not have it. */
export function useFollowedCourse(): Course | null {
  const routeId = useFollowing((following) => following.routeId);
  return useCourse(
    useInstalledPack(({ content }) => content?.routes.find(({ id }) => id === routeId)),
  );
}

/** The time, to the minute. Timers sleep with the app, so waking it also counts. */
function useMinute(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNowMs(Date.now());
    const timer = setInterval(tick, 60_000);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return nowMs;
}

/** Today's stage, kept up with the fixes and the date. */
export function useStageReport(course: Course, fix: Fix | null): StageReport {
  const nowMs = useMinute();
  useLayoutEffect(() => keepUp(course, fix), [course, fix, nowMs]);
  const progress = useFollowing();
  const pois = useInstalledPack(({ content }) => content?.pois);
  const waypoints = useWorkedOut(
    useMemo(() => (pois ? () => waypointsOn(course.line, pois) : null), [course, pois]),
  );
  return useMemo(() => {
    const outlook = outlookOf(course, progress);
    const upcoming = waypoints ? upcomingOf(course, waypoints, outlook) : [];
    return { ...outlook, upcoming, ageMs: progress.seen && nowMs - progress.seen.atMs };
  }, [course, progress, waypoints, nowMs]);
}
