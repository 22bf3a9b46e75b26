import { coverageOf } from './storedTrack';
import { suggestedName, trackNameProblem } from './trackName';

test('the suggested name is always one that can be saved', () => {
  expect(suggestedName(null, 'Ice Lake.GPX')).toBe('Ice Lake');
  expect(suggestedName('Day 1', 'export.gpx')).toBe('Day 1');
  expect(trackNameProblem(suggestedName('ना'.repeat(200), 'x.gpx'))).toBeUndefined();
});

test('a name is 1 to 80 characters', () => {
  expect(trackNameProblem('  ')).toMatch(/name/);
  expect(trackNameProblem('x'.repeat(81))).toMatch(/80/);
});

test.each([
  ['inside', [83.5, 28.5, 84, 28.9]],
  ['partly', [84, 27.7, 85.3, 28.5]],
  ['outside', [86.7, 27.7, 86.9, 28]],
  ['outside', [83.5, 27, 84, 28]],
])('a track is %s the map', (coverage, extent) => {
  expect(coverageOf(extent, [83.3, 28.1, 84.7, 29])).toBe(coverage);
});
