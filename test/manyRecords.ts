const counting = (count: number) =>
  `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${count})`;

/** SQL for nights and expenses that count back from 1 Oct 2026. Expense i costs i rupees. */
export const manyRecordsSql = (nights: number, expenses: number) => `
  ${counting(nights)} INSERT INTO journal_entries
    SELECT 'night-' || i, date('2026-10-01', -i || ' days'),
      'Night ' || i || '. ' || substr(replace(hex(zeroblob(20)), '00', 'Dal bhat, दाल भात. '), 1, i * 37 % 260),
      1000 + i % 400, '', '' FROM n;
  ${counting(expenses)} INSERT INTO expenses
    SELECT 'expense-' || i, date('2026-10-01', -((i + 9) / 10) || ' days'), i * 100,
      CASE i % 4 WHEN 0 THEN 'teahouse' WHEN 1 THEN 'food' WHEN 2 THEN 'permit' ELSE 'other' END,
      CASE WHEN i % 3 > 0 THEN 'Receipt ' || i || '.' END, '' FROM n`;
