import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { describeWithShared } from '@test/describeWithShared';
import { sharedPath } from '@test/shared';
import { writeExtract } from '@test/sourceFiles';
import { scratchDir } from '@test/trek';
import { Refusal } from '../../../refusal';
import { NodeTable } from './nodeTable';
import { readOsm } from './readOsm';

const BOUNDS = [10, 10, 20, 20];
const PATH = { highway: 'path' };
const dir = scratchDir();
afterAll(() => rmSync(dir, { recursive: true }));

const write = (name, extract) => writeExtract(join(dir, `${name}.osm.pbf`), extract);
const read = async (extract) => (await readOsm([write('one', extract)], BOUNDS)).osm;
const square = (id, from, to) => [
  [id, from, from],
  [id + 1, to, from],
  [id + 2, to, to],
  [id + 3, from, to],
];
const loop = (id) => [id, id + 1, id + 2, id + 3, id];

test('keeps what touches the region, whole, and nothing else', async () => {
  const { points, lines } = await read({
    nodes: [
      [1, 15, 15, { name: 'मनाङ' }],
      [12e9, 25, 15, { name: 'Beyond' }],
      [3, 26, 15],
    ],
    ways: [
      [1, [1, 12e9], PATH],
      [2, [12e9, 3], PATH],
    ],
  });
  expect(points).toEqual([{ id: 1, tags: { name: 'मनाङ' }, at: [15, 15] }]);
  expect(lines).toEqual([
    {
      id: 1,
      tags: PATH,
      nodeIds: [1, 12e9],
      line: [
        [15, 15],
        [25, 15],
      ],
    },
  ]);
});

