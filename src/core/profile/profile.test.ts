import fc from 'fast-check';
import { lineOver, PASS_DAYS, PASS_ROUTE } from '@test/routeFixtures';
import { dayMarks, nameMarks } from './marks';
import { alongOf, frameFor, ridgePaths, xOf, yOf } from './plot';
import { heightAlong, keyPoints, profileOf } from './profile';
import { placeBeyond, placesOf, readingAt, snapToPlace } from './reading';

const SIZE = { width: 324, height: 220, fontSize: 12, unit: 'm' } as const;
const profile = profileOf(PASS_ROUTE.geometry);
const { plot } = frameFor([profile], SIZE);
const places = placesOf(profile, PASS_ROUTE.landmarks, PASS_ROUTE.highPointName);

describe('a profile', () => {
  test('is measured once', () => {
    expect(profileOf(PASS_ROUTE.geometry)).toBe(profile);
    expect(profile).toMatchObject({ lowM: 2800, highM: 5100, highIndex: 7 });
    expect(profile.lengthM).toBeCloseTo(10_000, 3);
  });

  test('gives heights between its points, and holds them past its ends', () => {
    expect(heightAlong(profile, 6500)).toBeCloseTo(4850);
    expect([heightAlong(profile, -5), heightAlong(profile, 99_000)]).toEqual([2800, 3700]);
  });

  test('keeps its ends, top and bottom within any limit of points', () => {
    const heights = fc.array(fc.integer({ min: 0, max: 6000 }), { minLength: 2, size: 'xlarge' });
    fc.assert(
      fc.property(heights, fc.integer({ min: 4, max: 400 }), (heightsM, limit) => {
        const kept = keyPoints(profileOf(lineOver(heightsM, 10)), limit);
        const keptM = kept.map((index) => heightsM[index]);
        expect(kept.length).toBeLessThanOrEqual(limit);
        expect(kept).toEqual([...new Set(kept)].sort((a, b) => a - b));
        expect([kept[0], kept.at(-1)]).toEqual([0, heightsM.length - 1]);
        expect(Math.max(...keptM)).toBe(Math.max(...heightsM));
        expect(Math.min(...keptM)).toBe(Math.min(...heightsM));
      }),
      { seed: 5416, numRuns: 60 },
    );
  });

  test('of 50,000 points draws no more points than the chart has pixels', () => {
    const heightsM = Array.from({ length: 50_000 }, (_, i) => 3000 + 900 * Math.sin(i / 7));
    const long = profileOf(lineOver(heightsM, 1));
    const frame = frameFor([long], SIZE);
    const drawn = ridgePaths(long, frame.plot).ground.match(/[ML]/g).length;
    expect(drawn).toBeLessThanOrEqual(frame.plot.right - frame.plot.left);
    expect(drawn).toBeGreaterThan(200);
  });
});

describe('the axes', () => {
  test('map distance to pixels and back, and stop at the ends', () => {
    expect(alongOf(plot, xOf(plot, 4321))).toBeCloseTo(4321);
    expect([alongOf(plot, -50), alongOf(plot, 999)]).toEqual([0, profile.lengthM]);
    expect(yOf(plot, 5100)).toBe(plot.top);
  });

  test('have round ticks in the chosen unit', () => {
    const texts = (ticks) => ticks.map(({ text }) => text);
    const feet = frameFor([profile], { ...SIZE, unit: 'ft' });
    expect(texts(feet.heightTicks)).toEqual(['10,000', '12,000', '14,000', '16,000']);
    expect(feet.heightTicks[0].at).toBeCloseTo(yOf(feet.plot, 3048));
    expect(texts(feet.distanceTicks).slice(0, 3)).toEqual(['0 km', '2', '4']);
  });

  test('cope with a flat line of no length', () => {
    const flat = profileOf(lineOver([900, 900], 0));
    expect(ridgePaths(flat, frameFor([flat], SIZE).plot).ground).not.toMatch(/NaN|Infinity/);
  });
});

describe('marks', () => {
  test('shade a rest day, which has no length', () => {
    const [first, rest] = dayMarks(profile, PASS_DAYS, plot, 11);
    expect(first.band).toBeNull();
    expect(rest.band).toEqual({ x: first.x - 4, width: 8 });
  });

  test('leave out a day number that would touch the last', () => {
    const twoRests = [PASS_DAYS[1], { ...PASS_DAYS[1], dayNo: 3 }];
    const numbered = dayMarks(profile, twoRests, plot, 11).map(({ numberX }) => numberX !== null);
    expect(numbered).toEqual([true, false]);
  });

  test('name the pass once, above the ridge and inside the chart', () => {
    const marks = nameMarks(profile, PASS_ROUTE, plot, 12);
    expect(marks.map(({ name }) => name)).toEqual(['Test La', 'Tarn']);
    for (const { baseline, y, left, width } of marks) {
      expect(baseline).toBeLessThan(y);
      expect(baseline).toBeGreaterThanOrEqual(12);
      expect(left + width).toBeLessThanOrEqual(plot.right);
    }
  });

  test('drop a name that has no room', () => {
    const crowd = ['First', 'Second', 'Third', 'Fourth'].map((name) => ({
      name,
      index: 7,
      kind: 'pass',
    }));
    expect(nameMarks(profile, { ...PASS_ROUTE, landmarks: crowd }, plot, 12)).toHaveLength(1);
  });
});

describe('scrubbing', () => {
  test.each([
    [0, 1, 'Start'],
    [3000, 1, 'Before Camp'],
    [profile.running[4], 1, 'Camp'],
    [4500, 3, 'After Camp'],
    [7100, 3, 'Test La'],
    [20_000, 3, 'After End'],
  ])('at %d m reads day %d, %s', (alongM, dayNo, place) => {
    expect(readingAt(profile, places, PASS_DAYS, alongM)).toMatchObject({ dayNo, place });
  });

  test('snaps to a place within reach', () => {
    expect(heightAlong(profile, snapToPlace(places, 7300, 400))).toBe(5100);
    expect(snapToPlace(places, 7500, 400)).toBe(7500);
  });

  test('steps from place to place, and no further', () => {
    expect(placeBeyond(places, profile.running[7], 'on').name).toBe('End');
    expect(placeBeyond(places, profile.running[7], 'back').name).toBe('Tarn');
    expect(placeBeyond(places, 0, 'back')).toBeUndefined();
  });

  test('knows a high point that is no landmark', () => {
    const names = placesOf(profile, PASS_ROUTE.landmarks.slice(0, 2), 'Top').map((p) => p.name);
    expect(names).toEqual(['Start', 'Camp', 'Top']);
  });
});
