import { ClimbMeter, climbOver } from './climb';
import { extentOf, liesWithin } from './coordinates';
import { lineMetres, metresBetween, runningMetres } from './distance';

test('a degree of latitude is 111.195 km, and the antimeridian is no obstacle', () => {
  expect(metresBetween(84, 28, 84, 29)).toBeCloseTo(111_195.08, 1);
  expect(metresBetween(179.5, 0, -179.5, 0)).toBeCloseTo(111_195.08, 1);
});

test('distances add up along a line', () => {
  const line = [28, 28.5, 28].map((lat) => [84, lat]);
  expect([...runningMetres(line)].map(Math.round)).toEqual([0, 55_598, 111_195]);
  expect(lineMetres([])).toBe(0);
});

test('a slow climb counts in full and jitter does not count', () => {
  expect(climbOver(Array.from({ length: 301 }, (_, step) => 1000 + step)).ascentM).toBe(300);
  expect(climbOver([100, 102, 99, 101, 98])).toEqual({ ascentM: 0, descentM: 0 });
  expect(climbOver([100, 103, 90])).toEqual({ ascentM: 3, descentM: 13 });
});

test('no climb is counted across a gap', () => {
  const meter = new ClimbMeter();
  meter.add(800);
  meter.skipGap();
  [2700, 2750].forEach((height) => meter.add(height));
  expect(meter.ascentM).toBe(50);
});

test('an extent holds its points and no others', () => {
  const extent = extentOf([
    [84, 28.5],
    [83.5, 29],
  ]);
  expect(extent).toEqual([83.5, 28.5, 84, 29]);
  expect(liesWithin(extent, 83.7, 28.7)).toBe(true);
  expect(liesWithin(extent, 85.3, 27.7)).toBe(false);
});
