import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { prepareDatabase } from '@data/db/migrations';
import { appDatabase } from '@data/db/open';
import { deleteExportedCopies } from '@data/records/exportedCopies';
import { manyRecordsSql } from '@test/manyRecords';
import { connect } from '@test/sqlite';
import { scratchDir } from '@test/trek';
import { eraseUsage } from '../analytics/analytics';
import { deleteNight, loadJournal, saveNight, useJournal } from '../journal/journal';
import {
  deleteExpense,
  listOlderExpenses,
  loadSpending,
  saveExpense,
  useSpending,
} from '../spend/spending';
import { eraseRecords } from './eraseRecords';

jest.mock('@data/db/open', () => ({ appDatabase: jest.fn() }));
jest.mock('@data/records/exportedCopies', () => ({ deleteExportedCopies: jest.fn() }));
jest.mock('../analytics/analytics', () => ({ eraseUsage: jest.fn() }));

let folder, connection, database;
beforeEach(async () => {
  folder = scratchDir();
  connection = connect(join(folder, 'trek.db'));
  database = await prepareDatabase(connection);
  appDatabase.mockResolvedValue(database);
  await Promise.all([loadJournal(), loadSpending()]);
});
afterEach(() => {
  connection.close();
  rmSync(folder, { recursive: true });
});

const night = {
  id: 'a',
  date: '2026-10-14',
  line: "'); DROP TABLE expenses; --",
  sleepAltitudeM: 1,
};
const expense = { id: 'e', date: '2026-09-30', amountPaisa: 10, category: 'food', note: null };
const onDisk = (words) => {
  const files = readdirSync(folder).map((name) => readFileSync(join(folder, name)));
  return words.filter((word) => files.some((bytes) => bytes.includes(word)));
};

test('a night saved twice is one entry, and no other can take its date', async () => {
  await Promise.all([saveNight(night), saveNight(night)]);
  await expect(saveNight({ ...night, id: 'b', line: 'Second' })).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_UNIQUE',
  });
  await loadJournal();
  expect(useJournal.getState().nights).toEqual([night]);
});

test('a full disk fails the save, and leaves the journal as it was', async () => {
  await saveNight(night);
  await database.exec('PRAGMA max_page_count = 1');
  await expect(saveNight({ ...night, line: '👨‍👩‍👧‍👦'.repeat(280) })).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  await loadJournal();
  expect(useJournal.getState().nights).toEqual([night]);
});

test('records that cannot be read show as a failure, not as an empty list', async () => {
  connection.close();
  await Promise.all([loadJournal(), loadSpending()]);
  expect([useJournal.getState().status, useSpending.getState().status]).toEqual([
    'failed',
    'failed',
  ]);
});

test('paging lists each expense once, under its day’s total, while others are saved', async () => {
  await database.exec(manyRecordsSql(1, 1005));
  await loadSpending();
  await Promise.all([listOlderExpenses(), saveExpense(expense), listOlderExpenses()]);
  await Promise.all([deleteExpense('expense-7'), listOlderExpenses()]);
  while (useSpending.getState().hasMore) await listOlderExpenses();

  const { listed, totals } = useSpending.getState();
  const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
  expect(listed).toHaveLength(1005);
  expect(new Set(listed.map(({ id }) => id)).size).toBe(1005);
  expect(listed[0].id).toBe('e');
  expect(sum(Object.values(totals))).toBe(((1005 * 1006) / 2 - 7) * 100 + 10);
  listed.forEach(({ date, dayTotalPaisa }, index) => {
    const day = listed.filter((row) => row.date === date).map((row) => row.amountPaisa);
    expect(dayTotalPaisa).toBe(date === listed[index - 1]?.date ? null : sum(day));
  });
});

describe('erasing', () => {
  test('leaves no trace in the file or beside it, of old versions either', async () => {
    await database.exec(manyRecordsSql(1000, 10_000));
    await database.exec("CREATE TABLE other AS SELECT 'left alone'");
    await saveNight({ ...night, line: `First draft ${'👨‍👩‍👧‍👦'.repeat(260)}` });
    await saveNight({ ...night, line: 'Second draft' });
    await deleteNight('night-500');
    await database.exec("UPDATE expenses SET note = note || ' Tip' WHERE amountPaisa % 700 = 0");
    const words = ['Second draft', 'Night ', 'दाल', 'Receipt', '2026-09-', 'night-', 'expense-'];
    expect(onDisk(words)).toEqual(words);

    await eraseRecords();
    expect(onDisk([...words, 'First draft', '👧', 'left alone'])).toEqual(['left alone']);
    expect(useJournal.getState().nights).toEqual([]);
    expect(useSpending.getState()).toMatchObject({ status: 'ready', listed: [] });
    expect(eraseUsage).toHaveBeenCalled();
  });

  test('fails, with the records still listed, if an exported copy cannot be removed', async () => {
    await saveNight(night);
    deleteExportedCopies.mockRejectedValueOnce(new Error('busy'));
    await expect(eraseRecords()).rejects.toThrow('busy');
    await loadJournal();
    expect(useJournal.getState().nights).toEqual([night]);
  });
});
