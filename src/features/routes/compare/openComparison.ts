import { router } from 'expo-router';
import type { TrekRoute } from '@core/pack/route';
import { track } from '@state/analytics/analytics';

/** The screen fills a side that is left out. */
export function openComparison(...[left, right]: TrekRoute[]): void {
  track('route_compare');
  router.navigate({ pathname: '/compare', params: { left: left?.id, right: right?.id } });
}
