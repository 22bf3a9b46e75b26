import * as z from 'zod';
import { characterCount, MAX_CHARACTERS, tidyText } from './characters';

export const dayField = z.iso.date('Pick a date.');

export const shortTextField = z
  .string()
  .overwrite(tidyText)
  .refine((text) => characterCount(text) <= MAX_CHARACTERS, {
    error: ({ input }) =>
      `Keep it to ${MAX_CHARACTERS} characters: this has ${characterCount(String(input))}.`,
  });

/** A typed number. `read` returns the value, or the message that says what is wrong. */
export function numberField(read: (typed: string) => number | string): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const result = read(typed);
    if (typeof result === 'number') return result;
    context.addIssue(result);
    return z.NEVER;
  });
}
