import { useMemo } from 'react';
import type { Fix } from '@core/location/fix';
import type { Poi } from '@core/pack/poi';
import type { TrekRoute } from '@core/pack/route';
import { approachTo, routesPassing, type Approach } from '@core/trail/approach';
import { buildNetwork } from '@core/trail/network';
import { oncePer } from '@core/trail/oncePer';
import { useWorkedOut } from './useWorkedOut';

const networkOf = oncePer(buildNetwork);

/** Null with no fix, and while the routes are being joined, which the first use sets off. */
export function useApproach(routes: TrekRoute[], poi: Poi, fix: Fix | null): Approach | null {
  const hasFix = fix !== null;
  const measure = useWorkedOut(
    useMemo(
      () => (hasFix ? async () => approachTo(await networkOf(routes), poi) : null),
      [routes, poi, hasFix],
    ),
  );
  return useMemo(() => (measure && fix ? measure(fix) : null), [measure, fix]);
}

export function useRoutesPassing(routes: TrekRoute[], poi: Poi): TrekRoute[] | null {
  return useWorkedOut(useMemo(() => () => routesPassing(routes, poi), [routes, poi]));
}
