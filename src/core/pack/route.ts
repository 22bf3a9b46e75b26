import * as z from 'zod';
import type { LinePoint } from '../geo/coordinates';
import { monthSchema } from './region';

export const GRADES = ['easy', 'moderate', 'hard', 'strenuous'] as const;
export type Grade = (typeof GRADES)[number];

/** A plain loop: a schema call per point would hold a phone's JS thread for seconds. */
function isLine(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length >= 2 &&
    value.every(
      (point) =>
        Array.isArray(point) &&
        point.length === 3 &&
        point.every(Number.isFinite) &&
        Math.abs(point[0]) <= 180 &&
        Math.abs(point[1]) <= 90,
    )
  );
}

const index = z.int().nonnegative();

/** A named place on a route's line, in walking order. */
const landmarkSchema = z.object({
  name: z.string(),
  index,
  kind: z.enum(['stop', 'village', 'pass', 'viewpoint']),
});
export type Landmark = z.infer<typeof landmarkSchema>;

/** What `lastCheckedMonth` rests on. */
const evidenceSchema = z.object({
  /** Share of the line, 0 to 1, within 100 m of a recording. */
  covered: z.number().min(0).max(1),
  /** Walking days that the recordings mostly or partly miss. */
  missedDays: z.array(z.int().positive()),
  credits: z.array(z.string()),
});

export const routeSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  summary: z.string(),
  distanceKm: z.number().positive(),
  days: z.int().positive(),
  highPointM: z.int(),
  highPointName: z.string(),
  ascentM: z.int().nonnegative(),
  descentM: z.int().nonnegative(),
  highestNightM: z.int(),
  /** Share of the line, 0 to 1, on jeep roads. Null in the sample pack, which has no roads. */
  roadShare: z.number().min(0).max(1).nullable(),
  difficulty: z.enum(GRADES),
  lastCheckedMonth: monthSchema.nullable(),
  /** Null where no recording touches the route. */
  evidence: evidenceSchema.nullable(),
  landmarks: z.array(landmarkSchema),
  geometry: z.custom<LinePoint[]>(isLine, 'must be two or more [lon, lat, elevM] points'),
});
export type TrekRoute = z.infer<typeof routeSchema>;

export const routeDaySchema = z.object({
  routeId: z.string().min(1),
  dayNo: z.int().positive(),
  fromName: z.string(),
  toName: z.string(),
  distanceKm: z.number().nonnegative(),
  ascentM: z.int().nonnegative(),
  descentM: z.int().nonnegative(),
  walkHours: z.number().nonnegative(),
  isAcclimatisation: z.boolean(),
  /** Height at the end of the day. */
  sleepM: z.int(),
  /** Into the route's geometry. A day starts where the last ended; a rest day has no length. */
  startIndex: index,
  endIndex: index,
});
export type RouteDay = z.infer<typeof routeDaySchema>;
