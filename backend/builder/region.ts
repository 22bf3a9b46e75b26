import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import * as z from 'zod';
import { liesWithin } from '@core/geo/coordinates';
import { latitudeSchema, longitudeSchema, regionSchema } from '@core/pack/region';
import { REGION_DIR } from '../paths';
import { reasonOf, Refusal } from '../refusal';

const position = z.tuple([longitudeSchema, latitudeSchema]);

const publishedPointSchema = z.strictObject({
  name: z.string().min(1),
  kind: z.enum(['pass', 'summit', 'place']),
  at: position,
  heightM: z.int().min(0).max(8849),
});
export type PublishedPoint = z.infer<typeof publishedPointSchema>;

const definitionSchema = z
  .strictObject({
    ...regionSchema.pick({ id: true, name: true, bounds: true }).shape,
    points: z.array(publishedPointSchema),
    waterStations: z.array(z.strictObject({ village: z.string().min(1), at: position })),
    trekkingArea: z.array(position).min(3),
    knownSources: z.array(z.strictObject({ sha256: z.hash('sha256'), credit: z.string().min(1) })),
  })
  .superRefine((region, context) => {
    for (const list of ['points', 'waterStations'] as const) {
      region[list].forEach(({ at }, index) => {
        if (liesWithin(region.bounds, ...at)) return;
        const message = 'lies outside the bounds; write it as [longitude, latitude]';
        context.addIssue({ code: 'custom', path: [list, index, 'at'], message });
      });
    }
  });
export type RegionDefinition = z.infer<typeof definitionSchema>;

/** Reads one of the region's YAML files, and names the file and the field where it is wrong. */
export function readYaml<Shape>(path: string, schema: z.ZodType<Shape>): Shape {
  try {
    return schema.parse(parse(readFileSync(path, 'utf8')));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const cause = issue && [issue.path.join('.'), issue.message].filter(Boolean).join(': ');
    throw new Refusal(`${path}: ${cause ?? reasonOf(error)}`);
  }
}

export function readRegion(dir = REGION_DIR): RegionDefinition {
  return readYaml(join(dir, 'region.yaml'), definitionSchema);
}
