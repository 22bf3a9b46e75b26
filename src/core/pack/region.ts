import * as z from 'zod';

export const longitudeSchema = z.number().min(-180).max(180);
export const latitudeSchema = z.number().min(-90).max(90);
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

export const regionSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  bounds: z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]),
  credits: z.array(z.string()),
  /** The month of the map data, or null where the sources do not say. */
  dataDate: monthSchema.nullable(),
  /** Built without map data: real places joined by straight lines. */
  isSample: z.boolean(),
});
export type PackRegion = z.infer<typeof regionSchema>;
