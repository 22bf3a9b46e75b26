import { dayText, daysApart, monthsApart, monthText, nepalDay, phoneDay } from './calendar';
import { countText, distanceText, heightText, hoursText, sizeText } from './figures';

const plain = (text) => text.replace(/\u00a0/g, ' ');

test.each([
  [heightText(5416, 'm'), '5,416 m'],
  [heightText(5416, 'ft'), '17,769 ft'],
  [heightText(-0.2, 'm'), '0 m'],
  [distanceText(344), '340 m'],
  [distanceText(996), '1.0 km'],
  [distanceText(212_400), '212 km'],
  [hoursText(0), '0 min'],
  [hoursText(1.99), '2 h'],
  [hoursText(5.5), '5 h 30 min'],
  [sizeText(48_000), '48 kB'],
  [sizeText(8_440_000), '8.4 MB'],
  [sizeText(2.5e9), '2.5 GB'],
  [countText(1, 'day'), '1 day'],
  [countText(1000, 'night'), '1,000 nights'],
  [monthText('2024-10'), 'Oct 2024'],
  [dayText('2024-01-01'), '1 Jan 2024'],
])('%s reads %s', (text, expected) => expect(plain(text)).toBe(expected));

test('Nepal reaches midnight at 18:15 UTC', () => {
  expect(nepalDay(Date.parse('2024-03-31T18:14Z'))).toBe('2024-03-31');
  expect(nepalDay(Date.parse('2024-03-31T18:15Z'))).toBe('2024-04-01');
});

test('the phone’s day is that of its own clock', () => {
  expect(phoneDay(new Date(2024, 9, 31, 23, 59))).toBe('2024-10-31');
});

test('days and months are counted across a new year', () => {
  expect(monthsApart('2024-11', '2025-02')).toBe(3);
  expect(daysApart('2024-12-30', '2025-01-02')).toBe(3);
});
