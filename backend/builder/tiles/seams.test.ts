import { traceContours } from './contours';
import { sampleRelief, xOfColumn } from './heightGrid';
import { lonOfX } from './mercator';
import { fadedAtSeams, seamsOf, softenedAtSeams } from './seams';

const BOUNDS = [83.9, 28.55, 84.1, 28.65];
const coarseInTheEast = (lon) => (lon < 84 ? 93 : 463);
const slope = (lon, lat) => 3010 + (lat - 28.55) * 2000;

function contoursOver(cellMetresAt) {
  const grid = sampleRelief({ heightAt: slope, cellMetresAt }, BOUNDS);
  const traced = traceContours(grid);
  return { traced, faded: fadedAtSeams(traced, grid, seamsOf(grid)) };
}

test('fine contours fade by stages before a seam, the closest first, and the others run on', () => {
  const { traced, faded } = contoursOver(coarseInTheEast);
  const stretchesOf = (level) =>
    faded
      .filter(({ metres }) => metres === level)
      .map(({ path, strength = 1 }) => ({
        strength,
        east: lonOfX(Math.max(path[0], path.at(-2))),
      }))
      .sort((a, b) => a.east - b.east);
  const [fifty, hundred] = [stretchesOf(3050), stretchesOf(3100)];
  for (const stretches of [fifty, hundred]) {
    expect(stretches.map(({ strength }) => strength)).toEqual([1, 0.8, 0.6, 0.4, 0.2]);
    expect(stretches[0].east).toBeGreaterThan(83.97);
  }
  expect(fifty.at(-1).east).toBeLessThan(hundred.at(-1).east - 0.003);
  expect(hundred.at(-1).east).toBeLessThan(84.001);
  const index = ({ metres }) => metres === 3200;
  expect(faded.filter(index)).toEqual(traced.filter(index));
});

test('one file, or a small void in it, fades nothing', () => {
  const withVoid = (lon, lat) => (Math.hypot(lon - 84, lat - 28.595) < 0.004 ? 463 : 93);
  for (const cellMetresAt of [() => 93, withVoid]) {
    const { traced, faded } = contoursOver(cellMetresAt);
    expect(faded).toEqual(traced);
  }
});

test('the shading loses its fine texture by degrees, and only near the seam', () => {
  const ripples = (lon, lat) => 3000 + (lon < 84 ? 40 * Math.sin(lat * 1500) : 0);
  const grid = sampleRelief({ heightAt: ripples, cellMetresAt: coarseInTheEast }, BOUNDS);
  const { metres } = softenedAtSeams(grid, seamsOf(grid));
  const rippleAt = (lon) => {
    let column = 0;
    while (lonOfX(xOfColumn(grid, column)) < lon) column++;
    const rows = Array.from({ length: 60 }, (_, y) => metres[(y + 50) * grid.width + column]);
    return Math.max(...rows) - 3000;
  };
  const [far, halfway, near, beyond] = [83.94, 83.975, 83.997, 84.03].map(rippleAt);
  expect(far).toBeGreaterThan(38);
  expect(halfway).toBeGreaterThan(10);
  expect(halfway).toBeLessThan(30);
  expect(near).toBeLessThan(8);
  expect(beyond).toBe(0);
});
