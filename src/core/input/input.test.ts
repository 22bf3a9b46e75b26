import { execFileSync } from 'node:child_process';
import { characterCount } from './characters';
import { shortTextField } from './fields';
import { noonOf } from './pickerDay';

test.each(['a', 'é', 'e\u0301', '🇳🇵', '👨‍👩‍👧‍👦', '👍🏽', 'कि', 'क्षे'])('%s is one character', (one) => {
  expect(characterCount(one)).toBe(1);
  expect(shortTextField.parse(one.repeat(280))).toBe(one.repeat(280));
  expect(shortTextField.safeParse(one.repeat(281)).error.issues[0].message).toBe(
    'Keep it to 280 characters: this has 281.',
  );
});

test('space around the text is neither counted nor kept', () => {
  expect(shortTextField.parse(` ${'a'.repeat(280)}\0\n`)).toBe('a'.repeat(280));
});

test('a huge paste is refused, even as a single character', () => {
  expect(shortTextField.safeParse(`a${'\u0301'.repeat(1e6)}`).success).toBe(false);
});

test('the calendar is given noon on the same date', () => {
  expect(noonOf('2024-02-29')).toEqual(new Date(2024, 1, 29, 12));
});

// Santiago's clocks skip midnight. A process reads its zone once, so each gets its own.
test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago', 'Asia/Kathmandu'])(
  'every day of a year comes back from the calendar unchanged in %s',
  (zone) => {
    const script = `
      const { noonOf } = require('./pickerDay');
      const { phoneDay, utcDay } = require('../format/calendar');
      const days = Array.from({ length: 366 }, (_, i) => utcDay(Date.UTC(2024, 0, 1 + i)));
      const asPicked = (day) => new Date(noonOf(day).setHours(23, 59, 59, 999));
      console.log(days.filter((day) => phoneDay(asPicked(day)) === day).length);`;
    const output = execFileSync(process.execPath, ['--import', 'tsx', '-e', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: zone, FORCE_COLOR: '0' },
    });
    expect(String(output).trim()).toBe('366');
  },
);
