import type { RouteDay, TrekRoute } from '@core/pack/route';
import { checksOf, type CheckRecord, type DayCheck } from './record';

const ENOUGH = 0.9;

type Verdict = Pick<TrekRoute, 'lastCheckedMonth' | 'evidence'>;

/** The newest month by which a day is 90% covered, or else as well covered as it gets. */
export function monthCovering(
  coverages: readonly { month: string; covered: number }[],
): string | undefined {
  const most = Math.max(0, ...coverages.map(({ covered }) => covered));
  return coverages.find(({ covered }) => covered >= Math.min(most, ENOUGH))?.month;
}

/** What the record proves about one route, given its days. */
export function verdictOf(record: CheckRecord, days: readonly RouteDay[]): Verdict {
  const walked = days
    .filter((day) => day.distanceKm > 0)
    .map((day) => ({ day, checks: checksOf(record, day) }));
  const all = walked.flatMap(({ checks }) => checks);
  if (all.length === 0) return { lastCheckedMonth: null, evidence: null };

  const totalKm = walked.reduce((sum, { day }) => sum + day.distanceKm, 0);
  const dayShare = (checks: DayCheck[], since: string): number =>
    Math.max(0, ...checks.filter(({ month }) => month >= since).map(({ covered }) => covered));
  const routeShare = (since: string): number =>
    walked.reduce((sum, { day, checks }) => sum + day.distanceKm * dayShare(checks, since), 0) /
    totalKm;

  const newestFirst = [...new Set(all.map(({ month }) => month))].sort().reverse();
  const lastCheckedMonth = newestFirst.find((month) => routeShare(month) >= ENOUGH) ?? null;
  const since = lastCheckedMonth ?? newestFirst.at(-1)!;
  return {
    lastCheckedMonth,
    evidence: {
      // Rounded down, so that an unchecked route never shows 90%.
      covered: Math.floor(routeShare(since) * 100 + 1e-9) / 100,
      missedDays: walked
        .filter(({ checks }) => dayShare(checks, since) < ENOUGH)
        .map(({ day }) => day.dayNo),
      credits: [...new Set(all.filter(({ month }) => month >= since).map(({ credit }) => credit))],
    },
  };
}
