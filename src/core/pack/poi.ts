import * as z from 'zod';
import { latitudeSchema, longitudeSchema } from './region';

export const POI_TYPES = [
  'teahouse',
  'water',
  'pass',
  'village',
  'checkpoint',
  'health',
  'helipad',
] as const;
export type PoiType = (typeof POI_TYPES)[number];

/** station: reported somewhere in a village. tap, spring: mapped. stream: a route crosses it. */
export const WATER_KINDS = ['station', 'tap', 'spring', 'stream'] as const;
export type WaterKind = (typeof WATER_KINDS)[number];

export const poiSchema = z.object({
  id: z.string().min(1),
  type: z.enum(POI_TYPES),
  /** In Latin script. */
  name: z.string().min(1),
  nameDevanagari: z.string().optional(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  elevationM: z.int(),
  /** True where the height is read from the terrain, not published or recorded. */
  isElevationEstimated: z.boolean(),
  waterKind: z.enum(WATER_KINDS).optional(),
  /** A village where a route starts, ends or spends a night. */
  isOvernight: z.boolean().optional(),
});
export type Poi = z.infer<typeof poiSchema>;
