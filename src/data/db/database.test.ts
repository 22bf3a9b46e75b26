import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { connect, testDatabase } from '@test/sqlite';
import { scratchDir } from '@test/trek';
import { NewerDatabaseError, prepareDatabase } from './migrations';

const scratchFile = () => join(scratchDir(), 'trek.db');

test('a write made during a transaction that fails is not rolled back with it', async () => {
  const database = await testDatabase();
  await database.exec('CREATE TABLE notes (text)');
  const failing = database.transaction(async (sql) => {
    await sql.run('INSERT INTO notes VALUES (?)', ['lost']);
    await new Promise((resolve) => setImmediate(resolve));
    throw new Error('disk full');
  });
  const saving = database.run('INSERT INTO notes VALUES (?)', ['kept']);
  await expect(failing).rejects.toThrow('disk full');
  await saving;
  expect(await database.all('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});

test('a database from a newer release is refused and left as it is', async () => {
  const file = scratchFile();
  await (await testDatabase(file)).exec('PRAGMA user_version = 999');
  const before = readFileSync(file);
  await expect(prepareDatabase(connect(file))).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('a damaged database is refused and left as it is', async () => {
  const file = scratchFile();
  await testDatabase(file);
  const damaged = readFileSync(file).fill(0xff, 0, 200);
  writeFileSync(file, damaged);
  await expect(prepareDatabase(connect(file))).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  expect(readFileSync(file).equals(damaged)).toBe(true);
});
