import fc from 'fast-check';
import { tileCutter } from './cutter';
import { signedArea, simplified } from './shapes';

// Zoom 2: four tiles across, each 1,024 units with 8 more around it.
function cut(kind, paths, range = [0, 0, 3, 3]) {
  const tiles = {};
  tileCutter(2, 1024, range)({ kind, paths }, (x, y, pieces) => (tiles[`${x},${y}`] = pieces));
  return tiles;
}

const square = (low, high) => [low, low, high, low, high, high, low, high, low, low];

test('a point lands in one tile only, even next to an edge', () => {
  expect(cut('point', [[0.2501, 0.625]])).toEqual({ '1,2': [[0, 512]] });
});

test('a long straight line is cut at each tile, a little past the edge', () => {
  expect(cut('line', [[0.125, 0.125, 0.625, 0.125]])).toEqual({
    '0,0': [[512, 512, 1032, 512]],
    '1,0': [[-8, 512, 1032, 512]],
    '2,0': [[-8, 512, 512, 512]],
  });
});

test('a line that leaves a tile and comes back is two pieces there', () => {
  const hairpin = [0.125, 0.0625, 0.375, 0.0625, 0.375, 0.125, 0.125, 0.125];
  expect(cut('line', [hairpin])['0,0']).toEqual([
    [512, 256, 1032, 256],
    [1032, 512, 512, 512],
  ]);
});

test('an area fills the tiles inside it and keeps its hole, wound the other way', () => {
  const tiles = cut('area', [square(0.125, 0.875), square(0.3125, 0.4375)]);
  expect(Object.keys(tiles)).toHaveLength(16);
  expect(tiles['2,2'].map(signedArea)).toEqual([1040 ** 2]);
  expect(tiles['1,1'].map(signedArea)).toEqual([1040 ** 2, -(512 ** 2)]);
});

test('what lies outside the range, or rounds to nothing, is left out', () => {
  expect(Object.keys(cut('area', [square(0.125, 0.875)], [1, 2, 1, 2]))).toEqual(['1,2']);
  expect(cut('area', [square(0.125, 0.12501)])).toEqual({});
  expect(cut('line', [[0.125, 0.125, 0.12501, 0.125]])).toEqual({});
});

test('a simplified line keeps its ends and passes every point within the tolerance', () => {
  const steps = fc.array(fc.integer({ min: -3, max: 3 }), {
    minLength: 2,
    maxLength: 900,
    size: 'max',
  });
  const holds = (rises) => {
    let y = 0;
    const path = rises.flatMap((rise, x) => [x, (y += rise)]);
    const kept = simplified(path, 2);
    expect([kept.slice(0, 2), kept.slice(-2)]).toEqual([path.slice(0, 2), path.slice(-2)]);
    for (let i = 2; i < kept.length; i += 2) {
      const [fromX, fromY, toX, toY] = kept.slice(i - 2, i + 2);
      for (let x = fromX; x < toX; x++) {
        const twice = (toX - fromX) * (path[2 * x + 1] - fromY) - (toY - fromY) * (x - fromX);
        expect(Math.abs(twice) / Math.hypot(toX - fromX, toY - fromY)).toBeLessThan(2.001);
      }
    }
  };
  fc.assert(fc.property(steps, holds), { seed: 5416, numRuns: 20 });
  expect(simplified([0, 0, 1, 0.5, 2, 0, 3, 0], 1)).toEqual([0, 0, 3, 0]);
});
