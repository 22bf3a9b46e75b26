import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_CHARACTERS = 280;

/** No real text this long is within the limit, so a huge paste is not worth segmenting. */
const MAX_CODE_UNITS = MAX_CHARACTERS * 20;

/** Text as it is stored. SQLite would cut it short at a NUL. */
export function tidyText(typed: string): string {
  return typed.replace(/\0/g, '').trim();
}

/** Counts as people do: a flag, a family emoji or "कि" is one character. */
export function characterCount(typed: string): number {
  const text = tidyText(typed);
  return text.length > MAX_CODE_UNITS ? text.length : countGraphemes(text);
}
