import fc from 'fast-check';
import { utcDay } from '../format/calendar';
import { expiryDay, monthOfDay, openMonths, sendDelayMs } from './timing';

const DAY = 86_400_000;

test.each([
  ['2027-01-15T12:00Z', ['2027-01']],
  ['2027-01-08T23:59Z', ['2026-12', '2027-01']],
  ['2027-01-09T00:00Z', ['2027-01']],
  ['2027-02-28T00:00Z', ['2027-02', '2027-03']],
])('at %s the open months are %j', (now, months) => {
  expect(openMonths(Date.parse(now))).toEqual(months);
});

test('the server takes an event for as long as a phone, up to a day out, would send it', () => {
  const time = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
  const age = fc.integer({ min: 0, max: 7 * DAY });
  fc.assert(
    fc.property(time, age, fc.integer({ min: -DAY, max: DAY }), (at, ageMs, skew) => {
      fc.pre(utcDay(at + ageMs) < expiryDay(utcDay(at)));
      expect(openMonths(at + ageMs + skew)).toContain(monthOfDay(utcDay(at)));
    }),
    { seed: 3, numRuns: 2000 },
  );
});

test('the delay is random, and doubles with each failure up to about an hour', () => {
  const minutes = (failures) => [0, 1].map((random) => sendDelayMs(failures, random) / 60_000);
  expect([0, 1, 4, 5000].map(minutes)).toEqual([
    [0.5, 4],
    [1, 8],
    [8, 64],
    [8, 64],
  ]);
});
