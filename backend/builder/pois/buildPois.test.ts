import { METRES_PER_DEGREE } from '@core/geo/distance';
import { poiSchema } from '@core/pack/poi';
import { describeWithShared } from '@test/describeWithShared';
import { PASS_ROUTE } from '@test/routeFixtures';
import { sharedPath } from '@test/shared';
import { readOsm } from '../sources/osm/readOsm';
import { buildPois } from './buildPois';

const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];
const REGION = {
  bounds: [83, 28, 85, 29],
  points: [],
  waterStations: [],
  trekkingArea: box(84.01, 28.3, 85, 29),
};
const relief = { heightAt: () => 3000, cellMetresAt: () => 90 };

/** Metres north of the test route's start, on it or about 2 km east of it. */
const north = (metres, lon = 84.02) => [lon, 28.5 + metres / METRES_PER_DEGREE];
const point = (at, tags) => ({ at, tags });

function poisOf(type, { points = [], lines = [], areas = [] }, region = {}) {
  const sources = { osm: { points, lines, areas }, relief };
  return buildPois({ ...REGION, ...region }, [PASS_ROUTE], sources).filter(
    (poi) => poi.type === type,
  );
}
const namesOf = (...args) => poisOf(...args).map(({ name }) => name);

describe('teahouses', () => {
  const lodge = (at, name) => point(at, { tourism: 'guest_house', name });

  test('are lodgings in the trekking area or beside a route', () => {
    const points = [
      lodge(north(0), 'Inside'),
      lodge([84.02, 28.2], 'In town'),
      lodge(north(0, 83.999), 'By the route'),
      point(north(500), { amenity: 'restaurant', name: 'Hill Top Guest House' }),
      point(north(900), { amenity: 'restaurant', name: 'Staff Hotel' }),
    ];
    expect(namesOf('teahouse', { points })).toEqual([
      'Inside',
      'By the route',
      'Hill Top Guest House',
    ]);
  });

  test('are merged where mapped twice, and not where they are neighbours', () => {
    const points = [
      lodge(north(0)),
      lodge(north(10), 'Hotel Thorung Peak'),
      lodge(north(60), 'Thorong\u00a0Peak Lodge & Restaurant'),
      lodge(north(18), 'Yak Hotel'),
      lodge(north(900), 'Yak Hotel'),
    ];
    const outline = { tags: { tourism: 'hotel' }, polygons: [[[north(895), north(910)]]] };
    expect(namesOf('teahouse', { points, areas: [outline] })).toEqual([
      'Hotel Thorung Peak',
      'Yak Hotel',
      'Yak Hotel',
    ]);
  });

  test('without a Latin name are named after the nearest village', () => {
    const points = [lodge(north(4100), 'सिमोन गेष्ट हाउस'), lodge(north(40_000))];
    expect(poisOf('teahouse', { points })).toMatchObject([
      { name: 'Lodge near Camp', nameDevanagari: 'सिमोन गेष्ट हाउस' },
      { name: 'Lodge' },
    ]);
  });
});

describe('water', () => {
  test('says which kind it is, and leaves out what is undrinkable or private', () => {
    const tags = [
      { natural: 'spring' },
      { amenity: 'drinking_water' },
      { man_made: 'water_well', drinking_water: 'yes' },
      { man_made: 'water_well' },
      { natural: 'spring', drinking_water: 'no' },
      { man_made: 'water_tap', access: 'private' },
    ];
    const points = tags.map((ofPoint, index) => point(north(index * 200), ofPoint));
    const waterStations = [{ village: 'Start', at: north(0) }];
    expect(poisOf('water', { points }, { waterStations })).toMatchObject([
      { waterKind: 'station', name: 'Safe water station, Start' },
      { waterKind: 'spring', name: 'Spring near Start' },
      { waterKind: 'tap' },
      { waterKind: 'tap' },
    ]);
  });

  test('is found where a route crosses a lasting stream that is within reach', () => {
    const stream = (metres, tags = {}) => ({
      tags: { waterway: 'stream', ...tags },
      line: [north(metres, 83.99), north(metres, 84.01)],
    });
    const bridge = (from, to) => ({
      tags: { highway: 'path', bridge: 'yes' },
      line: [north(from, 84), north(to, 84)],
    });
    const lines = [
      stream(500, { name: 'Test Khola' }),
      stream(560),
      stream(1500, { intermittent: 'yes' }),
      stream(2500, { tunnel: 'culvert' }),
      ...[stream(3500), bridge(3495, 3505)],
      ...[stream(4500), bridge(4440, 4560)],
      stream(11_000),
    ];
    expect(poisOf('water', { lines })).toMatchObject([
      { waterKind: 'stream', name: 'Test Khola crossing', lon: 84, lat: 28.5045 },
      { waterKind: 'stream', name: 'Stream near Camp' },
    ]);
  });
});

