import * as z from 'zod';
import { dayField, numberField, shortTextField } from '../input/fields';
import { readTypedNumber } from '../input/typedNumber';
import { plainRupees, SPEND_CATEGORIES, type Expense } from './expense';

const MAX_PAISA = 10_000_000 * 100;

const RUPEES = /^(npr|n?rs|रु|रू|₨)\.?|(npr|n?rs|rupees?|रु|रू|\/[-=])\.?$/gi;
const AMOUNT_PROBLEMS = {
  empty: 'Enter the amount.',
  notANumber: 'Enter the amount in rupees, such as 1500 or 1500.50.',
  unclearGroups: 'The comma, point or space makes this unclear. Write it like 1500 or 1500.50.',
  decimals: 'Use at most 2 decimals. A point marks paisa, so write thousands like 1500.',
  tooSmall: 'The amount must be more than 0.',
  tooLarge: 'The amount can be at most NPR 10,000,000.',
};

function readPaisa(typed: string): number | string {
  const number = readTypedNumber(typed, RUPEES);
  if (typeof number === 'string') return AMOUNT_PROBLEMS[number];
  if (number.fraction.length > 2) return AMOUNT_PROBLEMS.decimals;
  const paisa = Number(number.whole + number.fraction.padEnd(2, '0'));
  if (number.isNegative || paisa === 0) return AMOUNT_PROBLEMS.tooSmall;
  return paisa > MAX_PAISA ? AMOUNT_PROBLEMS.tooLarge : paisa;
}

export const expenseFormSchema = z
  .object({
    amount: numberField(readPaisa),
    category: z.enum(SPEND_CATEGORIES),
    date: dayField,
    note: shortTextField,
  })
  .transform(({ amount, category, date, note }) => ({
    amountPaisa: amount,
    category,
    date,
    note: note || null,
  }));

/** The form as typed. */
export type ExpenseDraft = z.input<typeof expenseFormSchema>;

export function draftOfExpense(today: string, expense?: Expense): ExpenseDraft {
  if (!expense) return { amount: '', category: 'teahouse', date: today, note: '' };
  const { amountPaisa, category, date, note } = expense;
  return { amount: plainRupees(amountPaisa), category, date, note: note ?? '' };
}
