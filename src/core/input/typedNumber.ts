/** A number as its digits, so that money never passes through a float. */
export interface TypedNumber {
  isNegative: boolean;
  whole: string;
  fraction: string;
}

/** unclearGroups: as in "1,5", which is 1.5 to some people and a slip to others. */
export type NumberProblem = 'empty' | 'notANumber' | 'unclearGroups';

const MAX_LENGTH = 40;
const DEVANAGARI_ZERO = 0x966;
/** As Chinese, Japanese and Korean keyboards type. */
const FULL_WIDTH = /[！-～]/g;
const SHAPE = /^([-−+]?)\s*([\d,.'’\s]*)$/;
/** No groups, groups of three (150,000), or Nepal's lakh groups (1,50,000). */
const GROUPED = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})$/;

/** `unit` matches the words or signs that people write around this kind of number. */
export function readTypedNumber(typed: string, unit: RegExp): TypedNumber | NumberProblem {
  const text = typed.trim();
  if (text === '') return 'empty';
  if (text.length > MAX_LENGTH) return 'notANumber';
  const bare = text
    .replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'))
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(unit, '')
    .trim();
  const [, sign, digits = ''] = SHAPE.exec(bare) ?? [];
  if (!/\d/.test(digits)) return 'notANumber';
  const [whole = '', fraction = '', ...rest] = digits.replace(/,\s|['’\s]/g, ',').split('.');
  if (rest.length > 0 || !GROUPED.test(whole) || fraction.includes(',')) return 'unclearGroups';
  return { isNegative: sign === '-' || sign === '−', whole: whole.replace(/,/g, ''), fraction };
}
