import { withThousands } from '../format/figures';

export const SPEND_CATEGORIES = ['teahouse', 'food', 'permit', 'other'] as const;
export type SpendCategory = (typeof SPEND_CATEGORIES)[number];

export interface Expense {
  id: string;
  date: string;
  amountPaisa: number;
  category: SpendCategory;
  note: string | null;
}

function withPaisa(paisa: number, writeRupees: (rupees: number) => string): string {
  const rupees = writeRupees(Math.floor(paisa / 100));
  return paisa % 100 === 0 ? rupees : `${rupees}.${String(paisa % 100).padStart(2, '0')}`;
}

/** "1500" or "1500.50", for a form or a spreadsheet. */
export function plainRupees(paisa: number): string {
  return withPaisa(paisa, String);
}

/** "NPR 1,500" or "NPR 1,500.50". */
export function rupeesText(paisa: number): string {
  return `NPR ${withPaisa(paisa, withThousands)}`;
}
