import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describeWithShared } from '@test/describeWithShared';
import { sharedPath } from '@test/shared';
import { writeGeoTiff, writeHgt } from '@test/sourceFiles';
import { scratchDir } from '@test/trek';
import { readRelief } from './readRelief';

const BOUNDS = [83.9, 28.4, 84.1, 28.6];
const AROUND = [83.8, 28.3, 84.2, 28.7];
const WEST_HALF = [83.8, 28.3, 84, 28.7];
const [FINE, COARSE] = [1 / 1200, 1 / 240];
const dir = scratchDir();
afterAll(() => rmSync(dir, { recursive: true }));

/** Rises 1 m a fine cell eastward and 2 m northward, so a shift of half a cell shows. */
const slope = (lon, lat) => 3000 + (lon - 84) * 1200 + (lat - 28.5) * 2400;
const tiff = (name, ...rest) => writeGeoTiff(join(dir, name), ...rest);
const hgt = (west, heights = slope) => writeHgt(join(dir, `N28E0${west}.hgt`), west, 28, heights);
const eastward = Array.from({ length: 401 }, (_, step) => 83.9 + step * 0.0005);
const steepestStep = (relief, lat) =>
  Math.max(
    ...eastward.map((lon) =>
      Math.abs(relief.heightAt(lon + 0.0005, lat) - relief.heightAt(lon, lat)),
    ),
  );

test.each([
  ['two .hgt tiles', () => [hgt(83), hgt(84)]],
  ['one GeoTIFF', () => [tiff('a.tif', AROUND, COARSE, slope)]],
  [
    'a GeoTIFF of points',
    () => {
      const ofPoints = (lon, lat) => slope(lon - COARSE / 2, lat + COARSE / 2);
      return [tiff('a.tif', AROUND, COARSE, ofPoints, { GTRasterTypeGeoKey: 2 })];
    },
  ],
  [
    'two GeoTIFFs edge to edge',
    () => [
      tiff('a.tif', WEST_HALF, FINE, slope),
      tiff('b.tif', [84, 28.3, 84.2, 28.7], FINE, slope),
    ],
  ],
])('reads a known slope from %s', async (_, files) => {
  const relief = await readRelief(files(), BOUNDS);
  for (const lon of eastward)
    expect(relief.heightAt(lon, 28.4567)).toBeCloseTo(slope(lon, 28.4567), 1);
  expect(relief.heightAt(90, 40)).toBeGreaterThan(3000);
});

test('keeps the finer file’s heights, and bends the coarser to meet them', async () => {
  const fine = tiff('z.tif', WEST_HALF, FINE, () => 3000);
  const relief = await readRelief([fine, tiff('a.tif', AROUND, COARSE, () => 3120)], BOUNDS);
  expect([83.95, 83.999, 84.03].map((lon) => relief.heightAt(lon, 28.5))).toEqual([
    3000, 3000, 3120,
  ]);
  expect([83.99, 84.01].map((lon) => relief.cellMetresAt(lon, 28.5))).toEqual([93, 463]);
  expect(steepestStep(relief, 28.5)).toBeLessThan(10);
});

describe('a void', () => {
  const holed = (marker, radius) => (lon, lat) =>
    Math.hypot(lon - 83.95, lat - 28.5) < radius ? marker : slope(lon, lat);

  test.each([
    ['-32768 in an .hgt', () => [hgt(83, holed(-32768, 0.004)), hgt(84)]],
    [
      'a declared nodata',
      () => [tiff('a.tif', AROUND, FINE, holed(0, 0.004), { GDAL_NODATA: '0' })],
    ],
    ['an undeclared -9999', () => [tiff('a.tif', AROUND, FINE, holed(-9999, 0.004))]],
    ['NaN', () => [tiff('a.tif', AROUND, FINE, holed(NaN, 0.004))]],
  ])('marked by %s is filled from its rim', async (_, files) => {
    const relief = await readRelief(files(), BOUNDS);
    expect(Math.abs(relief.heightAt(83.95, 28.5) - slope(83.95, 28.5))).toBeLessThan(5);
  });

  test('that is wide is filled from a coarser file, and refused without one', async () => {
    const fine = tiff('wide.tif', AROUND, FINE, holed(NaN, 0.04));
    const coarse = tiff('b.tif', AROUND, COARSE, (lon, lat) => slope(lon, lat) + 50);
    const relief = await readRelief([fine, coarse], BOUNDS);
    expect(relief.heightAt(83.95, 28.5)).toBeCloseTo(slope(83.95, 28.5) + 50, 1);
    expect(relief.cellMetresAt(83.95, 28.5)).toBe(463);
    expect(steepestStep(relief, 28.5)).toBeLessThan(5);
    await expect(readRelief([fine], BOUNDS)).rejects.toThrow(
      /wide\.tif: no heights at longitude 83\.9/,
    );
  });
});

const cut = (path, bytes) => (writeFileSync(path, readFileSync(path).subarray(0, bytes)), path);

test.each([
  [/a\.tif: the file is cut off/, () => cut(tiff('a.tif', AROUND, COARSE, slope), -100)],
  [/a\.tif: the file is cut off/, () => cut(tiff('a.tif', AROUND, COARSE, slope), 30)],
  [/a\.tif: .*not a GeoTIFF/, () => cut(tiff('a.tif', AROUND, COARSE, slope), 0)],
  [/N28E083\.hgt: the file is cut off/, () => cut(hgt(83), 1e6)],
  [
    /heights\.hgt: .*named after its corner/,
    () => writeHgt(join(dir, 'heights.hgt'), 83, 28, slope),
  ],
  [/N28E086\.hgt: it lies outside the region/, () => hgt(86)],
  [
    /a\.tif: it is not in degrees/,
    () => tiff('a.tif', AROUND, COARSE, slope, { GTModelTypeGeoKey: 1 }),
  ],
  [/a\.tif: no heights at longitude 84\.0/, () => tiff('a.tif', WEST_HALF, FINE, slope)],
])('refuses with %s', async (reason, file) => {
  await expect(readRelief([file()], BOUNDS)).rejects.toThrow(reason);
});

describeWithShared('the Annapurna elevation files', () => {
  test('meet at 84° E with no more of a step than the ground beside it has', async () => {
    const files = ['coarse-15s.tif', 'srtm-3s-west.tif'].map((name) =>
      sharedPath('annapurna', name),
    );
    const { heightAt } = await readRelief(files, [83.3, 28.1, 84.7, 29]);
    const totalStep = (lon) => {
      let total = 0;
      for (let lat = 28.1; lat < 29; lat += FINE)
        total += Math.abs(heightAt(lon, lat) - heightAt(lon - FINE, lat));
      return total;
    };
    expect(totalStep(84)).toBeLessThan(totalStep(84 - FINE));
    expect(Math.abs(heightAt(83.9388, 28.7935) - 5416)).toBeLessThan(30);
  });
});
