import { ALL_EVENTS } from '@test/usage';
import { usageReport, usageReportText } from './report';

const counts = (month, ...phones) =>
  phones.map((count, index) => ({ month, event: ALL_EVENTS[index].json, phones: count }));

test('counts under 5 are hidden, and every event has its row', () => {
  const [{ events }] = usageReport(counts('2027-01', 40, 5, 4));
  expect(events).toHaveLength(ALL_EVENTS.length);
  expect(events.slice(0, 4).map(({ phones }) => phones)).toEqual([
    40,
    5,
    'fewer than 5',
    'fewer than 5',
  ]);
});

test('no hidden count changes one byte of the report', () => {
  expect(usageReport(counts('2027-01', 40, 4, 3, 1))).toEqual(usageReport(counts('2027-01', 40)));
});

test('the table has the newest month first, and bars in proportion', () => {
  const text = usageReportText(
    usageReport([...counts('2026-12', 1), ...counts('2027-01', 60, 20)]),
  );
  expect(text.match(/^\w+ \d{4}/gm)).toEqual(['Jan 2027', 'Dec 2026']);
  expect(text).toMatch(
    /finished +60 {2}█{30}\n +not enough space +20 {2}█{10}\n +connection lost +fewer than 5\n/,
  );
  expect(text.slice(text.indexOf('Dec 2026'))).not.toContain('█');
});

test('an empty report says so', () => {
  expect(usageReportText([])).toBe('No usage has been counted yet.');
});
