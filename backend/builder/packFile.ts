import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import type { ZodType } from 'zod';
import { layoutOf } from '@core/download/zipEntries';
import { daysFitRoutes, RECORD_LISTS, REGION_ENTRY, type PackContent } from '@core/pack/content';
import {
  archiveEntry,
  ARCHIVES,
  manifestSchema,
  PACK_FORMAT,
  PACK_LIMITS,
  type ArchiveName,
  type PackManifest,
} from '@core/pack/manifest';
import { regionSchema } from '@core/pack/region';
import { Refusal } from '../refusal';

// Zip stores local time, so a local date gives the same bytes in every time zone.
const FIXED_MTIME = new Date(2000, 0, 1);
const PACK_NAME = /^pack-(\d+)-([0-9a-f]{12})\.zip$/;
/** Kept beside the current pack, so that a download begun on one of them can finish. */
const EARLIER_PACKS_KEPT = 2;

export type PackTiles = Record<ArchiveName, Uint8Array>;

const sha256 = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex');

/** Refuses here what every phone would refuse after a whole download. */
function checkedJson(name: string, schema: ZodType, value: unknown, maxBytes: number): string {
  const issue = schema.safeParse(value).error?.issues[0];
  if (issue) throw new Refusal(`${name}: ${issue.path.join('.')}: ${issue.message}`);
  const json = JSON.stringify(value);
  if (Buffer.byteLength(`${json},\n`) > maxBytes) {
    throw new Refusal(`${name}: over the app's limit of ${maxBytes} bytes at a time.`);
  }
  return json;
}

export function zipPack(content: PackContent, tiles: PackTiles): Uint8Array {
  if (!daysFitRoutes(content)) throw new Refusal('A day lies outside the line of its route.');
  const { recordBytes } = PACK_LIMITS;
  const lists = RECORD_LISTS.map(({ key, entry, schema }) => {
    // One record a line, so that a phone can parse the array a little at a time.
    const lines = content[key].map((record) => checkedJson(entry, schema, record, recordBytes));
    return [entry, strToU8(`[\n${lines.join(',\n')}\n]\n`)];
  });
  return zipSync(
    Object.fromEntries([
      [REGION_ENTRY, strToU8(checkedJson(REGION_ENTRY, regionSchema, content.region, recordBytes))],
      ...lists,
      // Stored: tiles are compressed already, and the map reads them where they download to.
      ...ARCHIVES.map((archive) => [archiveEntry(archive), [tiles[archive], { level: 0 }]]),
    ]),
    { level: 9, mtime: FIXED_MTIME },
  );
}

/** At least a hundred blocks where the size allows, so that the bar moves by single percents. */
function blockBytesFor(zip: Uint8Array): number {
  return 2 ** Math.min(16, Math.max(10, Math.floor(Math.log2(zip.length / 100))));
}

export function describePack(
  zip: Uint8Array,
  version: number,
  blockBytes = blockBytesFor(zip),
): PackManifest {
  const checksum = sha256(zip);
  return {
    format: PACK_FORMAT,
    version,
    sizeBytes: zip.length,
    checksum,
    url: `pack-${version}-${checksum.slice(0, 12)}.zip`,
    ...layoutOf(zip),
    blockBytes,
    blocks: Array.from({ length: Math.ceil(zip.length / blockBytes) }, (_, block) =>
      sha256(zip.subarray(block * blockBytes, (block + 1) * blockBytes)),
    ),
  };
}

/** Newest first. */
function packsIn(dir: string): { path: string; version: number; checksumStart: string }[] {
  return readdirSync(dir)
    .flatMap((name) => {
      const [, version, checksumStart] = PACK_NAME.exec(name) ?? [];
      return checksumStart
        ? [{ path: join(dir, name), version: Number(version), checksumStart }]
        : [];
    })
    .sort((a, b) => b.version - a.version);
}

function writeWhole(path: string, data: Uint8Array | string): void {
  writeFileSync(`${path}.part`, data);
  renameSync(`${path}.part`, path);
}

/** Publishes a pack. The manifest goes last, so a reader never meets one without its pack. */
export function publishPack(outDir: string, zip: Uint8Array): PackManifest {
  mkdirSync(outDir, { recursive: true });
  const [newest] = packsIn(outDir);
  const isRepeat = newest && sha256(zip).startsWith(newest.checksumStart);
  const manifest = describePack(zip, (newest?.version ?? 0) + (isRepeat ? 0 : 1));
  const json = checkedJson('manifest.json', manifestSchema, manifest, PACK_LIMITS.manifestBytes);
  writeWhole(join(outDir, manifest.url), zip);
  writeWhole(join(outDir, 'manifest.json'), json);
  for (const { path } of packsIn(outDir).slice(1 + EARLIER_PACKS_KEPT)) rmSync(path);
  return manifest;
}
