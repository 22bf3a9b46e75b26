import { useMemo } from 'react';
import type { Fix } from '@core/location/fix';
import type { TrekRoute } from '@core/pack/route';
import { courseOf, stageOn, type Course } from '@core/trail/course';
import { isPrecise, placeFix } from '@core/trail/placement';
import { advance, NOT_STARTED, withChosenDay, type Progress } from '@core/trail/progress';
import { track } from '../analytics/analytics';
import { useInstalledPack } from '../pack/installed';
import { createRemembered } from '../remembered';

interface Following extends Progress {
  routeId: string | null;
}

export const useFollowing = createRemembered<Following>('following', {
  routeId: null,
  ...NOT_STARTED,
});

export function followRoute(routeId: string): void {
  track('route_follow');
  if (useFollowing.getState().routeId === routeId) return;
  useFollowing.setState({ routeId, ...NOT_STARTED });
}

/** Also forgets the last position. */
export function stopFollowing(): void {
  useFollowing.setState({ routeId: null, ...NOT_STARTED });
}

/** Call with each new fix, and now and then without one so that a new date is noticed. */
export function keepUp(course: Course, fix: Fix | null): void {
  const last = useFollowing.getState();
  const progress = advance(course, last, fix, Date.now());
  if (progress !== last) useFollowing.setState(progress);
}

export function chooseDay(course: Course, dayNo: number, fix: Fix | null): void {
  useFollowing.setState((progress) => withChosenDay(progress, dayNo, Date.now()));
  keepUp(course, fix);
}

export function useCourse(route: TrekRoute | undefined): Course | null {
  const days = useInstalledPack(({ content }) => content?.days);
  return useMemo(() => (route && days ? courseOf(route, days) : null), [route, days]);
}

/** Where a fix lies on any route. On the followed one, the trekker's progress picks the leg. */
export function usePlaceOnRoute(route: TrekRoute, fix: Fix | null): { alongM: number } | null {
  const course = useCourse(route);
  const following = useFollowing();
  return useMemo(() => {
    if (!course || !fix || !isPrecise(fix)) return null;
    const { dayNo, place } = following.routeId === route.id ? following : NOT_STARTED;
    return placeFix(course.line, stageOn(course, dayNo), place, fix);
  }, [course, following, route, fix]);
}
