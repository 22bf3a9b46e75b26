import { router } from 'expo-router';
import { track } from '@state/analytics/analytics';
import { useMapSubject } from '@state/mapSubject';

export function showOnMap(routeId: string, dayNo?: number): void {
  track('route_show', { part: dayNo === undefined ? 'route' : 'day' });
  useMapSubject.setState({ subject: { kind: 'route', routeId, dayNo } });
  router.dismissTo('/');
}
