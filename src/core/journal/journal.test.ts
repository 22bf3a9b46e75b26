import fc from 'fast-check';
import { parse } from 'papaparse';
import { latestJournalDay, riseToWarnOf } from './entry';
import { journalCsv } from './journalCsv';
import { carryTyping, draftOfNight, nightFormSchema } from './nightForm';

const night = (date, sleepAltitudeM, line = 'Saved') => ({ id: date, date, line, sleepAltitudeM });
const check = (fields) =>
  nightFormSchema.safeParse({ date: '2024-10-14', line: 'Hi', sleepAltitudeM: '100', ...fields });
const problem = (fields) => check(fields).error?.issues[0].message;

describe('the night form', () => {
  test.each([
    ...['4200', '4,200', '4 200', '4\u202f200', "4'200", '४२००', '४,२००', ' 4200 m ', '4200.0'].map(
      (typed) => [typed, 4200],
    ),
    ['0', 0],
    ['6,000 metres', 6000],
  ])('reads the altitude %j', (sleepAltitudeM, metres) => {
    expect(check({ sleepAltitudeM }).data.sleepAltitudeM).toBe(metres);
  });

  test.each([
    ['', /Enter the altitude you sleep at/],
    ['7,000', /0 to 6,000 m/],
    ['6001', /0 to 6,000 m/],
    ['-5', /0 to 6,000 m/],
    ['4,2', /unclear/],
    ['42 00', /unclear/],
    ['4.200', /whole metres/],
    ['4.000', /whole metres/],
    ['4.2', /whole metres/],
    ['4200 ft', /in metres/],
    ['4 km', /in metres/],
    ['1e3', /in metres/],
  ])('refuses the altitude %j', (sleepAltitudeM, message) => {
    expect(problem({ sleepAltitudeM })).toMatch(message);
  });

  test('needs a line and a real date that is not in the future', () => {
    expect(problem({ line: ' \n' })).toBe('Write a line about the day.');
    expect(problem({ date: '2023-02-29' })).toBe('Pick a date.');
    expect(problem({ date: '2999-01-01' })).toBe('The date cannot be in the future.');
    expect(problem({ date: latestJournalDay(new Date()) })).toBeUndefined();
  });

  test.each([
    ['Los Angeles', 420, '2024-10-14T19:00Z', '2024-10-15'],
    ['Los Angeles', 420, '2024-10-14T18:00Z', '2024-10-14'],
    ['Sydney', -660, '2024-10-14T14:00Z', '2024-10-15'],
  ])('on %s time, takes the later of that date and Nepal’s', (_zone, offset, instant, day) => {
    const now = Object.assign(new Date(instant), { getTimezoneOffset: () => offset });
    expect(latestJournalDay(now)).toBe(day);
  });
});

describe('changing the date of a new entry', () => {
  const blank = draftOfNight('2024-10-14');
  const saved = draftOfNight('2024-10-12', night('2024-10-12', 3540));

  test('keeps the saved line and what was typed, and can be taken back', () => {
    const typed = { ...blank, line: 'Typed', sleepAltitudeM: '3600' };
    const merged = carryTyping(typed, blank, saved);
    expect(merged).toEqual({ date: '2024-10-12', line: 'Saved\nTyped', sleepAltitudeM: '3600' });
    expect(carryTyping(merged, saved, blank)).toEqual(typed);
  });

  test('does not put a GPS altitude over a saved one', () => {
    const prefilled = { ...blank, sleepAltitudeM: '4540' };
    expect(carryTyping(prefilled, prefilled, saved)).toEqual(saved);
  });

  test('keeps all of a saved line that was rewritten', () => {
    expect(carryTyping({ ...saved, line: 'Rewritten' }, saved, blank).line).toBe('Rewritten');
  });
});

describe('the advisory', () => {
  test.each([
    [3540, 4040, false],
    [3540, 4041, true],
    [2400, 3000, false],
    [2400, 3001, true],
    [4800, 3800, false],
  ])('from %i m to %i m: %s', (from, to, isShown) => {
    const nights = [night('2024-10-14', to), night('2024-10-11', from)];
    expect(riseToWarnOf(nights, '2024-10-14', '2024-10-14') !== null).toBe(isShown);
  });

  const nights = [night('2024-10-14', 4540), night('2024-10-12', 3540), night('2024-10-11', 2670)];

  test('compares the night just saved with the latest earlier one', () => {
    expect(riseToWarnOf(nights, '2024-10-12', '2024-11-01')).toEqual({
      night: nights[1],
      previous: nights[2],
    });
    expect(riseToWarnOf(nights, '2024-10-11', '2024-11-01')).toBeNull();
  });

  test('is still there the next morning, and gone after that', () => {
    expect(riseToWarnOf(nights, null, '2024-10-15').night).toBe(nights[0]);
    expect(riseToWarnOf(nights, null, '2024-10-16')).toBeNull();
  });
});

describe('the CSV', () => {
  const cellOf = (line) => parse(journalCsv([night('2024-10-14', 0, line)])).data[1][2];

  test.each(['=1+1', '+977 1', '-5 °C', '@SUM(A1)', '=A1\nnext line', '\t=A1', '＝A1'])(
    'keeps %j as text',
    (line) => expect(cellOf(line)).toBe(`'${line}`),
  );

  test('gives any other text back as it was', () => {
    const pieces = fc.constantFrom('"', ',', ';', '\n', ' ', '=', 'मनाङ', '🏔️', 'a');
    fc.assert(
      fc.property(fc.string({ unit: pieces }), (rest) => cellOf(`a${rest}`) === `a${rest}`),
      { seed: 7 },
    );
  });
});
