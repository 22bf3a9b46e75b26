import { liesWithin, type LonLat } from '@core/geo/coordinates';
import type { Poi, PoiType, WaterKind } from '@core/pack/poi';
import type { TrekRoute } from '@core/pack/route';
import type { RegionDefinition } from '../region';
import type { MapSources } from '../sources/model';
import { ringContains } from '../sources/osm/rings';
import type { Candidate } from './candidate';
import { heightOf } from './heights';
import { mappedCandidates } from './mapped';
import { mergeTwins } from './merge';
import { indexByPlace } from './nearby';
import { streamCrossings } from './streamCrossings';

const NAMELESS: Record<Exclude<PoiType, 'water'> | WaterKind, string> = {
  teahouse: 'Lodge',
  pass: 'Pass',
  village: 'Village',
  checkpoint: 'Checkpoint',
  health: 'Health post',
  helipad: 'Helipad',
  station: 'Safe water station',
  tap: 'Tap',
  spring: 'Spring',
  stream: 'Stream',
};
const NEAR_VILLAGE_M = 5000;
/** Lodgings this close to a route are teahouses even outside the trekking area. */
const BY_ROUTE_M = 500;
const AT_PUBLISHED_POINT_M = 100;

function publishedCandidates({ points, waterStations }: RegionDefinition): Candidate[] {
  return [
    ...points
      .filter(({ kind }) => kind === 'pass')
      .map(({ name, at, heightM }): Candidate => ({ type: 'pass', name, at, publishedM: heightM })),
    ...waterStations.map(({ village, at }): Candidate => {
      return { type: 'water', waterKind: 'station', name: `${NAMELESS.station}, ${village}`, at };
    }),
  ];
}

function landmarkCandidates(routes: readonly TrekRoute[], region: RegionDefinition): Candidate[] {
  const published = indexByPlace(region.points, ({ at }) => at);
  return routes.flatMap(({ landmarks, geometry }) =>
    landmarks
      .filter(({ kind }) => kind !== 'viewpoint')
      .map(({ name, kind, index }): Candidate => {
        const [lon, lat] = geometry[index]!;
        return {
          type: kind === 'pass' ? 'pass' : 'village',
          name,
          at: [lon, lat],
          isOvernight: kind === 'stop' || undefined,
          publishedM: published([lon, lat], AT_PUBLISHED_POINT_M)[0]?.item.heightM,
        };
      }),
  );
}

/** From the kind and the position, so that it survives a rebuild from a newer extract. */
function idOf(kind: string, at: LonLat): string {
  return [kind, ...at.map((degrees) => Math.round(degrees * 1e5).toString(36))].join('-');
}

/** `sources` is null for the sample pack, which has only the region's own places. */
export function buildPois(
  region: RegionDefinition,
  routes: readonly TrekRoute[],
  sources: Pick<MapSources, 'osm' | 'relief'> | null,
): Poi[] {
  const routeLines = routes.map(({ geometry }) => geometry);
  const onRoutes = indexByPlace(routeLines.flat(), (point) => point);
  const belongs = ({ type, at }: Candidate): boolean =>
    liesWithin(region.bounds, ...at) &&
    (type !== 'teahouse' ||
      ringContains(region.trekkingArea, at) ||
      onRoutes(at, BY_ROUTE_M).length > 0);

  // Earlier candidates win a merge: a stop keeps the name and the spot that its day plan uses.
  const landmarks = landmarkCandidates(routes, region);
  const candidates = mergeTwins([
    ...publishedCandidates(region),
    ...landmarks.filter(({ isOvernight }) => isOvernight),
    ...(sources ? mappedCandidates(sources.osm).filter(belongs) : []),
    ...landmarks.filter(({ isOvernight }) => !isOvernight),
    ...(sources ? streamCrossings(routeLines, sources.osm.lines) : []),
  ]);

  const villages = indexByPlace(
    candidates.filter(({ type, name }) => name && (type === 'village' || type === 'pass')),
    ({ at }) => at,
  );
  return candidates.flatMap((candidate): Poi[] => {
    const { type, waterKind, nameDevanagari, isOvernight, at } = candidate;
    const height = heightOf(candidate, sources?.relief, onRoutes);
    if (!height) return [];
    const kind = type === 'water' ? waterKind! : type;
    const village = candidate.name ? undefined : villages(at, NEAR_VILLAGE_M)[0]?.item.name;
    const name = candidate.name ?? (village ? `${NAMELESS[kind]} near ${village}` : NAMELESS[kind]);
    const [lon, lat] = at.map((degrees) => Number(degrees.toFixed(5))) as LonLat;
    const id = idOf(kind, at);
    return [{ id, type, name, nameDevanagari, lat, lon, ...height, waterKind, isOvernight }];
  });
}
