import { FEET_PER_METRE } from '@core/format/figures';
import { extentOf, type LonLat } from '@core/geo/coordinates';
import type { OsmData, Tags } from '../sources/model';
import type { Candidate } from './candidate';
import { namesOf } from './names';

const oneOf =
  (...values: string[]) =>
  (value: string | undefined): boolean =>
    values.includes(value ?? '');

const isLodging = oneOf('hotel', 'guest_house', 'hostel', 'alpine_hut', 'chalet', 'motel');
const isEatery = oneOf('restaurant', 'cafe', 'fast_food');
const isSettlement = oneOf('city', 'town', 'village', 'hamlet', 'isolated_dwelling');
const isOffice = oneOf('police', 'public_building');
const isClinic = oneOf('hospital', 'clinic', 'doctors', 'health_post');
const isTap = oneOf('drinking_water', 'water_point', 'water_tap');
const isWaterworks = oneOf('water_well', 'fountain');
const isShut = oneOf('no', 'private');

// In Nepal a "hotel" may only serve food, so that word alone does not promise a bed.
const NAMES_A_LODGE = /lodge|guest ?-?house|home ?stay/i;
const NAMES_OTHER_CARE = /\b(dental|eye|vet|veterinary|animal|child ?care)\b/i;
const NAMES_A_CHECKPOINT = /\bcheck(\b|po)/i;

function waterKindOf(tags: Tags): 'spring' | 'tap' | null {
  if (tags.drinking_water === 'no' || isShut(tags.access)) return null;
  if (tags.natural === 'spring') return 'spring';
  if (isTap(tags.amenity) || isTap(tags.man_made)) return 'tap';
  const isWorks = isWaterworks(tags.man_made) || isWaterworks(tags.amenity);
  return isWorks && tags.drinking_water === 'yes' ? 'tap' : null;
}

/** All that a feature is: a lodge on a pass is two points of interest. */
function kindsOf(tags: Tags): Pick<Candidate, 'type' | 'waterKind'>[] {
  if (tags.disused === 'yes' || tags.abandoned === 'yes') return [];
  const name = `${tags.name ?? ''} ${tags['name:en'] ?? ''}`;
  const waterKind = waterKindOf(tags);
  const canCheck = isOffice(tags.amenity) || tags.tourism === 'information';
  const kinds: Partial<Record<Candidate['type'], boolean>> = {
    teahouse: isLodging(tags.tourism) || (isEatery(tags.amenity) && NAMES_A_LODGE.test(name)),
    pass: tags.mountain_pass === 'yes' || tags.natural === 'saddle',
    village: isSettlement(tags.place) && name !== ' ',
    checkpoint: canCheck && NAMES_A_CHECKPOINT.test(name),
    health: (isClinic(tags.amenity) || isClinic(tags.healthcare)) && !NAMES_OTHER_CARE.test(name),
    helipad: tags.aeroway === 'helipad' || tags.emergency === 'landing_site',
  };
  const types = (Object.keys(kinds) as Candidate['type'][]).filter((type) => kinds[type]);
  return [
    ...types.map((type) => ({ type })),
    ...(waterKind ? [{ type: 'water' as const, waterKind }] : []),
  ];
}

/** "5416", "5,416 m", "17769 ft". Any other form is left to the terrain. */
export function taggedHeight(ele = ''): number | undefined {
  const [, digits, unit] = /^(\d+(?:,\d{3})?(?:\.\d+)?)\s*(m|ft|')?$/.exec(ele.trim()) ?? [];
  if (!digits) return undefined;
  return Number(digits.replace(',', '')) / (unit && unit !== 'm' ? FEET_PER_METRE : 1);
}

export function centreOf(ring: LonLat[]): LonLat {
  const [west, south, east, north] = extentOf(ring);
  return [(west + east) / 2, (south + north) / 2];
}

export function mappedCandidates({ points, areas }: OsmData): Candidate[] {
  const candidatesOf = (tags: Tags, place: () => LonLat): Candidate[] =>
    kindsOf(tags).map((kind) => ({
      ...kind,
      ...namesOf(tags),
      at: place(),
      taggedM: taggedHeight(tags.ele),
    }));
  return [
    ...points.flatMap(({ tags, at }) => candidatesOf(tags, () => at)),
    ...areas.flatMap(({ tags, polygons }) => candidatesOf(tags, () => centreOf(polygons[0]![0]!))),
  ];
}