test('a stop keeps the day plan’s name and height, and gains the map’s Devanagari', () => {
  const points = [
    point(north(4300, 84), { place: 'hamlet', name: 'Camp (3400)', 'name:ne': 'क्याम्प' }),
    point(north(2000), { place: 'village', name: 'मनाङ Manang' }),
    point(north(3000), { place: 'village' }),
  ];
  expect(poisOf('village', { points }).slice(1)).toMatchObject([
    { name: 'Camp', nameDevanagari: 'क्याम्प', elevationM: 3400, isOvernight: true },
    { name: 'End' },
    { name: 'Manang', nameDevanagari: 'मनाङ' },
  ]);
});

test('a published pass wins over the mapped one', () => {
  const published = [{ name: 'Test La', kind: 'pass', at: north(7000, 84), heightM: 5106 }];
  const points = [point(north(7050, 84), { natural: 'saddle', name: 'Test Pass', ele: '3100' })];
  expect(poisOf('pass', { points }, { points: published })).toMatchObject([
    { name: 'Test La', elevationM: 5106, isElevationEstimated: false },
  ]);
});

test.each([
  ['3,100 m', 3100, false],
  ['10000 ft', 3048, false],
  ['10000', 3000, true],
  ['3100;3200', 3000, true],
])('ele=%s gives %d m', (ele, elevationM, isElevationEstimated) => {
  const points = [point(north(0), { aeroway: 'helipad', ele })];
  expect(poisOf('helipad', { points })).toMatchObject([{ elevationM, isElevationEstimated }]);
});

test('checkpoints and health posts are told by their names', () => {
  const points = [
    { tourism: 'information', name: 'ACAP Checkpost' },
    { amenity: 'police', name: 'Police station' },
    { amenity: 'hospital' },
    { amenity: 'clinic', name: 'Dental Care' },
    { amenity: 'hospital', name: 'Eye Care Centre' },
  ].map((tags, index) => point(north(index * 500), tags));
  expect(namesOf('checkpoint', { points })).toEqual(['ACAP Checkpost']);
  expect(namesOf('health', { points })).toEqual(['Health post near Start']);
});

test('without sources there are only the routes’ places and the stations on them', () => {
  const waterStations = [
    { village: 'Camp', at: north(4000, 84) },
    { village: 'Far', at: [83.1, 28.1] },
  ];
  const pois = buildPois({ ...REGION, waterStations }, [PASS_ROUTE], null);
  expect(pois.map(({ name, elevationM }) => `${name} ${elevationM}`)).toEqual([
    'Safe water station, Camp 3400',
    'Start 2800',
    'Camp 3400',
    'End 3700',
    'Test La 5100',
  ]);
});

describeWithShared('an untouched extract of Andorra', () => {
  test('yields its passes, its spring and its huts', async () => {
    const bounds = [1, 41, 2, 43];
    const { osm } = await readOsm([sharedPath('osm', 'andorra.osm.pbf')], bounds);
    const region = { ...REGION, bounds, trekkingArea: box(...bounds) };
    const pois = buildPois(region, [], { osm, relief: { ...relief, heightAt: () => 2300 } });
    const count = (kind) => pois.filter((poi) => (poi.waterKind ?? poi.type) === kind).length;

    pois.forEach((poi) => poiSchema.parse(poi));
    expect(new Set(pois.map(({ id }) => id)).size).toBe(pois.length);
    // Of its 17 passes, Coll d'Ordino is mapped twice.
    expect([count('pass'), count('spring'), count('tap')]).toEqual([16, 1, 0]);
    expect(count('teahouse')).toBeGreaterThanOrEqual(55);
    expect(pois.find(({ name }) => /Port d.Envalira/.test(name))).toMatchObject({
      type: 'pass',
      isElevationEstimated: false,
    });
  });
});
