import { existsSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Document, isMap, visit } from 'yaml';
import * as z from 'zod';
import { monthSchema } from '@core/pack/region';
import type { RouteDay } from '@core/pack/route';
import { readYaml } from '../../region';

const LENGTH_TOLERANCE = 0.03;

const checkSchema = z.strictObject({
  day: z.int().positive(),
  from: z.string(),
  to: z.string(),
  /** The day's length when it was checked. */
  km: z.number().positive(),
  month: monthSchema,
  /** The share of the day's line that was walked in that month or later. */
  covered: z.number().min(0).max(1),
  credit: z.string().min(1),
});
export type DayCheck = z.infer<typeof checkSchema>;

const recordSchema = z.record(z.string(), z.array(checkSchema));
/** By route id. */
export type CheckRecord = z.infer<typeof recordSchema>;

const recordPath = (regionDir: string): string => join(regionDir, 'ground-checks.yaml');

export function readCheckRecord(regionDir: string): CheckRecord {
  const path = recordPath(regionDir);
  return existsSync(path) ? readYaml(path, recordSchema) : {};
}

export function writeCheckRecord(regionDir: string, record: CheckRecord): string {
  const document = new Document(record);
  document.commentBefore = ' Written by trek check --write. See docs/routes.md.';
  visit(document, {
    Seq(_, list) {
      for (const item of list.items) if (isMap(item)) item.flow = true;
    },
  });
  const path = recordPath(regionDir);
  writeFileSync(`${path}.part`, document.toString({ lineWidth: 0 }));
  renameSync(`${path}.part`, path);
  return path;
}

/** The checks that still describe this day: the same ends, and a length within 3%. */
export function checksOf(record: CheckRecord, day: RouteDay): DayCheck[] {
  const checks = Object.hasOwn(record, day.routeId) ? record[day.routeId]! : [];
  return checks.filter(
    (check) =>
      check.day === day.dayNo &&
      check.from === day.fromName &&
      check.to === day.toName &&
      Math.abs(day.distanceKm - check.km) <= check.km * LENGTH_TOLERANCE,
  );
}

/**
 * Joins two records. A check goes only if its day has changed, or if another is as new and covers
 * as much; of two equal ones, `preferred`'s stays. Routes that are not among `days` are left alone.
 */
export function mergeChecks(
  preferred: CheckRecord,
  other: CheckRecord,
  days: readonly RouteDay[],
): CheckRecord {
  const merged = { ...other, ...preferred };
  for (const { routeId } of days) merged[routeId] = [];
  for (const day of days) {
    let covered = 0;
    const newestFirst = [...checksOf(preferred, day), ...checksOf(other, day)].sort(
      (a, b) => b.month.localeCompare(a.month) || b.covered - a.covered,
    );
    for (const check of newestFirst) {
      if (check.covered > covered) merged[day.routeId]!.push(check);
      covered = Math.max(covered, check.covered);
    }
  }
  return Object.fromEntries(Object.entries(merged).filter(([, checks]) => checks.length > 0));
}
