import { decode } from 'fast-png';
import { metresBetween } from '@core/geo/distance';
import { openTiles, tileFeatures } from '@test/tiles';
import { buildTiles } from './buildTiles';
import { latOfY, lonOfX, tilesOver } from './mercator';

const bounds = [83.9, 28.7, 84.1, 28.85];
const ROAD = [
  [83.91, 28.71],
  [83.92, 28.712],
  [83.93, 28.71],
];
const PATH = [
  [83.93, 28.71],
  [83.94, 28.72],
  [83.95, 28.71],
];
const box = (lon, lat, size) => [
  [
    [
      [lon, lat],
      [lon + size, lat],
      [lon + size, lat + size],
      [lon, lat + size],
      [lon, lat],
    ],
  ],
];

const poi = (id, type, name, lon, lat, more) => ({
  id,
  type,
  name,
  lon,
  lat,
  elevationM: 3547,
  isElevationEstimated: true,
  ...more,
});
const content = {
  region: { bounds },
  routes: [{ id: 'loop', geometry: [...ROAD, ...PATH.slice(1)].map((at) => [...at, 4000]) }],
  days: [{ routeId: 'loop', dayNo: 1, fromName: 'Start', toName: 'Manāng' }],
  pois: [
    poi('pass', 'pass', 'Thorong La', 83.94, 28.72, {
      elevationM: 5416,
      isElevationEstimated: false,
    }),
    poi('stop', 'village', 'Manāng', 83.91, 28.71, { isOvernight: true }),
    poi('lodge', 'teahouse', 'Yak Hotel and Restaurant', 83.911, 28.711),
    poi('ford', 'water', 'Stream near Manang', 83.92, 28.712, { waterKind: 'stream' }),
  ],
};
const heightAt = (lon, lat) => 3000 + (lon - 83.9) * 9000 + (lat - 28.7) * 7000;
const sources = {
  relief: { heightAt, cellMetresAt: (lon) => (lon < 84 ? 93 : 463) },
  osm: {
    points: [
      { tags: { natural: 'peak', name: 'Chulu', ele: '6584' }, at: [84.03, 28.74] },
      { tags: { natural: 'peak', name: 'चुलु', ele: '6100' }, at: [84.05, 28.74] },
      { tags: { natural: 'peak', name: 'Manāṅ', ele: '5350' }, at: [83.92, 28.71] },
      { tags: { natural: 'peak' }, at: [84.07, 28.74] },
      { tags: { place: 'locality', name: 'Mananga' }, at: [83.912, 28.71] },
      { tags: { place: 'locality', name: 'Tanki' }, at: [83.913, 28.71] },
      { tags: { amenity: 'place_of_worship' }, at: [83.96, 28.8] },
    ],
    lines: [
      { tags: { highway: 'unclassified' }, line: ROAD },
      { tags: { highway: 'path' }, line: PATH },
      {
        tags: { highway: 'footway', bridge: 'yes' },
        line: [
          [84, 28.8],
          [84.001, 28.8],
        ],
      },
      {
        tags: { highway: 'proposed' },
        line: [
          [84, 28.81],
          [84.01, 28.81],
        ],
      },
      {
        tags: { waterway: 'river', name: 'Marsyangdi' },
        line: [
          [83.9, 28.75],
          [83.92, 28.76],
        ],
      },
    ],
    areas: [
      { tags: { natural: 'glacier' }, polygons: box(84.02, 28.8, 0.01) },
      { tags: { natural: 'water', name: 'Ice Lake' }, polygons: box(84.05, 28.8, 0.005) },
      { tags: { building: 'yes' }, polygons: box(83.911, 28.711, 0.0001) },
    ],
  },
};

let tiles;
beforeAll(async () => {
  tiles = await buildTiles(content, sources);
});

const drawn = async (layer, zoom = 12) =>
  (await tileFeatures(tiles.map, layer, zoom)).map(({ properties }) => ({ ...properties }));
const distinct = (values) => [...new Set(values)].sort();

async function terrainTile(bytes, tile) {
  const { data } = await openTiles(bytes).getZxy(tile.z, tile.x, tile.y);
  const pixels = decode(new Uint8Array(data), { checkCrc: true }).data;
  return Array.from({ length: 512 * 512 }, (_, i) => {
    return pixels[3 * i] * 256 + pixels[3 * i + 1] + pixels[3 * i + 2] / 256 - 32_768;
  });
}

test('the same inputs give the same bytes', async () => {
  const again = await buildTiles(content, sources);
  expect([
    Buffer.compare(again.map, tiles.map),
    Buffer.compare(again.terrain, tiles.terrain),
  ]).toEqual([0, 0]);
});

test('the farthest zoom has routes, passes and overnight stops, and no lodges', async () => {
  expect(await drawn('route', 6)).toEqual([{ kind: 'whole' }]);
  expect(await drawn('poi', 6)).toMatchObject([
    { id: 'pass', isMajor: true, m: '5,416\u00a0m', ft: '17,769\u00a0ft' },
    {
      id: 'stop',
      isMajor: true,
      name: 'Manang',
      m: 'c.\u00a03,550\u00a0m',
      ft: 'c.\u00a011,650\u00a0ft',
    },
  ]);
});

