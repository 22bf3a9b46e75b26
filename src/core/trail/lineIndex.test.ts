import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import fc from 'fast-check';
import { pointAt, switchbacks } from '@test/trailLines';
import { feetWithin, indexLine, nearestFoot } from './lineIndex';
import { effortBetween, pointAlong } from './stretch';

const lineOf = (...corners) => indexLine(corners.map(pointAt));
const feet = (line, at, reachM) => feetWithin(line, ...pointAt(at).slice(0, 2), reachM);
const metres = fc.tuple(
  fc.integer({ min: -2000, max: 2000 }),
  fc.integer({ min: -2000, max: 2000 }),
);
const lines = fc.array(metres, { minLength: 2, maxLength: 80, size: 'max' });

test('the nearest point is as near as the one that Turf finds', () => {
  const agrees = (corners, at) => {
    const line = lineOf(...corners);
    const [lon, lat] = pointAt(at);
    const geometry = { type: 'LineString', coordinates: line.points };
    const { dist } = nearestPointOnLine(geometry, [lon, lat], { units: 'meters' }).properties;
    expect(Math.abs(nearestFoot(line, lon, lat).offM - dist)).toBeLessThan(2);
  };
  fc.assert(fc.property(lines, metres, agrees), { seed: 4 });
});

test('the feet within reach include the nearest one, and none beyond it', () => {
  const holds = (corners, at) => {
    const line = lineOf(...corners, [3000, 3000]);
    const { offM } = nearestFoot(line, ...pointAt(at).slice(0, 2));
    const found = feet(line, at, offM + 100).map((foot) => foot.offM);
    expect(Math.min(...found)).toBeCloseTo(offM, 6);
    expect(Math.max(...found)).toBeLessThanOrEqual(offM + 100);
  };
  fc.assert(fc.property(lines, metres, holds), { seed: 4, numRuns: 300 });
});

test('each leg of some switchbacks gives one foot', () => {
  const found = feet(lineOf([0, 0], ...switchbacks(30)), [100, 362.5], 60);
  expect(found.map((foot) => foot.segment)).toEqual([12, 13, 14, 15, 16]);
});

test('a corner, a repeated point and an end each give one foot', () => {
  const line = lineOf([0, 0], [100, 0], [100, 0], [100, 100], [100, 100]);
  const along = (at) => feet(line, at, 50).map((foot) => Math.round(foot.alongM));
  expect([along([120, -20]), along([-20, 0]), along([100, 120])]).toEqual([[100], [0], [200]]);
});

test('a stretch is cut inside its segments, and walked backwards it descends', () => {
  const line = lineOf([0, 0, 1000], [1000, 0, 1400], [2000, 0, 1300]);
  const there = effortBetween(line, 500, 1500);
  const back = effortBetween(line, 1500, 500);
  expect([there.ascentM, there.descentM, back.ascentM].map(Math.round)).toEqual([200, 50, 50]);
  expect(back.hours).toBeLessThan(there.hours);
  expect([pointAlong(line, -5)[2], pointAlong(line, 9999)[2]]).toEqual([1000, 1300]);
});