test('breaks a path where the extract lacks a node', async () => {
  const { lines } = await read({ nodes: square(1, 11, 12), ways: [[1, [1, 2, 99, 3, 4], PATH]] });
  expect(lines.map(({ nodeIds }) => nodeIds)).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test('tells a closed outline from a path that loops', async () => {
  const tags = [{ building: 'yes' }, PATH, { ...PATH, area: 'yes' }, { natural: 'cliff' }];
  const ways = tags.map((ofWay, index) => [index + 1, loop(1), ofWay]);
  const { lines, areas } = await read({ nodes: square(1, 11, 12), ways });
  expect([areas, lines].map((list) => list.map(({ id }) => id))).toEqual([
    [1, 3],
    [2, 4],
  ]);
});

test('assembles a multipolygon from loose ways, some wholly outside the region', async () => {
  const { areas } = await read({
    nodes: [
      ...square(1, 11, 30),
      ...square(11, 12, 18),
      ...square(21, 13, 17),
      ...square(31, 14, 15),
    ],
    ways: [
      [1, [4, 1, 2]],
      [2, [3, 2]],
      [3, [3, 4]],
      [4, loop(11)],
      [5, loop(21)],
      [6, loop(31)],
    ],
    multipolygons: [
      [
        7,
        { 1: 'outer', 2: 'outer', 3: 'outer', 4: 'inner', 5: 'outer', 6: 'inner' },
        { natural: 'glacier' },
      ],
      [8, { 1: 'outer', 99: 'outer' }, { natural: 'wood' }],
    ],
  });
  expect(areas).toHaveLength(1);
  const westEdges = areas[0].polygons.map((rings) =>
    rings.map((ring) => Math.min(...ring.map(([lon]) => lon))),
  );
  expect(westEdges).toEqual([
    [13, 14],
    [11, 12],
  ]);
  expect(areas[0].polygons[1][0]).toContainEqual([30, 30]);
});

test('merges extracts: the newer copy wins and the older month dates the map', async () => {
  const older = write('a', {
    takenAt: '2025-12-31T23:30Z',
    nodes: [
      [1, 11, 11, { name: 'Old' }],
      [2, 12, 11],
    ],
    ways: [[1, [1, 2], PATH]],
  });
  const newer = write('b', {
    takenAt: '2026-06-01',
    nodes: [
      [1, 11, 11, { name: 'New' }],
      [3, 13, 11],
    ],
    ways: [
      [1, [1, 2], PATH],
      [2, [2, 3], PATH],
    ],
  });
  const { osm, dataDate } = await readOsm([older, newer], BOUNDS);
  expect(osm.points.map(({ tags }) => tags.name)).toEqual(['New']);
  expect(osm.lines.map(({ nodeIds }) => nodeIds)).toEqual([
    [1, 2],
    [2, 3],
  ]);
  expect(dataDate).toBe('2025-12');

  const undated = write('c', { nodes: square(1, 11, 12), ways: [[1, [1, 2], PATH]] });
  expect((await readOsm([older, undated], BOUNDS)).dataDate).toBeNull();
});

describe('refuses', () => {
  const small = { nodes: square(1, 11, 12), ways: [[1, [1, 2], PATH]] };

  test('a file cut at any byte of its nodes or ways', async () => {
    const whole = readFileSync(write('whole', small));
    const waysEnd = whole.lastIndexOf('OSMData') - 6;
    const path = join(dir, 'cut.osm.pbf');
    for (let length = 0; length < waysEnd; length++) {
      writeFileSync(path, whole.subarray(0, length));
      const error = await readOsm([path], BOUNDS).catch((thrown) => thrown);
      expect(error).toBeInstanceOf(Refusal);
      expect(error.message).toMatch(/cut\.osm\.pbf: .*cut off/);
    }
  });

  test('an error page saved as an extract', async () => {
    const path = join(dir, 'page.osm.pbf');
    writeFileSync(path, '<!DOCTYPE html><title>404 Not Found</title>');
    await expect(readOsm([path], BOUNDS)).rejects.toThrow(/page\.osm\.pbf: .*not an OpenStreetMap/);
  });

  test('an extract of somewhere else', async () => {
    await expect(readOsm([write('far', small)], [83, 28, 85, 29])).rejects.toThrow(
      /far\.osm\.pbf: it lies outside the region/,
    );
  });

  test('extracts that were numbered apart', async () => {
    const files = [write('a', small), write('b', { ...small, nodes: square(1, 15, 16) })];
    await expect(readOsm(files, BOUNDS)).rejects.toThrow(/b\.osm\.pbf: .*cannot be merged/);
  });
});

test('the node table finds every id that it was given, as it grows', () => {
  const firstIds = fc.array(fc.integer({ min: -1e6, max: 1e6 }), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(firstIds, fc.constantFrom(1, 8, 4096), (firsts, stride) => {
      const ids = firsts.flatMap((first) =>
        Array.from({ length: 20_000 }, (_, i) => first * 13_001 + i * stride || 1),
      );
      const table = new NodeTable();
      for (const id of ids) table.add(id, id % 180, -28.1234567);
      expect(ids.filter((id) => table.get(id)[0] !== id % 180)).toEqual([]);
      expect(table.get(ids[0])[1]).toBe(-28.1234567);
      expect(table.has(1e12)).toBe(false);
    }),
    { seed: 84, numRuns: 8 },
  );
});

describeWithShared('a real extract', () => {
  test('gives the same features for a corner of it as for the whole', async () => {
    const andorra = [sharedPath('osm', 'andorra.osm.pbf')];
    const whole = await readOsm(andorra, [1, 41, 2, 43]);
    const corner = (await readOsm(andorra, [1.5, 42.5, 1.55, 42.55])).osm;
    expect(whole.dataDate).toBe('2013-05');
    expect(corner.lines.length).toBeGreaterThan(100);
    expect(corner.lines.length).toBeLessThan(whole.osm.lines.length);
    for (const kind of ['lines', 'areas']) {
      const ids = new Set(corner[kind].map(({ id }) => id));
      expect(corner[kind]).toEqual(whole.osm[kind].filter(({ id }) => ids.has(id)));
    }
  });
});