test('the deepest zoom has every place once, within a metre of its position', async () => {
  const features = await tileFeatures(tiles.map, 'poi', 12);
  expect(features).toHaveLength(content.pois.length);
  for (const { id, lon, lat } of content.pois) {
    const { geometry } = features.find(({ properties }) => properties.id === id);
    expect(metresBetween(lon, lat, ...geometry.coordinates)).toBeLessThan(1);
  }
});

test('badges have short names, and a village is named on the side away from the route', async () => {
  const byId = Object.fromEntries((await drawn('poi')).map((place) => [place.id, place]));
  expect(byId.lodge.name).toBe('Yak Hotel');
  expect([byId.ford.symbol, byId.ford.name]).toEqual(['stream', undefined]);
  expect(byId.stop.anchor).toBe('right');
});

test('a route is marked where it follows a road, and only there', async () => {
  const roads = (await tileFeatures(tiles.map, 'route', 10)).filter(
    ({ properties }) => properties.kind === 'road',
  );
  expect(roads.map(({ geometry }) => geometry.coordinates)).toEqual([
    ROAD.map((at) => at.map((degrees) => expect.closeTo(degrees, 3))),
  ]);
});

test('ways, water, ground and buildings are drawn by their kind', async () => {
  const ways = (await drawn('way')).map(({ kind, isBridge }) =>
    isBridge ? `${kind} bridge` : kind,
  );
  expect(distinct(ways)).toEqual(['path', 'path bridge', 'road']);
  expect(await drawn('waterway', 6)).toEqual([{ kind: 'river', name: 'Marsyangdi' }]);
  expect(distinct((await drawn('cover')).map(({ kind }) => kind))).toEqual(['glacier', 'water']);
  expect([await drawn('building', 11), await drawn('building')]).toEqual([[], [{}]]);
  expect(await drawn('landmark')).toEqual([{ kind: 'temple' }]);
});

test('peaks have Latin names and heights, and no peak or locality repeats a village', async () => {
  const peaks = (await drawn('peak')).map(({ name, m }) => `${name ?? ''} ${m}`);
  expect(distinct(peaks)).toEqual([' 6,100\u00a0m', 'Chulu 6,584\u00a0m']);
  expect(distinct((await drawn('place')).map(({ name }) => name))).toEqual(['Ice Lake', 'Tanki']);
});

test('contours are 50 m apart over fine cells and 200 m over coarse ones', async () => {
  const stepsIn = async (extent) =>
    distinct(
      (await tileFeatures(tiles.map, 'contour', 12, extent)).map(
        ({ properties }) => properties.step,
      ),
    );
  expect(await stepsIn([83.9, 28.7, 83.93, 28.85])).toEqual([100, 1000, 200, 50]);
  expect(await stepsIn([84.03, 28.7, 84.1, 28.85])).toEqual([1000, 200]);
});

test('in feet a contour is labelled in hundreds, within 16 m of its height', async () => {
  const figureOf = (label) => Number(label.replace(/\D/g, ''));
  const labelled = (await drawn('contour')).filter(({ m }) => m);
  expect(labelled).toContainEqual({ step: 200, m: '3,200\u00a0m', ft: '10,500\u00a0ft' });
  for (const { m, ft } of labelled) {
    expect(figureOf(ft) % 100).toBe(0);
    expect(Math.abs(figureOf(ft) * 0.3048 - figureOf(m))).toBeLessThan(16);
  }
});

test("a stop's name is arranged in the far zooms' tiles only", async () => {
  const stopAt = async (zoom) => (await drawn('poi', zoom)).find(({ id }) => id === 'stop');
  expect(await stopAt(8)).toMatchObject({ name: 'Manang', farName: 'Manang', farAnchor: 'right' });
  expect(await stopAt(10)).not.toHaveProperty('farAnchor');
});

test.each([
  [10, 2],
  [7, 8],
])('terrain at zoom %i holds the heights to within %i m', async (zoom, withinM) => {
  const [tile] = tilesOver([84, 28.78, 84.001, 28.781], zoom);
  const errors = (await terrainTile(tiles.terrain, tile)).flatMap((metres, i) => {
    const lon = lonOfX((tile.x + ((i % 512) + 0.5) / 512) / 2 ** zoom);
    const lat = latOfY((tile.y + ((i >> 9) + 0.5) / 512) / 2 ** zoom);
    const isInside = lon > 83.91 && lon < 84.09 && lat > 28.71 && lat < 28.84;
    return isInside ? Math.abs(metres - heightAt(lon, lat)) : [];
  });
  expect(errors.length).toBeGreaterThan(100);
  expect(errors.filter((error) => error > withinM + 0.01)).toEqual([]);
});

test('without sources there are routes and places, and no terrain is invented', async () => {
  const sample = await buildTiles(content, null);
  expect(await tileFeatures(sample.map, 'poi', 12)).toHaveLength(content.pois.length);
  expect(await tileFeatures(sample.map, 'route', 6)).toHaveLength(1);
  expect(await tileFeatures(sample.map, 'contour', 12)).toEqual([]);
  expect(await openTiles(sample.terrain).getHeader()).toMatchObject({ minZoom: 6, maxZoom: 6 });
  expect(distinct(await terrainTile(sample.terrain, tilesOver(bounds, 6)[0]))).toEqual([0]);
});
