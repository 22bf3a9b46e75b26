import fc from 'fast-check';
import { plainRupees, rupeesText } from './expense';
import { draftOfExpense, expenseFormSchema } from './expenseForm';
import { spendingCsv } from './spendingCsv';

const check = (amount) => expenseFormSchema.safeParse({ ...draftOfExpense('2024-10-14'), amount });

test.each([
  ['1,500', 150000],
  ['1 500', 150000],
  ['1, 500', 150000],
  ['1,50,000', 15000000],
  ['1,00,00,000', 1e9],
  ['10,000,000.00', 1e9],
  ['१,५००.५०', 150050],
  ['１，５００．５０', 150050],
  ['Rs. 1500/-', 150000],
  ['रु १५००', 150000],
  ['1500 NPR', 150000],
  ['19.99', 1999],
  ['1.1', 110],
  ['.5', 50],
  ['15.', 1500],
  ['0.01', 1],
])('reads the amount %j', (typed, paisa) => {
  expect(check(typed).data.amountPaisa).toBe(paisa);
});

test.each([
  [' ', /Enter the amount\./],
  ['0.00', /more than 0/],
  ['-5', /more than 0/],
  ['10,000,000.01', /at most NPR 10,000,000/],
  ['1.005', /at most 2 decimals/],
  ['1.500', /at most 2 decimals/],
  ...['1,5', '1,50', '0,500', '1500,', '1.500,50', '1.500.000', '15 00'].map((t) => [t, /unclear/]),
  ...['abc', '.', '1e3', '0x10', '$5', '5+5', '9'.repeat(1e6)].map((t) => [t, /in rupees/]),
])('refuses amount %#', (typed, message) => {
  expect(check(typed).error.issues[0].message).toMatch(message);
});

test('any amount, as shown in the list or the form, reads back to the paisa', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), (paisa) =>
      [rupeesText(paisa), plainRupees(paisa)].every((t) => check(t).data.amountPaisa === paisa),
    ),
    { seed: 7, numRuns: 1000 },
  );
});

const expenses = [
  { date: '2024-10-14', amountPaisa: 80005, category: 'food', note: null },
  { date: '2024-10-15', amountPaisa: 150000, category: 'other', note: '=cmd|"x", दाल' },
];

test.each(expenses)('opening and saving an expense changes nothing', (expense) => {
  expect(expenseFormSchema.parse(draftOfExpense('2030-01-01', expense))).toEqual(expense);
});

test('the CSV has plain amounts, and notes that stay text', () => {
  expect(spendingCsv(expenses).split('\r\n')).toEqual([
    '\ufeffdate,category,amount_npr,note',
    '2024-10-14,food,800.05,',
    '2024-10-15,other,1500,"\'=cmd|""x"", दाल"',
    '',
  ]);
});
