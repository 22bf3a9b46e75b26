import { createPacer } from '@core/async/pacer';
import type { PackRecords, StoredPack } from '@core/download/ports';
import { RECORD_LISTS, type PackContent, type RecordListKey } from '@core/pack/content';
import type { Database, Sql } from '../db/database';

/** Enough for a statement to be worth its round trip, and little enough to parse within a frame. */
const ROWS_PER_STATEMENT: Record<RecordListKey, number> = { pois: 500, routes: 1, days: 500 };

interface PackRow {
  role: 'installed' | 'incoming';
  folder: string;
  isPaused: number;
  region: string;
  manifest: string;
}

const packOf = ({ folder, manifest }: PackRow): StoredPack => ({
  folder,
  manifest: JSON.parse(manifest),
});

async function clearInstalled(sql: Sql): Promise<void> {
  await sql.run(`DELETE FROM region_packs WHERE role = 'installed'`);
  for (const { key } of RECORD_LISTS) await sql.run(`DELETE FROM pack_${key}`);
}

async function insertContent(sql: Sql, content: PackContent): Promise<void> {
  const pace = createPacer();
  for (const { key } of RECORD_LISTS) {
    const count = ROWS_PER_STATEMENT[key];
    for (let first = 0; first < content[key].length; first += count) {
      await sql.run(`INSERT INTO pack_${key} SELECT value FROM json_each(?)`, [
        JSON.stringify(content[key].slice(first, first + count)),
      ]);
      await pace();
    }
  }
}

async function selectList(sql: Sql, key: RecordListKey): Promise<unknown[]> {
  const slices = await sql.all<{ records: string }>(
    `SELECT group_concat(record, ',' ORDER BY rowid) AS records FROM pack_${key}
     GROUP BY rowid / ${ROWS_PER_STATEMENT[key]} ORDER BY min(rowid)`,
  );
  const pace = createPacer();
  const list: unknown[] = [];
  for (const { records } of slices) {
    list.push(...JSON.parse(`[${records}]`));
    await pace();
  }
  return list;
}

/** The pack's tables. Nothing here names any other. */
export function createPackRecords(open: () => Promise<Database>): PackRecords {
  const run: Sql['run'] = async (statement, params) => (await open()).run(statement, params);
  const now = (): string => new Date().toISOString();
  return {
    async load() {
      const rows = await (await open()).all<PackRow>('SELECT * FROM region_packs');
      const installed = rows.find(({ role }) => role === 'installed');
      const incoming = rows.find(({ role }) => role === 'incoming');
      return {
        installed: installed
          ? { ...packOf(installed), region: JSON.parse(installed.region) }
          : null,
        incoming: incoming ? { ...packOf(incoming), isPaused: incoming.isPaused === 1 } : null,
      };
    },
    async loadContent(region) {
      const lists: Record<string, unknown[]> = {};
      for (const { key } of RECORD_LISTS) lists[key] = await selectList(await open(), key);
      return { region, ...lists } as PackContent;
    },
    async saveIncoming({ folder, manifest }) {
      await run(
        `REPLACE INTO region_packs (role, folder, manifest, updatedAt) VALUES ('incoming', ?, ?, ?)`,
        [folder, JSON.stringify(manifest), now()],
      );
    },
    async setPaused(isPaused) {
      await run(`UPDATE region_packs SET isPaused = ? WHERE role = 'incoming' AND isPaused <> ?`, [
        Number(isPaused),
        Number(isPaused),
      ]);
    },
    async dropIncoming() {
      await run(`DELETE FROM region_packs WHERE role = 'incoming'`);
    },
    switchOver: async (content) =>
      (await open()).transaction(async (sql) => {
        await clearInstalled(sql);
        await insertContent(sql, content);
        await sql.run(`UPDATE region_packs SET role = 'installed', region = ?, updatedAt = ?`, [
          JSON.stringify(content.region),
          now(),
        ]);
      }),
    dropInstalled: async () => (await open()).transaction(clearInstalled),
  };
}
