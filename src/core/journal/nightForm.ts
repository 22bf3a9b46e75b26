import * as z from 'zod';
import { dayField, numberField, shortTextField } from '../input/fields';
import { readTypedNumber } from '../input/typedNumber';
import { latestJournalDay, type JournalEntry } from './entry';

export const MAX_SLEEP_ALTITUDE_M = 6000;

const METRES = /(m|met(re|er)s?|मि|मिटर)\.?$/i;
const ALTITUDE_PROBLEMS = {
  empty: 'Enter the altitude you sleep at.',
  notANumber: 'Enter the altitude in metres, such as 4200.',
  unclearGroups: 'The comma, point or space makes this unclear. Use digits only, such as 4200.',
  fraction: 'Enter whole metres with no point, such as 4200.',
  range: 'Sleeping altitude must be 0 to 6,000 m.',
};

function readAltitude(typed: string): number | string {
  const number = readTypedNumber(typed, METRES);
  if (typeof number === 'string') return ALTITUDE_PROBLEMS[number];
  // "4200.0" is whole. "4.000" is four thousand in much of Europe, and must not pass for 4.
  if (!/^0{0,2}$/.test(number.fraction)) return ALTITUDE_PROBLEMS.fraction;
  const metres = Number(number.whole);
  return number.isNegative || metres > MAX_SLEEP_ALTITUDE_M ? ALTITUDE_PROBLEMS.range : metres;
}

export const nightFormSchema = z.object({
  date: dayField.refine(
    (day) => day <= latestJournalDay(new Date()),
    'The date cannot be in the future.',
  ),
  line: shortTextField.refine((line) => line !== '', 'Write a line about the day.'),
  sleepAltitudeM: numberField(readAltitude),
});

/** The form as typed. */
export type NightDraft = z.input<typeof nightFormSchema>;

export function draftOfNight(date: string, entry?: JournalEntry): NightDraft {
  return { date, line: entry?.line ?? '', sleepAltitudeM: String(entry?.sleepAltitudeM ?? '') };
}

/**
 * Takes what the user added to the form, which began as `from`, over to another date's form, `to`.
 * A saved line stays with its own date; typed text goes below the line that is there.
 */
export function carryTyping(typed: NightDraft, from: NightDraft, to: NightDraft): NightDraft {
  const added = typed.line.startsWith(from.line) ? typed.line.slice(from.line.length) : typed.line;
  const hasOwnAltitude = ![from.sleepAltitudeM, ''].includes(typed.sleepAltitudeM);
  return {
    date: to.date,
    line: [to.line, added.trim()].filter(Boolean).join('\n'),
    sleepAltitudeM: hasOwnAltitude ? typed.sleepAltitudeM : to.sleepAltitudeM,
  };
}
