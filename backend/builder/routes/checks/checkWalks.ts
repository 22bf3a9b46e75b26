import type { PackContent } from '@core/pack/content';
import type { RouteDay } from '@core/pack/route';
import { FootprintIndex, readRecording } from '../recordings';
import { coverageOf, type Coverage } from './coverage';
import type { CheckRecord } from './record';
import { walkedParts } from './walkedParts';

export interface DayCoverage {
  day: RouteDay;
  /** Newest month first; empty where no recording comes near. */
  coverages: Coverage[];
}

/** Holds the recordings against every day that has a line. */
export async function checkWalks(
  paths: readonly string[],
  { routes, days }: Pick<PackContent, 'routes' | 'days'>,
): Promise<DayCoverage[]> {
  const parts = [];
  for (const path of paths) {
    parts.push(...walkedParts(await readRecording(path, { withTimes: true }), Date.now()));
  }
  const walked = new FootprintIndex(parts);
  return routes.flatMap(({ id, geometry }) =>
    days
      .filter((day) => day.routeId === id && day.distanceKm > 0)
      .map((day) => ({
        day,
        coverages: coverageOf(geometry.slice(day.startIndex, day.endIndex + 1), walked),
      })),
  );
}

export function recordOf(results: readonly DayCoverage[], credit: string): CheckRecord {
  const record = new Map<string, CheckRecord[string]>();
  for (const { day, coverages } of results) {
    const { routeId, dayNo, fromName: from, toName: to, distanceKm: km } = day;
    const checks = coverages.map((coverage) => ({ day: dayNo, from, to, km, ...coverage, credit }));
    if (checks.length > 0) record.set(routeId, [...(record.get(routeId) ?? []), ...checks]);
  }
  return Object.fromEntries(record);
}
