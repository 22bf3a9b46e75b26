import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PbfReader } from 'pbf';
import { MAP_FONTS } from '@core/map/lettering';
import { PROJECT_ROOT } from '../../paths';
import { cheapestChoices } from './cheapestChoices';
import { labelBox, widthEm } from './labelBox';
import { withStopNamesArranged } from './stopNames';

const WORLD_DP = 512 * 2 ** 7.92;
const stop = (name, eastDp, southDp, rank = 199) => ({
  minZoom: 6,
  shape: { kind: 'point', paths: [[0.73 + eastDp / WORLD_DP, 0.41 + southDp / WORLD_DP]] },
  properties: { type: 'village', isMajor: true, name, rank },
});
const arrangedFromAfar = (stops) =>
  withStopNamesArranged(stops, []).map(({ addedAtZoom }) => addedAtZoom[7]);

test('letters are measured as the bundled glyphs are', () => {
  const advances = new Map();
  const readGlyph = (tag, glyph, pbf) => {
    if (tag === 1 || tag === 7) glyph.push(pbf.readVarint());
  };
  const readStack = (tag, _, pbf) => {
    if (tag === 3) advances.set(...pbf.readMessage(readGlyph, []));
  };
  const file = readFileSync(join(PROJECT_ROOT, 'assets', 'glyphs', `${MAP_FONTS.bold}.pbf`));
  new PbfReader(file).readFields((tag, _, pbf) => pbf.readMessage(readStack, null), null);
  const letters = [...advances.keys()]
    .map((code) => String.fromCharCode(code))
    .filter((letter) => /[A-Za-z '.-]/.test(letter));
  expect(letters).toHaveLength(56);
  for (const letter of letters)
    expect(widthEm(letter) * 24).toBeCloseTo(advances.get(letter.charCodeAt(0)));
});

test('close neighbours are named on their outer sides', () => {
  const [west, east] = arrangedFromAfar([stop('Ulleri', 0, 0), stop('Kande', 8, 0)]);
  expect([west.farAnchor, east.farAnchor]).toEqual(['right', 'left']);
});

test('a long name at the edge is broken or turned, to stay on the screen', () => {
  const [, edge] = arrangedFromAfar([stop('Ulleri', 0, 0), stop('Upper Pisang', 8, 0)]);
  const rightEdge = (name, anchor) => labelBox(name.split('\n'), anchor, 9.5, 0.62)[2];
  expect(rightEdge('Upper Pisang', 'left')).toBeGreaterThan(48);
  expect(rightEdge(edge.farName, edge.farAnchor)).toBeLessThan(48);
});

test('where not all fit, the stop that most routes use is named', () => {
  const heap = Array.from({ length: 12 }, (_, i) => stop('Chame', 0, 0, i === 7 ? 180 : 199));
  const arranged = arrangedFromAfar(heap);
  expect(arranged[7]).toBeDefined();
  expect(arranged.filter(Boolean).length).toBeLessThanOrEqual(4);
});

test('an item gives up its cheapest choice where that lets another in', () => {
  const clash = (a, choiceA, b, choiceB) => (choiceA === 0 && choiceB === 0 ? 5 : 0);
  expect(
    cheapestChoices(
      [
        [0, 0.2],
        [0, 1],
      ],
      clash,
    ),
  ).toEqual([1, 0]);
  expect(cheapestChoices([], clash)).toEqual([]);
});
