import fc from 'fast-check';
import { METRES_PER_DEGREE } from '../geo/distance';
import { gradeOf } from './grade';
import { risesTooFast } from './nightRise';
import { walkingHours } from './walkingHours';

const stretch = (km, fromM, toM) => [
  [84, 28, fromM],
  [84, 28 + (km * 1000) / METRES_PER_DEGREE, toM],
];
const hoursOf = (km, fromM, toM) => walkingHours(stretch(km, fromM, toM), 0, 1);

describe('walkingHours', () => {
  test('adds an hour for 4 km, for 450 m up and for 1,000 m down', () => {
    expect(hoursOf(4, 1000, 1000)).toBeCloseTo(1);
    expect(hoursOf(4, 1000, 1450)).toBeCloseTo(2);
    expect(hoursOf(4, 2000, 1000)).toBeCloseTo(2);
  });

  test('slows by 15% for each 1,000 m above 3,000 m, but not on the way down', () => {
    expect(hoursOf(4, 3000, 3000)).toBeCloseTo(1);
    expect(hoursOf(4, 5000, 5000)).toBeCloseTo(1.3);
    expect(hoursOf(0, 5500, 4500)).toBeCloseTo(1);
  });

  test('gives no time for a rest day or past the end of the line', () => {
    expect(walkingHours(stretch(4, 0, 0), 1, 1)).toBe(0);
    expect(walkingHours(stretch(4, 0, 0), 0, 9)).toBeCloseTo(1);
  });

  test('two stretches add up to the whole', () => {
    const point = fc.tuple(
      fc.double({ min: 83, max: 85, noNaN: true }),
      fc.double({ min: 28, max: 29, noNaN: true }),
      fc.integer({ min: 0, max: 6000 }),
    );
    fc.assert(
      fc.property(fc.array(point, { minLength: 2 }), fc.nat(), (line, pick) => {
        const [cut, end] = [pick % line.length, line.length - 1];
        const parts = walkingHours(line, 0, cut) + walkingHours(line, cut, end);
        expect(parts).toBeCloseTo(walkingHours(line, 0, end));
      }),
      { seed: 1 },
    );
  });
});

describe('gradeOf', () => {
  const days = (count, day = {}) => Array(count).fill({ sleepM: 2000, walkHours: 5, ...day });
  const plain = (reasons) => reasons.map((reason) => reason.replace(/\u00a0/g, ' '));

  test.each([
    ['easy', 3500, days(7, { walkHours: 9 })],
    ['moderate', 3501, days(3)],
    ['moderate', 2000, days(8)],
    ['moderate', 2000, days(1, { walkHours: 9.5 })],
    ['moderate', 5000, days(14, { sleepM: 4500 })],
    ['hard', 5001, days(3, { sleepM: 4500 })],
    ['hard', 2000, days(15)],
    ['hard', 2000, days(1, { walkHours: 11.5 })],
    ['strenuous', 5001, days(4, { sleepM: 4001 })],
  ])('is %s at %i m (case %#)', (grade, highPointM, planned) => {
    expect(gradeOf({ highPointM, days: planned }).grade).toBe(grade);
  });

  test('gives the facts that set the grade, in the chosen unit', () => {
    const facts = { highPointM: 5416, days: [...days(12), ...days(5, { sleepM: 4100 })] };
    expect(plain(gradeOf(facts, 'ft').reasons)).toEqual([
      'It climbs to 17,769 ft, above 16,404 ft.',
      'It takes 17 days, more than 14.',
      'It spends 5 nights above 13,123 ft.',
    ]);
    expect(plain(gradeOf({ highPointM: 3210, days: days(5) }).reasons)).toEqual([
      'It goes no higher than 3,210 m.',
      'It takes 5 days, none longer than 5 h.',
    ]);
  });
});

test.each([
  [2670, 3300, true],
  [3200, 3700, false],
  [3200, 3701, true],
  [2000, 3000, false],
  [4500, 3700, false],
])('risesTooFast from %i m to %i m is %s', (previousM, sleepM, expected) => {
  expect(risesTooFast(previousM, sleepM)).toBe(expected);
});
