import { readFileSync } from 'node:fs';
import type { TestPack } from './madeUpPack';
import type { TestApp, TestPhone } from './phone';

/** The app shows this pack: its tiles byte for byte, and its places and routes. */
export function expectMounted(phone: TestPhone, app: TestApp, pack: TestPack) {
  expect(app.pack?.manifest.checksum).toBe(pack.manifest.checksum);
  for (const [name, tiles] of Object.entries(pack.tiles)) {
    expect(readFileSync(phone.pathOf(app.pack!, `${name}.pmtiles`)).equals(tiles)).toBe(true);
  }
  expect(app.content).toEqual(pack.content);
}

export async function addPersonalRows({ database }: TestApp) {
  await database.exec(`
    INSERT INTO journal_entries (id, date, line, sleepAltitudeM, createdAt, updatedAt)
      VALUES ('n', '2024-10-20', 'Cold night', 4200, 'then', 'then');
    INSERT INTO expenses (id, date, amountPaisa, category, createdAt)
      VALUES ('e', '2024-10-20', 150000, 'teahouse', 'then')`);
}

export async function expectPersonalRows({ database }: TestApp) {
  expect(
    await database.all('SELECT line, sleepAltitudeM, amountPaisa FROM journal_entries, expenses'),
  ).toEqual([{ line: 'Cold night', sleepAltitudeM: 4200, amountPaisa: 150000 }]);
}
