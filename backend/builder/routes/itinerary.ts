import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import * as z from 'zod';
import { liesWithin, type Extent, type LonLat } from '@core/geo/coordinates';
import { latitudeSchema, longitudeSchema } from '@core/pack/region';
import { Refusal } from '../../refusal';
import { readYaml } from '../region';

const text = z.string().trim().min(1);
const positionSchema = z.tuple([longitudeSchema, latitudeSchema]);

const placeSchema = z.strictObject({
  /** What the app shows, where the key had to differ because two places share a name. */
  name: text.optional(),
  at: positionSchema,
  aboutM: z.int().min(0).max(8849),
  kind: z.enum(['village', 'pass', 'viewpoint']).default('village'),
});
const placesSchema = z.record(text, placeSchema);

const viaSchema = z.array(z.union([text, positionSchema]));

const itinerarySchema = z.strictObject({
  name: text,
  summary: text,
  start: text,
  days: z
    .array(
      z.union(
        [
          z.literal('rest'),
          z.strictObject({ to: text, via: viaSchema.default([]) }),
          z.strictObject({ dayWalk: viaSchema.min(1) }),
        ],
        'a day is "rest", { to, via } or { dayWalk }',
      ),
    )
    .refine((days) => days.some((day) => day !== 'rest'), 'needs a walking day'),
  places: placesSchema.default({}),
});

export type Place = Required<z.infer<typeof placeSchema>>;

/** A named place, or a bare position that only steers the line. */
export type RoutePin = Place | { at: LonLat; name?: undefined };

export interface PlannedDay {
  from: Place;
  to: Place;
  /** From `from` to `to`, both included. A rest day has only the one. */
  pins: RoutePin[];
  isAcclimatisation: boolean;
}

export interface Itinerary {
  id: string;
  name: string;
  summary: string;
  days: PlannedDay[];
}

function refuseOutside(bounds: Extent, at: LonLat, what: string): void {
  if (liesWithin(bounds, ...at)) return;
  throw new Refusal(`${what} lies outside the region; write it as [longitude, latitude].`);
}

function placesOf(
  written: z.infer<typeof placesSchema>,
  path: string,
  bounds: Extent,
): Map<string, Place> {
  return new Map(
    Object.entries(written).map(([key, place]) => {
      refuseOutside(bounds, place.at, `${path}: ${key}`);
      return [key, { ...place, name: place.name ?? key }];
    }),
  );
}

function readItinerary(path: string, shared: Map<string, Place>, bounds: Extent): Itinerary {
  const id = basename(path).replace(/\.ya?ml$/, '');
  if (!/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id)) {
    throw new Refusal(`${path}: the file's name is the route's id; use a-z, 0-9 and hyphens.`);
  }
  const { name, summary, start, days, places } = readYaml(path, itinerarySchema);
  const own = placesOf(places, path, bounds);
  const placeNamed = (key: string, where: string): Place => {
    const place = own.get(key) ?? shared.get(key);
    if (place) return place;
    throw new Refusal(`${path}: ${where}: "${key}" is not in this file's places or places.yaml.`);
  };

  let here = placeNamed(start, 'start');
  const planned = days.map((day, index): PlannedDay => {
    const where = `day ${index + 1}`;
    const from = here;
    if (day === 'rest') return { from, to: from, pins: [from], isAcclimatisation: true };
    const isDayWalk = 'dayWalk' in day;
    const via = (isDayWalk ? day.dayWalk : day.via).map((point): RoutePin => {
      if (typeof point === 'string') return placeNamed(point, where);
      refuseOutside(bounds, point, `${path}: ${where}: [${point.join(', ')}]`);
      return { at: point };
    });
    if (!isDayWalk) here = placeNamed(day.to, where);
    return { from, to: here, pins: [from, ...via, here], isAcclimatisation: isDayWalk };
  });
  return { id, name, summary, days: planned };
}

/** One itinerary for each file in the region's routes folder, in order of name. */
export function readItineraries(regionDir: string, bounds: Extent): Itinerary[] {
  const placesPath = join(regionDir, 'places.yaml');
  const shared = placesOf(readYaml(placesPath, placesSchema), placesPath, bounds);
  const routesDir = join(regionDir, 'routes');
  return readdirSync(routesDir)
    .filter((file) => /^[^.].*\.ya?ml$/.test(file))
    .map((file) => readItinerary(join(routesDir, file), shared, bounds))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
}
