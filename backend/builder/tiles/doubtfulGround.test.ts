import { metresBetween } from '@core/geo/distance';
import { traceContours } from './contours';
import { markedWhereDoubtful } from './doubtfulGround';
import { sampleRelief } from './heightGrid';
import { latOfY, lonOfX } from './mercator';

const BOUNDS = [83.85, 28.45, 83.95, 28.55];
const heightAt = (lon, lat) => 3010 + (lat - 28.45) * 9000;

function contoursBeside(belowTerrainM, cellMetres) {
  const grid = sampleRelief({ heightAt, cellMetresAt: () => cellMetres }, BOUNDS);
  const geometry = [
    [83.9, 28.47, heightAt(83.9, 28.47)],
    [83.9, 28.5, heightAt(83.9, 28.5) - belowTerrainM],
  ];
  const traced = traceContours(grid);
  return { traced, marked: markedWhereDoubtful(traced, grid, [{ geometry }]) };
}

test('contours are doubtful around a spot where the terrain stands far above a route, and only there', () => {
  const { traced, marked } = contoursBeside(380, 93);
  const doubtful = marked.filter(({ isDoubtful }) => isDoubtful);
  expect(doubtful.map(({ metres }) => metres).sort()).toEqual([3450]);
  for (const { path } of doubtful) {
    for (const i of [0, path.length - 2]) {
      expect(metresBetween(83.9, 28.5, lonOfX(path[i]), latOfY(path[i + 1]))).toBeLessThan(550);
    }
  }
  const segmentsIn = (contours) => contours.reduce((sum, { path }) => sum + path.length / 2 - 1, 0);
  expect(segmentsIn(marked)).toBe(segmentsIn(traced));
});

test.each([
  [100, 93],
  [380, 463],
])('a gap of %i m over cells of %i m is no cause for doubt', (belowTerrainM, cellMetres) => {
  const { traced, marked } = contoursBeside(belowTerrainM, cellMetres);
  expect(marked).toEqual(traced);
});
