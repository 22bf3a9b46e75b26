import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { poiSchema } from '@core/pack/poi';
import { describeWithShared } from '@test/describeWithShared';
import { openPack, REAL_PACK_DIR } from '@test/packs';
import { sharedPath } from '@test/shared';
import { writeExtract, writeGeoTiff } from '@test/sourceFiles';
import { scratchDir, trek } from '@test/trek';
import { readRegion } from '../builder/region';
import { creditsFor, OSM_CREDIT } from '../builder/sources/credits';
import { defaultSourcesDir } from '../builder/sources/defaultSources';
import { REGION_DIR } from '../paths';

const root = scratchDir();
const out = join(root, 'out');
afterAll(() => rmSync(root, { recursive: true }));

const contentsOf = (dir) =>
  readdirSync(dir).map((name) => [name, readFileSync(join(dir, name), 'hex')]);

/** Terrain for the whole region, and one path at `lon`. */
function sourcesFolder(name, lon = 84) {
  const dir = join(root, name);
  mkdirSync(dir);
  writeGeoTiff(join(dir, 'dem.tif'), [83, 28, 85, 30], 0.05, () => 2000);
  writeExtract(join(dir, 'map.osm.pbf'), {
    nodes: [
      [1, lon, 28.5],
      [2, lon, 28.6],
    ],
    ways: [[1, [1, 2], { highway: 'path' }]],
  });
  return dir;
}

describe('trek pack', () => {
  let built;
  beforeAll(() => void (built = trek('pack', '--out', out, '--sample')));

  test('builds a labelled sample that claims no check, date or lodge', () => {
    const { manifest, content } = openPack(out);
    expect(built.stdout).toBe(`${join(out, manifest.url)}\n`);
    expect(built.stderr).toMatch(/Routing[^]*sample pack \(not for navigation\)/);
    expect(content.region).toMatchObject({ isSample: true, dataDate: null, credits: [OSM_CREDIT] });
    expect(content.routes.filter((route) => route.lastCheckedMonth)).toEqual([]);
    expect(new Set(content.pois.map(({ type }) => type))).toEqual(
      new Set(['pass', 'water', 'village']),
    );
  });

  test('gives the same bytes again', () => {
    trek('pack', '--out', join(root, 'again'), '--sample');
    expect(contentsOf(join(root, 'again'))).toEqual(contentsOf(out));
  });

  const spoilt = (name, spoil) => () => {
    const dir = sourcesFolder(name);
    spoil(join(dir, 'map.osm.pbf'), join(dir, 'dem.tif'));
    return dir;
  };
  test.each([
    [/nowhere: there is no such sources folder/, () => join(root, 'nowhere')],
    [/\*\.osm\.pbf\) is missing/, spoilt('no-map', (map) => rmSync(map))],
    [/\*\.hgt, unzipped\) are missing/, spoilt('no-dem', (_, dem) => rmSync(dem))],
    [
      /map\.osm\.pbf: the file is cut off/,
      spoilt('cut', (map) => writeFileSync(map, readFileSync(map).subarray(0, -9))),
    ],
    [/map\.osm\.pbf: it lies outside the region/, () => sourcesFolder('far', 1.5)],
  ])('refuses in one line, %s, and leaves the last pack', (reason, sources) => {
    const before = contentsOf(out);
    const { status, stdout, stderr } = trek('pack', '--out', out, '--sources', sources());
    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(reason)]);
    expect(contentsOf(out)).toEqual(before);
  });
});

test('the default sources are TREK_SOURCES, then sources/, then ../shared/annapurna', () => {
  const project = join(root, 'project');
  const environment = jest.replaceProperty(process, 'env', {});
  expect(defaultSourcesDir(project)).toBeNull();
  for (const dir of [join(root, 'shared', 'annapurna'), join(project, 'sources')]) {
    mkdirSync(dir, { recursive: true });
    expect(defaultSourcesDir(project)).toBe(dir);
  }
  environment.replaceValue({ TREK_SOURCES: 'elsewhere' });
  expect(defaultSourcesDir(project)).toBe('elsewhere');
  environment.restore();
});

test('unknown files get no known file’s credit', async () => {
  const dir = sourcesFolder('credits');
  copyFileSync(join(dir, 'dem.tif'), join(dir, 'srtm-3s-west.tif'));
  const { knownSources } = readRegion();
  expect(await creditsFor(dir, knownSources)).toEqual([
    OSM_CREDIT,
    'Elevation: dem.tif, srtm-3s-west.tif',
  ]);
  writeFileSync(join(dir, 'credits.txt'), '\ufeffElevation: a survey\r\n\r\n');
  expect(await creditsFor(dir, knownSources)).toEqual([OSM_CREDIT, 'Elevation: a survey']);
});

test('a point written latitude first is refused by its place in region.yaml', () => {
  const text = readFileSync(join(REGION_DIR, 'region.yaml'), 'utf8');
  writeFileSync(join(root, 'region.yaml'), text.replace('83.9388, 28.7935', '28.7935, 83.9388'));
  expect(() => readRegion(root)).toThrow(/region\.yaml: points\.0\.at: lies outside the bounds/);
});

describeWithShared('the real pack', () => {
  test('is dated and credited from its sources', async () => {
    const { region } = openPack(REAL_PACK_DIR).content;
    const { knownSources } = readRegion();
    expect(region).toMatchObject({ isSample: false, dataDate: '2021-08' });
    expect(region.credits).toEqual(await creditsFor(sharedPath('annapurna'), knownSources));
    expect(region.credits).toEqual(
      expect.arrayContaining(knownSources.map(({ credit }) => credit)),
    );
  });

  test('has every stop, the pass at its height, and no hotel of Pokhara', () => {
    const { pois, days } = openPack(REAL_PACK_DIR).content;
    pois.forEach((poi) => poiSchema.parse(poi));
    expect(new Set(pois.map(({ id }) => id)).size).toBe(pois.length);
    expect(pois.filter(({ name }) => name === 'Thorong La')).toMatchObject([{ elevationM: 5416 }]);
    const overnight = pois.filter((poi) => poi.isOvernight).map(({ name }) => name);
    expect(days.filter(({ toName }) => !overnight.includes(toName))).toEqual([]);
    const teahouses = pois.filter(({ type }) => type === 'teahouse');
    expect(teahouses.length).toBeGreaterThan(900);
    expect(teahouses.filter(({ lon, lat }) => lat < 28.27 && lon > 83.9 && lon < 84.1)).toEqual([]);
  });
});
