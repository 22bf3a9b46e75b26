import fc from 'fast-check';
import { contourStepFor, traceContours } from './contours';
import { sampleRelief } from './heightGrid';
import { latOfY, lonOfX } from './mercator';

const BOUNDS = [83.95, 28.55, 84.05, 28.65];

function contoursOf(heightAt, cellMetresAt = (lon) => 93) {
  return traceContours(sampleRelief({ heightAt, cellMetresAt }, BOUNDS)).map(
    ({ metres, path }) => ({
      metres,
      line: path.flatMap((x, i) => (i % 2 ? [] : [[lonOfX(x), latOfY(path[i + 1])]])),
    }),
  );
}

const cone = (lon, lat) => Math.max(4010, 5020 - 25_000 * Math.hypot(lon - 84, lat - 28.6));

test.each([
  [31, 25],
  [93, 50],
  [232, 100],
  [463, 200],
  [927, 1000],
  [5000, 1000],
])('cells of %i m give a contour every %i m', (cellMetres, step) => {
  expect(contourStepFor(cellMetres)).toBe(step);
});

test('a cone gives one closed ring at each height, where the ground has that height', () => {
  const contours = contoursOf(cone);
  expect(contours.map(({ metres }) => metres).sort()).toEqual(
    Array.from({ length: 20 }, (_, i) => 4050 + 50 * i),
  );
  for (const { metres, line } of contours) {
    expect(line.at(-1)).toEqual(line[0]);
    for (const point of line) expect(Math.abs(cone(...point) - metres)).toBeLessThan(2);
  }
});

test('fine contours stop where the terrain turns coarse, and the others run on unbroken', () => {
  const contours = contoursOf(cone, (lon) => (lon < 84 ? 93 : 463));
  expect(contours).toHaveLength(20);
  for (const { metres, line } of contours) {
    const east = Math.max(...line.map(([lon]) => lon));
    if (metres % 200 === 0) expect(line.at(-1)).toEqual(line[0]);
    else expect(east).toBeLessThan(84.001);
  }
});

test('an even slope gives lines right across, and flat ground gives none', () => {
  const contours = contoursOf((lon, lat) => 3010 + (lat - 28.55) * 2000);
  expect(contours.map(({ metres }) => metres).sort()).toEqual([3050, 3100, 3150, 3200]);
  for (const { line } of contours) {
    expect(Math.abs(line[0][0] - line.at(-1)[0])).toBeGreaterThan(0.1);
  }
  expect(contoursOf(() => 3000)).toEqual([]);
});

test('among saddles and pits, every line closes or leaves the region, and none is drawn twice', () => {
  const wave = fc.integer({ min: 100, max: 1500 });
  const holds = (across, up) => {
    const hills = (lon, lat) => 3000.5 + 120 * Math.sin(lon * across) * Math.sin(lat * up);
    const contours = contoursOf(hills);
    const isOutside = ([lon, lat]) => Math.max(Math.abs(lon - 84), Math.abs(lat - 28.6)) > 0.05;
    for (const { line } of contours) {
      const isClosed = String(line[0]) === String(line.at(-1));
      expect(isClosed || (isOutside(line[0]) && isOutside(line.at(-1)))).toBe(true);
    }
    const segments = contours.flatMap(({ line }) =>
      line.slice(1).map((to, i) => [String(line[i]), String(to)].sort().join()),
    );
    expect(new Set(segments).size).toBe(segments.length);
  };
  fc.assert(fc.property(wave, wave, holds), { seed: 5416, numRuns: 8 });
});
