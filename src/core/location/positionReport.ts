import { distanceText, heightText, type HeightUnit } from '../format/figures';
import { liesWithin, type Extent } from '../geo/coordinates';
import { metresBetween } from '../geo/distance';
import { ageText, type Fix } from './fix';
import type { PositionState } from './positionWatcher';

export interface PositionReport {
  kind: 'off' | 'approximate' | 'locating' | 'searching' | 'outside' | 'altitude';
  title: string;
  detail: string | null;
}

function metresOutside([west, south, east, north]: Extent, { lon, lat }: Fix): number {
  const edgeLon = Math.min(east, Math.max(west, lon));
  return metresBetween(lon, lat, edgeLon, Math.min(north, Math.max(south, lat)));
}

/** What the map says about GPS: the altitude, or else the one thing that is most in the way. */
export function reportPosition(
  { status, fix, staleMs, isApproximate }: PositionState,
  region: Extent,
  unit: HeightUnit,
): PositionReport {
  if (status === 'off') return { kind: 'off', title: 'Location off', detail: null };

  const altitude = fix?.altitudeM == null ? null : heightText(fix.altitudeM, unit);
  const lastFix =
    staleMs === null ? null : `Last fix ${ageText(staleMs)}${altitude ? `, at ${altitude}` : ''}`;
  if (isApproximate) {
    const advice = 'The dot may be kilometres out. Allow precise location.';
    const detail = lastFix ? `${advice} ${lastFix}.` : advice;
    return { kind: 'approximate', title: 'Approximate location only', detail };
  }
  if (status === 'searching') {
    const detail = lastFix ?? 'It needs open sky, not phone signal.';
    return { kind: 'searching', title: 'Searching for GPS', detail };
  }
  if (status === 'starting' || !fix) {
    return { kind: 'locating', title: 'Locating…', detail: lastFix };
  }
  if (!liesWithin(region, fix.lon, fix.lat)) {
    const distance = `${distanceText(metresOutside(region, fix))} from its edge`;
    const detail = altitude ? `${distance}, at ${altitude}` : distance;
    return { kind: 'outside', title: 'You are outside the map', detail };
  }
  return { kind: 'altitude', title: altitude ?? 'Unknown', detail: null };
}
